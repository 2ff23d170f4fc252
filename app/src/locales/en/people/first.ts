export const people = {
  title: 'People',
  call: 'Call {{name}} on {{phone}}',
  unplaced: 'People to put in a branch',
} as const;
