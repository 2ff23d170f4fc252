export const leave = {
  title: 'Leave',
} as const;
