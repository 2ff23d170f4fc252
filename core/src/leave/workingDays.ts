import { weekdayOf, type Day, type Weekday } from '../days.ts';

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
