import { randomUUIDv7 } from 'node:crypto';
import type { SignedIn, SignUp } from '@gig/core/accounts/schemas';
import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { invalidField } from '@gig/core/errors';
import type { Services } from '../../platform/services.ts';
import { findUserByEmail, hashPassword, requireOpenSignUp, startSession } from '../accounts/index.ts';
import { findInvite, joinWithCode } from './redeeming.ts';

/** An invite's code is used up in the same write, so that it makes one account and no more. */
export async function signUp(
  { store, settings, now, clock }: Services,
  { email, displayName, password, code }: SignUp,
): Promise<SignedIn> {
  const user = { id: randomUUIDv7(), email, displayName };
  const orgIds = code ? [(await findInvite(store.db, user.id, code, now())).orgId] : [];
  if (!code) await requireOpenSignUp(store.db, settings);
  const passwordHash = await hashPassword(password);
  return store.write({ name: email, orgIds }, async (transaction) => {
    const { db } = transaction;
    if (await findUserByEmail(db, email)) {
      throw invalidField('email', accountsServerMessages.emailTaken);
    }
    await db
      .insertInto('users')
      .values({ ...user, passwordHash, emailProvenAt: null, createdAt: now() })
      .execute();
    if (code) await joinWithCode(transaction, user.id, code, now());
    return { token: await startSession(db, user.id, clock.latest()), user };
  });
}
