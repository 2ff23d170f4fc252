import { defineMessages } from '../wording.ts';

const belongingWords = {
  people: 'people',
  invites: 'open invites',
  shifts: 'shifts to come',
  tasks: 'open tasks',
  series: 'repeating tasks',
  kiosks: 'kiosks',
};

/** What keeps a branch from being archived. */
export type Belonging = keyof typeof belongingWords;

function stillHas(belongings: Belonging[]): string {
  const words = belongings.map((name) => belongingWords[name]);
  return `This branch still has ${new Intl.ListFormat('en-GB').format(words)}.`;
}

export const branchesServerMessages = defineMessages('branches', {
  gone: 'This branch does not exist any more.',
  notYours: 'You can only change your own branches.',
  notAManager: 'Only an active manager or Owner can manage a branch.',
  ownerChoosesManagers: 'Only an Owner can choose who manages a branch.',
  noLongerFirst: 'Somebody has added a branch meanwhile. Only an Owner can now place those who have none.',
  inUse: ({ belongings }: { belongings: Belonging[] }) => `${stillHas(belongings)} Move them first.`,
  inUseByHiddenTasks: ({ belongings }: { belongings: Belonging[] }) =>
    `${stillHas(belongings)} Tasks is switched off: an Owner must switch it on to move them.`,
});
