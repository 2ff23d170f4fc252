import { formatDay } from '../../dayText.ts';
import { defineMessages } from '../../wording.ts';

export const holidayImportMessages = defineMessages('holidays', {
  noDates: 'No column holds the dates. Choose it under the columns.',
  noDate: 'Give the date.',
  unnamed: 'Holiday',
  brokenCalendar: 'This calendar file is damaged. Export it again.',
  noEvents: 'This calendar has no holidays to import.',
  brokenEvent: ({ name }: { name: string }) => `The dates of “${name}” cannot be read.`,
  notYearly: ({ name }: { name: string }) =>
    `“${name}” repeats more often than once a year. Days off that recur belong in the work week.`,
  tooLong: ({ count }: { count: number }) => `A holiday can last at most ${count} days. Check its last date.`,
  twice: ({ day, name, kept }: { day: string; name: string; kept: string }) =>
    `“${name}” is left out, as ${formatDay(day, 'withYear')} is “${kept}” already.`,
  observances: ({ count, name }: { count: number; name: string }) =>
    `Observances such as “${name}” are left out, ${count} in all, as the calendar says that they are no public holidays.`,
  repeatsUntil: ({ year }: { year: number }) =>
    `Yearly holidays are added up to the end of ${year}. Import the file again for later years.`,
  askPartDays: ({ name }: { name: string }) =>
    `Some events, such as “${name}”, last only part of a day. A holiday is a whole day.`,
  wholeDays: 'Make them whole days',
  leaveOut: 'Leave them out',
});
