import * as z from 'zod';
import { seen } from '../edits.ts';
import { day, id, requiredText, weekdays } from '../fields.ts';
import { leaveMessages } from './messages.ts';
import type { WorkCalendar } from './workingDays.ts';

export const MAX_HOLIDAYS = 1000;

/** With no `memberId`, it is the organisation's. */
export const workWeekChange = z.object({ memberId: id.nullish(), weekdays, seen });
export type WorkWeekChange = z.output<typeof workWeekChange>;

export const holiday = z.object({ id, date: day, name: z.string() });
export type Holiday = z.output<typeof holiday>;

export const holidayFields = z.object({ date: day, name: requiredText(80, leaveMessages.enterHolidayName) });
export type HolidayFields = z.output<typeof holidayFields>;

export const holidayChanges = holidayFields.partial().extend({ seen });
export type HolidayChanges = z.output<typeof holidayChanges>;

export const newHoliday = holidayFields.extend({ id: id.optional() });
export type NewHoliday = z.output<typeof newHoliday>;

/** The work calendar as it travels. */
export const workSchedule = z.object({
  weekdays: z.array(z.int()),
  personalWeeks: z.array(z.object({ memberId: id, weekdays: z.array(z.int()) })),
  holidays: z.array(holiday),
});
export type WorkSchedule = z.output<typeof workSchedule>;

export function toWorkCalendar({ weekdays, personalWeeks, holidays }: WorkSchedule): WorkCalendar {
  return {
    weekdays,
    personalWeeks: new Map(personalWeeks.map((week) => [week.memberId, week.weekdays])),
    holidays: new Map(holidays.map(({ date, name }) => [date, name])),
  };
}
