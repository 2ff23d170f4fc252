/** The part before the dot names what `subjectId` is the id of. */
export const noticeKinds = [
  'task.assigned',
  'task.unassigned',
  'task.changed',
  'task.noted',
  'task.blocked',
  'task.done',
  'task.cancelled',
  'task.overdue',
  'leave.requested',
  'leave.approved',
  'leave.rejected',
  'leave.changed',
  'leave.cancelled',
  'leave.recounted',
  'attendance.added',
  'attendance.corrected',
  'attendance.voided',
  'attendance.restored',
  'correction.requested',
  'correction.rejected',
  'deletion.requested',
  'deletion.coming',
] as const;

export type NoticeKind = (typeof noticeKinds)[number];
