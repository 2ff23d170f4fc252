import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

// The entry of the thread that copies the log into the database file. It answers each message with how far it got.

const connection = new Database(workerData as string, { fileMustExist: true });
connection.exec('pragma synchronous = FULL; pragma fullfsync = ON');
const checkpoint = connection.prepare('pragma wal_checkpoint(PASSIVE)');

parentPort?.on('message', () => parentPort?.postMessage(checkpoint.get()));
