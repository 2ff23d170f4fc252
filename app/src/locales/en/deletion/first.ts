export const deletion = {
  title: 'Data deletion',
  request: 'Request data deletion',
  exportOwn: 'Export my data',
  waiting:
    'You can withdraw the request for {{days}} days. After that it cannot be undone, so keep a copy of what you need.',
  confirm: 'Type “{{phrase}}” to confirm',
  submit: 'Request deletion',
  due: 'Due on {{when}}.',
  withdraw: 'Withdraw request',
  withdrawn: 'Request withdrawn',
  me: {
    title: 'Delete my data',
    phrase: 'delete',
    effect:
      'Your account, name, positions and notes are erased in every organisation. Each Owner is told, and keeps your dates and hours under “Former member” and a number.',
    open: 'Your data will be deleted',
    waitsFor:
      'It is on hold, as you are the last Owner of {{names}}. Make somebody else an Owner, or delete the organisation.',
  },
  organisation: {
    title: 'Delete organisation',
    effect: 'Every record of {{name}} is erased, for everybody in it. People keep their accounts.',
    open: '{{name}} will be deleted',
    coming: 'All its records, yours too, are erased on {{when}}. Keep a copy of what you need.',
  },
  members: {
    title: 'Requests from your people',
  },
} as const;
