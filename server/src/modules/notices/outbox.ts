import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import type { Notice } from '@gig/core/notices/schemas';
import { msBetween, plusMs, type Instant } from '@gig/core/zone';
import type { FastifyBaseLogger } from 'fastify';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '../../platform/http/context.ts';
import type { LongJob } from '../../platform/jobs.ts';
import { MailFailure, sendMail } from '../../platform/mail.ts';
import type { Services } from '../../platform/services.ts';
import { countAttempt, readUser } from '../accounts/index.ts';
import { findCaller } from '../people/index.ts';
import { composeMail } from './mailText.ts';
import { listNotices } from './queries.ts';

// A notice with `mailAt` is in the outbox. It is stored with what caused it, so a restart loses none, and it is worded
// when it is sent, so it says only what its reader may then see.

const RETRY_MS = 5 * MINUTE_MS;
/** Older news is of no use, and is still under the bell. */
const GIVE_UP_MS = 3 * DAY_MS;
const NOTICES_PER_MAIL = 50;
/** In one round, so that one organisation's mail never keeps another's waiting for long. */
const PEOPLE_PER_ORGANISATION = 20;

interface Reader {
  orgId: string;
  memberId: string;
}

/** One put off further than a retry was put off by a clock that ran ahead. */
function isDue(now: Instant): Expression<SqlBool> {
  return sql`"mailAt" is not null and ("mailAt" <= ${now} or "mailAt" > ${plusMs(now, 2 * RETRY_MS)})`;
}

async function listWaiting({ store, now }: Services): Promise<Reader[]> {
  const waiting = await store.db
    .selectFrom('notices')
    .select(['orgId', 'memberId'])
    .distinct()
    .where(isDue(now()))
    .execute();
  const byOrganisation = Map.groupBy(waiting, ({ orgId }) => orgId);
  return [...byOrganisation.values()].flatMap((readers) => readers.slice(0, PEOPLE_PER_ORGANISATION));
}

/** Puts them off before sending, so that a second server leaves them alone and a crash only delays them. */
function claim(
  { store, now }: Services,
  { orgId, memberId }: Reader,
): Promise<{ id: string; createdAt: Instant }[]> {
  return store.write({ orgId, memberId }, ({ db }) => {
    const due = db.selectFrom('notices').select('id').where('memberId', '=', memberId).where(isDue(now()));
    return db
      .updateTable('notices')
      .set({ mailAt: plusMs(now(), RETRY_MS) })
      .where('id', 'in', due.limit(NOTICES_PER_MAIL))
      .returning(['id', 'createdAt'])
      .execute();
  });
}

async function deliver(services: Services, caller: Caller, notices: Notice[]): Promise<void> {
  // With no mail server it would lie in the data folder, and name people whom an erasure must remove.
  if (notices.length === 0 || !caller.member.userId || !services.settings.smtpUrl) return;
  const { email } = await readUser(services.store.db, caller.member.userId);
  await countAttempt(services, { noticeMailsToAccount: email });
  await sendMail(services.settings, {
    to: email,
    ...composeMail(services.settings, caller.organisation, notices),
  });
}

async function mailTo(services: Services, log: FastifyBaseLogger, reader: Reader): Promise<void> {
  const { store, modules, now } = services;
  const claimed = await claim(services, reader);
  if (claimed.length === 0) return;
  const ids = claimed.filter(({ createdAt }) => msBetween(createdAt, now()) < GIVE_UP_MS).map(({ id }) => id);
  const caller = ids.length > 0 && (await findCaller(store.db, reader.orgId, reader.memberId));
  try {
    if (caller) {
      const { items } = await listNotices(
        { db: store.db, caller, now: now() },
        { limit: ids.length },
        modules,
        ids,
      );
      await deliver(services, caller, items);
    }
  } catch (error) {
    // Past their allowance, these go with their next mail.
    if (error instanceof Refusal && error.code === 'rate_limited') return;
    if (!(error instanceof MailFailure && error.isAboutRecipient)) throw error;
    log.warn(error.message);
    if (!error.isUnknownMailbox) return;
  }
  await store.write(reader, ({ db }) =>
    db
      .updateTable('notices')
      .set({ mailAt: null })
      .where(
        'id',
        'in',
        claimed.map(({ id }) => id),
      )
      .execute(),
  );
}

/** One mail for each person, with all that waits for them. A mail server that is down ends the run. */
export const noticeMailJob: LongJob = (services, log, signal) => async () => {
  try {
    for (let round = await listWaiting(services); round.length > 0; round = await listWaiting(services)) {
      for (const reader of round) {
        if (signal.aborted) return;
        await mailTo(services, log, reader);
      }
    }
  } catch (error) {
    log.error(
      error instanceof MailFailure ? { reason: error.message } : { stack: (error as Error).stack },
      'Notices were not mailed',
    );
  }
};
