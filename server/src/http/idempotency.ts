import { hash } from 'node:crypto';
import type { JsonText } from '../db/columns.ts';
import { prepared } from '../db/prepared.ts';
import type { Writing } from './context.ts';

interface KeyRow {
  memberId: string;
  keyHash: string;
  answer: JsonText;
}

export interface IdempotencyTables {
  idempotencyKeys: KeyRow;
}

const selectAnswer = prepared((db, { memberId, keyHash }: Omit<KeyRow, 'answer'>) =>
  db
    .selectFrom('idempotencyKeys')
    .select('answer')
    .where('memberId', '=', memberId)
    .where('keyHash', '=', keyHash),
);

const insertAnswer = prepared((db, row: KeyRow) => db.insertInto('idempotencyKeys').values(row));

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
  const [earlier] = await selectAnswer(db, { memberId, keyHash });
  if (earlier) return earlier.answer;

  const answer = await work();
  await insertAnswer(db, { memberId, keyHash, answer });
  return answer;
}
