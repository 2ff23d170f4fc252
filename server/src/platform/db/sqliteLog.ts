import { once } from 'node:events';
import { open, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import type Database from 'better-sqlite3';

const PAGES_PER_COPY = 500;
/** Few enough for everybody to wait while they are copied. */
const FEW_PAGES = 100;
/** From here, the log starts again as soon as few of its pages are left to copy. */
const LONG_LOG_PAGES = 4_000;
/** From here, the writer is outrunning the thread, and waits until the log can start again. */
export const LONGEST_LOG_PAGES = 12_000;
/** The longest that long reads wait for it. A backup's read, which is not ours to hold, may take minutes. */
const LONGEST_PAUSE_MS = 3_000;

/** As SQLite gives it: the pages in the log, and how many of them are in the database file too. */
interface Progress {
  log: number;
  checkpointed: number;
}

/**
 * Checkpoints. SQLite would do them inside a commit, with everybody waiting, so a thread does them beside the writer.
 * The log starts again only once all of it is copied, so under constant load the writer copies the last few pages.
 */
export class SqliteLog {
  private readonly writer: Database.Database;
  private readonly progress: Database.Statement<[], Progress>;
  private readonly checkpoint: Database.Statement<[], Progress>;
  private thread: Worker | undefined;
  private handle: Promise<FileHandle> | undefined;
  private copying: Promise<void> | undefined;
  /** The log's length when a long read last kept it from being copied. Up to there, waiting would not have helped. */
  private heldBackAt = 0;
  private lastPause: { logPages: number; over: PromiseWithResolvers<void> } | undefined;

  constructor(writer: Database.Database) {
    this.writer = writer;
    writer.pragma('wal_autocheckpoint = 0');
    this.progress = writer.prepare('pragma wal_checkpoint(NOOP)');
    this.checkpoint = writer.prepare('pragma wal_checkpoint(PASSIVE)');
  }

  /** The database file. Closing any handle of it drops this process's locks, so this one outlives the connections. */
  file(): Promise<FileHandle> {
    return (this.handle ??= open(this.writer.name, 'r+'));
  }

  /** Long reads that follow each other with no gap would keep the log from ever starting again. */
  async readyForLongRead(): Promise<void> {
    await this.lastPause?.over.promise;
  }

  /** To be called between commits. The next must wait for it. */
  async keepShort(): Promise<void> {
    if (this.writer.inTransaction) return;
    try {
      if (this.copying && this.isOutrun(this.read())) await this.copying;
      if (this.copying || this.writer.inTransaction) return;
      const progress = this.read();
      const { log, checkpointed } = progress;
      if (log < this.heldBackAt) this.heldBackAt = 0;
      this.pauseLongReadsIfNeeded(log);
      const left = log - checkpointed;
      if (this.isOutrun(progress) || (log >= LONG_LOG_PAGES && left <= FEW_PAGES)) {
        this.note(this.checkpoint.get() as Progress);
      } else if (left >= PAGES_PER_COPY || log >= LONG_LOG_PAGES) {
        this.copying = this.copyOnThread(checkpointed).finally(() => (this.copying = undefined));
      }
    } catch {
      // As after a failure of SQLite's own checkpoints, the pages are safe in the log, and the next commit tries again.
    }
  }

  /** Copies all of the log and cuts it to nothing. It never waits for a reader, as this thread would wait with it. */
  empty(): boolean {
    const patience = this.writer.pragma('busy_timeout', { simple: true }) as number;
    this.writer.pragma('busy_timeout = 0');
    try {
      return this.writer.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
    } finally {
      this.writer.pragma(`busy_timeout = ${patience}`);
    }
  }

  /** Closes the writer too, which must come after the thread's connection and before the file. */
  async close(): Promise<void> {
    await this.copying;
    await this.thread?.terminate();
    this.writer.close();
    await (await this.handle?.catch(() => undefined))?.close();
  }

  private read(): Progress {
    return this.progress.get() as Progress;
  }

  private isOutrun({ log }: Progress): boolean {
    return log - this.heldBackAt >= LONGEST_LOG_PAGES;
  }

  /** If a pause did not help, the next comes when the log has doubled. */
  private pauseLongReadsIfNeeded(logPages: number): void {
    if (this.lastPause && logPages < this.lastPause.logPages) {
      this.lastPause.over.resolve();
      this.lastPause = undefined;
    }
    if (logPages < 2 * (this.lastPause?.logPages ?? LONGEST_LOG_PAGES)) return;
    this.lastPause = { logPages, over: Promise.withResolvers() };
    setTimeout(this.lastPause.over.resolve, LONGEST_PAUSE_MS).unref();
  }

  /** Short reads do not count. There is always another, so the log would never be found too long. */
  private note({ log, checkpointed }: Progress): void {
    if (log - checkpointed >= LONG_LOG_PAGES) this.heldBackAt = log;
  }

  private async copyOnThread(copiedBefore: number): Promise<void> {
    // It lies beside this file in the sources, and beside its chunk in the bundle.
    const entry = path.join(import.meta.dirname, `checkpointWorker${path.extname(import.meta.filename)}`);
    try {
      const thread = (this.thread ??= new Worker(entry, { workerData: this.writer.name }));
      thread.unref();
      thread.postMessage(null);
      const [progress] = (await once(thread, 'message')) as [Progress];
      this.note(progress);
      // SQLite flushes the file only if no commit came meanwhile, and would leave that to the writer's last few pages.
      if (progress.checkpointed > copiedBefore) await (await this.file()).datasync();
    } catch {
      // The next copy gets a new thread. If none succeeds, the writer copies the log at its longest.
      await this.thread?.terminate();
      this.thread = undefined;
    }
  }
}
