import { attendanceMessages } from '@gig/core/attendance/messages';
import type { AttendanceRecord, RecordDetail, RecordTimes } from '@gig/core/attendance/schemas';
import {
  checkOutForm,
  fromTypedTimes,
  missedForm,
  reasonForm,
  timesForm,
  toTypedTimes,
  type TimesForm,
} from '@gig/core/attendance/typedTimes';
import type { Day } from '@gig/core/days';
import { Refusal } from '@gig/core/errors';
import { mayDecideFor, oversees } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClockField, PickerField, TextField, ToggleField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm, type Form } from '../../../components/form/useForm';
import { Column, Halves } from '../../../components/layout';
import type { Option } from '../../../components/PickerSheet';
import { guardPress } from '../../../components/tapGuard';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { formatDay, formatMoment, joinFacts } from '../../../locales/format';
import { addMissedRecord, saveCorrection } from '../../../services/attendance/records';
import { useBranches } from '../../../services/branches/branches';
import { useZone } from '../../../services/clock';
import { useMembers } from '../../../services/people/people';
import { usePersonLabels } from '../../../services/people/personLabels';
import { useMembership } from '../../../stores/session';
import { formatTimes } from '../describe';
import { RecordChips } from '../RecordChips';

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

/** The branches that a record can be booked to, and its own if that has been deleted. None with the module off. */
function useBranchOptions(record?: AttendanceRecord): Option[] {
  const { modules } = useMembership().organisation;
  const options = (useBranches().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  if (record?.branchId && !options.some(({ value }) => value === record.branchId))
    options.push({ value: record.branchId, label: record.branchName ?? '' });
  return modules.branches ? options : [];
}

function TimesFields<Typed extends TimesForm>({
  form,
  branches,
}: {
  form: Form<Typed>;
  branches: Option[];
}): ReactElement {
  const { t } = useTranslation();
  const field = (name: Exclude<keyof TimesForm, 'reason'>): { name: Path<Typed>; label: string } => ({
    name: name as Path<Typed>,
    label: t(`attendance.form.${name}`),
  });
  return (
    <>
      {branches.length > 0 && (
        <PickerField
          form={form}
          {...field('branchId')}
          noneLabel={t('attendance.where.noBranch')}
          options={branches}
        />
      )}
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

/** A manager sees somebody who covered at their branch only for as long as the record is booked there. */
function useIsOutOfSight({ memberId }: AttendanceRecord): (branchId: string | null) => boolean {
  const membership = useMembership();
  const isVisitor = useMembers().data?.every(({ id }) => id !== memberId) ?? false;
  return (branchId) => isVisitor && !oversees(membership, branchId ? [branchId] : []);
}

interface RecordSheetProps {
  record: RecordDetail;
  onClose: () => void;
}

interface CorrectionProps extends RecordSheetProps {
  /** The time of a punch that was kept in the history. */
  suggested?: Partial<RecordTimes>;
  addsCheckOut?: boolean;
}

export function CorrectionSheet({ record, suggested, addsCheckOut, onClose }: CorrectionProps): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(record);
  const { timeZone, branchId } = opened;
  const branches = useBranchOptions(record);
  const navigation = useNavigation();
  const isOutOfSight = useIsOutOfSight(record);
  const show = (at: Instant | null): string => (at ? formatMoment(at, timeZone) : '');
  const { save, clash } = useEdit(opened, {
    inAt: { label: t('attendance.form.inAt'), show },
    outAt: { label: t('attendance.form.outAt'), show },
    branchId: {
      label: t('attendance.form.branchId'),
      show: (id) => branches.find(({ value }) => value === id)?.label ?? '',
    },
  });
  const shown = { inAt: opened.inAt, outAt: opened.outAt, ...suggested };
  const initial = { ...toTypedTimes(shown, timeZone), branchId, reason: '' };

  const form = useForm(addsCheckOut ? checkOutForm : timesForm, initial, async (typed) => {
    const { inAt, outAt } = fromTypedTimes(typed, timeZone, shown);
    if (inAt === opened.inAt && outAt === opened.outAt && typed.branchId === branchId)
      throw new Refusal('invalid', attendanceMessages.unchanged);
    await save({ inAt, outAt: outAt ?? undefined, branchId: typed.branchId }, async (edit) => {
      const saved = await saveCorrection(opened, { ...edit, reason: typed.reason });
      const isGone = isOutOfSight(saved.branchId);
      const note = isGone ? 'handedOver' : saved.needsReview && 'stillToReview';
      showToast({
        title: t('attendance.form.corrected'),
        message: note ? t(`attendance.form.${note}`) : undefined,
      });
      if (isGone) navigation.goBack();
    });
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(addsCheckOut ? 'attendance.form.addCheckOut' : 'attendance.form.correctTitle')}
      subtitle={record.displayName}
      submitLabel={t('attendance.form.correctSubmit')}
      clash={clash}
      onClose={onClose}
    >
      <TimesFields form={form} branches={branches} />
    </FormSheet>
  );
}

/** Voids a record, or restores one that is void. */
export function VoidSheet({ record, onClose }: RecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const [opened] = useState(record);
  const [isWarned, setWarned] = useState(false);
  const voided = !opened.voided;
  const verb = voided ? 'void' : 'restore';
  const form = useForm(reasonForm, { reason: '' }, async ({ reason }) => {
    // The first press after a change is refused. The next, unless it is half of a double tap, decides on what the sheet now shows.
    if (record.voided !== voided) {
      await saveCorrection(isWarned ? record : opened, { reason, voided }).catch((error: unknown) => {
        if (error instanceof Refusal && error.code === 'version_conflict') guardPress(() => setWarned(true));
        throw error;
      });
    }
    onClose();
  });
  return (
    <FormSheet
      form={form}
      title={t(`attendance.form.${verb}Title`)}
      subtitle={record.displayName}
      submitLabel={t(`attendance.form.${verb}Title`)}
      danger={voided}
      onClose={onClose}
    >
      <Column gap="xs">
        <Text variant="rowTitle">{joinFacts(formatDay(record.day), formatTimes(record))}</Text>
        <RecordChips record={record} />
      </Column>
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
  const { data: members = [] } = useMembers();
  const labelOf = usePersonLabels(members);
  const people = members.filter((person) => mayDecideFor(membership, person));
  const branches = useBranchOptions();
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

  const hasBranches = branches.length > 0;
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
        options={people.map((person) => ({ value: person.id, label: labelOf(person) }))}
      />
      <TimesFields form={form} branches={branches} />
    </FormSheet>
  );
}
