import { DAY_MS } from '@gig/core/days';
import type { Notice } from '@gig/core/notices/schemas';
import { msBetween, type Instant } from '@gig/core/zone';
import type { FastifyBaseLogger } from 'fastify';
import type { Caller } from '../../platform/http/context.ts';
import { sendMail } from '../../platform/mail.ts';
import { isMailDue, nextTryAt, outboxJob, tryMailing } from '../../platform/outbox.ts';
import type { Services } from '../../platform/services.ts';
import { countAttempt, readUser } from '../accounts/index.ts';
import { findCaller } from '../people/index.ts';
import { composeMail } from './mailText.ts';
import { listNotices } from './queries.ts';

// A notice is worded when it is sent, so it says only what its reader may then see.

/** Older news is of no use, and is still under the bell. */
const GIVE_UP_MS = 3 * DAY_MS;
const NOTICES_PER_MAIL = 50;

interface Reader {
  orgId: string;
  memberId: string;
}

function listWaiting({ store, now }: Services): Promise<Reader[]> {
  return store.db
    .selectFrom('notices')
    .select(['orgId', 'memberId'])
    .distinct()
    .where(isMailDue(now()))
    .execute();
}

function claim(
  { store, now }: Services,
  { orgId, memberId }: Reader,
): Promise<{ id: string; createdAt: Instant }[]> {
  return store.write({ orgId, memberId }, ({ db }) => {
    const due = db
      .selectFrom('notices')
      .select('id')
      .where('memberId', '=', memberId)
      .where(isMailDue(now()));
    return db
      .updateTable('notices')
      .set({ mailAt: nextTryAt(now()) })
      .where('id', 'in', due.limit(NOTICES_PER_MAIL))
      .returning(['id', 'createdAt'])
      .execute();
  });
}

async function deliver(services: Services, caller: Caller, notices: Notice[]): Promise<void> {
  // With no mail server it would lie in the data folder, and name people whom an erasure must remove.
  if (notices.length === 0 || !caller.member.userId || !services.settings.smtpUrl) return;
  const { email } = await readUser(services.store.db, caller.member.userId);
  if (!email) return;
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
  const isDone = await tryMailing(log, async () => {
    if (!caller) return;
    const { items } = await listNotices(
      { db: store.db, caller, now: now() },
      { limit: ids.length },
      modules,
      ids,
    );
    await deliver(services, caller, items);
  });
  // Past their allowance, these go with their next mail.
  if (!isDone) return;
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

/** One mail for each person, with all that waits for them. */
export const noticeMailJob = outboxJob(listWaiting, mailTo, 'Notices were not mailed');
