import { plainAddress } from '@gig/core/accounts/address';
import type { Credentials, SignedIn, User } from '@gig/core/accounts/schemas';
import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { Refusal } from '@gig/core/errors';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Services } from '../../platform/services.ts';
import { passwordMatches } from './passwords.ts';
import { startSession } from './sessions.ts';

export function findUserByEmail(db: Db, email: string): Promise<Tables['users'] | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function readUser(db: Db, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(['id', 'email', 'displayName'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** The spelling as typed comes first. It has an account of its own only where the plain one was taken before. */
async function findSigner(db: Db, { email, password }: Credentials): Promise<Tables['users'] | undefined> {
  for (const address of new Set([email, plainAddress(email)])) {
    const found = await findUserByEmail(db, address);
    if (await passwordMatches(password, found?.passwordHash)) return found;
  }
  return undefined;
}

export async function signIn({ store, clock }: Services, typed: Credentials): Promise<SignedIn> {
  const found = await findSigner(store.db, typed);
  const mismatch = new Refusal('unauthenticated', accountsServerMessages.wrongPassword);
  if (!found) throw mismatch;
  const { email } = found;
  return store.write({ name: email }, async ({ db }) => {
    // The password may have been replaced while it was being checked.
    if ((await findUserByEmail(db, email))?.passwordHash !== found.passwordHash) throw mismatch;
    return { token: await startSession(db, found.id, clock.latest()), user: await readUser(db, found.id) };
  });
}
