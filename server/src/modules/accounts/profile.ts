import {
  LINK_MINUTES,
  type PasswordChange,
  type ProfileChanges,
  type User,
} from '@gig/core/accounts/schemas';
import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { MINUTE_MS } from '@gig/core/days';
import { mergeEdit } from '@gig/core/edits';
import { invalidField } from '@gig/core/errors';
import { msBetween } from '@gig/core/zone';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Session } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { readUser, requireEmailAccount } from './service.ts';
import { endOtherSessions, findSession } from './sessions.ts';
import { limitGuesses } from './throttle.ts';

export function changeName({ store }: Services, userId: string, edit: ProfileChanges): Promise<User> {
  return store.write({ name: userId }, async ({ db, announce }) => {
    const { displayName } = mergeEdit(await requireEmailAccount(db, userId), edit);
    await db.updateTable('users').set({ displayName }).where('id', '=', userId).execute();
    const members = await db
      .updateTable('members')
      .set({ displayName })
      .where('userId', '=', userId)
      // The name that an employer gave is the one in its files. An Owner is the employer.
      .where((member) => member('namedByEmployer', '=', 0).or('role', '=', 'owner'))
      .returning('orgId')
      .execute();
    for (const { orgId } of members) announce(orgChanged(orgId));
    return readUser(db, userId);
  });
}

/** The hash that a password change must match. There is none just after a sign-in by link, or with no password yet. */
export async function passwordToProve(
  { store, now }: Services,
  { userId, linkUsedAt }: Session,
): Promise<string | null> {
  if (linkUsedAt && msBetween(linkUsedAt, now()) < LINK_MINUTES * MINUTE_MS) return null;
  const user = await store.db
    .selectFrom('users')
    .select('passwordHash')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.passwordHash ?? null;
}

export async function changePassword(
  services: Services,
  session: Session,
  { currentPassword, password }: PasswordChange,
): Promise<void> {
  const { store, clock } = services;
  const { userId, tokenHash } = session;
  const { email } = await requireEmailAccount(store.db, userId);
  const toProve = await passwordToProve(services, session);
  if (toProve) {
    if (!currentPassword) throw invalidField('currentPassword', accountsServerMessages.enterCurrentPassword);
    await limitGuesses(
      services,
      { passwordsForAccountFromAddress: tokenHash, passwordsForAccount: userId },
      async () => {
        if (!(await passwordMatches(currentPassword, toProve))) {
          throw invalidField('currentPassword', accountsServerMessages.wrongCurrentPassword);
        }
      },
    );
  }
  const passwordHash = await hashPassword(password);
  await store.write({ name: email }, async (transaction) => {
    const { db } = transaction;
    // This sign-in may have been ended while the password was being hashed.
    await findSession(db, tokenHash, clock.earliest());
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db.updateTable('sessions').set({ linkUsedAt: null }).where('tokenHash', '=', tokenHash).execute();
    await db.deleteFrom('signInLinks').where('email', '=', email).execute();
    await endOtherSessions(transaction, userId, tokenHash);
  });
}
