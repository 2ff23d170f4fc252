import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

// The entry of the thread that rebuilds the database file after an erasure.

function rebuild(file: string): boolean {
  const connection = new Database(file);
  try {
    connection.exec('pragma synchronous = FULL; pragma fullfsync = ON; pragma secure_delete = ON');
    // The search index only marks the words that leave it, until it is merged.
    connection.exec(`insert into "searchIndex" ("searchIndex") values ('optimize')`);
    // Deleting zeroes a row, but not the copies that moving it between pages left behind.
    connection.exec('vacuum');
    const [checkpoint] = connection.pragma('wal_checkpoint(TRUNCATE)') as { busy: number }[];
    return checkpoint?.busy === 0;
  } finally {
    connection.close();
  }
}

parentPort?.postMessage(rebuild(workerData as string));
