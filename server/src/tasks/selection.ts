import { shiftDay } from '@gig/core/days';
import { searchWords } from '@gig/core/search';
import type { TaskSelection } from '@gig/core/tasks/schemas';
import { todayEndsAt } from '@gig/core/tasks/selection';
import { startOfDay } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Reading } from '../http/context.ts';
import { assignedTo, visibleTask } from './visibility.ts';

type Condition = Expression<SqlBool>;

const unfinished: Condition = sql`tasks."finishedAt" is null`;

function containing(word: string): Condition {
  return sql`tasks."searchText" like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** The SQL twin of core's `isSelected`, among the tasks that the caller may see. */
export function selectedTasks({ caller, now }: Reading, selection: TaskSelection): Condition {
  const { status, branchId, assigneeId, due, from, to, search = '' } = selection;
  const { id: orgId, timeZone } = caller.organisation;
  const isOnePersons = caller.member.role === 'worker' || (assigneeId && assigneeId !== 'none');
  const conditions = [
    // One person's tasks are far fewer than the organisation's, so the expression keeps the planner off its indexes.
    isOnePersons ? sql`tasks."orgId" || '' = ${orgId}` : sql`tasks."orgId" = ${orgId}`,
    visibleTask(caller),
    status && (status === 'unfinished' ? unfinished : sql`tasks.status = ${status}`),
    branchId && sql`tasks."branchId" = ${branchId}`,
    assigneeId === 'none'
      ? sql`not exists (select 1 from "taskAssignees" where "taskId" = tasks.id)`
      : assigneeId && assignedTo(assigneeId),
    due === 'overdue' && sql`${unfinished} and tasks."dueAt" < ${now}`,
    due === 'today' &&
      sql`${unfinished} and coalesce(tasks."dueAt", ${now}) <= ${todayEndsAt(now, timeZone)}`,
    due === 'undated' && sql`tasks."dueAt" is null`,
    from && sql`tasks."dueAt" >= ${startOfDay(from, timeZone)}`,
    to && sql`tasks."dueAt" < ${startOfDay(shiftDay(to, 1), timeZone)}`,
    ...searchWords(search).map(containing),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
