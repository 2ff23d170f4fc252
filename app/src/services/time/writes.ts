import { plusDays, type Day } from '@gig/core/days';
import { editedFieldsOf } from '@gig/core/time/changes';
import { sumMinutes } from '@gig/core/time/entries';
import { timeRoutes } from '@gig/core/time/routes';
import type { Decision, TimeEntry, TimeEntryChanges } from '@gig/core/time/schemas';
import type { WorkSpan } from '@gig/core/time/spans';
import { shownForSubmission } from '@gig/core/time/weeks';
import type { Instant } from '@gig/core/zone';
import { formatDayRange, formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { perform } from '../api';
import { newId } from '../device/newId';
import type { WriteDetails } from '../queue/queuedWrite';
import { queueWrite, submitWrite } from '../queue/writes';
import type { Week } from './queries';

type Outcome = Promise<'delivered' | 'pending'>;
type EntryFields = WorkSpan & Pick<TimeEntryChanges, 'taskId' | 'branchId' | 'note'>;

/** Set when a manager acts for somebody else. */
export interface OnBehalf {
  memberId: string;
  name: string;
  reason: string;
}

export function weekSubject(memberId: string, weekStart: Day): string {
  return `${memberId}/${weekStart}`;
}

function labelled(what: string, onBehalf: OnBehalf | undefined): string {
  return onBehalf ? t('time.writes.forPerson', { what, name: onBehalf.name }) : what;
}

function about(
  action: 'add' | 'change' | 'remove' | 'start' | 'stop',
  { groupId, timeZone }: Pick<TimeEntry, 'groupId' | 'timeZone'>,
  at: Instant,
  onBehalf?: OnBehalf,
): WriteDetails {
  const what = t(`time.writes.${action}`, { when: formatMoment(at, timeZone) });
  return {
    label: labelled(what, onBehalf),
    subject: groupId,
    dependsOn: [groupId],
    forMemberId: onBehalf?.memberId,
  };
}

export function addEntry(id: string, fields: EntryFields, timeZone: string, onBehalf?: OnBehalf): Outcome {
  const body = { ...fields, id, memberId: onBehalf?.memberId, reason: onBehalf?.reason };
  return submitWrite(
    timeRoutes.add,
    { body },
    about('add', { groupId: id, timeZone }, fields.start, onBehalf),
  );
}

/** `seen` holds the unchanged fields too, so that the queued write can be shown and fixed with nothing else at hand. */
export function changeEntry(entry: TimeEntry, edit: TimeEntryChanges, onBehalf?: OnBehalf): Outcome {
  const body = { ...edit, seen: { ...editedFieldsOf(entry), ...edit.seen }, reason: onBehalf?.reason };
  const details = about('change', entry, edit.start ?? entry.start, onBehalf);
  return submitWrite(timeRoutes.change, { params: { id: entry.groupId }, body }, details);
}

export function removeEntry(entry: TimeEntry, onBehalf?: OnBehalf): Outcome {
  const { start, end, breakMin } = entry;
  const input = {
    params: { id: entry.groupId },
    body: { reason: onBehalf?.reason, seen: { start, end, breakMin } },
  };
  return submitWrite(timeRoutes.remove, input, about('remove', entry, entry.start, onBehalf));
}

export function startTimer(timeZone: string, start: Instant, taskId?: string): Promise<void> {
  const id = newId();
  return queueWrite(
    timeRoutes.add,
    { body: { id, start, taskId } },
    about('start', { groupId: id, timeZone }, start),
  );
}

export function stopTimer(timer: TimeEntry, end: Instant): Promise<void> {
  const input = { params: { id: timer.groupId }, body: { end, onlyIfRunning: true } };
  return queueWrite(timeRoutes.change, input, about('stop', timer, end));
}

/** Goes through the queue behind the week's own writes, and fails with any of them, so it never locks half a week. */
export function submitWeek(
  { weekStart, entries, around }: Week,
  memberId: string,
  onBehalf?: OnBehalf,
): Outcome {
  const what = t('time.writes.submit', { week: formatDayRange(weekStart, plusDays(weekStart, 6)) });
  return submitWrite(
    timeRoutes.submit,
    { body: { weekStart, memberId, reason: onBehalf?.reason, seen: shownForSubmission(entries) } },
    {
      label: labelled(what, onBehalf),
      subject: weekSubject(memberId, weekStart),
      dependsOn: around.map(({ groupId }) => groupId),
    },
  );
}

/** Decides on exactly what was shown. The entries must share one status. */
export function decide(
  shown: readonly TimeEntry[],
  status: Decision['status'],
  comment: string,
): Promise<unknown> {
  const seen = shown[0] && { status: shown[0].status, minutes: sumMinutes(shown) };
  const withdraw = seen?.status === 'approved';
  return perform(timeRoutes.review, {
    body: { entryIds: shown.map(({ id }) => id), status, comment, seen, withdraw },
  });
}
