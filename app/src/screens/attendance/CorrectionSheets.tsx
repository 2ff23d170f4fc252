import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import {
  fromTypedTimes,
  missedForm,
  reasonForm,
  timesForm,
  toTypedTimes,
  type TimesForm,
} from '@gig/core/attendance/typedTimes';
import type { Day } from '@gig/core/days';
import { mayDecideFor } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClockField, PickerField, TextField, ToggleField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { useForm, type Form } from '../../components/form/useForm';
import { Halves } from '../../components/layout';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { addMissedRecord, saveCorrection } from '../../services/attendance';
import { useBranches } from '../../services/branches';
import { useZone } from '../../services/clock';
import { useMembers } from '../../services/people';
import { useMembership } from '../../stores/session';

function ReasonField<Typed extends { reason: string }>({ form }: { form: Form<Typed> }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={'reason' as Path<Typed>}
      multiline
      label={t('attendance.form.reason')}
      help={t('attendance.form.reasonHelp')}
    />
  );
}

function TimesFields<Typed extends TimesForm>({ form }: { form: Form<Typed> }): ReactElement {
  const { t } = useTranslation();
  const field = (name: Exclude<keyof TimesForm, 'reason'>): { name: Path<Typed>; label: string } => ({
    name: name as Path<Typed>,
    label: t(`attendance.form.${name}`),
  });
  return (
    <>
      <ClockField form={form} mode="date" {...field('day')} />
      <Halves>
        <ClockField form={form} mode="time" {...field('inAt')} />
        <ClockField form={form} mode="time" {...field('outAt')} />
      </Halves>
      <ToggleField form={form} {...field('endsNextDay')} />
      <ReasonField form={form} />
    </>
  );
}

interface RecordSheetProps {
  record: AttendanceRecord;
  onClose: () => void;
}

/** `outAt` fills in a check-out that was kept in the history. */
export function CorrectionSheet({
  record,
  outAt,
  onClose,
}: RecordSheetProps & { outAt?: Instant | null }): ReactElement {
  const { t } = useTranslation();
  // Only what the manager changed is sent, so a check-out that arrives while they type is not written over.
  const [opened] = useState(record);
  const shown = { inAt: opened.inAt, outAt: outAt ?? opened.outAt };
  const form = useForm(timesForm, { ...toTypedTimes(shown, record.timeZone), reason: '' }, async (typed) => {
    const times = fromTypedTimes(typed, record.timeZone, shown);
    await saveCorrection(record.id, {
      reason: typed.reason,
      inAt: times.inAt === opened.inAt ? undefined : times.inAt,
      outAt: times.outAt && times.outAt !== opened.outAt ? times.outAt : undefined,
    });
    onClose();
    showToast({ title: t('attendance.form.corrected') });
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.form.correctTitle')}
      subtitle={record.displayName}
      submitLabel={t('attendance.form.correctSubmit')}
      onClose={onClose}
    >
      <TimesFields form={form} />
    </FormSheet>
  );
}

/** Voids a record, or restores one that is void. */
export function VoidSheet({ record, onClose }: RecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const [verb] = useState<'void' | 'restore'>(record.voided ? 'restore' : 'void');
  const form = useForm(reasonForm, { reason: '' }, ({ reason }) =>
    saveCorrection(record.id, { reason, voided: verb === 'void' }).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t(`attendance.form.${verb}Title`)}
      subtitle={record.displayName}
      submitLabel={t(`attendance.form.${verb}Title`)}
      danger={verb === 'void'}
      onClose={onClose}
    >
      <Text>{t(`attendance.form.${verb}Help`)}</Text>
      <ReasonField form={form} />
    </FormSheet>
  );
}

interface MissedProps {
  day: Day;
  branchId: string | undefined;
  memberId: string | undefined;
  onAdded: (record: AttendanceRecord) => void;
  onClose: () => void;
}

export function MissedRecordSheet({ day, branchId, memberId, onAdded, onClose }: MissedProps): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const zone = useZone();
  const people = (useMembers().data ?? []).filter((person) => mayDecideFor(membership, person));
  const { data: branches = [] } = useBranches();
  const initial = {
    memberId: memberId ?? '',
    branchId: branchId ?? null,
    day,
    inAt: '',
    outAt: '',
    endsNextDay: false,
    reason: '',
  };
  const form = useForm(missedForm, initial, async (typed) => {
    onAdded(
      await addMissedRecord({
        memberId: typed.memberId,
        branchId: typed.branchId,
        reason: typed.reason,
        ...fromTypedTimes(typed, zone),
      }),
    );
    onClose();
    showToast({ title: t('attendance.form.added') });
  });

  const hasBranches = membership.organisation.modules.branches && branches.length > 0;
  const chosenId = useWatch({ control: form.control, name: 'memberId' });
  const usualBranchId = people.find(({ id }) => id === chosenId)?.branchIds[0];
  const { setValue } = form;
  useEffect(() => {
    if (hasBranches && !branchId && usualBranchId) setValue('branchId', usualBranchId);
  }, [hasBranches, branchId, usualBranchId, setValue]);

  return (
    <FormSheet
      form={form}
      title={t('attendance.form.addTitle')}
      submitLabel={t('attendance.form.addSubmit')}
      onClose={onClose}
    >
      <PickerField
        form={form}
        name="memberId"
        label={t('attendance.form.person')}
        options={people.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      {hasBranches && (
        <PickerField
          form={form}
          name="branchId"
          label={t('common.branch')}
          noneLabel={t('attendance.where.noBranch')}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <TimesFields form={form} />
    </FormSheet>
  );
}
