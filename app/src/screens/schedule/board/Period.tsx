import { firstOfMonth, lastOfMonth, type Day } from '@gig/core/days';
import { day as dayField, type DayRange } from '@gig/core/fields';
import { plusWeeks, weekOf } from '@gig/core/orgs/weeks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper } from '../../../components/Stepper';
import { formatDay, formatDayRange } from '../../../locales/format';
import { useScreenParams } from '../../../navigation/go';
import { useToday } from '../../../services/clock';
import { useMembership } from '../../../stores/session';
import { useLayout } from '../../../theme/useLayout';

interface Period {
  day: Day;
  range: DayRange;
  isMonth: boolean;
  show: (day: Day | undefined) => void;
}

/** The week or month in view, and the day in it that a phone shows. Only a desktop has room for a month. */
export function usePeriod(): Period {
  const { organisation } = useMembership();
  const { isDesktop } = useLayout();
  const today = useToday();
  const [params, setParams] = useScreenParams<'schedule.main'>();
  const day = dayField.safeParse(params.day).data ?? today;
  const isMonth = isDesktop && params.view === 'month';
  const range = isMonth ? { from: firstOfMonth(day), to: lastOfMonth(day) } : weekOf(organisation, day);
  return { day, range, isMonth, show: (next) => setParams({ day: next }) };
}

export function PeriodStepper(): ReactElement {
  const { t } = useTranslation();
  const { organisation } = useMembership();
  const today = useToday();
  const { day, range, isMonth, show } = usePeriod();
  const unit = isMonth ? 'month' : 'week';

  function step(direction: number): void {
    const first = isMonth ? firstOfMonth(day, direction) : plusWeeks(organisation, day, direction);
    const last = isMonth ? lastOfMonth(first) : weekOf(organisation, first).to;
    show(first <= today && today <= last ? undefined : first);
  }

  return (
    <Stepper
      title={isMonth ? formatDay(day, 'month') : formatDayRange(range.from, range.to)}
      previousLabel={t(`schedule.period.${unit}.previous`)}
      nextLabel={t(`schedule.period.${unit}.next`)}
      onStep={step}
    />
  );
}
