import { anyManager, anyMember, asking, owners, row, sending, thoseConcerned } from './rights.ts';

const JUNE = { from: '2026-06-01', to: '2026-06-30' };

const selection = (side) => ({
  to: JUNE.to,
  branchId: side.branch.id,
  exceptions: [{ id: 'since changed', memberId: side.worker.id, day: JUNE.from }],
});

export const payRows = {
  'GET payroll': row(
    'manager',
    anyManager,
    asking((s) => ({ ...JUNE, branchId: s.branch.id })),
  ),
  'GET payroll/periods': row('worker', anyMember),
  'GET payroll/person': row(
    'worker',
    thoseConcerned,
    asking((s) => ({ day: JUNE.from, memberId: s.worker.id })),
  ),
  'GET payroll/near-overtime': row('manager', anyManager),
  'POST payroll/approve': row('manager', anyManager, sending(selection)),
  'POST payroll/draft': row('manager', anyManager, sending(selection)),
  'POST payroll/waive': row(
    'manager',
    anyManager,
    sending((s) => ({ ...selection(s), reason: 'Paid in cash' })),
  ),
  'POST payroll/start': row(
    'owner',
    owners,
    sending(() => ({ from: '2026-04-01' })),
  ),
  'POST payroll/close': row(
    'owner',
    owners,
    sending(() => ({ from: '2026-05-01', to: '2026-05-31', carry: true })),
  ),
};
