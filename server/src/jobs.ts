import type { Instant } from '@gig/core/zone';
import type { FastifyBaseLogger } from 'fastify';
import { forgetExpiredSessions } from './modules/accounts/sessions.ts';
import { forgetOldAttempts } from './modules/accounts/throttle.ts';
import { closeStaleRecords } from './modules/attendance/autoClose.ts';
import { beginDueErasures, completeErasures, erasureJob } from './modules/deletion/job.ts';
import { forgetOldAnswers } from './platform/http/idempotency.ts';
import { forgetOldNotices } from './modules/notices/service.ts';
import { settleWhatWasLeftRunning } from './modules/people/leftRunning.ts';
import type { Services } from './platform/services.ts';
import { lapseRounds, makeRepeatingTasks, tellOfOverdueTasks } from './modules/tasks/jobs.ts';

const JOB_INTERVAL_MS = 30_000;

/** Each decides what is due inside its own write, so running it twice, or on two servers, does no harm. */
export const jobs: ((services: Services) => Promise<void>)[] = [
  // Accounts
  forgetExpiredSessions,
  forgetOldAttempts,
  forgetOldAnswers,
  beginDueErasures,
  // People
  settleWhatWasLeftRunning,
  // Attendance
  closeStaleRecords,
  // Tasks
  makeRepeatingTasks,
  lapseRounds,
  tellOfOverdueTasks,
  // Notices
  forgetOldNotices,
];

async function runShortJobs(services: Services, onError: (error: Error) => void): Promise<void> {
  const { clock } = services;
  for (const job of jobs) {
    // After a jump of the clock, rounds must go on, and those made too early can be taken back. Nothing else can.
    const now = (): Instant => (job === makeRepeatingTasks ? clock.latest() : clock.earliest());
    await job({ ...services, now }).catch(onError);
  }
}

export async function runJobs(services: Services, onError: (error: Error) => void): Promise<void> {
  await runShortJobs(services, onError);
  await completeErasures(services).catch(onError);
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
  // An erasure may take minutes. No other job waits for it, and a stop cuts it short.
  const stopping = new AbortController();
  const erasing = oneAtATime(erasureJob(services, log, stopping.signal));
  const working = oneAtATime(() => runShortJobs(services, onError).then(() => void erasing.start()));
  await checking.start();
  void working.start();
  const timer = setInterval(() => void checking.start().then(working.start), JOB_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    stopping.abort();
    await checking.finish();
    await working.finish();
    await erasing.finish();
  };
}
