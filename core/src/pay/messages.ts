import { defineMessages } from '../wording.ts';

export const payMessages = defineMessages('pay', {
  rangeTooLong: 'Choose at most a year.',
  fileTooLong: ({ count }: { count: number }) => `A file holds one period, of at most ${count} days.`,
  hoursRange: ({ count }: { count: number }) => `Enter up to ${count} hours, or leave it empty.`,
  enterTitle: 'Give each column a title.',
  chooseColumn: 'Choose at least one column.',
  columnTwice: 'Choose each column once.',
  lettersAndDigits: 'Use letters and digits only.',
  giveReason: 'Give a reason.',
});
