import path from 'node:path';
import { Refusal } from '@gig/core/errors';
import type { FastifyReply } from 'fastify';
import type { Piscina } from 'piscina';
import type { DatabasePlace } from '../db/reader.ts';
import type { Reading } from '../http/context.ts';
import { runReader, type QueryOf, type ReaderName } from './readers.ts';
import type { Job, Outcome } from './worker.ts';

const MAX_THREADS = 2;
const MAX_WAITING_JOBS = 200;
const IDLE_MS = 10 * 60_000;
/** Up to here, a list or a count takes less time than starting a thread for it would. */
const SEATS_OF_A_SMALL_ORGANISATION = 100;

export function isLarge({ caller }: Reading): boolean {
  return caller.organisation.seatLimit > SEATS_OF_A_SMALL_ORGANISATION;
}

async function startPool({ databaseUrl, dataDir }: DatabasePlace): Promise<Piscina<Job, Outcome>> {
  const { Piscina } = await import('piscina');
  return (
    new Piscina({
      // It lies beside this file in the sources, and beside its chunk in the bundle.
      filename: path.join(import.meta.dirname, `worker${path.extname(import.meta.filename)}`),
      workerData: { databaseUrl, dataDir },
      minThreads: 0,
      maxThreads: MAX_THREADS,
      idleTimeout: IDLE_MS,
      // An idle thread must still tend its PostgreSQL connection.
      atomics: 'disabled',
      // V8 lets garbage pile up in proportion to these.
      resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 512 },
    })
      // A thread that fails also fails its job, which is where that is reported. Unheard, it would end the process.
      .on('error', () => undefined)
  );
}

/** Keeps long reads off the thread that takes check-ins. No thread runs until it is needed, or for long after. */
export class LongReads {
  private readonly place: DatabasePlace;
  private starting?: Promise<Piscina<Job, Outcome>>;

  constructor(place: DatabasePlace) {
    this.place = place;
  }

  async close(): Promise<void> {
    await (await this.starting)?.close();
  }

  async inThread<Name extends ReaderName>(
    name: Name,
    { caller, now }: Reading,
    query: QueryOf<Name>,
  ): Promise<Uint8Array> {
    const pool = await (this.starting ??= startPool(this.place));
    if (pool.queueSize >= MAX_WAITING_JOBS)
      throw new Refusal('server_error', 'The server is busy. Try again in a moment.');
    const outcome = await pool.run({ name, caller, now, query });
    if (outcome instanceof Uint8Array) return outcome;
    throw new Refusal(...outcome);
  }

  /** In a thread if the read is `wide`, passing over a whole organisation's rows, and that organisation is large. */
  ifLarge<Name extends ReaderName>(
    name: Name,
    reading: Reading,
    query: QueryOf<Name>,
    { wide }: { wide: boolean },
  ): Promise<string | Uint8Array> {
    return wide && isLarge(reading) ? this.inThread(name, reading, query) : runReader(name, reading, query);
  }
}

/** Sends JSON as its reader wrote it: parsing a long answer here would hold up check-ins. */
export function asWritten<Answer>(
  { reply }: { reply: FastifyReply },
  json: Promise<string | Uint8Array>,
): Promise<Answer> {
  reply.type('application/json; charset=utf-8');
  return json as Promise<Answer>;
}
