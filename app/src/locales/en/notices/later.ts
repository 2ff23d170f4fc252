export const notices = {
  mail: {
    heading: 'Also by e-mail',
    to: 'To {{email}}',
    none: 'Nothing. Choose what should reach you when the app is closed.',
    noServer: 'This server cannot send mail yet. Ask whoever runs it to give it a mail server.',
  },
  preferences: {
    title: 'Notification preferences',
    subtitle: 'Under the bell, and by e-mail',
    task: {
      assigned: 'A task is assigned to me',
      unassigned: 'I am taken off a task',
      changed: 'A task is changed',
      noted: 'A note is added',
      blocked: 'A task is blocked',
      done: 'A task is done',
      cancelled: 'A task is cancelled',
      overdue: 'A task is overdue',
    },
    leave: {
      requested: 'Leave is requested',
      approved: 'My leave is approved',
      rejected: 'My leave is rejected',
      changed: 'My request is changed',
      cancelled: 'A request is cancelled',
      recounted: 'My approved leave is recounted',
    },
    attendance: {
      added: 'A record is added for me',
      corrected: 'My record is corrected',
      voided: 'My record is voided',
      restored: 'My record is restored',
    },
    correction: { requested: 'A correction is asked for', rejected: 'My attendance request is rejected' },
    deletion: { requested: 'A deletion is asked for', coming: 'The organisation is to be deleted' },
  },
} as const;
