export const common = {
  clear: 'Clear',
  today: 'Today',
  allBranches: 'All branches',
  notSavedYet: 'It has not been saved.',
} as const;
