import type { FastifyBaseLogger } from 'fastify';
import { forgetExpiredSessions } from './accounts/sessions.ts';
import { forgetOldAttempts } from './accounts/throttle.ts';
import { closeStaleRecords } from './attendance/autoClose.ts';
import { carryOutDeletions } from './deletion/job.ts';
import { forgetOldAnswers } from './http/idempotency.ts';
import { forgetOldNotices } from './notices/service.ts';
import type { Services } from './services.ts';
import { makeRepeatingTasks, tellOfOverdueTasks } from './tasks/jobs.ts';

const JOB_INTERVAL_MS = 30_000;

/** Each decides what is due inside its own write, so running it twice, or on two servers, does no harm. */
const jobs: ((services: Services) => Promise<void>)[] = [
  // Accounts
  forgetExpiredSessions,
  forgetOldAttempts,
  forgetOldAnswers,
  carryOutDeletions,
  // Attendance
  closeStaleRecords,
  // Tasks
  makeRepeatingTasks,
  tellOfOverdueTasks,
  // Notices
  forgetOldNotices,
];

export async function runJobs(services: Services, onError: (error: Error) => void): Promise<void> {
  for (const job of jobs) await job(services).catch(onError);
}

/** Runs the jobs now and then at intervals. Returns the way to stop, which waits for a run that is under way. */
export function scheduleJobs(services: Services, log: FastifyBaseLogger): () => Promise<void> {
  let running: Promise<void> | undefined;
  const run = (): void => {
    running ??= runJobs(services, ({ stack }) => log.error({ stack }, 'Timed job failed')).finally(() => {
      running = undefined;
    });
  };
  run();
  const timer = setInterval(run, JOB_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
