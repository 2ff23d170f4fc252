import { eachDay, shiftDay, type Day } from '../days.ts';
import { invalidField } from '../errors.ts';
import type { LeaveDates, Span, YearShare } from './schemas.ts';
import { isWorkingDay, type WorkCalendar } from './workingDays.ts';

export interface CountedDay {
  day: Day;
  days: number;
}

export type IsCounted = (day: Day) => boolean;

export function yearOf(day: Day): number {
  return Number(day.slice(0, 4));
}

export function covers({ startDate, endDate }: Span, day: Day): boolean {
  return startDate <= day && day <= endDate;
}

/** Which dates cost a person leave. Within leave that is already decided, the dates counted then still hold. */
export function countingFor(
  calendar: WorkCalendar,
  memberId: string,
  decided?: Span & { countedDates: readonly Day[] },
): IsCounted {
  const settled = new Set(decided?.countedDates);
  return (day) =>
    decided && covers(decided, day) ? settled.has(day) : isWorkingDay(calendar, memberId, day);
}

export function countDays({ startDate, endDate, halfDay }: LeaveDates, isCounted: IsCounted): CountedDay[] {
  return eachDay(startDate, endDate)
    .filter(isCounted)
    .map((day) => ({ day, days: halfDay ? 0.5 : 1 }));
}

/** As `countDays`, for dates that somebody has just chosen. */
export function countChosenDays(dates: LeaveDates, isCounted: IsCounted): CountedDay[] {
  if (dates.halfDay && !isCounted(dates.startDate))
    throw invalidField('halfDay', 'A half day must be on a working day.');
  return countDays(dates, isCounted);
}

export function totalDays(parts: readonly { days: number }[]): number {
  return parts.reduce((sum, { days }) => sum + days, 0);
}

export function sharesByYear(counted: readonly CountedDay[]): YearShare[] {
  return [...new Set(counted.map(({ day }) => yearOf(day)))].sort().map((year) => ({
    year,
    days: totalDays(counted.filter(({ day }) => yearOf(day) === year)),
  }));
}

/** What remains of `whole` before and after `part` is taken out of it. */
export function remainsAround(whole: Span, part: Span): Span[] {
  for (const field of ['startDate', 'endDate'] as const) {
    if (!covers(whole, part[field])) throw invalidField(field, 'Choose a day within this leave.');
  }
  return [
    { startDate: whole.startDate, endDate: shiftDay(part.startDate, -1) },
    { startDate: shiftDay(part.endDate, 1), endDate: whole.endDate },
  ].filter(({ startDate, endDate }) => startDate <= endDate);
}
