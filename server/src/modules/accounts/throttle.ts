import { hash } from 'node:crypto';
import { accountsServerMessages } from '@gig/core/accounts/serverMessages';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { msBetween, plusMs } from '@gig/core/zone';
import { sql } from 'kysely';
import { forgetRows } from '../../platform/db/forgetting.ts';
import { RateLimited } from '../../platform/http/errors.ts';
import type { Services } from '../../platform/services.ts';

const WINDOW_MS = 15 * MINUTE_MS;
/** Several servers' clocks never agree exactly. */
const CLOCKS_DIFFER_MS = MINUTE_MS;
const LOCK = { name: 'attempts' };

/**
 * Attempts allowed in one window. A whole crew may share a network address, so its limits leave room for 200 people
 * at once with two slips each; the tight limits are on one account.
 */
export const attemptLimits = {
  passwordsForAccountFromAddress: 10,
  passwordsForAccount: 50,
  passwordsFromAddress: 600,
  codesByAccount: 10,
  codesFromAddress: 600,
  wrongLinksFromAddress: 20,
  mailsToAccount: 5,
  mailsFromAddress: 600,
  inviteMailsToAccount: 3,
  inviteMailsFromFreeAccount: 10,
  noticeMailsToAccount: 10,
  signUpsFromAddress: 3000,
  pins: 5,
  pinsInADay: 15,
};

/** A PIN is so short that a few guesses in each window would soon add up. */
const longerWindows: Record<string, number> = { pinsInADay: DAY_MS };

/** For each limit that applies, whose attempt this is. */
type Attempt = Partial<Record<keyof typeof attemptLimits, string>>;

function countersOf(attempt: Attempt): { keyHash: string; limit: number; windowMs: number }[] {
  return Object.entries(attempt).map(([kind, who]) => ({
    keyHash: hash('sha256', `${kind} ${who}`, 'base64url'),
    limit: attemptLimits[kind as keyof Attempt],
    windowMs: longerWindows[kind] ?? WINDOW_MS,
  }));
}

/** Counts one attempt, or refuses it and counts nothing. */
export function countAttempt({ store, now }: Services, attempt: Attempt): Promise<void> {
  return store.write(LOCK, async ({ db }) => {
    const at = now();
    let waitMs = 0;
    for (const { keyHash, limit, windowMs } of countersOf(attempt)) {
      const running = await db
        .selectFrom('attempts')
        .selectAll()
        .where('keyHash', '=', keyHash)
        .where('resetAt', '>', at)
        // One that ends later was begun by a clock that ran ahead.
        .where('resetAt', '<=', plusMs(at, windowMs + CLOCKS_DIFFER_MS))
        .executeTakeFirst();
      const counted = {
        count: (running?.count ?? 0) + 1,
        resetAt: running?.resetAt ?? plusMs(at, windowMs),
      };
      if (counted.count > limit) waitMs = Math.max(waitMs, msBetween(at, counted.resetAt));
      await db
        .insertInto('attempts')
        .values({ keyHash, ...counted })
        .onConflict((conflict) => conflict.column('keyHash').doUpdateSet(counted))
        .execute();
    }
    if (waitMs === 0) return;
    const minutes = Math.ceil(waitMs / MINUTE_MS);
    throw new RateLimited(accountsServerMessages.tooManyAttempts({ count: minutes }), waitMs);
  });
}

export async function giveBackAttempt({ store }: Services, attempt: Attempt): Promise<void> {
  await store.write(LOCK, ({ db }) =>
    db
      .updateTable('attempts')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where(
        'keyHash',
        'in',
        countersOf(attempt).map(({ keyHash }) => keyHash),
      )
      .where('count', '>', 0)
      .execute(),
  );
}

/** A guess is counted before it is checked, so guesses sent together cannot outrun the limit. A right one is given back. */
export async function limitGuesses<Result>(
  services: Services,
  attempt: Attempt,
  guess: () => Promise<Result>,
): Promise<Result> {
  await countAttempt(services, attempt);
  const result = await guess();
  await giveBackAttempt(services, attempt);
  return result;
}

export async function forgetOldAttempts({ store, now }: Services): Promise<void> {
  await forgetRows(store, 'attempts', 'keyHash', sql`"resetAt" <= ${now()}`);
}
