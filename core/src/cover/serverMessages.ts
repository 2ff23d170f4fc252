import { defineMessages } from '../wording.ts';

export const coverServerMessages = defineMessages('cover', {
  notNeeded: 'This shift needs no cover any more.',
  ended: 'This shift ends before anybody could take it.',
  notYourPerson: 'Choose an active person whom you manage.',
  onLeave: ({ name }: { name: string }) => `${name} is on leave during this shift.`,
  notAvailable: 'This shift is no longer free to ask for.',
  notYours: 'You can offer only a shift of your own, for which you are not on leave.',
  begun: 'This shift has begun. Call your manager.',
  timesChanged: 'The times of this shift have changed. Look at it again.',
  notFree: 'You have another shift or leave at that time.',
  tooManyPending: ({ count }: { count: number }) =>
    `You have ${count} requests waiting. Withdraw one, or wait for a decision.`,
  askerCancels: 'Only the person who asked can withdraw a request.',
  ownRequest: 'Another manager or an Owner must decide your own request.',
  offerNeedsTaker: 'Approve a colleague’s request for this shift, or find cover for it.',
  alreadyEnded: 'This request has been decided or has ended meanwhile.',
  begunBefore: 'This shift has begun. Find cover for the rest of it.',
  enoughAsked: 'Enough people have asked for this shift.',
});
