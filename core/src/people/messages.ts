import { defineMessages } from '../wording.ts';

export const peopleMessages = defineMessages('people', {
  chooseRole: 'Choose a role.',
  enterCode: 'Enter the code from your manager.',
});
