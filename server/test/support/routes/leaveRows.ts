import {
  anyManager,
  anyMember,
  asking,
  inside,
  on,
  owners,
  row,
  sending,
  theirManager,
  thoseConcerned,
} from './rights.ts';

const month = (s) => ({ from: '2026-06-01', to: '2026-06-30', branchId: s.branch.id });
const days = (startDate, endDate) => () => ({ startDate, endDate });
const annual = (fields) => (s) => ({ memberId: s.worker.id, type: 'annual', ...fields });
const holiday = (s) => ({ date: '2026-06-22', name: 'Founders’ day', branchIds: [s.branch.id] });
const namesAndDates = { sharedWith: 'colleague' };

/** Leave, allowances and the work calendar. */
export const leaveRows = {
  'GET leave-requests': row(
    'worker',
    anyMember,
    asking((s) => ({ memberId: s.worker.id, branchId: s.branch.id })),
  ),
  'GET leave-counts': row(
    'manager',
    anyManager,
    asking((s) => ({ branchId: s.branch.id })),
  ),
  'GET leave-requests/:id': row('worker', thoseConcerned, on('pending')),
  'GET leave-requests/:id/cover': row('manager', theirManager, on('pending')),
  'POST leave-requests': row(
    'worker',
    inside(400, 403),
    sending(annual({ startDate: '2026-07-01', endDate: '2026-07-02' })),
    { makes: 'pending' },
  ),
  'PATCH leave-requests/:id': row(
    'manager',
    thoseConcerned,
    on('pending', () => ({ status: 'approved' })),
  ),
  'POST leave-decisions': row(
    'manager',
    anyManager,
    sending((s) => ({ requests: [{ id: s.pending.id }], status: 'rejected' })),
  ),
  'PUT leave-requests/:id/dates': row(
    'manager',
    theirManager,
    on('approved', days('2026-06-15', '2026-06-18')),
  ),
  'POST leave-requests/:id/sickness': row(
    'manager',
    theirManager,
    on('approved', days('2026-06-16', '2026-06-17')),
  ),
  'GET leave-calendar': row(
    'worker',
    anyMember,
    asking((s) => ({ ...month(s), pending: 'include' })),
    namesAndDates,
  ),
  'GET leave-calendar.ics': row('worker', anyMember, asking(month), namesAndDates),

  'GET leave-balances': row(
    'worker',
    thoseConcerned,
    asking((s) => ({ memberId: s.worker.id })),
  ),
  'GET leave-allowances': row('owner', owners),
  'PUT leave-allowances': row('owner', owners, sending(annual({ fromYear: 2026, days: 20 }))),
  'POST leave-adjustments': row(
    'owner',
    owners,
    sending(annual({ date: '2026-06-01', days: 1, reason: 'Carried over' })),
    { makes: 'adjustment' },
  ),
  'DELETE leave-adjustments/:id': row('owner', owners, on('adjustment')),

  'GET work-calendar': row('worker', anyMember),
  'GET working-days': row(
    'worker',
    thoseConcerned,
    asking((s) => ({ from: '2026-06-01', to: '2026-06-30', memberId: s.worker.id })),
  ),
  'PUT work-weeks': row(
    'owner',
    owners,
    sending((s) => ({ memberId: s.worker.id, weekdays: [1, 2] })),
  ),
  'DELETE work-weeks/:memberId': row('owner', owners, (s) => ({ params: { memberId: s.worker.id } })),
  'GET holiday-countries': row('owner', owners),
  'GET public-holidays': row(
    'owner',
    owners,
    asking(() => ({ place: 'GB.SCT', year: 2027 })),
  ),
  'POST holidays': row('owner', owners, sending(holiday), { makes: 'holiday' }),
  'PUT holidays/:id': row('owner', owners, on('holiday', holiday)),
  'DELETE holidays/:id': row('owner', owners, on('holiday')),
};
