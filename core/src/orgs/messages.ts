import { defineMessages } from '../wording.ts';

export const orgsMessages = defineMessages('orgs', {
  enterName: 'Enter the organisation’s name.',
  chooseZone: 'Choose a time zone, such as Europe/London.',
  graceRange: 'Use 0 to 240 minutes.',
  minutesRange: ({ least, count }: { least: number; count: number }) => `Use ${least} to ${count} minutes.`,
  choosePeriod: 'Choose how long a pay period is.',
  notInEveryMonth: 'Choose a day from the 1st to the 28th.',
  doubleAfterOvertime: 'Double time must begin later in the day than overtime.',
  breakTooLong: 'The break must be shorter than the work before it.',
});
