import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { type TimesForm } from '@gig/core/attendance/typedTimes';
import { oversees } from '@gig/core/permissions';
import { type ReactElement } from 'react';
import { type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClockField, PickerField, TextField, ToggleField } from '../../../components/form/fields';
import { type Form } from '../../../components/form/useForm';
import { Halves } from '../../../components/layout';
import type { Option } from '../../../components/PickerSheet';
import { useBranches } from '../../../services/branches/branches';
import { useMembers } from '../../../services/people/people';
import { useMembership } from '../../../stores/session';

export function ReasonField<Typed extends { reason: string }>({
  form,
  help,
}: {
  form: Form<Typed>;
  help?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      form={form}
      name={'reason' as Path<Typed>}
      multiline
      label={t('attendance.form.reason')}
      help={help ?? t('attendance.form.reasonHelp')}
    />
  );
}

/** The branches that a record can be booked to, and its own if that has been deleted. None with the module off. */
export function useBranchOptions(record?: AttendanceRecord): Option[] {
  const { modules } = useMembership().organisation;
  const options = (useBranches().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  if (record?.branchId && !options.some(({ value }) => value === record.branchId))
    options.push({ value: record.branchId, label: record.branchName ?? '' });
  return modules.branches ? options : [];
}

export function TimesFields<Typed extends TimesForm>({
  form,
  branches,
  reasonHelp,
}: {
  form: Form<Typed>;
  branches: Option[];
  reasonHelp?: string;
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
      <ReasonField form={form} help={reasonHelp} />
    </>
  );
}

/** A manager sees somebody who covered at their branch only for as long as the record is booked there. */
export function useIsOutOfSight({ memberId }: AttendanceRecord): (branchId: string | null) => boolean {
  const membership = useMembership();
  const isVisitor = useMembers().data?.every(({ id }) => id !== memberId) ?? false;
  return (branchId) => isVisitor && !oversees(membership, branchId ? [branchId] : []);
}
