import { defineMessages } from '../wording.ts';

export const leaveServerMessages = defineMessages('leave', {
  managerRecords: 'Only a manager can record leave for somebody else.',
  notYourPerson: 'Choose an active person whom you manage.',
  queueFull: 'Too many requests are waiting in your organisation. Ask a manager to decide some.',
  recordedAndChanged: 'This was recorded already, and has been changed since.',
  tooMuchInRange: 'This range holds too much leave. Choose a shorter one, or one branch.',
  askerCancels: 'Only the person who asked can cancel a request.',
  alreadySick: 'This is sick leave already.',
  ownLeave: 'Another manager or an Owner must decide your own leave.',
  noAllowance: ({ year }: { year: number }) =>
    `This type has no allowance in ${year} to adjust. Set one first; it may be 0.`,
  tooManyPending: ({ count }: { count: number }) =>
    `You have ${count} pending requests. Cancel one, or wait for a decision.`,
  recordedForAnother: ({ name }: { name: string }) =>
    `This was recorded for ${name} already. Withdraw that first.`,
  personHasLeft: ({ name }: { name: string }) => `${name} has left, so this cannot be approved.`,
});
