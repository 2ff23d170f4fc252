import { defineMessages } from '../wording.ts';

export const peopleMessages = defineMessages('people', {
  chooseRole: 'Choose a role.',
  enterTheirName: 'Enter their name.',
  notAPhone: 'Enter a phone number, such as 07700 900123.',
  enterCode: 'Enter the code from your manager.',
});
