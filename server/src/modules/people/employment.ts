import type { Day } from '@gig/core/days';
import type { Organisation } from '@gig/core/orgs/schemas';
import type { Employment } from '@gig/core/people/employment';
import type { Member } from '@gig/core/people/schemas';
import { dayIn, type Instant } from '@gig/core/zone';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import type { DueChange } from '../../platform/module.ts';

// All that reads or writes the days of joining and leaving. Each condition takes the name of a table with a `memberId`.

/** Gives each person's employments, earliest first. */
export async function readEmployments(
  db: Db,
  orgId: string,
  memberIds?: readonly string[],
): Promise<(memberId: string) => Employment[]> {
  if (memberIds?.length === 0) return () => [];
  let rows = db
    .selectFrom('memberSpells')
    .select(['memberId', 'fromDay', 'toDay'])
    .where('orgId', '=', orgId);
  if (memberIds) rows = rows.where('memberId', 'in', [...new Set(memberIds)]);
  const employmentsOf = Map.groupBy(await rows.execute(), ({ memberId }) => memberId);
  return (memberId) =>
    (employmentsOf.get(memberId) ?? [])
      .map(({ fromDay, toDay }) => ({ fromDay, toDay }))
      .sort((one, other) => (one.fromDay < other.fromDay ? -1 : 1));
}

function employmentsOfRow(table: string): RawBuilder<unknown> {
  return sql`"memberSpells" as employment
  where employment."orgId" = ${sql.ref(`${table}.orgId`)} and employment."memberId" = ${sql.ref(`${table}.memberId`)}`;
}

/** The row's person had never left before the date in this column. */
export function neverLeftBefore(table: string, column: string): RawBuilder<boolean> {
  return sql`not exists (select 1 from ${employmentsOfRow(table)}
    and employment."toDay" < ${sql.ref(`${table}.${column}`)})`;
}

/** The day on which the row's person left, unless they were there on the date in this column. */
export function leftBefore(table: string, column: string): RawBuilder<Day | null> {
  const day = sql.ref(`${table}.${column}`);
  return sql`(select max(employment."toDay") from ${employmentsOfRow(table)} and employment."fromDay" <= ${day}
  having count(*) = count(employment."toDay") and max(employment."toDay") < ${day})`;
}

export async function endEmployment(db: Db, orgId: string, memberId: string, toDay: Day): Promise<void> {
  await db
    .updateTable('memberSpells')
    .set({ toDay })
    .where('orgId', '=', orgId)
    .where('memberId', '=', memberId)
    .where('toDay', 'is', null)
    .execute();
}

/** Records the day on which somebody starts or stops being expected at work. */
export async function recordEmployment(
  db: Db,
  { id: orgId, timeZone }: Pick<Organisation, 'id' | 'timeZone'>,
  { id: memberId, status }: Pick<Member, 'id' | 'status'>,
  now: Instant,
): Promise<void> {
  const today = dayIn(now, timeZone);
  if (status !== 'active') return endEmployment(db, orgId, memberId, today);
  // A first day that is still ahead holds.
  const { numUpdatedRows } = await db
    .updateTable('memberSpells')
    .set({ toDay: null })
    .where((spell) => spell.and({ orgId, memberId }).and('fromDay', '>', today))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;
  await db.insertInto('memberSpells').values({ orgId, memberId, fromDay: today, toDay: null }).execute();
}

/** For a query of `members`. */
export const firstDayOfMember = sql<Day>`coalesce(members."firstDay", (select min("fromDay") from "memberSpells" as employment
  where employment."orgId" = members."orgId" and employment."memberId" = members.id))`;

/** A staff list has first days from long before its people were added. They could not check in then, so were not absent. */
export function expectedFrom(addedOn: Day, firstDay: Day): Day {
  return firstDay > addedOn ? firstDay : addedOn;
}

/** Moves the start of their first employment, at most to its end. */
export async function startEmploymentOn(
  db: Db,
  { orgId, id }: Pick<Member, 'orgId' | 'id'>,
  firstDay: Day,
): Promise<DueChange[]> {
  const [first] = (await readEmployments(db, orgId, [id]))(id);
  if (!first) return [];
  const { addedOn } = await db
    .updateTable('members')
    .set({ addedOn: sql`coalesce("addedOn", ${first.fromDay})` })
    .where('id', '=', id)
    .returning('addedOn')
    .$narrowType<{ addedOn: Day }>()
    .executeTakeFirstOrThrow();
  const day = expectedFrom(addedOn, firstDay);
  if (first.fromDay === day) return [];
  await db
    .updateTable('memberSpells')
    .set({ fromDay: first.toDay && first.toDay < day ? first.toDay : day })
    .where('orgId', '=', orgId)
    .where('memberId', '=', id)
    .where('fromDay', '=', first.fromDay)
    .where('toDay', first.toDay ? '=' : 'is', first.toDay)
    .execute();
  const [from, to] = day < first.fromDay ? [day, first.fromDay] : [first.fromDay, day];
  return [{ memberIds: [id], from, to }];
}
