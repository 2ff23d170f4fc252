import { plusDays } from '@gig/core/days';
import { searchWords } from '@gig/core/search';
import { isFinished } from '@gig/core/tasks/rules';
import type { TaskSelection } from '@gig/core/tasks/schemas';
import { todayEndsAt } from '@gig/core/tasks/selection';
import { startOfDay } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import { containing, dueAtAsFilter, sortedBefore, sortedFrom, UNDATED_KEY } from './indexes.ts';
import { visibleParts, visibleWhole, type Narrowing } from './visibility.ts';

type Condition = Expression<SqlBool>;
/** A list wants its tasks in order, and a count takes them in any. */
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

function dueConditions({ caller, now }: Reading, selection: TaskSelection, order: Order): Maybe[] {
  const { due, from, to } = selection;
  const status = statusOf(selection);
  const { timeZone } = caller.organisation;
  const dueAt = order === 'any' && isFinished(status) ? sql.ref('tasks.dueAt') : dueAtAsFilter;
  const earliest = from && startOfDay(from, timeZone);
  const dayAfter = to && startOfDay(plusDays(to, 1), timeZone);
  const before = due === 'overdue' && !(dayAfter && dayAfter < now) ? now : dayAfter;
  const isSortedByDue = status && !isFinished(status);
  const leastKey = due === 'undated' ? UNDATED_KEY : earliest;
  return [
    due === 'today' && sql`coalesce(${dueAt}, ${now}) <= ${todayEndsAt(now, timeZone)}`,
    due === 'undated' && sql`${dueAt} is null`,
    earliest && sql`${dueAt} >= ${earliest}`,
    before && sql`${dueAt} < ${before}`,
    isSortedByDue && leastKey && sortedFrom(leastKey),
    isSortedByDue && before && sortedBefore(before),
  ];
}

function selectedAmong(
  among: Condition,
  reading: Reading,
  selection: TaskSelection,
  order: Order,
): Condition {
  const { due, only, search = '' } = selection;
  const status = statusOf(selection);
  if (isFinished(status) && isOfUnfinished(due)) return sql`false`;
  const conditions = [
    among,
    status && (status === 'unfinished' ? unfinished : sql`tasks.status = ${status}`),
    only && sql`tasks."reportedBy" is not null`,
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
