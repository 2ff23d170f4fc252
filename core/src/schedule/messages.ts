import { defineMessages } from '../wording.ts';

export const scheduleMessages = defineMessages('schedule', {
  endBeforeStart: 'The end must be after the start.',
  breakTooLong: 'The break must be shorter than the shift.',
  enterName: 'Enter a name, such as Night.',
  noShiftInCycle: 'Give at least one day a shift.',
  runsIntoNext: 'This starts before the shift of the day before has ended.',
  choosePeople: 'Choose at least one person.',
  tooLong: ({ count }: { count: number }) => `A shift can be at most ${count} hours.`,
  breakRange: ({ count }: { count: number }) => `Use a break of 0 to ${count} minutes.`,
  cycleRange: ({ count }: { count: number }) => `A cycle has 1 to ${count} days.`,
  staggerRange: ({ count }: { count: number }) => `Use 0 to ${count} days.`,
  neededRange: ({ count }: { count: number }) => `Enter 0 to ${count} people.`,
  rangeTooLong: ({ count }: { count: number }) => `Choose at most ${count} days.`,
});
