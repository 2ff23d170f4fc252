export const common = {
  clear: 'Clear',
  today: 'Today',
  allBranches: 'All branches',
  notSavedYet: 'It has not been saved.',
  table: {
    total: 'Total',
    sort: 'Sorts the table by this column',
    tick: 'Select {{name}}',
    tickAll: 'Select all',
    showMore: 'Show more',
  },
} as const;
