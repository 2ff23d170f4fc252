import type { Day } from '@gig/core/days';
import type { Values } from '@gig/core/edits';
import { findLock, isUntouched, requireNotAhead, requireReason } from '@gig/core/time/entries';
import { entryForm, toSpan, toTypedTimes, type EntryForm } from '@gig/core/time/form';
import type { TimeEntry, TimesheetPerson } from '@gig/core/time/schemas';
import { findFault, wholeMinute, workedMinutes, type WorkSpan } from '@gig/core/time/spans';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { showToast } from '../../../components/Toast';
import { formatHours } from '../../../locales/format';
import { now } from '../../../services/clock';
import { newId } from '../../../services/device/newId';
import { useRunningTimer, useWeek } from '../../../services/time/queries';
import { addEntry, changeEntry, removeEntry } from '../../../services/time/writes';
import { useMembership } from '../../../stores/session';
import { formatEntry } from '../describe';
import { EntryFields } from './EntryFields';
import { onBehalfOf, WeekStepSheet } from '../week/WeekStepSheet';
import { useAmendment } from './useAmendment';
import { useEntryEdit } from './useEntryEdit';
import { useEntryZone, type ZoneOfForm } from './useEntryZone';
import { useWeekStart } from '../weeks';

/** What the form opens with. */
export interface EntryStart {
  date: Day;
  /** The entry to change, less any locked piece. Without one, the form adds an entry. */
  entry?: TimeEntry;
  span?: WorkSpan;
  branchId?: string | null;
  taskId?: string | null;
  note?: string;
  reason?: string;
  /** The entry as it was when a refused change to it was made. */
  seen?: Values;
}

interface Props extends EntryStart {
  person: TimesheetPerson;
  title?: string;
  notice?: string;
  onSaved?: () => void;
  onClose: () => void;
}

function initialValues(
  { date, entry, branchId, taskId = entry?.taskId, note = entry?.note, reason = '', seen }: EntryStart,
  span: WorkSpan | undefined,
  zoneOf: ZoneOfForm,
): EntryForm {
  const links = {
    taskId: taskId ?? null,
    branchId: (seen ? branchId : (entry?.branchId ?? branchId)) ?? null,
  };
  return {
    ...(span
      ? toTypedTimes(span, zoneOf({ date, ...links }))
      : { date, start: '', end: '', endsNextDay: false, breakMin: '' }),
    ...links,
    note: note ?? '',
    reason,
  };
}

export function EntrySheet({ person, title, notice, onSaved, onClose, ...opening }: Props): ReactElement {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { entry } = opening;
  const isOwn = person.id === member.id;
  const [original] = useState(
    () => opening.span ?? (entry && { ...entry, end: entry.end ?? wholeMinute(now()) }),
  );
  const [groupId] = useState(() => entry?.groupId ?? newId());
  const [isDeleting, setDeleting] = useState(false);
  const [date, setDate] = useState(opening.date);
  const week = useWeek(useWeekStart(date), person.id);
  const around = week.data?.around ?? [];
  const timer = useRunningTimer();
  const zoneOf = useEntryZone(person, entry, week.data);
  const edit = useEntryEdit(entry, opening.seen);
  const amended = useAmendment(person.id, opening);
  const hasLockedPart = around.some((piece) => piece.groupId === groupId && findLock([piece], isOwn));

  async function save({
    taskId,
    branchId,
    note,
    reason,
    ...times
  }: z.output<typeof entryForm>): Promise<void> {
    const zone = zoneOf({ date: times.date, taskId, branchId });
    const span = toSpan(times, zone, original);
    // After an amendment the form holds times that will not be sent, so only the server can find an overlap.
    const fault = findFault(
      span,
      amended ? [] : around.filter((other) => other.groupId !== groupId && !isUntouched(other)),
    );
    if (fault) throw fault;
    requireNotAhead(span, now());
    requireReason(reason, isOwn);

    const onBehalf = onBehalfOf(person, isOwn, reason);
    const fields = { ...span, taskId, note };
    let outcome: Awaited<ReturnType<typeof addEntry>> | undefined;
    if (!entry) {
      // A branch that is left alone is left to the server, which follows the task.
      outcome = await addEntry(groupId, { ...fields, branchId: branchId ?? undefined }, zone, onBehalf);
    } else {
      await edit.save({ ...fields, branchId }, async (changes) => {
        outcome = await changeEntry(entry, changes, onBehalf);
      });
      // A held timer counts with the same times, once what it overlapped is gone.
      if (!outcome && entry.held) outcome = await changeEntry(entry, {}, onBehalf);
    }
    showToast({
      // A change is merged with anybody else's, so only a new entry's total is certain.
      title: entry?.end
        ? t('time.form.changed')
        : t('time.form.saved', { hours: formatHours(workedMinutes(span)) }),
      message: outcome === 'pending' ? t('time.form.savedHere') : undefined,
    });
    (onSaved ?? onClose)();
  }

  const form = useForm(entryForm, initialValues(opening, original, zoneOf), save);
  // The typed date's week is read, so that an overlap is found with no connection too.
  const typedDate = useWatch({ control: form.control, name: 'date' });
  if (typedDate !== date) setDate(typedDate);
  const { isSubmitting } = useFormState({ control: form.control });

  const ownTitle = t(!entry ? 'time.add' : entry.end ? 'time.form.edit' : 'time.form.stop');
  const hint = notice ?? (entry?.held ? t('time.week.heldHelp') : hasLockedPart && t('time.form.partLocked'));
  return (
    <FormSheet
      form={form}
      title={title ?? ownTitle}
      subtitle={isOwn ? undefined : person.displayName}
      submitLabel={t('common.save')}
      guarded={!!onSaved}
      clash={edit.clash}
      onClose={onClose}
    >
      {!!hint && <Callout tone="info" message={hint} />}
      {amended && !isSubmitting && (
        <Callout tone="warning" message={t('time.form.amended', { when: formatEntry(amended) })} />
      )}
      {!!entry?.comment && <Callout tone="warning" title={t('time.week.comment')} message={entry.comment} />}
      <EntryFields
        form={form}
        zoneOf={zoneOf}
        original={original}
        entry={entry}
        branchIds={person.branchIds}
        isOwn={isOwn}
        around={isOwn && timer ? [...around, timer] : around}
      />
      {entry && (
        <Button
          guarded
          kind="softDanger"
          icon="trash-outline"
          label={t('time.form.delete')}
          onPress={() => setDeleting(true)}
        />
      )}
      {entry && isDeleting && (
        <WeekStepSheet
          title={t('time.form.deleteTitle')}
          message={t('time.form.deleteMessage', { when: formatEntry(entry) })}
          confirmLabel={t('time.form.deleteConfirm')}
          danger
          asks={isOwn ? undefined : 'reason'}
          onConfirm={(reason) => removeEntry(entry, onBehalfOf(person, isOwn, reason)).then(onClose)}
          onClose={() => setDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
