import { setImmediate } from 'node:timers/promises';
import type { Member } from '@gig/core/people/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Db } from '../db/schema.ts';
import { tasksWrittenBy } from '../tasks/personalData.ts';
import type { Mentions } from './mentions.ts';

/** Fields that one person writes on another's record. They can outlive the id of their author there. */
const REMARKS = ['comment', 'reason', 'editReason'];
const OTHER_WORDS = /^(note|text|title|description|taskTitle|(?!branch)\w+Name)$/;
const POSITIONS = /^((in|out)(Lat|Lng)|reading)$/;
/** An invite is made out to a name before its person has an id. */
const INVITE_MARK = '"code":"';
const QUOTED_ID = /(?<=")[\da-f-]{36}(?=")/g;
export const KEYS_PER_STRETCH = 500;

/** `theirIds` are the person's own, and those of the tasks that they wrote. */
function redact(answer: string, theirIds: ReadonlySet<string>, mentions: Mentions): string {
  const isAboutThem = answer.match(QUOTED_ID)?.some((id) => theirIds.has(id));
  const isInvite = answer.includes(INVITE_MARK);
  return JSON.stringify(JSON.parse(answer), (key, value: unknown) => {
    if (isAboutThem && POSITIONS.test(key)) return null;
    if (typeof value !== 'string') return value;
    const isPersonal =
      REMARKS.includes(key) || (isAboutThem && OTHER_WORDS.test(key)) || (isInvite && key === 'name');
    return isPersonal ? '' : mentions.replaceIn(value);
  });
}

function holding(text: string): Expression<SqlBool> {
  return sql`answer like ${`%${text}%`}`;
}

/** Most answers have an empty remark, and need not be read. */
function saying(key: string): Expression<SqlBool> {
  return sql`(${holding(`"${key}":"`)} and replace(answer, ':""', '') like ${`%"${key}":"%`})`;
}

/** SQLite works on this thread, and this is the largest table. Reads and streams get their turn between stretches. */
async function* stretchesOfKeys(db: Db, orgId: string): AsyncGenerator<Expression<SqlBool>> {
  for (let after = ''; ; await setImmediate()) {
    const rest = sql<SqlBool>`"orgId" = ${orgId} and "storedKey" > ${after}`;
    const last = await db
      .selectFrom('idempotencyKeys')
      .select('storedKey')
      .where(rest)
      .orderBy('storedKey')
      .limit(1)
      .offset(KEYS_PER_STRETCH - 1)
      .executeTakeFirst();
    if (!last) return yield rest;
    yield sql`${rest} and "storedKey" <= ${last.storedKey}`;
    after = last.storedKey;
  }
}

export async function deleteStoredAnswers(db: Db, orgId: string): Promise<void> {
  for await (const stretch of stretchesOfKeys(db, orgId))
    await db.deleteFrom('idempotencyKeys').where(stretch).execute();
}

/**
 * Takes a person out of the answers that are kept for repeated writes. Other people's keys stay, with their ids and
 * shape, so a repeat is still answered and never runs again.
 */
export async function eraseFromStoredAnswers(db: Db, member: Member, mentions: Mentions): Promise<void> {
  const taskIds = (await tasksWrittenBy(db, member).execute()).map(({ taskId }) => taskId);
  const theirIds = new Set([member.id, ...taskIds]);
  const wordedKeys = taskIds.length > 0 ? [...REMARKS, 'title', 'taskTitle'] : REMARKS;
  const signs = [
    holding(member.id),
    holding(INVITE_MARK),
    mentions.mayBeIn('answer'),
    ...wordedKeys.map(saying),
  ];

  for await (const stretch of stretchesOfKeys(db, member.orgId)) {
    await db.deleteFrom('idempotencyKeys').where(stretch).where('memberId', '=', member.id).execute();
    const rows = await db
      .selectFrom('idempotencyKeys')
      .select(['storedKey', 'answer'])
      .where(stretch)
      .where(({ or }) => or(signs))
      .execute();
    for (const { storedKey, answer } of rows) {
      const redacted = redact(answer, theirIds, mentions);
      if (redacted === answer) continue;
      await db
        .updateTable('idempotencyKeys')
        .set({ answer: redacted })
        .where('orgId', '=', member.orgId)
        .where('storedKey', '=', storedKey)
        .execute();
    }
  }
}
