import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CommitOrder } from './commitOrder.ts';
import type { Engine, Lock } from './engine.ts';
import { migrateSqlite } from './migrate.ts';
import type { Db } from './schema.ts';
import { withKysely } from './sqliteKysely.ts';
import { SqliteLog } from './sqliteLog.ts';
import { SqliteScrubber } from './sqliteScrub.ts';

/** A commit takes no further write once it has worked for this long. */
const LONGEST_COMMIT_MS = 8;
const LONGEST_PAUSE_MS = 4;
/** A savepoint keeps a copy of each page that its write changes, and memory is quicker for that. */
const FOR_FEW_PAGES = 'pragma temp_store = memory';
const FOR_MANY_PAGES = 'pragma temp_store = file';

interface WaitingWrite {
  /** Does the work, and returns the way to answer its caller after the commit. */
  run: () => Promise<() => void>;
  reject: (error: unknown) => void;
  lock: Lock;
}

/**
 * Node accepts one connection in each turn of its loop. With fewer turns than writes, a punch on a new connection
 * would wait one commit for each connection ahead of it.
 */
async function letRequestsIn(writes: number): Promise<void> {
  await nextTurn();
  const until = performance.now() + LONGEST_PAUSE_MS;
  for (let turns = 1; turns < writes && performance.now() < until; turns += 1) await nextTurn();
}

export function databaseFile(dataDir: string): string {
  return path.join(dataDir, 'workforce.sqlite');
}

export function openSqliteReader(dataDir: string): Db {
  const connection = new Database(databaseFile(dataDir), { readonly: true });
  // In KB. A long read passes over most pages once, and every commit empties a reader's cache anyway.
  connection.pragma('cache_size = -8000');
  return withKysely(connection);
}

/** One writer that commits waiting writes together, so that they share one flush to disk. */
export function openSqlite(dataDir: string): Engine {
  const file = databaseFile(dataDir);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite gives its journal files the mode of the database file.
  closeSync(openSync(file, 'a', 0o600));

  const writing = new Database(file);
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    // On macOS a plain flush leaves the data in the drive's cache.
    'fullfsync = ON',
    'foreign_keys = ON',
    'secure_delete = ON',
  ]) {
    writing.pragma(pragma);
  }
  const reading = new Database(file, { readonly: true });
  const writer = withKysely(writing);
  const savepoint = writing.prepare('savepoint one_write');
  const release = writing.prepare('release one_write');

  const waiting = new CommitOrder<WaitingWrite>();
  let draining: Promise<void> | undefined;
  const log = new SqliteLog(writing);
  const scrubber = new SqliteScrubber(writing, log);

  async function runInSavepoint(write: WaitingWrite): Promise<() => void> {
    savepoint.run();
    try {
      const answer = await write.run();
      release.run();
      return answer;
    } catch (error) {
      // A full disk ends the whole transaction, and takes the writes before this one with it.
      if (!writing.inTransaction) throw error;
      writing.exec('rollback to one_write; release one_write');
      return () => write.reject(error);
    }
  }

  async function commitTogether(batch: WaitingWrite[]): Promise<void> {
    try {
      // Such a write may change any number of pages, as an erasure does.
      const isUnbounded = batch.some(({ lock }) => 'name' in lock);
      writing.exec(`${isUnbounded ? FOR_MANY_PAGES : FOR_FEW_PAGES}; begin immediate`);
      const answers: (() => void)[] = [];
      const until = performance.now() + LONGEST_COMMIT_MS;
      for (const write of batch) {
        answers.push(await runInSavepoint(write));
        if (performance.now() > until) waiting.cutShort(write, batch.splice(answers.length));
      }
      writing.exec('commit');
      for (const answer of answers) answer();
    } catch (error) {
      for (const write of batch) write.reject(error);
      if (writing.inTransaction) writing.exec('rollback');
    }
  }

  async function drain(): Promise<void> {
    // Lets every request that has already arrived join the commit.
    await nextTurn();
    while (!waiting.isEmpty) {
      const batch = waiting.takeCommit();
      await commitTogether(batch);
      await letRequestsIn(batch.length);
      await log.keepShort();
    }
    draining = undefined;
  }

  return {
    reader: withKysely(reading),
    migrate: (migrations) => migrateSqlite(writing, migrations),
    transact: (lock, work) =>
      new Promise((resolve, reject) => {
        const run = async (): Promise<() => void> => {
          const result = await work(writer);
          return () => resolve(result);
        };
        waiting.add({ run, reject, lock });
        draining ??= drain();
      }),
    scrub: ({ signal } = {}) => scrubber.scrub(signal),
    readyForLongRead: () => log.readyForLongRead(),
    // Within one organisation, a taken id may break `unique ("orgId", id)` before it breaks the primary key.
    isTakenId: (error) =>
      error instanceof Database.SqliteError && /^UNIQUE constraint failed: .*\.id$/.test(error.message),
    async close() {
      await draining;
      reading.close();
      await log.close();
    },
  };
}
