import { defineMessages } from '../wording.ts';

export const timeServerMessages = defineMessages('time', {
  notYourTask: 'Choose one of your own tasks.',
  unknownBranch: 'This branch does not exist.',
  ownHours: 'Somebody else must decide on your own hours.',
  othersTimer: 'Give an end. Only the person can start their timer.',
  timerRunning: 'A timer is already running.',
  weekFull: ({ count }: { count: number }) => `A week holds at most ${count.toLocaleString('en')} entries.`,
});
