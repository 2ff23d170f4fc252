import { hash } from 'node:crypto';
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
import { UNFINISHED, type Writing } from './context.ts';

interface KeyRow {
  orgId: string;
  storedKey: string;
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
  { db, caller, now }: Writing,
  route: string,
  key: string,
  work: () => Promise<unknown>,
): Promise<JsonText | undefined> {
  const { id: memberId, orgId } = caller.member;
  const storedKey = toStoredKey(memberId, route, key);
  const [earlier] = await selectAnswer(db, { orgId, storedKey });
  if (earlier) {
    const done: AlreadyDone = { alreadyDone: true, id: earlier.recordId ?? undefined };
    return earlier.answer || JSON.stringify(done);
  }

  const result = await work();
  if (result === UNFINISHED) return undefined;
  const answer = JSON.stringify(result);
  await insertAnswer(db, { orgId, storedKey, memberId, recordId: idOf(result), answer, answeredAt: now });
  return answer;
}

/** `name` is what `nameOfWrite` gives. */
export async function holdsWrite(
  db: Db,
  { id, orgId }: Pick<Member, 'id' | 'orgId'>,
  name: string,
): Promise<boolean> {
  const split = name.lastIndexOf(' ');
  const storedKey = toStoredKey(id, name.slice(0, split), name.slice(split + 1));
  return (await selectKey(db, { orgId, storedKey })).length > 0;
}

/** Keeps a new write from overtaking older ones that a restore took, and that its phone has yet to miss. */
export async function requireFollowed(db: Db, member: Member, follows: string | undefined): Promise<void> {
  for (const name of follows?.split(NAME_SEPARATOR, MAX_FOLLOWED) ?? []) {
    if (await holdsWrite(db, member, name)) continue;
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
