import { NO_BRANCH } from '@gig/core/branches/schemas';
import { daysBetween, plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import { overseesAll } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import type { ReportScope, People } from '../../platform/module.ts';
import { homeBranchOn, readHomeHistories } from './homeChanges.ts';
import { amongOwnBranches, everAtHomeIn, madeForBranch, notOfOwners, visiblePerson } from './visibility.ts';

// With no branch chosen, a manager's report has their branches and their people. What counted at a home that somebody
// has left since stays there: the old branch's managers keep it, and the new one's do not get it.

/** Rows of all the people whom the report may be about. `readReportedPlaces` says on which dates it is. */
export function ofOwnPeople({ caller, branchId }: ReportScope, table: string): Expression<SqlBool> {
  const column = `${table}.memberId`;
  if (branchId === NO_BRANCH || (!branchId && overseesAll(caller))) return notOfOwners(caller, column);
  const atHome = sql<SqlBool>`(${everAtHomeIn(column, branchId ? [branchId] : caller.member.branchIds)} and ${notOfOwners(caller, column)})`;
  return branchId ? atHome : sql`(${visiblePerson(caller, column)} or ${atHome})`;
}

/** Says whether the report takes in what somebody has at a branch, or at none: a day that they are due, or on leave. */
export async function readReportedPlaces(
  scope: ReportScope,
): Promise<(memberId: string, branchId: string | null) => boolean> {
  const { db, caller, now, from, branchId: chosen } = scope;
  const orgId = caller.organisation.id;
  const listIds = async (condition: Expression<SqlBool>): Promise<Set<string>> => {
    const people = await db
      .selectFrom('members')
      .select('id')
      .where('orgId', '=', orgId)
      .where(condition)
      .execute();
    return new Set(people.map(({ id }) => id));
  };
  const allowed = await listIds(notOfOwners(caller, 'members.id'));
  if (chosen) return (memberId, branchId) => (branchId ?? NO_BRANCH) === chosen && allowed.has(memberId);
  if (overseesAll(caller)) return (memberId) => allowed.has(memberId);
  const today = dayIn(now, caller.organisation.timeZone);
  const overseen = await listIds(visiblePerson(caller, 'members.id'));
  const histories = await readHomeHistories(db, orgId, from, [...overseen]);
  return (memberId, branchId) => {
    if (!branchId) return overseen.has(memberId);
    if (caller.member.branchIds.includes(branchId)) return allowed.has(memberId);
    const changes = histories.get(memberId)?.homeChanges;
    return (
      !!changes && changes.every(({ day, formerBranchId }) => formerBranchId !== branchId || day > today)
    );
  };
}

/** The branch at which a row counts: its own, or its person's home on its `day`. */
export function countedBranch(table: string): RawBuilder<string | null> {
  return sql`coalesce(${sql.ref(`${table}.branchId`)}, ${homeBranchOn(`${table}.memberId`, sql.ref<Day>(`${table}.day`))})`;
}

/** The records that the report takes in. */
export function madeInScope({ caller, branchId }: ReportScope, table: string): Expression<SqlBool> {
  const column = `${table}.memberId`;
  if (branchId) return sql`(${madeForBranch(table, branchId)} and ${notOfOwners(caller, column)})`;
  const isVisible = visiblePerson(caller, column, `${table}.branchId`);
  if (overseesAll(caller)) return isVisible;
  const changes = sql`"homeChanges" as moved where moved."orgId" = ${caller.organisation.id}`;
  const isLeftBehind = sql`${changes} and moved."memberId" = ${sql.ref(column)} and moved.day > ${sql.ref(`${table}.day`)}
    and moved."formerBranchId" = ${countedBranch(table)}`;
  const isAtOwn = amongOwnBranches(caller, 'moved.formerBranchId');
  return sql`case when ${sql.ref(column)} in (select moved."memberId" from ${changes}) and exists (select 1 from ${isLeftBehind})
    then exists (select 1 from ${isLeftBehind} and ${isAtOwn}) and ${notOfOwners(caller, column)} else ${isVisible} end`;
}

export function inRange({ from, to }: DayRange): Expression<SqlBool> {
  return sql`day between ${from} and ${to}`;
}

/** Everybody in the organisation, in order of name. It does no access check. */
export async function readPeople({ db, caller }: Reading): Promise<People> {
  const people = await db
    .selectFrom('members')
    .select(['id as memberId', 'displayName', 'role'])
    .where('orgId', '=', caller.organisation.id)
    .orderBy('id')
    .execute();
  return inNameOrder(people, ({ displayName }) => displayName);
}

export function byMemberId<Row extends { memberId: string }>(rows: Row[]): Map<string, Row[]> {
  return Map.groupBy(rows, ({ memberId }) => memberId);
}

export function sumOf<Name extends string>(
  rows: readonly Record<Name, number>[] | undefined,
  name: Name,
): number {
  return rows?.reduce((sum, row) => sum + row[name], 0) ?? 0;
}

export function* splitRange(range: DayRange, mostDays: number): Generator<DayRange> {
  for (let from = range.from; from <= range.to; from = plusDays(from, mostDays)) {
    yield { from, to: plusDays(from, Math.min(mostDays - 1, daysBetween(from, range.to))) };
  }
}
