import { defineMessages } from '../wording.ts';

export const deletionServerMessages = defineMessages('deletion', {
  ownerDecides: 'Only an Owner decides whether the organisation is deleted.',
  lastOwner: ({ organisation }: { organisation: string }) =>
    `You are the last Owner of ${organisation}. First make somebody else an Owner, or ask for the organisation to be deleted.`,
});
