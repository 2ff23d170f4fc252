import type { Names, Task, TaskStatus } from '@gig/core/tasks/schemas';
import { isOverdue } from '@gig/core/tasks/selection';
import { plusDays } from '@gig/core/days';
import { dayIn, timeIn, type Instant } from '@gig/core/zone';
import type { IconName } from '../../components/Icon';
import { formatDay, formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useBranches } from '../../services/branches/branches';
import { useMembers } from '../../services/people/people';
import { useIsAssignmentUnsent } from '../../services/tasks/writes';
import { useMembership } from '../../stores/session';

export const iconOfStatus: Record<TaskStatus, IconName> = {
  open: 'ellipse-outline',
  in_progress: 'play-circle-outline',
  blocked: 'hand-left-outline',
  done: 'checkmark-circle-outline',
  cancelled: 'close-circle-outline',
};

export function moveLabel(from: TaskStatus, to: TaskStatus): string {
  if (to !== 'in_progress' && to !== 'open') return t(`tasks.moves.${to}`);
  return t(`tasks.moves.${from === 'done' ? 'reopen' : from === 'blocked' ? 'resume' : 'start'}`);
}

export function dueLabel(task: Task, now: Instant, zone: string): string | null {
  const { dueAt } = task;
  if (!dueAt) return null;
  const [day, time] = [dayIn(dueAt, zone), timeIn(dueAt, zone)];
  const today = dayIn(now, zone);
  const isToday = day === today;
  // Short enough for a column of the board.
  if (isOverdue(task, now))
    return t('tasks.overdueSince', { when: isToday ? time : `${formatDay(day, 'dayAndMonth')}, ${time}` });
  if (day === plusDays(today, 1)) return t('tasks.tomorrowAt', { time });
  return isToday ? t('tasks.todayAt', { time }) : formatMoment(dueAt, zone);
}

export type NameOf = (id: string, names?: Names) => string;

/** A task brings its own names, except for what a write that is still queued has added. A series brings none. */
export function useNameOf({ forSeries = false } = {}): NameOf {
  const { member: self } = useMembership();
  const mayFetch = useIsAssignmentUnsent() || forSeries;
  const { data: members } = useMembers(mayFetch);
  const { data: branches } = useBranches(mayFetch);
  return (id, names) =>
    names?.[id] ??
    (id === self.id ? self.displayName : undefined) ??
    members?.find((member) => member.id === id)?.displayName ??
    branches?.find((branch) => branch.id === id)?.name ??
    '';
}

export function assigneesLabel(
  { assigneeIds, names }: { assigneeIds: string[]; names?: Names },
  nameOf: NameOf,
): string {
  return (
    assigneeIds
      .map((id) => nameOf(id, names))
      .filter(Boolean)
      .join(', ') || t('tasks.unassigned')
  );
}
