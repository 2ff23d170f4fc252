import type { Membership } from '@gig/core/accounts/schemas';
import { overseesAll, type Viewer } from '@gig/core/permissions';
import { sql, type Expression, type SqlBool } from 'kysely';

// The SQL twins of the rules in core's permissions, for filtering lists. Each takes the names of columns.

export function amongOwnBranches({ member }: Viewer, branchColumn: string): Expression<SqlBool> {
  if (member.branchIds.length === 0) return sql`false`;
  return sql`${sql.ref(branchColumn)} in (${sql.join(member.branchIds)})`;
}

/** Rows of a branch that the viewer oversees, or of none. */
export function overseenBranch(viewer: Viewer, branchColumn: string): Expression<SqlBool> {
  if (overseesAll(viewer)) return sql`true`;
  if (viewer.member.role === 'worker') return sql`false`;
  return sql`(${sql.ref(branchColumn)} is null or ${amongOwnBranches(viewer, branchColumn)})`;
}

/** The viewer's own rows, and those of people or branches that they oversee. */
export function visiblePerson(
  viewer: Membership,
  memberColumn: string,
  recordBranchColumn?: string,
): Expression<SqlBool> {
  const { member, organisation } = viewer;
  if (overseesAll(viewer)) return sql`true`;
  if (member.role === 'worker') return sql`${sql.ref(memberColumn)} = ${member.id}`;
  // A list of people is worked out once, however many rows there are, and an index can start from it.
  const overseen = sql<SqlBool>`${sql.ref(memberColumn)} in (
    select placed."memberId" from "memberBranches" as placed where ${amongOwnBranches(viewer, 'placed.branchId')}
    union all select ${member.id}
    union all select free.id from members as free where free."orgId" = ${organisation.id} and free.unplaced = 1
      and not exists (select 1 from "memberBranches" as placed where placed."memberId" = free.id))`;
  return recordBranchColumn
    ? sql`(${amongOwnBranches(viewer, recordBranchColumn)} or ${overseen})`
    : overseen;
}

export function personInBranch(memberColumn: string, branchId: string): Expression<SqlBool> {
  return sql`${sql.ref(memberColumn)} in (
    select placed."memberId" from "memberBranches" as placed where placed."branchId" = ${branchId})`;
}

/** A branch's rows. One with no branch follows its person. */
export function madeForBranch(table: string, branchId: string): Expression<SqlBool> {
  const branch = sql.ref(`${table}.branchId`);
  return sql`(${branch} = ${branchId} or (${branch} is null and ${personInBranch(`${table}.memberId`, branchId)}))`;
}
