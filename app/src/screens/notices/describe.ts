import { topicOf, type Notice, type NoticeTopic } from '@gig/core/notices/schemas';
import { wordsOf } from '@gig/core/notices/words';
import { wordMessage } from '../../locales/messages';
import { go } from '../../navigation/go';
import { markNoticesRead } from '../../services/notices/notices';

export function describeNotice(notice: Notice): { title: string; message?: string } {
  const { title, detail } = wordsOf(notice);
  return { title: wordMessage(title), message: detail };
}

const openSubject: Record<NoticeTopic, (id: string) => void> = {
  task: (id) => go('tasks.detail', { id }),
  leave: (request) => go('leave.main', { request }),
  attendance: (id) => go('attendance.record', { id }),
  correction: (request) => go('attendance.main', { view: 'mine', request }),
  schedule: () => go('attendance.schedule'),
  cover: () => go('home.shiftRequests', { tab: 'ended' }),
  deletion: () => go('settings.deletions'),
};

export function openNotice({ id, kind, subjectId, readAt }: Notice): void {
  // With no connection it opens all the same, and stays unread.
  if (!readAt) markNoticesRead({ ids: [id] }).catch(() => undefined);
  if (kind === 'task.unassigned') go('tasks.main');
  else if (kind === 'correction.requested') go('attendance.requests', { request: subjectId });
  else if (kind === 'cover.missed') go('home.cover', {});
  else if (kind === 'cover.asked' || kind === 'cover.offered') go('home.shiftRequests', { tab: 'pending' });
  else openSubject[topicOf(kind)](subjectId);
}
