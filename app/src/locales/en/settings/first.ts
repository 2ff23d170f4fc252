export const settings = {
  title: 'Settings',
  signOut: {
    question: 'Sign out with unsent items?',
    unsent_one:
      '1 item has not reached the server, so your manager cannot see it. It stays on this device until you sign in here again.',
    unsent_other:
      '{{count}} items have not reached the server, so your manager cannot see them. They stay on this device until you sign in here again.',
    allSent: 'Everything has now been sent.',
  },
} as const;
