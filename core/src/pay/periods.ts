import { daysBetween, firstOfMonth, lastOfMonth, plusDays, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import { payOf } from '../orgs/paySettings.ts';
import type { Organisation } from '../orgs/schemas.ts';
import { weekOf, type WeekRules } from '../orgs/weeks.ts';
import type { Instant } from '../zone.ts';
import type { PayPeriod } from './schemas.ts';

// Periods close in order, so all dates up to `closedThrough` are closed and all later ones open. Closed periods are
// stored, and the settings cut only what is left: a change of them gives one short period, and no gap or overlap.

export type PeriodRules = WeekRules & Partial<Pick<Organisation, 'closedThrough'>>;

/** What one closing covered. With `paidElsewhere` that may be many periods. */
export interface Closed extends DayRange {
  closedAt: Instant;
  paidElsewhere: boolean;
}

/** Any Monday would do: it places two weeks that were given no first day. */
const A_MONDAY = '2001-01-01';

function stretchOf(day: Day, firstDay: Day, length: number): DayRange {
  const from = plusDays(firstDay, Math.floor(daysBetween(firstDay, day) / length) * length);
  return { from, to: plusDays(from, length - 1) };
}

function cutBySettings(organisation: WeekRules, day: Day): DayRange {
  const { period, weekStartsOn } = payOf(organisation);
  switch (period.kind) {
    case 'week':
      return period.firstDay ? stretchOf(day, period.firstDay, 7) : weekOf(organisation, day);
    case 'two_weeks':
      return stretchOf(day, period.firstDay ?? plusDays(A_MONDAY, weekStartsOn - 1), 14);
    case 'half_month': {
      const first = firstOfMonth(day);
      return day.slice(8) <= '15'
        ? { from: first, to: plusDays(first, 14) }
        : { from: plusDays(first, 15), to: lastOfMonth(day) };
    }
    case 'month': {
      const offset = Number(period.firstDay?.slice(8) ?? 1) - 1;
      const shifted = plusDays(day, -offset);
      return { from: plusDays(firstOfMonth(shifted), offset), to: plusDays(lastOfMonth(shifted), offset) };
    }
  }
}

/** The pay period that holds a date. For a closed date it needs the closings. */
export function periodOf(organisation: PeriodRules, day: Day, closings: readonly Closed[] = []): PayPeriod {
  const cut = cutBySettings(organisation, day);
  const closed = closings.find(({ from, to }) => from <= day && day <= to);
  if (closed) {
    const { closedAt, paidElsewhere } = closed;
    const from = paidElsewhere && cut.from > closed.from ? cut.from : closed.from;
    const to = paidElsewhere && cut.to < closed.to ? cut.to : closed.to;
    return { from, to, closed: true, closedAt, paidElsewhere };
  }
  const { closedThrough } = organisation;
  const isCutShort = closedThrough && cut.from <= closedThrough && closedThrough < day;
  const from = isCutShort ? plusDays(closedThrough, 1) : cut.from;
  return { from, to: cut.to, closed: false, closedAt: null, paidElsewhere: false };
}

/** The period to run: the first that is open, or with none closed the last that has ended. */
export function nextPeriodOf(organisation: PeriodRules, today: Day): PayPeriod {
  const { closedThrough } = organisation;
  return periodOf(
    organisation,
    closedThrough ? plusDays(closedThrough, 1) : plusDays(periodOf(organisation, today).from, -1),
  );
}
