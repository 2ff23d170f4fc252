import { topicOf, type Notice, type NoticeTopic } from '@gig/core/notices/schemas';
import { formatDay, formatDayRange } from '../../locales/format';
import { t } from '../../locales/i18n';
import { go } from '../../navigation/go';
import { markNoticesRead } from '../../services/notices/notices';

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
