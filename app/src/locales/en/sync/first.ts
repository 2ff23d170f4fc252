export const sync = {
  state: { pending: 'Pending sync', failed: 'Not accepted' },
  trouble: {
    offline: 'No connection. Check-ins, hours and tasks are sent later.',
    server: 'The server is having trouble.',
  },
  notLive: 'Live updates paused. Checking every 15 s.',
  title: 'Unsent items',
  waiting_one: '{{count}} item waiting to be sent',
  waiting_other: '{{count}} items waiting to be sent',
  refused_one: '{{count}} item was not accepted',
  refused_other: '{{count}} items were not accepted',
} as const;
