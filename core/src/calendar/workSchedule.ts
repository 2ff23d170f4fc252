import * as z from 'zod';
import { daysBetween, type Day } from '../days.ts';
import { seen } from '../edits.ts';
import { anyWeekdays, day, dayRange, id, ids, requiredText } from '../fields.ts';
import { compareText } from '../names.ts';
import { saying } from '../wording.ts';
import { calendarMessages, holidayMessages } from './messages.ts';
import type { WorkCalendar } from './workingDays.ts';

export const MAX_HOLIDAYS = 1000;
export const MAX_HOLIDAY_NAME = 80;
/** For the organisation, and for each person. */
export const MAX_DATED_WEEKS = 100;
const MAX_DAYS_OF_EVERYBODY = 62;

export const firstDay = z.object({
  fromDate: day.optional().describe('Its first day: today, if left out. Earlier days stay as they were.'),
});

/** With no `memberId`, it is the organisation's. */
export const workWeekChange = firstDay.extend({
  memberId: id.nullish(),
  weekdays: anyWeekdays.describe('With none, people are due only when they are scheduled.'),
  seen,
});
export type WorkWeekChange = z.output<typeof workWeekChange>;

/** It holds from its first day until the next one of the same person. */
export const datedWeek = z.object({
  memberId: id.nullable().describe('Null for the organisation.'),
  fromDate: day.nullable().describe('Null for one that has always held.'),
  weekdays: z.array(z.int()).nullable().describe('Null puts the person back on the organisation’s.'),
});
export type DatedWeek = z.output<typeof datedWeek>;

const keptAt = ids.describe(
  'The branches whose people have it off, by their home branch. With none, it is everybody’s.',
);

export const holiday = z.object({
  id,
  date: day,
  name: z.string(),
  branchIds: keptAt.default([]),
});
export type Holiday = z.output<typeof holiday>;

export const holidayFields = z.object({
  date: day,
  name: requiredText(MAX_HOLIDAY_NAME, holidayMessages.enterHolidayName),
  branchIds: keptAt,
});
export type HolidayFields = z.output<typeof holidayFields>;

export const holidayChanges = holidayFields.partial().extend({ seen });
export type HolidayChanges = z.output<typeof holidayChanges>;

export const newHoliday = holidayFields.extend({
  id: id.optional(),
  branchIds: keptAt.default([]),
});
export type NewHoliday = z.output<typeof newHoliday>;

/** The work calendar as it travels. */
export const workSchedule = z.object({
  weekdays: z.array(z.int()).describe('The organisation’s week today.'),
  personalWeeks: z.array(z.object({ memberId: id, weekdays: z.array(z.int()) })).describe('As of today.'),
  weeks: z.array(datedWeek).describe('Every week that was set, past and future.'),
  holidays: z.array(holiday),
});
export type WorkSchedule = z.output<typeof workSchedule>;

export const workingDaysQuery = dayRange
  .safeExtend({ memberId: id.optional().describe('Everybody whom the caller may see, if left out.') })
  .refine(({ from, to, memberId }) => !!memberId || daysBetween(from, to) < MAX_DAYS_OF_EVERYBODY, {
    path: ['to'],
    ...saying(calendarMessages.tooLongForEverybody({ count: MAX_DAYS_OF_EVERYBODY })),
  });
export type WorkingDaysQuery = z.output<typeof workingDaysQuery>;

export const markedDays = z.object({
  memberId: id,
  marks: z
    .string()
    .describe('One character for each date of the range: `1` for a working day, and else `0`.'),
});
export type MarkedDays = z.output<typeof markedDays>;

export function toWorkCalendar({
  weeks,
  holidays,
}: {
  weeks: readonly DatedWeek[];
  /** A device may hold some from before they had branches. */
  holidays: readonly (Pick<Holiday, 'date' | 'name'> & Partial<Holiday>)[];
}): WorkCalendar {
  const weeksOf = new Map<string | null, DatedWeek[]>();
  for (const week of [...weeks].sort((one, other) => compareText(one.fromDate ?? '', other.fromDate ?? '')))
    weeksOf.set(week.memberId, [...(weeksOf.get(week.memberId) ?? []), week]);
  const everybodys = new Map<Day, string>();
  const branchHolidays = new Map<string, Map<Day, string>>();
  for (const { date, name, branchIds = [] } of holidays) {
    if (branchIds.length === 0) everybodys.set(date, name);
    for (const branchId of branchIds)
      branchHolidays.set(branchId, (branchHolidays.get(branchId) ?? new Map<Day, string>()).set(date, name));
  }
  return { weeks: weeksOf, holidays: everybodys, branchHolidays };
}
