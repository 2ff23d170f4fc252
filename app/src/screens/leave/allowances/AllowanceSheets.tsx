import type { Day } from '@gig/core/days';
import { typedNumber } from '@gig/core/fields';
import { adjustedDays, allowedDays, newAdjustment, type Allowance } from '@gig/core/leave/allowances';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { ChipsField, ClockField, TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useEdit } from '../../../components/form/useEdit';
import { useForm } from '../../../components/form/useForm';
import { Halves } from '../../../components/layout';
import { addAdjustment, setAllowance } from '../../../services/leave/settings';
import { describeDays, typeChoices } from '../describe';

const allowanceForm = z.object({
  days: z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(typedNumber(allowedDays).nullable()),
});

// A phone's decimal keypad has no minus sign, so the direction is a choice of its own.
const adjustmentForm = newAdjustment.extend({
  days: typedNumber(adjustedDays),
  direction: z.enum(['add', 'takeAway']),
});

export function AllowanceSheet({
  allowance,
  onClose,
}: {
  allowance: Allowance;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const edit = useEdit(allowance, {
    days: { label: t('leave.allowances.field'), show: (days) => (days === null ? '' : describeDays(days)) },
  });
  const form = useForm(allowanceForm, { days: String(allowance.days ?? '') }, (values) =>
    edit.save(values, (change) => setAllowance({ ...allowance, ...change })).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t(`leave.typeNames.${allowance.type}`)}
      subtitle={t('leave.allowances.appliesFrom', { year: allowance.fromYear })}
      submitLabel={t('common.save')}
      clash={edit.clash}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="days"
        inputMode="decimal"
        label={t('leave.allowances.field')}
        help={t(allowance.memberId ? 'leave.allowances.emptyMeansShared' : 'leave.allowances.emptyMeansNone')}
      />
    </FormSheet>
  );
}

export function AdjustmentSheet({
  memberId,
  date,
  onClose,
}: {
  memberId: string;
  date: Day;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(
    adjustmentForm,
    { memberId, date, type: 'annual', direction: 'add', days: '', reason: '' },
    ({ direction, days, ...fields }) =>
      addAdjustment({ ...fields, days: direction === 'takeAway' ? -Math.abs(days) : days }).then(onClose),
  );
  const directions = (['add', 'takeAway'] as const).map((value) => ({
    value,
    label: t(`leave.allowances.${value}`),
  }));
  return (
    <FormSheet
      form={form}
      title={t('leave.allowances.adjust')}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <ChipsField form={form} name="type" label={t('leave.type')} choices={typeChoices()} />
      <ChipsField form={form} name="direction" label={t('leave.allowances.direction')} choices={directions} />
      <Halves>
        <TextField form={form} name="days" inputMode="decimal" label={t('leave.allowances.days')} />
        <ClockField
          form={form}
          name="date"
          mode="date"
          label={t('leave.date')}
          help={t('leave.allowances.dateHelp')}
        />
      </Halves>
      <TextField form={form} name="reason" label={t('leave.reason')} />
    </FormSheet>
  );
}
