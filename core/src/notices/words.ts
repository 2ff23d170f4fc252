import { formatDay, formatDayRange, formatMoment } from '../dayText.ts';
import { defineMessages, type Message } from '../wording.ts';
import { timeIn } from '../zone.ts';
import type { NoticeKind } from './kinds.ts';
import type { Notice, ScheduleChange } from './schemas.ts';

// What a notice says, under the bell and in a mail alike.

type Acted = { actor: string | null };

const by =
  (did: string) =>
  ({ actor }: Acted): string =>
    `${actor ?? 'Somebody'} ${did}`;

export const noticeTitles = defineMessages('notices', {
  'task.assigned': by('assigned you a task'),
  'task.unassigned': by('took you off a task'),
  'task.changed': by('changed a task'),
  'task.noted': by('added a note'),
  'task.blocked': by('marked a task as blocked'),
  'task.done': by('finished a task'),
  'task.cancelled': by('cancelled a task'),
  'task.overdue': 'A task is overdue',
  'task.reported': by('reported a problem'),
  'leave.requested': by('requested leave'),
  'leave.approved': by('approved your leave'),
  'leave.rejected': by('rejected your leave'),
  'leave.changed': by('changed your leave request'),
  'leave.cancelled': by('cancelled a leave request'),
  'leave.recounted': by('changed your working days, so your leave was recounted'),
  'attendance.added': by('added an attendance record for you'),
  'attendance.corrected': by('corrected your attendance record'),
  'attendance.voided': by('voided your attendance record'),
  'attendance.restored': by('restored your attendance record'),
  'correction.requested': by('asked for an attendance correction'),
  'correction.rejected': by('rejected your attendance request'),
  'schedule.published': by('published your shifts'),
  'schedule.added': by('gave you a shift'),
  'schedule.changed': by('changed your shift'),
  'schedule.removed': by('took you off a shift'),
  'schedule.stopped': by('stopped your pattern of shifts'),
  'cover.missed': 'No check-in received',
  'cover.asked': by('asked for a shift'),
  'cover.offered': by('offered their shift'),
  'cover.approved': 'Your shift request was approved',
  'cover.rejected': by('rejected your shift request'),
  'cover.taken': 'Somebody else has the shift that you asked for',
  'cover.lapsed': 'Your shift request has ended with no decision',
  'deletion.requested': by('asked for data to be deleted'),
  'deletion.coming': 'This organisation is to be deleted. Export your data first',
} satisfies Record<NoticeKind, string | ((params: Acted) => string)>);

function detailOfSchedule({ fromDate, toDate, start, end, timeZone, ...place }: ScheduleChange): string {
  const dates = toDate ? formatDayRange(fromDate, toDate) : `${formatDay(fromDate)} – …`;
  const when = start && end && timeZone ? `${formatMoment(start, timeZone)}–${timeIn(end, timeZone)}` : dates;
  return [when, place.isOtherZone && timeZone, place.branchName].filter(Boolean).join(' · ');
}

/** Names and dates alone, which read the same in any sentence. */
function detailOf({ kind, actorName, task, leave, attendance, cover, schedule }: Notice): string | undefined {
  if (schedule) return detailOfSchedule(schedule);
  if (cover) {
    const { displayName, branchName, start, timeZone, isOtherZone } = cover;
    return [
      kind === 'cover.missed' && displayName,
      branchName,
      formatMoment(start, timeZone),
      isOtherZone && timeZone,
    ]
      .filter(Boolean)
      .join(', ');
  }
  if (attendance) return formatDay(attendance.day);
  if (!leave) return task?.title;
  // The title says whose leave it is, unless a manager asked or cancelled for somebody else.
  const isNamed =
    leave.displayName === actorName || (kind !== 'leave.requested' && kind !== 'leave.cancelled');
  const dates = formatDayRange(leave.startDate, leave.endDate);
  return isNamed ? dates : `${leave.displayName}, ${dates}`;
}

export function wordsOf(notice: Notice): { title: Message; detail?: string } {
  const title = noticeTitles[notice.kind];
  return {
    title: typeof title === 'function' ? title({ actor: notice.actorName }) : title,
    detail: detailOf(notice),
  };
}
