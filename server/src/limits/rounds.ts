import { Refusal } from '@gig/core/errors';
import { sql } from 'kysely';
import type { Writing } from '../http/context.ts';
import { explainExcess } from './limits.ts';

/** A round counts once more for each this many characters that it copies from its series. */
const CHARACTERS_PER_ROUND = sql.lit(2_000);

/** Anybody can found many free organisations, so those that have an Owner in common share one limit. */
async function listSharers({ db, caller: { organisation } }: Writing): Promise<string[]> {
  if (organisation.plan !== 'free') return [organisation.id];
  const sharers = await db
    .selectFrom('members as here')
    .innerJoin('members as there', 'there.userId', 'here.userId')
    .innerJoin('organisations', 'organisations.id', 'there.orgId')
    .select('there.orgId')
    .where('here.orgId', '=', organisation.id)
    .where('here.role', '=', 'owner')
    .where('here.status', '=', 'active')
    .where('there.role', '=', 'owner')
    .where('there.status', '=', 'active')
    .where('plan', '=', 'free')
    .execute();
  return [organisation.id, ...sharers.map(({ orgId }) => orgId)];
}

/** On an average day of the week. */
async function countRounds({ db }: Writing, orgIds: string[]): Promise<number> {
  const itemsIn = (list: string): ReturnType<typeof sql> =>
    sql`(1 + length(${sql.ref(list)}) - length(replace(${sql.ref(list)}, ',', '')))`;
  const size = sql`(1 + (length(description) + length(checklist) + length("assigneeIds")) / ${CHARACTERS_PER_ROUND})`;
  const { weekly } = await db
    .selectFrom('taskSeries')
    .select(sql<number | null>`sum(${itemsIn('times')} * ${itemsIn('weekdays')} * ${size})`.as('weekly'))
    .where('orgId', 'in', orgIds)
    .where('stoppedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return (weekly ?? 0) / 7;
}

/** Undoes a change to a series that adds rounds past the limit. An organisation that is past it can make any other. */
export async function withinRoundLimit<Result>(
  writing: Writing,
  change: () => Promise<Result>,
): Promise<Result> {
  const orgIds = await listSharers(writing);
  const before = await countRounds(writing, orgIds);
  const result = await change();
  const after = await countRounds(writing, orgIds);
  const excess =
    after > before && (await explainExcess(writing.db, writing.caller.organisation, 'rounds', after));
  if (excess) throw new Refusal('limit_reached', `${excess} A round with a lot of text counts as several.`);
  return result;
}
