import { closeSync, existsSync, mkdirSync, openSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Database from 'better-sqlite3';
import { OperatorError } from '../settings.ts';
import { databaseFile } from './sqlite.ts';

const SMALLEST_DATABASE_BYTES = 512;

function takeLock(file: string): Database.Database {
  const lock = new Database(file, { timeout: 0 });
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    lock.close();
    throw error;
  }
}

export function isDamage(error: unknown): error is Error {
  return error instanceof Database.SqliteError && /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);
}

/** Keeps other servers, restores and moves out. The system lifts the lock however this process ends. */
export function claimDataFolder(dataDir: string): Disposable {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = path.join(dataDir, 'in-use.lock');
  // Closing any handle on the file would lift a lock that this process holds on it.
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  let lock: Database.Database;
  try {
    try {
      lock = takeLock(file);
    } catch (error) {
      if (!isDamage(error)) throw error;
      // Its bytes mean nothing. Had somebody held the lock, they could not have been read.
      truncateSync(file);
      lock = takeLock(file);
    }
  } catch (error) {
    if (!(error instanceof Database.SqliteError)) throw error;
    throw new OperatorError(
      error.code === 'SQLITE_BUSY'
        ? `The data folder ${dataDir} is in use. Stop the server that is using it first.`
        : `Cannot lock ${file}: ${error.message}.`,
    );
  }
  return { [Symbol.dispose]: () => void lock.close() };
}

function markFile(dataDir: string): string {
  return path.join(dataDir, 'has-database');
}

/** From now on, a missing database is a loss and not a new installation. */
export function noteDatabase(dataDir: string): void {
  if (!existsSync(markFile(dataDir))) writeFileSync(markFile(dataDir), '', { mode: 0o600 });
}

function findFault(dataDir: string): string | undefined {
  const file = databaseFile(dataDir);
  const wasSetUp = existsSync(markFile(dataDir));
  const size = statSync(file, { throwIfNoEntry: false })?.size;
  if (size === undefined) return wasSetUp || existsSync(`${file}-wal`) ? 'is missing' : undefined;
  // SQLite would take it for a new database, and delete the log beside it.
  if (size < SMALLEST_DATABASE_BYTES) return 'is empty';
  const connection = new Database(file, { readonly: true });
  try {
    const tables = connection.prepare("select 1 from sqlite_schema where name = 'migrations'").get();
    return wasSetUp && !tables ? 'is empty' : undefined;
  } catch (error) {
    if (isDamage(error)) return `is damaged (${error.message})`;
    throw error;
  } finally {
    connection.close();
  }
}

/** Passes a folder that has never held a database, or that holds one which opens. */
export function refuseLostDatabase(dataDir: string): void {
  const fault = findFault(dataDir);
  if (!fault) return;
  throw new OperatorError(
    `${databaseFile(dataDir)} ${fault}. Restore a backup with: gig-workforce restore FILE --replace. For a new installation, use an empty DATA_DIR.`,
  );
}
