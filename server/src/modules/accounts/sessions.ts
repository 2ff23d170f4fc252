import { DAY_MS } from '@gig/core/days';
import { msBetween, plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import { forgetRows } from '../../platform/db/forgetting.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import type { Session } from '../../platform/http/context.ts';
import { newToken, hashToken, signInNeeded } from '../../platform/http/tokens.ts';
import type { Services } from '../../platform/services.ts';

/** A sign-in ends after this long without the app being opened. */
export const SESSION_MS = 90 * DAY_MS;

export async function startSession(
  db: Db,
  userId: string,
  now: Instant,
  linkUsedAt: Instant | null = null,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt: plusMs(now, SESSION_MS), linkUsedAt })
    .execute();
  return token;
}

export function findSession(db: Db, tokenHash: string, now: Instant): Promise<Session> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow(signInNeeded);
}

/** Writes at most once a day for each sign-in. */
export async function prolongSession({ store }: Services, session: Session, now: Instant): Promise<void> {
  if (msBetween(now, session.expiresAt) > SESSION_MS - DAY_MS) return;
  await store.write({ name: session.userId }, ({ db }) =>
    db
      .updateTable('sessions')
      .set({ expiresAt: plusMs(now, SESSION_MS) })
      .where('tokenHash', '=', session.tokenHash)
      .execute(),
  );
}

export function endSession({ store }: Services, { tokenHash, userId }: Session): Promise<void> {
  return store.write({ name: userId }, async ({ db, announce }) => {
    await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
    announce({ type: 'sessions.ended', userId });
  });
}

/** A sign-in's id is its token's hash. One that has ended already is no fault. */
export async function endSessionById(services: Services, tokenHash: string): Promise<void> {
  const session = await services.store.db
    .selectFrom('sessions')
    .selectAll()
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (session) await endSession(services, session);
}

export async function endOtherSessions(
  { db, announce }: Transaction,
  userId: string,
  keptTokenHash = '',
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
  announce({ type: 'sessions.ended', userId });
}

export async function endSessionsOf(
  { db, announce }: Transaction,
  userIds: readonly string[],
): Promise<void> {
  if (userIds.length === 0) return;
  await db.deleteFrom('sessions').where('userId', 'in', userIds).execute();
  for (const userId of userIds) announce({ type: 'sessions.ended', userId });
}

/** Sign-ins and sign-in links. */
export async function forgetExpiredSessions({ store, now }: Services): Promise<void> {
  for (const table of ['sessions', 'signInLinks'] as const)
    await forgetRows(store, table, 'tokenHash', sql`"expiresAt" <= ${now()}`);
}
