import { MINUTE_MS } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { plusMs, type Instant } from '@gig/core/zone';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { LongJob } from './jobs.ts';
import { MailFailure } from './mail.ts';
import type { Services } from './services.ts';

// A row with `mailAt` waits to be mailed. It is stored with what caused it, so a restart loses none.

const RETRY_MS = 5 * MINUTE_MS;
/** In one round, so that one organisation's mail never keeps another's waiting for long. */
const MAILS_PER_ORGANISATION = 20;

/** One put off further than a retry was put off by a clock that ran ahead. */
export function isMailDue(now: Instant): Expression<SqlBool> {
  return sql`"mailAt" is not null and ("mailAt" <= ${now} or "mailAt" > ${plusMs(now, 2 * RETRY_MS)})`;
}

/** A row is put off before it is sent, so that a second server leaves it alone and a crash only delays it. */
export function nextTryAt(now: Instant): Instant {
  return plusMs(now, RETRY_MS);
}

/** False if it is to be tried again. It throws if the mail server is down. */
export async function tryMailing(log: FastifyBaseLogger, deliver: () => Promise<void>): Promise<boolean> {
  try {
    await deliver();
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'rate_limited') return false;
    if (!(error instanceof MailFailure && error.isAboutRecipient)) throw error;
    log.warn(error.message);
    return error.isUnknownMailbox;
  }
}

/** A mail server that is down ends the run, and `failure` is logged. */
export function outboxJob<Waiting extends { orgId: string }>(
  listWaiting: (services: Services) => Promise<Waiting[]>,
  mail: (services: Services, log: FastifyBaseLogger, waiting: Waiting) => Promise<void>,
  failure: string,
): LongJob {
  return (services, log, signal) => async () => {
    async function nextRound(): Promise<Waiting[]> {
      const byOrganisation = Map.groupBy(await listWaiting(services), ({ orgId }) => orgId);
      return [...byOrganisation.values()].flatMap((all) => all.slice(0, MAILS_PER_ORGANISATION));
    }
    try {
      for (let round = await nextRound(); round.length > 0; round = await nextRound()) {
        for (const waiting of round) {
          if (signal.aborted) return;
          await mail(services, log, waiting);
        }
      }
    } catch (error) {
      log.error(
        error instanceof MailFailure ? { reason: error.message } : { stack: (error as Error).stack },
        failure,
      );
    }
  };
}
