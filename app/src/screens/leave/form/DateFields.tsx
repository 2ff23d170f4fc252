import { covers } from '@gig/core/dateSpans';
import { firstOfMonth, type Day } from '@gig/core/days';
import { day as validDay } from '@gig/core/fields';
import { standingStatuses } from '@gig/core/leave/rules';
import type { LeaveDates, LeaveSpan } from '@gig/core/leave/schemas';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, ClockField, ToggleField } from '../../../components/form/fields';
import type { Form } from '../../../components/form/useForm';
import { Column, Halves } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useToday } from '../../../services/clock';
import { useRequestsOf } from '../../../services/leave/requests';
import { useMonthOfWork } from '../../../services/calendar/workCalendar';
import { Legend, MonthGrid, MonthStepper, noteOfDayOff, type DayNote } from '../calendar/MonthGrid';

type Dates = LeaveSpan & Partial<LeaveDates>;

const HALVES = ['first', 'second'] as const;

interface Props<Typed extends Dates> {
  form: Form<Typed>;
  memberId: string | undefined;
  /** The request whose dates these are, which is not drawn as other leave. */
  ownId?: string;
  /** A day of the month to show while none is chosen, if not today. */
  opensOn?: Day;
  wholeDays?: boolean;
}

/** A range, tapped on a calendar of the person's days off and leave, or typed. */
export function DateFields<Typed extends Dates>({
  memberId,
  ownId,
  opensOn,
  wholeDays,
  ...props
}: Props<Typed>): ReactElement {
  const form = props.form as unknown as Form<Dates>;
  const { t } = useTranslation();
  const today = useToday();
  const others = useRequestsOf(memberId).filter(
    ({ id, status }) => id !== ownId && standingStatuses.includes(status),
  );
  const [startDate, endDate, halfDay] = useWatch({
    control: form.control,
    name: ['startDate', 'endDate', 'halfDay'],
  });
  const { isSubmitted } = useFormState({ control: form.control });
  const [awaitsLastDay, setAwaitsLastDay] = useState(false);
  // A month that was stepped to holds until the first day changes.
  const [stepped, setStepped] = useState<{ month: Day; startDate: Day }>();
  const month =
    stepped?.startDate === startDate
      ? stepped.month
      : firstOfMonth(validDay.safeParse(startDate).data ?? opensOn ?? today);

  const work = useMonthOfWork(month, memberId ?? null);

  // A half day always names its half here, so that the other can still be asked for.
  const { setValue, getValues } = form;
  const wasHalfDay = useRef(halfDay);
  useEffect(() => {
    if (halfDay !== wasHalfDay.current)
      setValue('halfDayPart', halfDay ? (getValues('halfDayPart') ?? 'first') : null);
    wasHalfDay.current = halfDay;
  }, [halfDay, setValue, getValues]);

  const hint = !startDate ? 'pickFirst' : awaitsLastDay && !halfDay ? 'pickLast' : 'pickAgain';

  function pick(day: Day): void {
    const isLastDay = awaitsLastDay && !halfDay && !!startDate && day >= startDate;
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    form.setValue('endDate', day, options);
    form.setValue('startDate', isLastDay ? startDate : day, options);
    setAwaitsLastDay(!isLastDay);
  }

  function noteOf(day: Day): DayNote | undefined {
    const leave = others.find((request) => covers(request, day));
    if (!leave) return noteOfDayOff(work, memberId ?? null, day);
    const mark = leave.status === 'pending' ? 'pending' : 'approved';
    return { mark, letter: t(`leave.calendar.${mark}Letter`), spoken: t(`leave.status.${mark}`) };
  }

  return (
    <>
      <Halves>
        <ClockField form={form} name="startDate" mode="date" label={t('leave.form.firstDay')} />
        <ClockField form={form} name="endDate" mode="date" label={t('leave.form.lastDay')} />
      </Halves>
      <Column gap="sm">
        <MonthStepper month={month} onChange={(next) => setStepped({ month: next, startDate })}>
          <Text variant="secondary" center>
            {t(`leave.form.${hint}`)}
          </Text>
        </MonthStepper>
        <MonthGrid
          month={month}
          noteOf={noteOf}
          isChosen={(day) => !!startDate && covers({ startDate, endDate: endDate || startDate }, day)}
          onPress={pick}
        />
        <Legend withPending />
      </Column>
      {!wholeDays && <ToggleField form={form} name="halfDay" label={t('leave.halfDay')} />}
      {halfDay && (
        <ChipsField
          form={form}
          name="halfDayPart"
          label={t('leave.form.whichHalf')}
          choices={HALVES.map((value) => ({ value, label: t(`leave.halves.${value}`) }))}
        />
      )}
    </>
  );
}
