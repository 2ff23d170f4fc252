import { hash } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR_MS } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { ANSWER_KEPT_HOURS, type AlreadyDone } from '@gig/core/repeats';
import { NAME_SEPARATOR } from '@gig/core/restores/lostWrites';
import { commonServerMessages } from '@gig/core/serverMessages';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { JsonText } from '../db/columns.ts';
import { prepared } from '../db/prepared.ts';
import type { Db } from '../db/schema.ts';
import type { Store } from '../db/store.ts';
import type { Services } from '../services.ts';
import { UNFINISHED } from './context.ts';

/** Whose keys they are: a member's, or those of a branch's kiosks. */
export type Author = Pick<Member, 'id' | 'orgId'>;

interface KeyRow {
  orgId: string;
  storedKey: string;
  /** The author's id. */
  memberId: string;
  /** The answer's `id`, which is all that stays of it. */
  recordId: string | null;
  /** These two are empty once the answer is forgotten. */
  answer: JsonText;
  answeredAt: Instant | null;
}

declare module '../db/schema.ts' {
  interface Tables {
    idempotencyKeys: KeyRow;
  }
}

/** Two of a phone's records, and two of its files. */
const MAX_FOLLOWED = 4;
const ANSWERS_PER_WRITE = 50;
/** A backlog must not hold up the other timed jobs. */
const WRITES_PER_RUN = 500;
/** SQLite works on this thread, so punches get their turn after this many. */
const NAMES_PER_TURN = 25;
const TIME_OF_A_UUID_V7 = /^[\da-f]{8}-[\da-f]{4}-(?=7)/;

const selectAnswer = prepared((db, { orgId, storedKey }: Pick<KeyRow, 'orgId' | 'storedKey'>) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['answer', 'recordId'])
    .where('orgId', '=', orgId)
    .where('storedKey', '=', storedKey),
);

const selectKey = prepared((db, { orgId, storedKey }: Pick<KeyRow, 'orgId' | 'storedKey'>) =>
  db
    .selectFrom('idempotencyKeys')
    .select('orgId')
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

function idOf(result: unknown): string | null {
  const id = typeof result === 'object' && result !== null && 'id' in result ? result.id : null;
  return typeof id === 'string' ? id : null;
}

/**
 * Does a keyed write once. A repeat gets the first answer while that is kept, and `AlreadyDone` ever after. The key is
 * stored in the write's own transaction and under its lock, so repeats that arrive together wait for the first.
 */
export async function answerOnce(
  { db, now, author, isSecret }: { db: Db; now: Instant; author: Author; isSecret?: boolean },
  route: string,
  key: string,
  work: () => Promise<unknown>,
): Promise<JsonText | undefined> {
  const { id: memberId, orgId } = author;
  const storedKey = toStoredKey(memberId, route, key);
  const [earlier] = await selectAnswer(db, { orgId, storedKey });
  if (earlier) {
    const done: AlreadyDone = { alreadyDone: true, id: earlier.recordId ?? undefined };
    return earlier.answer || JSON.stringify(done);
  }

  const result = await work();
  if (result === UNFINISHED) return undefined;
  const answer = JSON.stringify(result);
  const kept = isSecret ? { answer: '', answeredAt: null } : { answer, answeredAt: now };
  await insertAnswer(db, { orgId, storedKey, memberId, recordId: idOf(result), ...kept });
  return answer;
}

/** `name` is what `nameOfWrite` gives. */
export async function holdsWrite(db: Db, { id, orgId }: Author, name: string): Promise<boolean> {
  const split = name.lastIndexOf(' ');
  const storedKey = toStoredKey(id, name.slice(0, split), name.slice(split + 1));
  return (await selectKey(db, { orgId, storedKey })).length > 0;
}

/** Gives the places of the names whose writes the server does not hold. */
export async function findLost(db: Db, author: Author, names: readonly string[]): Promise<number[]> {
  const lost: number[] = [];
  for (const [place, name] of names.entries()) {
    if (!(await holdsWrite(db, author, name))) lost.push(place);
    if (place % NAMES_PER_TURN === NAMES_PER_TURN - 1) await nextTurn();
  }
  return lost;
}

/** Keeps a new write from overtaking older ones that a restore took, and that its phone has yet to miss. */
export async function requireFollowed(db: Db, author: Author, follows: string | undefined): Promise<void> {
  for (const name of follows?.split(NAME_SEPARATOR, MAX_FOLLOWED) ?? []) {
    if (await holdsWrite(db, author, name)) continue;
    throw new Refusal('restored', commonServerMessages.restored);
  }
}

async function forgetAnswers(store: Store, which: Expression<SqlBool>, maxWrites = Infinity): Promise<void> {
  const next = store.db
    .selectFrom('idempotencyKeys')
    .select(['orgId', 'storedKey'])
    .where('answeredAt', 'is not', null)
    .where(which)
    .orderBy('answeredAt')
    .limit(ANSWERS_PER_WRITE);
  if (!(await next.executeTakeFirst())) return;
  for (let writes = 0; writes < maxWrites; writes += 1) {
    const { numUpdatedRows } = await store.write({ name: 'answers' }, ({ db }) =>
      db
        .updateTable('idempotencyKeys')
        .set({ answer: '', answeredAt: null })
        .where(sql<SqlBool>`("orgId", "storedKey") in ${next}`)
        .executeTakeFirstOrThrow(),
    );
    if (numUpdatedRows < ANSWERS_PER_WRITE) return;
  }
}

export function forgetOldAnswers({ store, now }: Services): Promise<void> {
  const keptFrom = plusMs(now(), -ANSWER_KEPT_HOURS * HOUR_MS);
  return forgetAnswers(store, sql`"answeredAt" <= ${keptFrom}`, WRITES_PER_RUN);
}

/** For an erasure, as anybody's answer may hold the person's name or words. */
export function forgetAnswersOf(store: Store, orgId: string): Promise<void> {
  return forgetAnswers(store, sql`"orgId" = ${orgId}`);
}
