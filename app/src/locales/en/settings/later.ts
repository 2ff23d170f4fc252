export const settings = {
  byCard: 'Signed in with a card',
  profile: 'Profile',
  notifications: 'Notification preferences',
  unsent: 'Unsent items',
  unsentCount_one: '1 item is on this device only',
  unsentCount_other: '{{count}} items are on this device only',
  allSent: 'Everything is sent',
  current: 'Current',
  yourData: 'Your data',
  password: {
    current: 'Current password',
    endsOthers: 'Saving signs you out on every other device.',
    changed: 'Password changed',
    othersEnded: 'Your other devices are signed out.',
  },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  organisation: {
    title: 'Organisation',
    zoneHelp: 'A change affects new records only.',
    grace: 'Late grace (minutes)',
    graceHelp: 'How long after a shift’s start a check-in is still on time.',
    graceFact: '{{minutes}} min late grace',
    workCalendar: 'Work week and holidays',
  },
  modules: {
    title: 'Modules',
    subtitle: 'Use any of them, alone or together',
    count: '{{on}} of {{all}} on',
    keepsData:
      'A change reaches everybody at once. Switching a module off hides it and keeps its records, which return when you switch it on again.',
    tasks: 'Assign work and follow it live',
    attendance: 'Check in and out by GPS',
    time: 'Log, submit and approve hours',
    leave: 'Request and approve time off',
    branches: 'Job sites, each with its fence and managers',
    off: {
      title: 'Switch {{name}} off?',
      confirm: 'Switch off',
      branches:
        'Every manager will then see everybody’s tasks, hours, check-in positions and leave with its reasons, past records and leavers too. Only the Owners’ own records stay hidden. Check-ins are no longer measured against a site.',
      attendance_one:
        '1 person is checked in. Their record is closed with no check-out, and waits for review until Attendance is on again.',
      attendance_other:
        '{{count}} people are checked in. Their records are closed with no check-out, and wait for review until Attendance is on again.',
      time_one: '1 timer is running. It is stopped now, and its hours so far are kept.',
      time_other: '{{count}} timers are running. They are stopped now, and their hours so far are kept.',
    },
  },
} as const;
