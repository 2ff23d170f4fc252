import type { Day } from './days.ts';

/** Both days included. */
export interface DateSpan {
  startDate: Day;
  endDate: Day;
}

export function covers({ startDate, endDate }: DateSpan, day: Day): boolean {
  return startDate <= day && day <= endDate;
}

/** The dates that two spans share, if any. */
export function sharedSpan(one: DateSpan, other: DateSpan): DateSpan | undefined {
  const startDate = one.startDate > other.startDate ? one.startDate : other.startDate;
  const endDate = one.endDate < other.endDate ? one.endDate : other.endDate;
  return startDate <= endDate ? { startDate, endDate } : undefined;
}

/** From the first date of any of them to the last. */
export function rangeAround(spans: readonly DateSpan[]): { from: Day; to: Day } {
  return {
    from: spans.map(({ startDate }) => startDate).reduce((first, day) => (day < first ? day : first)),
    to: spans.map(({ endDate }) => endDate).reduce((last, day) => (day > last ? day : last)),
  };
}
