import { defineMessages } from '../wording.ts';

export const orgsMessages = defineMessages('orgs', {
  enterName: 'Enter the organisation’s name.',
  chooseZone: 'Choose a time zone, such as Europe/London.',
  graceRange: 'Use 0 to 240 minutes.',
});
