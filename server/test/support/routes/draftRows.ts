import { at } from '../time.ts';
import { anyMember, asking, on, row, thoseConcerned } from './rights.ts';

/** Breaks, and the records that hours are drafted from. */
export const draftRows = {
  'POST attendance/:id/breaks': row(
    'worker',
    thoseConcerned,
    on('shift', () => ({ action: 'start', at: at('12:00') })),
  ),
  'GET timesheets/records': row(
    'worker',
    anyMember,
    asking((s) => ({ from: '2026-06-01', to: '2026-06-30', memberId: s.worker.id })),
  ),
};
