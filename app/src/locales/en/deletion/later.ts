export const deletion = {
  exportOwnHelp: 'Everything held about you, in one file',
  exportHours: 'Export hours',
  exportAttendance: 'Export attendance',
  me: {
    heading: 'Your account',
  },
  organisation: {
    heading: 'This organisation',
  },
  members: {
    none: 'Nobody has asked for their data to be deleted.',
    due: 'Their name, positions and notes go on {{when}}, with their wording of finished tasks. Dates and hours stay.',
  },
} as const;
