export const home = {
  title: 'Home',
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  atAGlance: 'At a glance',
  needsAction: 'Needs action',
  goTo: 'Go to',
  openSettings: 'Your settings',
} as const;
