import { plusDays } from '@gig/core/days';
import { searchWords } from '@gig/core/search';
import { isFinished } from '@gig/core/tasks/rules';
import type { TaskSelection } from '@gig/core/tasks/schemas';
import { todayEndsAt } from '@gig/core/tasks/selection';
import { startOfDay } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import { unindexed } from '../../platform/db/planning.ts';
import type { Reading } from '../../platform/http/context.ts';
import { visibleParts, visibleWhole, type Narrowing } from './visibility.ts';

type Condition = Expression<SqlBool>;
/** Tasks that are found in the list's order cannot come from an index of due times. */
type Order = 'listed' | 'any';
type Maybe = Condition | false | '' | undefined;

const unfinished: Condition = sql`tasks."finishedAt" is null`;

function isOfUnfinished(due: TaskSelection['due']): boolean {
  return due === 'overdue' || due === 'today';
}

/** What is overdue or due today is unfinished, whether or not the selection says so. */
export function statusOf({ status, due }: TaskSelection): TaskSelection['status'] {
  return status ?? (isOfUnfinished(due) ? 'unfinished' : undefined);
}

function narrowingOf(selection: TaskSelection): Narrowing {
  const status = statusOf(selection);
  return { ...selection, isUnfinished: !!status && !isFinished(status) };
}

/** Looks first in the start of the text, spelt as the indexes hold it, and opens the row only if there is more. */
function containing(word: string): Condition {
  const like = sql`like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  return sql`(substr(tasks."searchText", 1, 200) ${like}
    or ((length(tasks."searchText") > 200) = true and tasks."searchText" ${like}))`;
}

function dueConditions({ caller, now }: Reading, selection: TaskSelection, order: Order): Maybe[] {
  const { due, from, to } = selection;
  const status = statusOf(selection);
  const { timeZone } = caller.organisation;
  const dueAt = order === 'any' && isFinished(status) ? sql.ref('tasks.dueAt') : unindexed('tasks.dueAt');
  const earliest = from && startOfDay(from, timeZone);
  const dayAfter = to && startOfDay(plusDays(to, 1), timeZone);
  const before = due === 'overdue' && !(dayAfter && dayAfter < now) ? now : dayAfter;
  // An unfinished task's sort key starts with its due time, or with 9, which narrows the stretch of index to read.
  const isSortedByDue = status && !isFinished(status);
  const leastKey = due === 'undated' ? '9' : earliest;
  return [
    due === 'today' && sql`coalesce(${dueAt}, ${now}) <= ${todayEndsAt(now, timeZone)}`,
    due === 'undated' && sql`${dueAt} is null`,
    earliest && sql`${dueAt} >= ${earliest}`,
    before && sql`${dueAt} < ${before}`,
    isSortedByDue && leastKey && sql`tasks."sortKey" >= ${leastKey}`,
    isSortedByDue && before && sql`tasks."sortKey" < ${before}`,
  ];
}

function selectedAmong(
  among: Condition,
  reading: Reading,
  selection: TaskSelection,
  order: Order,
): Condition {
  const { due, search = '' } = selection;
  const status = statusOf(selection);
  if (isFinished(status) && isOfUnfinished(due)) return sql`false`;
  const conditions = [
    among,
    status && (status === 'unfinished' ? unfinished : sql`tasks.status = ${status}`),
    ...dueConditions(reading, selection, order),
    ...searchWords(search).map(containing),
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
}

/** The SQL twin of core's `isSelected`, among the tasks that the caller may see. */
export function selectedTasks(reading: Reading, selection: TaskSelection, few?: Condition): Condition {
  return selectedAmong(
    visibleWhole(reading.caller, narrowingOf(selection), few),
    reading,
    selection,
    'listed',
  );
}

/** The same tasks in parts that do not overlap. */
export function selectedParts(
  reading: Reading,
  selection: TaskSelection,
  order: Order,
  few?: Condition,
): Condition[] {
  return visibleParts(reading.caller, narrowingOf(selection), few).map((part) =>
    selectedAmong(part, reading, selection, order),
  );
}
