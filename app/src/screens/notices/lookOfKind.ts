import type { NoticeKind } from '@gig/core/notices/kinds';
import type { IconName } from '../../components/Icon';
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
  'leave.recounted': { name: 'calculator-outline', tone: 'violet' },
  'leave.cancelled': { name: 'arrow-undo-outline', tone: 'neutral' },
  'attendance.added': { name: 'add-outline', tone: 'info' },
  'attendance.corrected': { name: 'create-outline', tone: 'violet' },
  'attendance.voided': { name: 'ban-outline', tone: 'neutral' },
  'attendance.restored': { name: 'refresh-outline', tone: 'info' },
  'correction.requested': { name: 'create-outline', tone: 'violet' },
  'correction.rejected': { name: 'close-circle-outline', tone: 'danger' },
  'schedule.published': { name: 'calendar-outline', tone: 'info' },
  'schedule.added': { name: 'add-outline', tone: 'info' },
  'schedule.changed': { name: 'create-outline', tone: 'violet' },
  'schedule.removed': { name: 'person-remove-outline', tone: 'neutral' },
  'schedule.stopped': { name: 'close-circle-outline', tone: 'neutral' },
  'deletion.coming': { name: 'trash-outline', tone: 'danger' },
  'deletion.requested': { name: 'trash-outline', tone: 'danger' },
};
