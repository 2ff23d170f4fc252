import { formatDay } from '../dayText.ts';
import { defineMessages } from '../wording.ts';

export const scheduleServerMessages = defineMessages('schedule', {
  notYourPeople: 'Choose from your own people, who have not left.',
  notYourBranch: 'You can only plan at your own branches.',
  ownShiftBegun: 'Somebody else must change your own shift once it has begun.',
  stopInPast: 'Choose today or a later date. Past shifts stay as they were.',
  patternWorked: 'Shifts of this pattern have been worked. Stop it instead.',
  overlap: ({ name, day }: { name: string; day: string }) =>
    `This overlaps a shift that ${name} has on ${formatDay(day, 'withYear')}.`,
  otherBranchPattern: ({ name }: { name: string }) =>
    `${name} has a pattern at another branch. Its manager or an Owner must stop it.`,
  teamUnfinished: ({ names }: { names: string[] }) =>
    `Something changed while the pattern was being given. Still without it: ${names.join(', ')}. Try again: nobody gets it twice.`,
  dayFull: ({ count }: { count: number }) => `A person can have at most ${count} shifts on one date.`,
  tooManyOpen: ({ count }: { count: number }) =>
    `A branch can have at most ${count} open shifts on one date.`,
  tooManyPatterns: ({ count }: { count: number }) => `A person can have at most ${count} patterns at once.`,
  tooManyTemplates: ({ count }: { count: number }) => `A branch can have at most ${count} named shifts.`,
});
