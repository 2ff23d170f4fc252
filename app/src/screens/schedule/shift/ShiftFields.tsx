import { plannedMinutes } from '@gig/core/calendar/shifts';
import { weekOf } from '@gig/core/orgs/weeks';
import { totalMinutes, type Proposed } from '@gig/core/schedule/warnings';
import { dayIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { ClockField, PickerField, ToggleField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { formatDay, formatHours, joinFacts } from '../../../locales/format';
import { nameOtherZone } from '../../../locales/zones';
import { useZone } from '../../../services/clock';
import { within, type Plan, type PlanBranch } from '../../../services/schedule/plan';
import { usePlanAround } from '../../../services/schedule/usePlan';
import { useMembership } from '../../../stores/session';
import { BranchField } from '../BranchField';
import { describeWarning } from '../describe';
import { personOptions } from './personOptions';
import { shiftForm, toShiftFields, type TypedShift } from './shiftForm';
import { TimesFields } from './TimesFields';

interface SumProps {
  plan: Plan | undefined;
  shift: Proposed & { memberId: string | null };
  zone: string;
}

/** What the typed shift comes to, and what speaks against it. */
function Sum({ plan, shift, zone }: SumProps): ReactElement {
  const { t } = useTranslation();
  const week = weekOf(useMembership().organisation, shift.day);
  const others =
    shift.memberId &&
    plan?.shiftsOf(shift.memberId).filter((each) => each.id !== shift.id && !plan.isOnLeave(each));
  const lastDay = dayIn(shift.end, zone);
  const warnings = plan?.warningsOf(shift) ?? [];
  const message = joinFacts(
    formatHours(plannedMinutes(shift)),
    lastDay !== shift.day && t('schedule.form.endsOn', { day: formatDay(lastDay) }),
    nameOtherZone(zone, useZone()),
    others &&
      t('schedule.form.thatWeek', { length: formatHours(totalMinutes([...within(others, week), shift])) }),
  );
  return (
    <>
      <Callout tone="info" icon="time-outline" message={message} />
      {warnings.length > 0 && (
        <Callout
          tone={warnings.some(({ kind }) => kind === 'overlap') ? 'danger' : 'warning'}
          message={joinFacts(...warnings.map(describeWarning))}
        />
      )}
    </>
  );
}

interface Props {
  form: Form<TypedShift>;
  plan: Plan;
  branches: readonly PlanBranch[];
  /** The shift that is being changed. */
  shiftId?: string;
  isPublished?: boolean;
}

export function ShiftFields({ form, plan, branches, shiftId = '', isPublished }: Props): ReactElement {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control });
  const values = shiftForm.safeParse(typed).data;
  const around = usePlanAround(plan, values?.day ?? plan.from);
  const branch = branches.find(({ id }) => id === typed.branchId);
  const shift = values && branch && { ...toShiftFields(values, branch), id: shiftId, day: values.day };
  return (
    <>
      <PickerField
        form={form}
        name="memberId"
        label={t('schedule.form.person')}
        noneLabel={t('schedule.form.nobody')}
        options={personOptions(around ?? plan, branch?.id ?? null, around && shift, typed.memberId)}
      />
      <BranchField form={form} name="branchId" branches={branches} />
      <ClockField form={form} name="day" mode="date" label={t('schedule.form.date')} />
      <TimesFields form={form} named={branch?.templates ?? []} />
      {branch && shift && plannedMinutes(shift) > 0 && <Sum plan={around} shift={shift} zone={branch.zone} />}
      {!isPublished && (
        <ToggleField
          form={form}
          name="published"
          label={t('schedule.form.publishNow')}
          help={t('schedule.form.publishHelp')}
        />
      )}
    </>
  );
}
