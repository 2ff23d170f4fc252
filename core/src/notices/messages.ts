import { defineMessages } from '../wording.ts';

export const noticesMessages = defineMessages('notices', {
  idsOrThrough: 'Give either ids or through.',
});
