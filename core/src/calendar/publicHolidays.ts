import * as z from 'zod';
import { day, ids } from '../fields.ts';
import { saying } from '../wording.ts';
import { calendarMessages } from './messages.ts';

const named = z.object({ code: z.string(), name: z.string() });

export const holidayCountry = named.extend({
  regions: z.array(named),
  timeZones: z.array(z.string()),
});
export type HolidayCountry = z.output<typeof holidayCountry>;

export const publicHolidayQuery = z.object({
  place: z
    .string()
    .max(30)
    .describe('The code of a country, such as `GB`, or of a region, such as `GB.SCT`.'),
  year: z.coerce.number<number>().int().min(2000).max(2099),
});
export type PublicHolidayQuery = z.output<typeof publicHolidayQuery>;

export const publicHoliday = z.object({
  date: day,
  name: z.string(),
  isGeneral: z.boolean().describe('False for part of a day, or a day on which only some close.'),
});
export type PublicHoliday = z.output<typeof publicHoliday>;

/** The form that chooses them. */
export const publicHolidayChoice = z.object({
  country: z.string().min(1, saying(calendarMessages.unknownPlace)),
  region: z.string().nullable(),
  branchIds: ids,
  holidays: z.array(publicHoliday).min(1, saying(calendarMessages.chooseHolidays)),
});
export type PublicHolidayChoice = z.output<typeof publicHolidayChoice>;
