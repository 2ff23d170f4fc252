import type { NoticeKind } from '@gig/core/notices/kinds';
import { topicOf, type Notice, type NoticeTopic } from '@gig/core/notices/schemas';
import type { IconName } from '../../components/Icon';
import { formatDay, formatDayRange } from '../../locales/format';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import { markNoticesRead } from '../../services/notices/notices';
import type { Tone } from '../../theme/palette';

export const lookOfKind: Record<NoticeKind, { name: IconName; tone: Tone }> = {
  'task.assigned': { name: 'person-add-outline', tone: 'info' },
  'task.unassigned': { name: 'person-remove-outline', tone: 'neutral' },
  'task.changed': { name: 'create-outline', tone: 'violet' },
  'task.noted': { name: 'chatbubble-outline', tone: 'blue' },
  'task.blocked': { name: 'hand-left-outline', tone: 'warning' },
  'task.done': { name: 'checkmark-circle-outline', tone: 'success' },
  'task.cancelled': { name: 'close-circle-outline', tone: 'neutral' },
  'task.overdue': { name: 'alarm-outline', tone: 'danger' },
  'leave.requested': { name: 'airplane-outline', tone: 'blue' },
  'leave.approved': { name: 'checkmark-circle-outline', tone: 'success' },
  'leave.rejected': { name: 'close-circle-outline', tone: 'danger' },
  'leave.changed': { name: 'create-outline', tone: 'violet' },
  'leave.cancelled': { name: 'arrow-undo-outline', tone: 'neutral' },
  'attendance.added': { name: 'add-outline', tone: 'info' },
  'attendance.corrected': { name: 'create-outline', tone: 'violet' },
  'attendance.voided': { name: 'ban-outline', tone: 'neutral' },
  'attendance.restored': { name: 'refresh-outline', tone: 'info' },
  'deletion.coming': { name: 'trash-outline', tone: 'danger' },
  'deletion.requested': { name: 'trash-outline', tone: 'danger' },
};

export function wordsOf({ kind, actorName, task, leave, attendance }: Notice): {
  title: string;
  message?: string;
} {
  const title = t(`notices.${kind}`, { actor: actorName ?? t('notices.somebody') });
  if (attendance) return { title, message: formatDay(attendance.day) };
  if (!leave) return { title, message: task?.title };
  // The title says whose leave it is, unless a manager asked or cancelled for somebody else.
  const isNamed =
    leave.displayName === actorName || (kind !== 'leave.requested' && kind !== 'leave.cancelled');
  const dates = formatDayRange(leave.startDate, leave.endDate);
  return {
    title,
    message: isNamed ? dates : t('notices.leaveOf', { name: leave.displayName, dates }),
  };
}

const openSubject: Record<NoticeTopic, (id: string) => void> = {
  task: (id) => go('tasks.detail', { id }),
  leave: (request) => go('leave.main', { request }),
  attendance: (id) => go('attendance.record', { id }),
  deletion: () => go('settings.deletions'),
};

export function openNotice({ id, kind, subjectId, readAt }: Notice): void {
  // With no connection it opens all the same, and stays unread.
  if (!readAt) markNoticesRead({ ids: [id] }).catch(() => undefined);
  if (kind === 'task.unassigned') go('tasks.main');
  else openSubject[topicOf(kind)](subjectId);
}
