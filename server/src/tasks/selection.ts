import { shiftDay } from '@gig/core/days';
import { searchWords } from '@gig/core/search';
import { isFinished } from '@gig/core/tasks/rules';
import type { TaskSelection } from '@gig/core/tasks/schemas';
import { todayEndsAt } from '@gig/core/tasks/selection';
import { startOfDay } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Reading } from '../http/context.ts';
import { isOnePersons, visibleWhole } from './visibility.ts';

type Condition = Expression<SqlBool>;

const unfinished: Condition = sql`tasks."finishedAt" is null`;

function isOfUnfinished(due: TaskSelection['due']): boolean {
  return due === 'overdue' || due === 'today';
}

/** Looks first in the start of the text, spelt as the indexes hold it, and opens the row only if there is more. */
function containing(word: string): Condition {
  const like = sql`like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  return sql`(substr(tasks."searchText", 1, 200) ${like}
    or ((length(tasks."searchText") > 200) = true and tasks."searchText" ${like}))`;
}

/** Whether it may have to look through everybody's finished tasks, which only ever grow. */
export function reachesHistory({ caller }: Reading, selection: TaskSelection): boolean {
  const { status, due } = selection;
  return (!status || isFinished(status)) && !isOfUnfinished(due) && !isOnePersons(caller, selection);
}

/** The SQL twin of core's `isSelected`, among the tasks that the caller may see or a part of them. */
export function selectedTasks(
  { caller, now }: Reading,
  selection: TaskSelection,
  among = visibleWhole(caller, selection),
): Condition {
  const { status, due, from, to, search = '' } = selection;
  const { timeZone } = caller.organisation;
  if (isFinished(status) && isOfUnfinished(due)) return sql`false`;
  const conditions = [
    among,
    status && (status === 'unfinished' ? unfinished : sql`tasks.status = ${status}`),
    due === 'overdue' && sql`${unfinished} and tasks."sortKey" < ${now} and tasks."dueAt" < ${now}`,
    due === 'today' &&
      sql`${unfinished} and coalesce(tasks."dueAt", ${now}) <= ${todayEndsAt(now, timeZone)}`,
    due === 'undated' && sql`tasks."dueAt" is null`,
    from && sql`tasks."dueAt" >= ${startOfDay(from, timeZone)}`,
    to && sql`tasks."dueAt" < ${startOfDay(shiftDay(to, 1), timeZone)}`,
    ...searchWords(search).map(containing),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}
