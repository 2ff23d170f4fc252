export const accounts = {
  joinAnother: 'Join another organisation',
  card: {
    title: 'Sign in with your card',
    subtitle: 'A card works once, and this device then stays signed in',
    use: 'Sign in with this card',
    stay: 'Go on as {{name}}',
  },
  employersName: 'At {{organisation}} you stay {{name}}. A manager can change that.',
  removed: {
    subtitle: 'You are no longer a member of {{name}}. If this is a mistake, ask your manager.',
  },
} as const;
