export const people = {
  title: 'People',
  unplaced: 'People to put in a branch',
} as const;
