import { defineMessages } from '../wording.ts';

export const accountsServerMessages = defineMessages('accounts', {
  invitedOnly:
    'This server is for invited people only. Create your account with the invite code from your manager.',
  cardAccount:
    'You signed in with a card, which opens one organisation. For this, sign out and create an account with an e-mail address.',
  linkNotSent:
    'The link could not be sent. Check the address and try again, or tell whoever runs this server.',
  linkSpent: 'This link has been used or has expired. Ask for a new one.',
  enterCurrentPassword: 'Enter your current password.',
  wrongCurrentPassword: 'This is not your current password.',
  wrongPassword: 'That e-mail address and password do not match.',
  emailTaken: 'This address already has an account. Sign in instead.',
  tooManyAttempts: ({ count }: { count: number }) =>
    `Too many attempts. Try again in ${count === 1 ? 'a minute' : `${count} minutes`}.`,
});
