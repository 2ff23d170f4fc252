export const branches = {
  title: 'Branches',
} as const;
