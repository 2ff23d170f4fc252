import type { Organisation } from '@gig/core/orgs/schemas';
import { windowOpensAt } from '@gig/core/tasks/proof';
import type { NamedTask, Names, Task, TaskStatus } from '@gig/core/tasks/schemas';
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

export function zoneOfTask({ timeZone }: NamedTask, organisation: Organisation): string {
  return (organisation.modules.branches && timeZone) || organisation.timeZone;
}

/** With its date, unless that is the same as `beside`'s. */
export function timeLabel(at: Instant, beside: Instant | null, zone: string): string {
  const [day, time] = [dayIn(at, zone), timeIn(at, zone)];
  return beside && day === dayIn(beside, zone) ? time : `${formatDay(day, 'dayAndMonth')}, ${time}`;
}

export function dueLabel(task: Task, now: Instant, zone: string): string | null {
  const { dueAt } = task;
  if (!dueAt) return null;
  // Short enough for a column of the board.
  if (isOverdue(task, now)) return t('tasks.overdueSince', { when: timeLabel(dueAt, now, zone) });
  const opensAt = windowOpensAt(task);
  const from = opensAt ?? dueAt;
  const until = opensAt ? `–${timeIn(dueAt, zone)}` : '';
  const [day, today, time] = [dayIn(from, zone), dayIn(now, zone), timeIn(from, zone) + until];
  if (day === plusDays(today, 1)) return t('tasks.tomorrowAt', { time });
  return day === today ? t('tasks.todayAt', { time }) : formatMoment(from, zone) + until;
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
