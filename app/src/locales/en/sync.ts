export const sync = {
  pending: 'Pending sync',
  failed: 'Not accepted',
  offline: 'No connection. Check-ins, hours and task changes are kept and sent later.',
  server: 'The server is having trouble.',
} as const;
