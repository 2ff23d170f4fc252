import type { Membership } from '@gig/core/accounts/schemas';
import { NO_BRANCH } from '@gig/core/branches/schemas';
import type { Day } from '@gig/core/days';
import { hasRole, overseesAll, type Viewer } from '@gig/core/permissions';
import { sql, type Expression, type SqlBool } from 'kysely';
import { homeBranchOn } from './homeChanges.ts';

// The SQL twins of the rules in core's permissions, for filtering lists. Each takes the names of columns.

export function amongOwnBranches({ member }: Viewer, branchColumn: string): Expression<SqlBool> {
  if (member.branchIds.length === 0) return sql`false`;
  return sql`${sql.ref(branchColumn)} in (${sql.join(member.branchIds)})`;
}

/** Work of a branch that the viewer oversees, or of none. */
export function overseenBranch(viewer: Viewer, branchColumn: string): Expression<SqlBool> {
  if (overseesAll(viewer)) return sql`true`;
  if (viewer.member.role === 'worker') return sql`false`;
  return sql`(${sql.ref(branchColumn)} is null or ${amongOwnBranches(viewer, branchColumn)})`;
}

export function hasNoBranch(orgId: string | Expression<unknown>): Expression<SqlBool> {
  return sql`not exists (select 1 from branches as branch where branch."orgId" = ${orgId} and branch.archived = 0)`;
}

/** Leaves out the Owners' rows, for anybody but an Owner. */
export function notOfOwners(viewer: Membership, memberColumn: string): Expression<SqlBool> {
  if (hasRole(viewer, 'owner')) return sql`true`;
  return sql`${sql.ref(memberColumn)} not in (
    select boss.id from members as boss where boss."orgId" = ${viewer.organisation.id} and boss.role = 'owner')`;
}

/** As a list, it is worked out once however many rows there are, and an index can start from it. */
function peopleOfOwnBranches(viewer: Membership & Viewer): Expression<unknown> {
  const { member, organisation, isColleague } = viewer;
  const lists = [
    sql`select placed."memberId" from "memberBranches" as placed where ${amongOwnBranches(viewer, 'placed.branchId')}`,
    sql`select ${member.id}`,
    // With a branch of their own, the viewer knows that there is one.
    member.branchIds.length === 0 &&
      sql`select free.id from members as free where free."orgId" = ${organisation.id} and free.unplaced = 1
        and ${hasNoBranch(organisation.id)}`,
    isColleague &&
      sql`select boss.id from members as boss where boss."orgId" = ${organisation.id} and boss.role = 'owner'
        and boss."homeBranchId" is null`,
  ];
  return sql.join(lists.filter(Boolean), sql` union all `);
}

/** The viewer's own rows, and those of people or branches that they oversee. */
export function visiblePerson(
  viewer: Membership & Viewer,
  memberColumn: string,
  recordBranchColumn?: string,
): Expression<SqlBool> {
  if (viewer.member.role === 'worker') return sql`${sql.ref(memberColumn)} = ${viewer.member.id}`;
  const byRole = viewer.isColleague ? sql<SqlBool>`true` : notOfOwners(viewer, memberColumn);
  if (overseesAll(viewer)) return byRole;
  const byPerson = sql`${sql.ref(memberColumn)} in (${peopleOfOwnBranches(viewer)})`;
  return recordBranchColumn
    ? sql`((${amongOwnBranches(viewer, recordBranchColumn)} or ${byPerson}) and ${byRole})`
    : sql`(${byPerson} and ${byRole})`;
}

/** For a list of a branch's people, in which somebody may appear under each of theirs. */
export function personInBranch(memberColumn: string, branchId: string): Expression<SqlBool> {
  return sql`${sql.ref(memberColumn)} in (
    select placed."memberId" from "memberBranches" as placed where placed."branchId" = ${branchId})`;
}

/** Those whose home one of these branches is, ever was, or is to be. */
export function everAtHomeIn(memberColumn: string, branchIds: readonly string[]): Expression<SqlBool> {
  if (branchIds.length === 0) return sql`false`;
  return sql`${sql.ref(memberColumn)} in (
    select based.id from members as based where based."homeBranchId" in (${sql.join(branchIds)})
    union all select moved."memberId" from "homeChanges" as moved where moved."formerBranchId" in (${sql.join(branchIds)})
    union all select moving."memberId" from "plannedMoves" as moving where moving."homeBranchId" in (${sql.join(branchIds)}))`;
}

/** For a branch's figures, in which everybody counts once on each date. */
export function atHomeIn(
  memberColumn: string,
  branchId: string,
  day: Day | Expression<Day>,
): Expression<SqlBool> {
  const home = homeBranchOn(memberColumn, day);
  if (branchId === NO_BRANCH) return sql`${home} is null`;
  // The list spares most rows the look-up, and an index can start from it.
  return sql`(${everAtHomeIn(memberColumn, [branchId])} and coalesce(${home}, '') = ${branchId})`;
}

/** A branch's rows. One that names no branch counts at its person's home branch on its `day`. */
export function madeForBranch(table: string, branchId: string): Expression<SqlBool> {
  const branch = sql.ref(`${table}.branchId`);
  const isHome = atHomeIn(`${table}.memberId`, branchId, sql.ref<Day>(`${table}.day`));
  return sql`(${branch} = ${branchId} or (${branch} is null and ${isHome}))`;
}
