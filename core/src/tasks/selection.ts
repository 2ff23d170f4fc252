import { HOUR_MS, plusDays } from '../days.ts';
import { searchWords, foldText } from '../search.ts';
import { dayIn, plusMs, startOfDay, type Instant } from '../zone.ts';
import { isFinished } from './rules.ts';
import type { Task, TaskSelection } from './schemas.ts';

/** A night shift's 02:00 round belongs to the evening before. */
const TODAY_REACH_MS = 12 * HOUR_MS;

export function isOverdue({ status, dueAt }: Pick<Task, 'status' | 'dueAt'>, now: Instant): boolean {
  return !isFinished(status) && dueAt !== null && dueAt < now;
}

/** Cancelled after it fell due, by a person or by lapsing. It stays in the completion rate. */
export function isMissed({
  status,
  dueAt,
  finishedAt,
}: Pick<Task, 'status' | 'dueAt' | 'finishedAt'>): boolean {
  return status === 'cancelled' && !!dueAt && !!finishedAt && dueAt < finishedAt;
}

/** The last due time that counts among today's tasks. */
export function todayEndsAt(now: Instant, zone: string): Instant {
  const lastOfDay = plusMs(startOfDay(plusDays(dayIn(now, zone), 1), zone), -1);
  const reach = plusMs(now, TODAY_REACH_MS);
  return reach > lastOfDay ? reach : lastOfDay;
}

export function searchTextOf({ title, description }: Pick<Task, 'title' | 'description'>): string {
  return foldText(`${title}\n${description}`);
}

/** What a list holds. The server has the same in SQL; a phone with no signal filters its cached tasks by this. */
export function isSelected(task: Task, selection: TaskSelection, now: Instant, zone: string): boolean {
  const { status, branchId, assigneeId, due, from, to, only, search = '' } = selection;
  const dueDay = task.dueAt && dayIn(task.dueAt, zone);
  const isDue = {
    overdue: isOverdue(task, now),
    today: !isFinished(task.status) && (task.dueAt ?? now) <= todayEndsAt(now, zone),
    undated: task.dueAt === null,
  };
  return (
    (!status || (status === 'unfinished' ? !isFinished(task.status) : task.status === status)) &&
    (!branchId || task.branchId === branchId) &&
    (!assigneeId ||
      (assigneeId === 'none' ? task.assigneeIds.length === 0 : task.assigneeIds.includes(assigneeId))) &&
    (!only || !!task.reportedBy) &&
    (!due || isDue[due]) &&
    (!from || (!!dueDay && dueDay >= from)) &&
    (!to || (!!dueDay && dueDay <= to)) &&
    searchWords(search).every((word) => searchTextOf(task).includes(word))
  );
}

function sortKeyOf({ finishedAt, dueAt, priority, id }: Task): string {
  return `${finishedAt ?? dueAt ?? '9'}${{ high: 1, normal: 2, low: 3 }[priority]}${id}`;
}

/** Unfinished tasks by due time and then priority, undated last. Finished ones newest first. */
export function inListOrder<Listed extends Task>(
  tasks: readonly Listed[],
  { status }: TaskSelection,
): Listed[] {
  const ascending = [...tasks].sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1));
  return isFinished(status) ? ascending.reverse() : ascending;
}
