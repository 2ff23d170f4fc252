import { writeSync } from 'node:fs';
import type { FileHandle } from 'node:fs/promises';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type Database from 'better-sqlite3';
import type { SqliteLog } from './sqliteLog.ts';
import { readLayout, readPage, type Layout } from './sqlitePages.ts';

const PAGES_READ_AT_ONCE = 256;
const PAGES_CLEARED_AT_ONCE = 128;
const INDEX_PAGES_PER_MERGE = 16;
const READER_WAIT_MS = 2_000;
const REST_MS = 10;

class InTheWay extends Error {}

/**
 * `secure_delete` zeroes a row where it lies. That leaves three places with copies: the search index, the log, and the
 * unused middle of a page whose rows SQLite has rearranged. Each is cleared in short steps, between commits.
 */
export class SqliteScrubber {
  private readonly writer: Database.Database;
  private readonly log: SqliteLog;
  private signal: AbortSignal | undefined;

  constructor(writer: Database.Database, log: SqliteLog) {
    this.writer = writer;
    this.log = log;
  }

  async scrub(signal?: AbortSignal): Promise<boolean> {
    this.signal = signal;
    try {
      // Nothing is written while a reader would keep it in the log.
      await this.withEmptyLog(() => undefined);
      // The first pass may only end a merge that began before the erasure.
      await this.mergeSearchIndex();
      await this.mergeSearchIndex();
      await this.clearUnusedBytes(await this.log.file());
      await this.withEmptyLog(() => undefined);
      return true;
    } catch (error) {
      if (error instanceof InTheWay) return false;
      throw error;
    }
  }

  private async betweenCommits<Result>(step: () => Result): Promise<Result> {
    await sleep(REST_MS, undefined, { signal: this.signal });
    while (this.writer.inTransaction) await setImmediate();
    return step();
  }

  /** With the write lock held and nothing in the log, no connection of any process can change the database's file. */
  private async withEmptyLog<Result>(work: () => Result): Promise<Result> {
    const commitsOfOthers = (): unknown => this.writer.pragma('data_version', { simple: true });
    for (let waitedMs = 0; waitedMs < READER_WAIT_MS; waitedMs += REST_MS) {
      const done = await this.betweenCommits(() => {
        const before = commitsOfOthers();
        if (!this.log.empty()) return undefined;
        this.writer.exec('begin immediate');
        try {
          return commitsOfOthers() === before ? { result: work() } : undefined;
        } finally {
          // The writer's cached pages still hold what was cleared, and would bring it back.
          this.writer.exec('rollback; pragma shrink_memory');
        }
      });
      if (done) return done.result;
    }
    throw new InTheWay();
  }

  /** The index only marks the words that leave it, until it is merged. A negative number starts a merge of all of it. */
  private async mergeSearchIndex(): Promise<void> {
    const changes = (): number =>
      this.writer.prepare<[], number>('select total_changes()').pluck().get() ?? 0;
    const merge = (pages: number): boolean => {
      const before = changes();
      this.writer.exec(`insert into "searchIndex" ("searchIndex", rank) values ('merge', ${pages})`);
      return changes() - before > 1;
    };
    let pages = -INDEX_PAGES_PER_MERGE;
    while (await this.betweenCommits(() => merge(pages))) {
      pages = INDEX_PAGES_PER_MERGE;
      await this.log.keepShort();
    }
  }

  /** Reads the file while writes go on. What it finds is only a hint: each such page is judged again under the lock. */
  private async clearUnusedBytes(file: FileHandle): Promise<void> {
    const { pageSize, pageCount, leftovers } = await this.withEmptyLog(() => readLayout(file.fd));
    const pages = Buffer.alloc(PAGES_READ_AT_ONCE * pageSize);
    const suspects: number[] = [];
    // The first page holds the schema alone.
    for (let first = 2; first <= pageCount; first += PAGES_READ_AT_ONCE) {
      this.signal?.throwIfAborted();
      const { bytesRead } = await file.read(pages, 0, pages.length, (first - 1) * pageSize);
      for (let at = 0; at + pageSize <= bytesRead; at += pageSize) {
        const pageNumber = first + at / pageSize;
        if (leftovers(pageNumber, pages.subarray(at, at + pageSize)).length > 0) suspects.push(pageNumber);
      }
    }
    while (suspects.length > 0) {
      const pageNumbers = suspects.splice(0, PAGES_CLEARED_AT_ONCE);
      await this.withEmptyLog(() => clear(file.fd, readLayout(file.fd), pageNumbers));
      await file.datasync();
    }
  }
}

/** Only unused bytes are written, so neither a reader nor a crash can meet a page that is half changed. */
function clear(fd: number, { pageSize, leftovers }: Layout, pageNumbers: readonly number[]): void {
  for (const pageNumber of pageNumbers) {
    for (const [start, end] of leftovers(pageNumber, readPage(fd, pageSize, pageNumber)))
      writeSync(fd, Buffer.alloc(end - start), 0, end - start, (pageNumber - 1) * pageSize + start);
  }
}
