import { randomUUIDv7 } from 'node:crypto';
import { plainAddress } from '@gig/core/accounts/address';
import type { Credentials, SignedIn, User } from '@gig/core/accounts/schemas';
import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { forbidden, Refusal } from '@gig/core/errors';
import type { Instant } from '@gig/core/zone';
import { sql, type NotNull } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Services } from '../../platform/services.ts';
import { passwordMatches } from './passwords.ts';
import { startSession } from './sessions.ts';

type EmailAccount = Tables['users'] & { email: string };

export function findUserByEmail(db: Db, email: string): Promise<EmailAccount | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirst();
}

export function readUser(db: Db, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .select(
      sql<string>`coalesce((select members."displayName" from members
        where users.email is null and members."userId" = users.id), "displayName")`.as('displayName'),
    )
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Gives its id. */
export async function insertCardAccount(db: Db, createdAt: Instant): Promise<string> {
  const id = randomUUIDv7();
  await db.insertInto('users').values({ id, email: null, displayName: '', createdAt }).execute();
  return id;
}

/** A card's account is the employer's to hand out, so nothing beyond that organisation may hang on it. */
export async function requireEmailAccount(db: Db, userId: string): Promise<User & { email: string }> {
  const { email, ...user } = await readUser(db, userId);
  if (!email) throw forbidden(accountsServerMessages.cardAccount);
  return { ...user, email };
}

/** The spelling as typed comes first. It has an account of its own only where the plain one was taken before. */
async function findSigner(db: Db, { email, password }: Credentials): Promise<EmailAccount | undefined> {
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
