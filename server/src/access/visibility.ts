import { overseesAll, type Viewer } from '@gig/core/permissions';
import { sql, type Expression, type SqlBool } from 'kysely';

// The SQL twins of the rules in core's permissions, for filtering lists. Each takes the names of columns.

function amongOwnBranches({ member }: Viewer, branchColumn: string): Expression<SqlBool> {
  if (member.branchIds.length === 0) return sql`false`;
  return sql`${sql.ref(branchColumn)} in (${sql.join(member.branchIds)})`;
}

function hasBranch(memberColumn: string, condition: Expression<SqlBool>): Expression<SqlBool> {
  return sql`exists (select 1 from "memberBranches" as placed
    where placed."memberId" = ${sql.ref(memberColumn)} and ${condition})`;
}

/** Rows of a branch that the viewer oversees, or of none. */
export function overseenBranch(viewer: Viewer, branchColumn: string): Expression<SqlBool> {
  if (overseesAll(viewer)) return sql`true`;
  if (viewer.member.role === 'worker') return sql`false`;
  return sql`(${sql.ref(branchColumn)} is null or ${amongOwnBranches(viewer, branchColumn)})`;
}

/** The viewer's own rows, and those of people or branches that they oversee. */
export function visiblePerson(
  viewer: Viewer,
  memberColumn: string,
  recordBranchColumn?: string,
): Expression<SqlBool> {
  if (overseesAll(viewer)) return sql`true`;
  const own = sql<SqlBool>`${sql.ref(memberColumn)} = ${viewer.member.id}`;
  if (viewer.member.role === 'worker') return own;
  return sql`(${own}
    or ${recordBranchColumn ? amongOwnBranches(viewer, recordBranchColumn) : sql`false`}
    or ${hasBranch(memberColumn, amongOwnBranches(viewer, 'placed.branchId'))}
    or not ${hasBranch(memberColumn, sql`true`)})`;
}

export function personInBranch(memberColumn: string, branchId: string): Expression<SqlBool> {
  return hasBranch(memberColumn, sql`placed."branchId" = ${branchId}`);
}
