import type { Member } from '@gig/core/people/schemas';
import type { Db } from '../db/schema.ts';

/** Fields that one person writes on another's record. They can outlive the id of their author there. */
const REMARKS = ['comment', 'reason', 'editReason'];
const OTHER_WORDS = /^(note|text|(?!branch)\w+Name)$/;
const POSITIONS = /^((in|out)(Lat|Lng)|reading)$/;

function redact(answer: string, isAboutThem: boolean, names: string[]): string {
  return JSON.stringify(JSON.parse(answer), (key, value: unknown) => {
    if (isAboutThem && POSITIONS.test(key)) return null;
    if (typeof value !== 'string') return value;
    const isPersonal =
      REMARKS.includes(key) ||
      (isAboutThem && OTHER_WORDS.test(key)) ||
      (key === 'name' && names.includes(value));
    return isPersonal ? '' : value;
  });
}

/**
 * Takes a person out of the answers that are kept for repeated writes. Other people's keys stay, with their ids and
 * shape, so a repeat is still answered and never runs again. `names` are those that their invites were made out to.
 */
export async function eraseFromStoredAnswers(db: Db, member: Member, names: string[]): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('memberId', '=', member.id).execute();

  const traces = [
    member.id,
    ...REMARKS.map((key) => `"${key}":"`),
    ...(names.length > 0 ? ['"code":"'] : []),
  ];
  const rows = await db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('memberId', 'in', db.selectFrom('members').select('id').where('orgId', '=', member.orgId))
    .where(({ eb, or, fn, val }) => {
      // Most answers have an empty remark, and need not be read.
      const withoutEmptyTexts = fn<string>('replace', ['answer', val(':""'), val('')]);
      return or(
        traces.map((trace) =>
          eb('answer', 'like', `%${trace}%`).and(withoutEmptyTexts, 'like', `%${trace}%`),
        ),
      );
    })
    .execute();
  for (const { memberId, keyHash, answer } of rows) {
    const redacted = redact(answer, answer.includes(member.id), names);
    if (redacted === answer) continue;
    await db
      .updateTable('idempotencyKeys')
      .set({ answer: redacted })
      .where('memberId', '=', memberId)
      .where('keyHash', '=', keyHash)
      .execute();
  }
}
