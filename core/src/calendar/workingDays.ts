import type { DateSpan } from '../dateSpans.ts';
import { daysBetween, plusDays, weekdayOf, type Day, type Weekday } from '../days.ts';
import type { DatedWeek } from './workSchedule.ts';

export const DEFAULT_WORK_WEEK: readonly Weekday[] = [1, 2, 3, 4, 5];

/** The work weeks and holidays, which hold for whoever is not scheduled. To learn who is due, ask `Due`. */
export interface WorkCalendar {
  /** By member id, and under null the organisation's. Earliest first. */
  weeks: ReadonlyMap<string | null, readonly DatedWeek[]>;
  /** The name of each holiday that everybody has, by its date. */
  holidays: ReadonlyMap<Day, string>;
  /** By branch id, those that only its people have. */
  branchHolidays?: ReadonlyMap<string, ReadonlyMap<Day, string>>;
}

/** What was set for this very person on a date, or with null for the organisation. */
export function weekSetFor(calendar: WorkCalendar, memberId: string | null, day: Day): Weekday[] | null {
  const begun = calendar.weeks.get(memberId)?.filter(({ fromDate }) => (fromDate ?? day) <= day);
  return begun?.at(-1)?.weekdays ?? (memberId ? null : [...DEFAULT_WORK_WEEK]);
}

export function workWeekOn(calendar: WorkCalendar, memberId: string | null, day: Day): readonly Weekday[] {
  return weekSetFor(calendar, memberId, day) ?? workWeekOn(calendar, null, day);
}

/** With no member, by the organisation's own week. It knows no branch's own holidays. */
export function isWorkingDay(calendar: WorkCalendar, memberId: string | null, day: Day): boolean {
  return !calendar.holidays.has(day) && workWeekOn(calendar, memberId, day).includes(weekdayOf(day));
}

/** One character for each date in a row, so that a range is counted by cutting a string and not by walking its dates. */
export type Marks = string;
export const [WORKED, OFF] = ['1', '0'];

/** The marks of a span, out of those that begin on `firstDay`. */
export function cutMarks(marks: Marks, firstDay: Day, { startDate, endDate }: DateSpan): Marks {
  return marks.slice(daysBetween(firstDay, startDate), daysBetween(firstDay, endDate) + 1);
}

export function listMarkedDates(marks: Marks, firstDay: Day): Day[] {
  return [...marks].flatMap((mark, index) => (mark === WORKED ? plusDays(firstDay, index) : []));
}

/** The reverse of `listMarkedDates`. */
export function markDates(dates: readonly Day[], { startDate, endDate }: DateSpan): Marks {
  const marks = Array<string>(daysBetween(startDate, endDate) + 1).fill(OFF);
  for (const day of dates)
    if (startDate <= day && day <= endDate) marks[daysBetween(startDate, day)] = WORKED;
  return marks.join('');
}

export type WorkingDays = (memberId: string, span: DateSpan) => Marks;

/** `isWorkingDay` for spans within a range. It marks each work week out once, when it is first asked for. */
export function workingDaysOf(
  calendar: WorkCalendar,
  range: DateSpan,
): (memberId: string | null, span: DateSpan) => Marks {
  const length = daysBetween(range.startDate, range.endDate) + 1;
  const holidays = [...calendar.holidays.keys()]
    .filter((day) => range.startDate <= day && day <= range.endDate)
    .sort()
    .map((day) => daysBetween(range.startDate, day));
  const marksOfWeek = new Map<string, Marks>();

  function markOut(week: readonly Weekday[]): Marks {
    const first = weekdayOf(range.startDate) - 1;
    const oneWeek = [0, 1, 2, 3, 4, 5, 6].map((at) => (week.includes(((first + at) % 7) + 1) ? WORKED : OFF));
    const weeks = oneWeek.join('').repeat(Math.ceil(length / 7));
    return [-1, ...holidays].map((after, index) => weeks.slice(after + 1, holidays[index])).join(OFF);
  }

  return (memberId, { startDate, endDate }) => {
    const changes = [null, memberId]
      .flatMap((whose) => calendar.weeks.get(whose) ?? [])
      .flatMap(({ fromDate }) => (fromDate && startDate < fromDate && fromDate <= endDate ? fromDate : []));
    const starts = [startDate, ...new Set(changes.sort())];
    const pieces = starts.map((start, index) => {
      const week = workWeekOn(calendar, memberId, start);
      const marks = marksOfWeek.get(week.join()) ?? markOut(week);
      marksOfWeek.set(week.join(), marks);
      const next = starts[index + 1];
      return cutMarks(marks, range.startDate, {
        startDate: start,
        endDate: next ? plusDays(next, -1) : endDate,
      });
    });
    return pieces.join('');
  };
}
