import { firstOfMonth, lastOfMonth, plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { weekOf, type WeekRules } from '@gig/core/orgs/weeks';

export const periodNames = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type PeriodName = (typeof periodNames)[number];

export function periodsAround(organisation: WeekRules, today: Day): Record<PeriodName, DayRange> {
  const thisWeek = weekOf(organisation, today);
  const month = (from: Day): DayRange => ({ from, to: lastOfMonth(from) });
  const year = today.slice(0, 4);
  return {
    thisWeek,
    lastWeek: weekOf(organisation, plusDays(thisWeek.from, -1)),
    thisMonth: month(firstOfMonth(today)),
    lastMonth: month(firstOfMonth(today, -1)),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}
