import { daysBetween, weekdayOf, type Day, type Weekday } from '../days.ts';
import type { LeaveSpan } from './schemas.ts';

export const DEFAULT_WORK_WEEK: readonly Weekday[] = [1, 2, 3, 4, 5];

/** When an organisation's people are due to work. Leave and the attendance rate are both counted by it. */
export interface WorkCalendar {
  weekdays: readonly Weekday[];
  /** By member id, for those whose week is not the organisation's. */
  personalWeeks: ReadonlyMap<string, readonly Weekday[]>;
  /** Each holiday's name, by its date. */
  holidays: ReadonlyMap<Day, string>;
}

export function workWeekOf(calendar: WorkCalendar, memberId: string | null): readonly Weekday[] {
  return (memberId && calendar.personalWeeks.get(memberId)) || calendar.weekdays;
}

/** With no member, by the organisation's own week. */
export function isWorkingDay(calendar: WorkCalendar, memberId: string | null, day: Day): boolean {
  return !calendar.holidays.has(day) && workWeekOf(calendar, memberId).includes(weekdayOf(day));
}

/** One character for each date in a row, so that a range is counted by cutting a string and not by walking its dates. */
export type Marks = string;
export const [WORKED, OFF] = ['1', '0'];

/** The marks of a span, out of those that begin on `firstDay`. */
export function cutMarks(marks: Marks, firstDay: Day, { startDate, endDate }: LeaveSpan): Marks {
  return marks.slice(daysBetween(firstDay, startDate), daysBetween(firstDay, endDate) + 1);
}

export type WorkingDays = (memberId: string, span: LeaveSpan) => Marks;

/** Whole weeks from a Monday, which hold every date that the API accepts with a year to spare. */
const [FIRST_MONDAY, WEEKS_MARKED] = ['1999-01-04', 103 * 53];

/** Marks each work week out once, when it is first asked for. */
export function workingDaysOf(calendar: WorkCalendar): WorkingDays {
  const holidays = [...calendar.holidays.keys()].sort().map((day) => daysBetween(FIRST_MONDAY, day));
  const marksOfWeek = new Map<string, Marks>();

  function markOut(week: readonly Weekday[]): Marks {
    const oneWeek = [1, 2, 3, 4, 5, 6, 7].map((weekday) => (week.includes(weekday) ? WORKED : OFF));
    const weeks = oneWeek.join('').repeat(WEEKS_MARKED);
    return [-1, ...holidays].map((after, index) => weeks.slice(after + 1, holidays[index])).join(OFF);
  }

  return (memberId, span) => {
    const week = workWeekOf(calendar, memberId);
    const marks = marksOfWeek.get(week.join()) ?? markOut(week);
    marksOfWeek.set(week.join(), marks);
    return cutMarks(marks, FIRST_MONDAY, span);
  };
}
