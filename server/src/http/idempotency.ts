import { hash } from 'node:crypto';
import type { JsonText } from '../db/columns.ts';
import { prepared } from '../db/prepared.ts';
import type { Writing } from './context.ts';

interface KeyRow {
  orgId: string;
  storedKey: string;
  memberId: string;
  answer: JsonText;
}

export interface IdempotencyTables {
  idempotencyKeys: KeyRow;
}

const TIME_OF_A_UUID_V7 = /^[\da-f]{8}-[\da-f]{4}-(?=7)/;

const selectAnswer = prepared((db, { orgId, storedKey }: Pick<KeyRow, 'orgId' | 'storedKey'>) =>
  db
    .selectFrom('idempotencyKeys')
    .select('answer')
    .where('orgId', '=', orgId)
    .where('storedKey', '=', storedKey),
);

const insertAnswer = prepared((db, row: KeyRow) => db.insertInto('idempotencyKeys').values(row));

/**
 * Hashed, as a client may put anything in a key. The app's keys start with their time, and that stays in front, so
 * that the writes of one commit change one page of the index rather than one each.
 */
function toStoredKey(memberId: string, route: string, key: string): string {
  return (
    (TIME_OF_A_UUID_V7.exec(key)?.[0] ?? '') + hash('sha256', `${memberId} ${route} ${key}`, 'base64url')
  );
}

/**
 * Does a keyed write once, and gives every repeat the first answer. The key is stored in the write's
 * own transaction and under its lock, so repeats that arrive together wait for the first.
 */
export async function answerOnce(
  { db, caller }: Writing,
  route: string,
  key: string,
  work: () => Promise<JsonText>,
): Promise<JsonText> {
  const { id: memberId, orgId } = caller.member;
  const storedKey = toStoredKey(memberId, route, key);
  const [earlier] = await selectAnswer(db, { orgId, storedKey });
  if (earlier) return earlier.answer;

  const answer = await work();
  await insertAnswer(db, { orgId, storedKey, memberId, answer });
  return answer;
}
