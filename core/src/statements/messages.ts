import { defineMessages } from '../wording.ts';

export const statementsMessages = defineMessages('statements', {
  tooManyPhotos: ({ count }: { count: number }) => `Choose at most ${count} photos.`,
});
