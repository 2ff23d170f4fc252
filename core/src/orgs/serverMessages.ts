import { defineMessages } from '../wording.ts';

export const orgsServerMessages = defineMessages('orgs', {
  operatorAdds: 'On this server, its operator adds organisations. Ask them for an invite code.',
  tooMany: ({ count }: { count: number }) => `One account can be in at most ${count} organisations.`,
});
