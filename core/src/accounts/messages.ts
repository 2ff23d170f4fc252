import { defineMessages } from '../wording.ts';

export const accountsMessages = defineMessages('accounts', {
  incompleteLink: 'This link is incomplete. Ask for a new one.',
  enterEmail: 'Enter your e-mail address.',
  notAnEmail: 'Enter an e-mail address, such as name@example.com.',
  enterName: 'Enter your name.',
  enterPassword: 'Enter your password.',
});
