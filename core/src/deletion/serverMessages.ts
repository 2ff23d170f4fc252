import { defineMessages } from '../wording.ts';

export const deletionServerMessages = defineMessages('deletion', {
  onlyLeaversWithNoAccount:
    'Only somebody who is deactivated and has no e-mail account can be erased here. Others ask for it themselves.',
  ownerDecides: 'Only an Owner decides whether the organisation is deleted.',
  lastOwner: ({ organisation }: { organisation: string }) =>
    `You are the last Owner of ${organisation}. First make somebody else an Owner, or ask for the organisation to be deleted.`,
});
