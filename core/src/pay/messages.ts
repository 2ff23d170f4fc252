import { defineMessages } from '../wording.ts';

export const payMessages = defineMessages('pay', {
  rangeTooLong: 'Choose at most a year.',
  giveReason: 'Give a reason.',
});
