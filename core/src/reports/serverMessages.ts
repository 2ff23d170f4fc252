import { defineMessages } from '../wording.ts';

export const reportsServerMessages = defineMessages('reports', {
  notYourBranch: 'You can only report on your own branches.',
});
