import { overseesAll, type Viewer } from '@gig/core/permissions';
import { sql, type Expression, type SqlBool } from 'kysely';
import { overseenBranch } from '../access/visibility.ts';

export function assignedTo(memberId: string, table = 'tasks'): Expression<SqlBool> {
  return sql`${sql.ref(`${table}.id`)} in (select "taskId" from "taskAssignees" where "memberId" = ${memberId})`;
}

/** The SQL twin of core's `maySeeTask`. The query must also name the organisation. */
export function visibleTask(viewer: Viewer, table = 'tasks'): Expression<SqlBool> {
  if (overseesAll(viewer)) return sql`true`;
  const own = assignedTo(viewer.member.id, table);
  if (viewer.member.role === 'worker') return own;
  return sql`(${overseenBranch(viewer, `${table}.branchId`)} or ${own})`;
}
