import { randomUUIDv7 } from 'node:crypto';
import { hashPassword } from '../../src/modules/accounts/passwords.ts';
import { startSession } from '../../src/modules/accounts/sessions.ts';

const hashes = new Map();

/** Stores and answers what a sign-up does, but hashes each password only once. */
export async function addAccount({ store, now, clock }, { email, displayName, password }) {
  if (!hashes.has(password)) hashes.set(password, hashPassword(password));
  const passwordHash = await hashes.get(password);
  const user = { id: randomUUIDv7(), email, displayName };
  return store.write({ name: email }, async ({ db }) => {
    await db
      .insertInto('users')
      .values({ ...user, passwordHash, emailProvenAt: null, createdAt: now() })
      .execute();
    return { token: await startSession(db, user.id, clock.latest()), user };
  });
}
