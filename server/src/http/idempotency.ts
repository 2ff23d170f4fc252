import { hash } from 'node:crypto';
import type { JsonText } from '../db/columns.ts';
import type { Writing } from './context.ts';

export interface IdempotencyTables {
  idempotencyKeys: { memberId: string; keyHash: string; answer: JsonText };
}

/**
 * Does a keyed write once, and gives every repeat the first answer. The key is stored in the write's
 * own transaction and under its lock, so repeats that arrive together wait for the first.
 */
export async function answerOnce(
  { db, caller }: Writing,
  routeAndKey: string,
  work: () => Promise<JsonText>,
): Promise<JsonText> {
  const memberId = caller.member.id;
  const keyHash = hash('sha256', routeAndKey, 'base64url');
  const earlier = await db
    .selectFrom('idempotencyKeys')
    .select('answer')
    .where('memberId', '=', memberId)
    .where('keyHash', '=', keyHash)
    .executeTakeFirst();
  if (earlier) return earlier.answer;

  const answer = await work();
  await db.insertInto('idempotencyKeys').values({ memberId, keyHash, answer }).execute();
  return answer;
}
