import { defineMessages } from '../wording.ts';

export const calendarMessages = defineMessages('calendar', {
  unknownPlace: 'Choose a country or region from the list.',
  chooseHolidays: 'Choose at least one holiday.',
  tooLongForEverybody: ({ count }: { count: number }) => `Choose one person, or at most ${count} days.`,
  tooManyWeeks: ({ count }: { count: number }) =>
    `A work week can have at most ${count} first days. Choose one that it has already.`,
});

/** These were released under leave's name, and a released code stays. */
export const holidayMessages = defineMessages('leave', {
  enterHolidayName: 'Enter the holiday’s name.',
  notAMember: 'Choose somebody in this organisation.',
  alreadyHoliday: ({ holiday }: { holiday: string }) => `This date is a holiday already: ${holiday}.`,
  tooManyHolidays: ({ count }: { count: number }) =>
    `There can be at most ${count} holidays. Remove an old one first.`,
  tooManyBranchHolidays: ({ count }: { count: number }) =>
    `Holidays can name branches ${count} times in all. Remove old ones, or keep some at all branches.`,
});
