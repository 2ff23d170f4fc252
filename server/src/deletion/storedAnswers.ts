import type { Member } from '@gig/core/people/schemas';
import type { Db } from '../db/schema.ts';

/** Fields that one person writes on another's record. They can outlive the id of their author there. */
const REMARKS = ['comment', 'reason', 'editReason'];
const OTHER_WORDS = /^(note|text|(?!branch)\w+Name)$/;
const POSITIONS = /^((in|out)(Lat|Lng)|reading)$/;
/** An invite is made out to a name before its person has an id. */
const INVITE_MARK = '"code":"';

function redact(answer: string, memberId: string): string {
  const isAboutThem = answer.includes(memberId);
  const isInvite = answer.includes(INVITE_MARK);
  return JSON.stringify(JSON.parse(answer), (key, value: unknown) => {
    if (isAboutThem && POSITIONS.test(key)) return null;
    const isPersonal =
      REMARKS.includes(key) || (isAboutThem && OTHER_WORDS.test(key)) || (isInvite && key === 'name');
    return isPersonal && typeof value === 'string' ? '' : value;
  });
}

/**
 * Takes a person out of the answers that are kept for repeated writes. Other people's keys stay, with their ids and
 * shape, so a repeat is still answered and never runs again.
 */
export async function eraseFromStoredAnswers(db: Db, { id, orgId }: Member): Promise<void> {
  await db.deleteFrom('idempotencyKeys').where('memberId', '=', id).execute();

  const rows = await db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('memberId', 'in', db.selectFrom('members').select('id').where('orgId', '=', orgId))
    .where(({ eb, or }) => {
      const holds = (text: string): ReturnType<typeof or> => eb('answer', 'like', `%${text}%`);
      // Most answers have an empty remark, and need not be read.
      const withoutEmptyTexts = eb.fn<string>('replace', ['answer', eb.val(':""'), eb.val('')]);
      const remarks = REMARKS.map((key) =>
        holds(`"${key}":"`).and(withoutEmptyTexts, 'like', `%"${key}":"%`),
      );
      return or([holds(id), holds(INVITE_MARK), ...remarks]);
    })
    .execute();
  for (const { memberId, keyHash, answer } of rows) {
    const redacted = redact(answer, id);
    if (redacted === answer) continue;
    await db
      .updateTable('idempotencyKeys')
      .set({ answer: redacted })
      .where('memberId', '=', memberId)
      .where('keyHash', '=', keyHash)
      .execute();
  }
}
