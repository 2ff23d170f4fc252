import { daysBetween, plusDays } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import type { ReportScope, People } from '../../platform/module.ts';
import { atHomeIn, madeForBranch, notOfOwners, visiblePerson } from './visibility.ts';

/** Rows of the people whom the report is about: those at home in its branch, or all whom the caller may see. */
export function ofOwnPeople({ caller, branchId }: ReportScope, table: string): Expression<SqlBool> {
  const column = `${table}.memberId`;
  return branchId
    ? sql`(${atHomeIn(column, branchId)} and ${notOfOwners(caller, column)})`
    : visiblePerson(caller, column);
}

/** Records made for the report's branch, or all that the caller may see. */
export function madeInScope({ caller, branchId }: ReportScope, table: string): Expression<SqlBool> {
  return branchId
    ? sql`(${madeForBranch(table, branchId)} and ${notOfOwners(caller, `${table}.memberId`)})`
    : visiblePerson(caller, `${table}.memberId`, `${table}.branchId`);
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
