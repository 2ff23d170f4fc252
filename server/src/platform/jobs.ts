import type { Instant } from '@gig/core/zone';
import type { FastifyBaseLogger } from 'fastify';
import { forgetOldAnswers } from './http/idempotency.ts';
import type { Modules } from './module.ts';
import type { Services } from './services.ts';

const JOB_INTERVAL_MS = 30_000;

/**
 * It decides what is due inside its own write, so running it twice, or on two servers, does no harm. Its `now` holds
 * back after a jump of the clock.
 */
export type Job = (services: Services) => Promise<void>;

/** Gives work that may take minutes. No other job waits for it, and the signal cuts it short when the server stops. */
export type LongJob = (
  services: Services,
  log: FastifyBaseLogger,
  signal: AbortSignal,
) => () => Promise<void>;

export function jobsOf(modules: Modules): Job[] {
  return [forgetOldAnswers, ...modules.flatMap(({ jobs = [] }) => jobs)];
}

export async function runJobs(services: Services, onError: (error: Error) => void): Promise<void> {
  const now = (): Instant => services.clock.earliest();
  for (const job of jobsOf(services.modules)) await job({ ...services, now }).catch(onError);
}

/** Gives the way to start the work, unless it is under way, and to wait for it. */
function oneAtATime(work: () => Promise<void>): { start: () => Promise<void>; finish: () => Promise<void> } {
  let running: Promise<void> | undefined;
  return {
    start: () => (running ??= work().finally(() => (running = undefined))),
    finish: async () => running,
  };
}

/** Runs the jobs now and then at intervals. Returns the way to stop, which waits for a run that is under way. */
export async function scheduleJobs(services: Services, log: FastifyBaseLogger): Promise<() => Promise<void>> {
  const onError = ({ stack }: Error): void => log.error({ stack }, 'Timed job failed');
  // Apart from the jobs, so that a long one does not look like a jump.
  const checking = oneAtATime(() =>
    services.clock.check(services.store, (message) => log.warn(message)).catch(onError),
  );
  const stopping = new AbortController();
  const longJobs = services.modules.flatMap(({ longJob }) =>
    longJob ? [oneAtATime(longJob(services, log, stopping.signal))] : [],
  );
  const working = oneAtATime(async () => {
    await runJobs(services, onError);
    for (const job of longJobs) void job.start();
  });
  await checking.start();
  void working.start();
  const timer = setInterval(() => void checking.start().then(working.start), JOB_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await checking.finish();
    await working.finish();
    for (const job of longJobs) await job.finish();
  };
}
