export const deletion = {
  title: 'Your data',
} as const;
