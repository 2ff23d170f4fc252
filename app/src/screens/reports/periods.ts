import { firstOfMonth, lastOfMonth, mondayOf, plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';

export const periodNames = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type PeriodName = (typeof periodNames)[number];

export function periodsAround(today: Day): Record<PeriodName, DayRange> {
  const week = (from: Day): DayRange => ({ from, to: plusDays(from, 6) });
  const month = (from: Day): DayRange => ({ from, to: lastOfMonth(from) });
  const year = today.slice(0, 4);
  return {
    thisWeek: week(mondayOf(today)),
    lastWeek: week(plusDays(mondayOf(today), -7)),
    thisMonth: month(firstOfMonth(today)),
    lastMonth: month(firstOfMonth(today, -1)),
    thisYear: { from: `${year}-01-01`, to: `${year}-12-31` },
  };
}
