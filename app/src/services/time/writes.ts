import { editedFieldsOf } from '@gig/core/time/changes';
import { timeRoutes } from '@gig/core/time/routes';
import type { TimeEntry, TimeEntryChanges } from '@gig/core/time/schemas';
import type { WorkSpan } from '@gig/core/time/spans';
import type { Instant } from '@gig/core/zone';
import { formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';
import { newId } from '../device/newId';
import type { WriteDetails } from '../queue/queuedWrite';
import { queueWrite, submitWrite } from '../queue/writes';

export type Outcome = Promise<'delivered' | 'pending'>;
type EntryFields = WorkSpan & Pick<TimeEntryChanges, 'taskId' | 'branchId' | 'note'>;

/** Set when a manager acts for somebody else. */
export interface OnBehalf {
  memberId: string;
  name: string;
  reason: string;
}

export function labelled(what: string, onBehalf: OnBehalf | undefined): string {
  return onBehalf ? t('time.writes.forPerson', { what, name: onBehalf.name }) : what;
}

type Subject = Pick<TimeEntry, 'groupId'> & Partial<Pick<TimeEntry, 'recordId'>>;

/** What the writes that made an entry are about. A draft is made by its record's check-out. */
export function subjectsOf({ groupId, recordId }: Subject): string[] {
  return recordId ? [groupId, recordId] : [groupId];
}

function about(
  action: 'add' | 'change' | 'remove' | 'start' | 'stop',
  entry: Subject & Pick<TimeEntry, 'timeZone'>,
  at: Instant,
  onBehalf?: OnBehalf,
): WriteDetails {
  const what = t(`time.writes.${action}`, { when: formatMoment(at, entry.timeZone) });
  return {
    label: labelled(what, onBehalf),
    subject: entry.groupId,
    dependsOn: subjectsOf(entry),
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
