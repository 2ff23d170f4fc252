export const leave = {
  title: 'Leave',
  mine: 'My leave',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  halfDay: 'Half day',
  halves: { first: 'First half', second: 'Second half' },
  types: { annual: 'Annual', sick: 'Sick', unpaid: 'Unpaid', other: 'Other' },
  status: {
    pending: 'Pending',
  },
  calendar: {
    onLeave: 'On leave',
    andMore: 'And {{count}} more',
    showMore: 'Show {{count}} more',
  },
  home: {
    toDecide: 'Leave requests to decide',
    pending: 'Pending leave',
    waiting: 'Waiting for a decision',
    nothingWaiting: 'Nothing waiting',
    next: 'Next: {{dates}}',
    awayToday: 'On leave today',
  },
} as const;
