import { defineMessages } from '../wording.ts';

export const peopleServerMessages = defineMessages('people', {
  inviteToOthersBranch: 'You can only invite people to your own branches.',
  inviteWithNoBranch: 'You can only invite people to your own branches, and you manage none yet.',
  chooseBranch: 'Choose a branch.',
  inviteWorkersOnly: 'A manager can only invite workers.',
  wrongCode: 'This code is wrong, used or expired. Ask your manager for a new one.',
  alreadyMember: 'You already belong to this organisation.',
  seatLimit: 'Seat limit reached',
  lastOwner: 'Make somebody else an Owner first.',
  moveOutsideBranches: 'You can only move people in and out of your own branches.',
  pastNotYours:
    'Since that day they were at a branch that you do not manage. Choose a later day, or ask an Owner.',
  homeBranchNotYours: 'Only an Owner, or a manager of their home branch, can change it.',
  ownerChangesManagers: 'Only an Owner can change a manager or an Owner.',
  ownerChangesRoles: 'Only an Owner can change roles.',
  hasAccount: ({ name }: { name: string }) =>
    `${name} has joined already, and signs in with an e-mail address.`,
  reactivateFirst: ({ name }: { name: string }) => `${name} is deactivated. Reactivate them first.`,
  hasNoAddress: ({ name }: { name: string }) => `${name} has no e-mail address.`,
  ownerNeedsEmail: 'An Owner signs in with an e-mail address, and not with a card. Invite them first.',
  cardSpent: 'This card has been used, replaced or has expired. Ask your manager for a new one.',
  wasHereBefore:
    'You have worked here before. Ask your manager to reactivate you, so that you keep your records.',
  inviteSubject: ({ organisation }: { organisation: string }) => `Join ${organisation} on Gig Workforce`,
  inviteMail: (said: Record<'name' | 'organisation' | 'link' | 'code', string> & { days: number }) =>
    `${said.organisation} has added you to Gig Workforce as ${said.name}. To join, open this link:\n\n${said.link}\n\nOr enter the code ${said.code} in the app. It works once, for ${said.days} days. If you do not work there, ignore this message.`,
  addWorkersOnly: 'A manager can only add workers.',
  addToOthersBranch: 'You can only add people to your own branches.',
  firstDayAfterLeaving: 'Choose a day before they left.',
  erased: 'This person’s account has been erased.',
  payrollNumberTaken: 'Somebody else has this payroll number.',
  notTheirBranch: 'Choose one of this person’s branches.',
});
