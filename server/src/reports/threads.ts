import path from 'node:path';
import { Refusal } from '@gig/core/errors';
import type { Piscina } from 'piscina';
import type { DatabasePlace } from '../db/reader.ts';
import type { Job } from './worker.ts';

const MAX_THREADS = 2;
const MAX_WAITING_JOBS = 200;
const IDLE_MS = 60_000;

export interface ReportThreads {
  run(job: Job): Promise<string>;
  close(): Promise<void>;
}

async function startPool({ databaseUrl, dataDir }: DatabasePlace): Promise<Piscina<Job, string>> {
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
      resourceLimits: { maxYoungGenerationSizeMb: 8 },
    })
      // A thread that fails also fails its job, which is where that is reported. Unheard, it would end the process.
      .on('error', () => undefined)
  );
}

/** Keeps long reads off the thread that takes check-ins. No thread runs until it is needed, or for long after. */
export function reportThreads(place: DatabasePlace): ReportThreads {
  let starting: Promise<Piscina<Job, string>> | undefined;
  return {
    async run(job) {
      const pool = await (starting ??= startPool(place));
      if (pool.queueSize >= MAX_WAITING_JOBS)
        throw new Refusal('server_error', 'Too many reports are being made. Try again in a moment.');
      return pool.run(job);
    },
    close: async () => (await starting)?.close(),
  };
}
