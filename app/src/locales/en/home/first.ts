export const home = {
  title: 'Home',
  atAGlance: 'At a glance',
  needsAction: 'Needs action',
  noModules: 'Attendance, tasks, time and leave are all off. An Owner can switch them on in Settings.',
  openSettings: 'Your settings',
} as const;
