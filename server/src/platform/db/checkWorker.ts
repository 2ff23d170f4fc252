import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

// The entry of the thread that reads the whole database file in search of damage. It posts the first that it finds.

function findDamage(file: string): string | undefined {
  const connection = new Database(file, { readonly: true });
  try {
    // In KB. It passes over each page once.
    connection.pragma('cache_size = -1000');
    const verdict = String(connection.pragma('quick_check(1)', { simple: true }));
    return verdict === 'ok' ? undefined : verdict;
  } finally {
    connection.close();
  }
}

parentPort?.postMessage(findDamage(workerData as string));
