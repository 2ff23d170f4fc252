import { defineMessages } from '../wording.ts';

export const streamServerMessages = defineMessages('stream', {
  tooMany: ({ count }: { count: number }) => `You have ${count} live connections open. Close one.`,
});
