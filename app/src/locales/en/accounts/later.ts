export const accounts = {
  joinAnother: 'Join another organisation',
  removed: {
    subtitle: 'You are no longer a member of {{name}}. If this is a mistake, ask your manager.',
  },
} as const;
