import { defineMessages } from '../wording.ts';

export const coverMessages = defineMessages('cover', {
  chooseShift: 'Name a shift, or a named shift and its date.',
});
