export const pay = {
  title: 'Pay',
  nearOvertime: 'Close to overtime',
} as const;
