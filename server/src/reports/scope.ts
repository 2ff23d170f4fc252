import type { Day } from '@gig/core/days';
import { overseesAll } from '@gig/core/permissions';
import type { ReportQuery } from '@gig/core/reports/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import { personInBranch, visiblePerson } from '../access/visibility.ts';
import type { Reading } from '../http/context.ts';

/** Its branch, if it has one, is one that the caller oversees. */
export type ReportScope = Reading & ReportQuery;

interface Named {
  memberId: string;
  displayName: string;
}

function ownPerson({ caller, branchId }: ReportScope): Expression<SqlBool> {
  return branchId ? personInBranch('members.id', branchId) : visiblePerson(caller, 'members.id');
}

function ofPeople({ caller }: ReportScope, condition: Expression<SqlBool>): Expression<SqlBool> {
  return sql`"memberId" in (select members.id from members
    where members."orgId" = ${caller.organisation.id} and ${condition})`;
}

/** Rows of the people whom the report is about: those of its branch, or all whom the caller may see. */
export function ofOwnPeople(scope: ReportScope): Expression<SqlBool> {
  return ofPeople(scope, ownPerson(scope));
}

/**
 * Reads the rows of the report's own people, and then those that others made while covering at its branches. Nobody is
 * in both. Two queries let access be settled once for each person, where one would settle it for every row.
 */
export async function readOwnAndCovering<Row>(
  scope: ReportScope,
  read: (condition: Expression<SqlBool>) => Promise<Row[]>,
): Promise<Row[]> {
  const { caller, branchId, from, to } = scope;
  const inRange = sql`day between ${from} and ${to}`;
  const own = await read(sql`${ofOwnPeople(scope)} and ${inRange}`);
  const managed = overseesAll(caller) ? [] : caller.member.branchIds;
  const branchIds = branchId ? [branchId] : managed;
  if (branchIds.length === 0) return own;
  const others = ofPeople(scope, sql`not ${ownPerson(scope)}`);
  return own.concat(await read(sql`${others} and ${inRange} and "branchId" in (${sql.join(branchIds)})`));
}

/** Narrows those rows to the report's branch. A row with no branch follows its person. */
export function atBranch({ branchId }: ReportScope): Expression<SqlBool> {
  return branchId ? sql`("branchId" = ${branchId} or "branchId" is null)` : sql`true`;
}

/** Everybody in the organisation, in order of name. It does no access check. */
export async function readPeople({ db, caller }: Reading): Promise<(Named & { role: string })[]> {
  const people = await db
    .selectFrom('members')
    .select(['id as memberId', 'displayName', 'role'])
    .where('orgId', '=', caller.organisation.id)
    .orderBy('id')
    .execute();
  const { compare } = new Intl.Collator('en');
  return people.sort((a, b) => compare(a.displayName, b.displayName));
}

export type People = Awaited<ReturnType<typeof readPeople>>;

export function byMemberId<Row extends { memberId: string }>(rows: Row[]): Map<string, Row[]> {
  return Map.groupBy(rows, ({ memberId }) => memberId);
}

export function sumOf<Name extends string>(
  rows: readonly Record<Name, number>[] | undefined,
  name: Name,
): number {
  return rows?.reduce((sum, row) => sum + row[name], 0) ?? 0;
}

/** The dates that `string_agg` joined. */
export function daysIn(rows: readonly { dayList: string | null }[] = []): Day[] {
  return ([] as Day[]).concat(...rows.map(({ dayList }) => dayList?.split(',') ?? []));
}
