import { defineMessages } from '../wording.ts';

export const kiosksMessages = defineMessages('kiosks', {
  enterName: 'Give it a name, such as “Front gate”.',
  chooseBranch: 'Choose a branch.',
  pinLength: ({ count }: { count: number }) => `A PIN has ${count} digits.`,
  pinsDiffer: 'The two were not the same. Start again.',
  pinTooEasy: 'This PIN is too easy to guess. Choose another.',
});
