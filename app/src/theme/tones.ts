import type { Tone } from './palette';

/** Every status, flag and warning, and the tone that it is shown in. */
export const toneOf = {
  task: {
    open: 'info',
    in_progress: 'accent',
    blocked: 'warning',
    done: 'success',
    cancelled: 'neutral',
    missed: 'danger',
  },
  priority: { low: 'neutral', normal: 'neutral', high: 'danger' },
  flag: {
    outside: 'danger',
    low_accuracy: 'warning',
    no_checkout: 'danger',
    late: 'warning',
    edited: 'info',
  },
  warning: {
    clock_skew: 'warning',
    mock_location: 'danger',
    synced_late: 'neutral',
    overlap: 'warning',
    restored: 'warning',
    long_shift: 'warning',
    long_break: 'warning',
    unchecked: 'warning',
    no_checkin: 'danger',
  },
  time: { draft: 'neutral', submitted: 'info', approved: 'success', rejected: 'danger' },
  weekCheck: {
    matches: 'success',
    unfinished: 'neutral',
    no_punches: 'warning',
    flagged: 'warning',
    other_exception: 'danger',
  },
  leave: { pending: 'warning', approved: 'success', rejected: 'danger', cancelled: 'neutral' },
  role: { owner: 'orange', manager: 'violet', worker: 'neutral' },
  member: {
    notJoined: 'warning',
    cardIssued: 'info',
    invited: 'info',
    active: 'success',
    deactivated: 'neutral',
  },
  sync: { pending: 'warning', failed: 'danger' },
} as const satisfies Record<string, Record<string, Tone>>;
