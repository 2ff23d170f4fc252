// The entry of a thread for long reads.
import { workerData } from 'node:worker_threads';
import { Refusal } from '@gig/core/errors';
import { move } from 'piscina';
import { openReader, type DatabasePlace } from '../db/reader.ts';
import type { Reading } from '../http/context.ts';
import { runReader, type ReaderName } from './readers.ts';

export interface Job extends Omit<Reading, 'db'> {
  name: ReaderName;
  query: unknown;
}

/** A refusal travels as plain values, since an error loses its class between threads. */
export type Outcome = Uint8Array | ConstructorParameters<typeof Refusal>;

const database = await openReader(workerData as DatabasePlace);

/** Reads one snapshot, so that hours approved meanwhile are counted neither twice nor not at all. */
export default async function runJob({ name, query, caller, now }: Job): Promise<Outcome> {
  try {
    const text = await database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((db) => runReader(name, { db, caller, now }, query));
    // Encoded here, so that the main thread has only to pass the bytes on.
    return move(new TextEncoder().encode(text)) as Uint8Array;
  } catch (error) {
    if (error instanceof Refusal) return [error.code, error.message, error.fields];
    throw error;
  }
}
