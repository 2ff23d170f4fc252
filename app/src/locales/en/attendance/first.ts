export const attendance = {
  title: 'Attendance',
  checkIn: 'Check in',
  checkOut: 'Check out',
  locating: 'Finding your position…',
  queued: {
    break: { start: 'Break started, {{moment}}', end: 'Break ended, {{moment}}' },
    in: 'Check-in, {{moment}}',
    out: 'Check-out, {{moment}}',
  },
  state: {
    unknown: 'Ready',
    none: 'Not checked in',
    in: 'Checked in',
    out: 'Checked out',
    since: 'Since {{time}} · {{elapsed}}',
    awayFrom: '{{distance}} from {{branch}}',
    prompt: 'Check in when you arrive',
    missed: 'No check-out on {{day}}. Tell your manager when you left.',
  },
  metres: '{{metres}} m',
  kilometres: '{{kilometres}} km',
  location: {
    denied: {
      title: 'Location is not allowed',
      message:
        'Nothing was recorded. Checking in or out reads your position once, to show that you were on site. You are never tracked.',
    },
    off: {
      title: 'Location is switched off',
      message: 'Nothing was recorded. Switch on location for this phone, then try again.',
    },
    noFix: {
      title: 'Your position was not found',
      message:
        'Nothing was recorded. Make sure that location is on, move outdoors or near a window, and try again.',
    },
    insecure: {
      title: 'This address cannot use location',
      message:
        'Nothing was recorded. A browser gives its position only to an https address. Ask your manager for one.',
    },
    approximate: {
      title: 'Your location is only approximate',
      message:
        'This was recorded, but it cannot show that you were on site. Switch on precise location for next time.',
    },
    openSettings: 'Open settings',
    browserTitle: 'Allow location in your browser',
    browserSteps: {
      open: '1. Press the icon beside the address of this page.',
      allow: '2. Under the site’s settings or permissions, set Location to Allow.',
      device: '3. Make sure that your device’s own settings let the browser use location.',
      again: '4. Come back here and press the button again.',
    },
  },
  flags: {
    outside: 'Outside geofence',
    low_accuracy: 'Low accuracy',
    no_checkout: 'No check-out',
    late: 'Late',
    edited: 'Edited',
  },
  warnings: {
    clock_skew: 'Phone clock off',
    mock_location: 'Mock location',
    synced_late: 'Synced late',
    overlap: 'Overlap',
    restored: 'Open at a restore',
    long_shift: 'Long shift',
    long_break: 'Long break',
    unchecked: 'PIN unchecked',
    no_checkin: 'No check-in',
  },
  meanings: {
    outside: 'A reading was further from the branch than its radius and the GPS accuracy allow.',
    low_accuracy: 'A reading was too rough to show where the person was.',
    no_checkout: 'The record closed with no check-out, so it has no length.',
    late: 'The check-in was more than {{grace}} min after the {{start}} start.',
    edited: 'A manager added or changed this record.',
    restored:
      'It was still open in the backup that the server was restored from. Check when it really ended.',
    long_break: 'A break ran for over 90 minutes, unpaid. If its end was forgotten, change the hours.',
    unchecked:
      'A kiosk was offline, so it could not check the PIN. Anybody there could have pressed this name.',
    no_checkin: 'A kiosk took this check-out, and no check-in had been received. Correct its start.',
    long_shift:
      'It ran 2 hours past its shift, or over 13 hours with none. The check-out may have been forgotten.',
    clock_skew: 'The phone’s clock was more than 5 minutes off.',
    mock_location: 'The phone said that an app supplied this position.',
    synced_late:
      'A check-in or check-out arrived over 5 minutes after it was made, as happens with no signal. Its time comes from the phone’s clock.',
    overlap: 'A punch arrived late, for hours that already had a record. The day counts once.',
  },
  verified: 'Verified',
  voided: 'Void',
  kiosk: 'Kiosk',
  unscheduled: 'Unscheduled',
  times: {
    open: 'In since {{from}}',
    inOn: 'checked in on {{day}}',
    unfinished: 'In at {{from}}',
    sameDay: '{{from}} – {{to}}',
    nextDay: '{{from}} – {{to}} next day',
  },
  review: {
    title: 'Attendance to review',
    openLog: 'Open the log',
  },
  long: {
    title: 'Have you been working until now?',
    message: 'You checked in {{length}} ago. If you forgot to check out, you can give the real time next.',
    forgot: 'I forgot to check out',
    worked: 'I worked until now',
  },
  home: {
    requests: 'Attendance requests',
    checkedIn: 'Checked in',
    now: 'Now',
    daysAttended: 'Days attended',
    thisWeek: 'This week',
    whoIsIn: 'Checked in now',
    nobody: 'Nobody is checked in.',
    seeAll: 'See all {{count}}',
  },
} as const;
