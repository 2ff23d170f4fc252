import { defineMessages } from '../wording.ts';

export const correctionsMessages = defineMessages('corrections', {
  chooseDecision: 'Choose approved, rejected or cancelled.',
  giveCheckIn: 'Give the time when you began.',
  giveCheckOut:
    'Give the time when you finished. If you are still at work, check in now and ask for an earlier time.',
  unchanged: 'These are the times that the record has already. Change one of them.',
});
