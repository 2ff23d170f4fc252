import { at } from '../time.ts';
import { anyMember, asking, on, row, sending, thoseConcerned } from './rights.ts';

export const correctionRows = {
  'POST attendance-requests': row(
    'worker',
    thoseConcerned,
    sending((s) => ({
      recordId: s.shift.id,
      branchId: s.branch.id,
      inAt: at('06:00', s.shift.day),
      reason: 'Came early',
    })),
    { makes: 'correction', atAnyBranch: true },
  ),
  'GET attendance-requests': row(
    'worker',
    anyMember,
    asking((s) => ({ memberId: s.worker.id })),
  ),
  'GET attendance-requests/:id': row('worker', thoseConcerned, on('correction')),
  'PATCH attendance-requests/:id': row(
    'manager',
    thoseConcerned,
    on('correction', () => ({ status: 'approved' })),
  ),
};
