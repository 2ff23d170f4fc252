import type { Membership } from '@gig/core/accounts/schemas';
import { NO_BRANCH } from '@gig/core/branches/schemas';
import { overseesAll, type Viewer } from '@gig/core/permissions';
import type { TaskFilter } from '@gig/core/tasks/schemas';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { overseenBranch } from '../people/index.ts';
import { branchKey, orgIdAsFilter } from './indexes.ts';

type Condition = Expression<SqlBool>;

/** A manager of more branches than this sees enough of the organisation's tasks to read them together. */
export const MAX_PARTS = 6;

const unassigned: Condition = sql`tasks.unassigned = 1`;

function assignedIds(memberId: string, { isUnfinished }: Narrowing): RawBuilder<string> {
  const among = isUnfinished ? sql`and "unfinishedKey" is not null` : sql``;
  return sql`select "taskId" from "taskAssignees" where "memberId" = ${memberId} ${among}`;
}

function assignedTo(memberId: string, narrowing: Narrowing): Condition {
  return sql`tasks.id in (${assignedIds(memberId, narrowing)})`;
}

/** What somebody sees wherever it is: the tasks that they are on, and the problems that they reported. */
function ownTasks(memberId: string, narrowing: Narrowing): Condition {
  const among = narrowing.isUnfinished ? sql`and "finishedAt" is null` : sql``;
  return sql`tasks.id in (${assignedIds(memberId, narrowing)}
    union all select id from tasks as reported where "reportedBy" = ${memberId} ${among})`;
}

/** The SQL twin of core's `maySeeTask`. The query must also name the organisation. */
function overseenOr(own: Condition, viewer: Viewer): Condition {
  if (overseesAll(viewer)) return sql`true`;
  if (viewer.member.role === 'worker') return own;
  return sql`(${overseenBranch(viewer, 'tasks.branchId')} or ${own})`;
}

/** For a task that the query has found by its id. It does not read the viewer's other assignments. */
export function visibleTask(viewer: Viewer): Condition {
  const memberId = viewer.member.id;
  return overseenOr(
    sql`(tasks."reportedBy" = ${memberId}
      or exists (select 1 from "taskAssignees" where "taskId" = tasks.id and "memberId" = ${memberId}))`,
    viewer,
  );
}

export interface Narrowing extends Pick<TaskFilter, 'branchId' | 'assigneeId'> {
  /** The query wants unfinished tasks alone, so a person's history need not be read. */
  isUnfinished?: boolean;
}

function isOnePersons({ member }: Viewer, { assigneeId = 'none' }: Narrowing): boolean {
  return member.role === 'worker' || assigneeId !== 'none';
}

/** The organisation's tasks that the viewer may see, narrowed to a branch, an assignee or a `few` that are known. */
export function visibleWhole(viewer: Membership, narrowing: Narrowing, few?: Condition): Condition {
  const { branchId, assigneeId } = narrowing;
  const orgId = few || isOnePersons(viewer, narrowing) ? orgIdAsFilter : sql.ref('tasks.orgId');
  const conditions = [
    sql`${orgId} = ${viewer.organisation.id}`,
    few,
    overseenOr(ownTasks(viewer.member.id, narrowing), viewer),
    branchId && sql`${branchKey} = ${branchId === NO_BRANCH ? '' : branchId}`,
    assigneeId === 'none' ? unassigned : assigneeId && assignedTo(assigneeId, narrowing),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** The same tasks in parts that do not overlap. An index serves each part of a manager's, and not the whole. */
export function visibleParts(viewer: Membership, narrowing: Narrowing, few?: Condition): Condition[] {
  const { member, organisation } = viewer;
  if (few || isOnePersons(viewer, narrowing) || overseesAll(viewer) || narrowing.branchId) {
    return [visibleWhole(viewer, narrowing, few)];
  }
  const keys = ['', ...member.branchIds];
  const among = (some: string[]): Condition => sql`${branchKey} in (${sql.join(some)})`;
  const overseen = (keys.length > MAX_PARTS ? [keys] : keys.map((key) => [key])).map(
    (some) => sql<SqlBool>`tasks."orgId" = ${organisation.id} and ${among(some)}`,
  );
  const parts = [
    ...overseen,
    sql<SqlBool>`${orgIdAsFilter} = ${organisation.id} and ${ownTasks(member.id, narrowing)} and not ${among(keys)}`,
  ];
  return narrowing.assigneeId ? parts.map((part) => sql`${part} and ${unassigned}`) : parts;
}
