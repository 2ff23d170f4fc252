import { defineMessages } from '../wording.ts';

export const kiosksServerMessages = defineMessages('kiosks', {
  notYourBranch: 'You can only set up a kiosk at your own branches.',
  tooMany: ({ count }: { count: number }) => `A branch has at most ${count} kiosks. Revoke one first.`,
  revoked: 'This kiosk has been revoked.',
  notListed: 'This person is not at this kiosk’s branch.',
  hadLeft: 'This person no longer works here.',
  noPin: 'You have no PIN yet. Ask your manager for one.',
  wrongPin: 'That PIN is wrong.',
  tooManyPins: ({ count }: { count: number }) =>
    `Too many wrong PINs. Try again in ${count > 60 ? `${Math.ceil(count / 60)} h` : `${count} min`}, or ask a manager for help.`,
  notAManagersPin: 'That is not the PIN of a manager of this branch.',
  notTheirPin: 'Only an Owner can give a manager or an Owner a PIN.',
});
