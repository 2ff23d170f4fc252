import { workerData } from 'node:worker_threads';
import { Refusal, type ErrorBody } from '@gig/core/errors';
import { move } from 'piscina';
import { openReader, type DatabasePlace } from '../db/reader.ts';
import type { Reading } from '../http/context.ts';
import type { Modules } from '../module.ts';
import { longReadsOf, type FileRead } from './readers.ts';

export interface ReadJob extends Omit<Reading, 'db'> {
  /** In `longReadsOf`. */
  place: number;
  query: unknown;
}

/** A refusal travels as plain values, since an error loses its class between threads. */
export type Outcome = Uint8Array | ErrorBody;

/** Gives what a reading thread does with each job. It reads one snapshot, so hours approved meanwhile count once. */
export async function openThread(modules: Modules): Promise<(job: ReadJob) => Promise<Outcome>> {
  const database = await openReader(workerData as DatabasePlace);
  const longReads = longReadsOf(modules);
  return async ({ place, query, caller, now }) => {
    const read = longReads[place] as FileRead<unknown>;
    try {
      const answer = await database
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((db) => read({ db, caller, now }, query, modules));
      // Encoded here, so that the main thread has only to pass the bytes on.
      return move(typeof answer === 'string' ? new TextEncoder().encode(answer) : answer) as Uint8Array;
    } catch (error) {
      if (error instanceof Refusal) return error.toBody();
      throw error;
    }
  };
}
