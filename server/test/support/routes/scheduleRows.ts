import { anyManager, anyMember, asking, inside, on, row, sending, theirManager } from './rights.ts';

const week = (s) => ({ from: '2026-07-06', to: '2026-07-12', branchId: s.branch.id });
const place = (s) => ({ memberId: s.worker.id, branchId: s.branch.id });
const shift = (s) => ({
  ...place(s),
  templateId: s.template.id,
  start: '2026-07-11T07:00:00Z',
  end: '2026-07-11T19:00:00Z',
});
const pattern = (s) => ({
  branchId: s.branch.id,
  fromDate: '2026-09-01',
  cycle: [{ start: '20:00', end: '23:00', templateId: s.template.id }, null],
});

/** A named shift, a pattern, a published shift and a draft for a side's worker, in July. */
export async function furnishSchedule({ manager, worker, branch, mark }) {
  const where = { memberId: worker.id, branchId: branch.id };
  const on = (day) => ({ ...where, start: `${day}T07:00:00Z`, end: `${day}T19:00:00Z` });
  const times = { start: '07:00', end: '19:00' };
  return {
    template: await manager.post('shift-templates', { name: mark, branchId: branch.id, ...times }),
    pattern: await manager.post('shift-patterns', { ...where, fromDate: '2026-07-12', cycle: [times, null] }),
    plannedShift: await manager.post('shifts', { ...on('2026-07-06'), published: true }),
    draftShift: await manager.post('shifts', on('2026-07-08')),
  };
}

/** Shifts, patterns and named shifts. */
export const scheduleRows = {
  'GET shifts': row(
    'worker',
    anyMember,
    asking((s) => ({ ...week(s), ...place(s) })),
  ),
  'GET shifts.ics': row('worker', anyMember),
  'GET schedule/mine': row('worker', anyMember),
  'GET schedule': row('manager', anyManager, asking(week)),
  'POST shifts': row('manager', inside(400, 403), sending(shift), { makes: 'plannedShift' }),
  'PATCH shifts/:id': row('manager', theirManager, on('plannedShift', shift)),
  'DELETE shifts/:id': row('manager', theirManager, on('draftShift')),
  'POST schedule/copy-week': row(
    'manager',
    anyManager,
    sending((s) => ({ weekStart: '2026-07-13', branchId: s.branch.id })),
  ),
  'POST schedule/publish': row('manager', anyManager, sending(week)),
  'POST schedule/discard': row('manager', anyManager, sending(week)),

  'GET shift-patterns': row('manager', anyManager, asking(place)),
  'POST shift-patterns': row(
    'manager',
    inside(400, 403),
    sending((s) => ({ ...pattern(s), memberId: s.worker.id })),
  ),
  'POST shift-patterns/team': row(
    'manager',
    inside(400, 403),
    sending((s) => ({ ...pattern(s), memberIds: [s.worker.id] })),
  ),
  'POST shift-patterns/:id/stop': row(
    'manager',
    theirManager,
    on('pattern', () => ({ fromDate: '2026-08-01' })),
  ),
  'DELETE shift-patterns/:id': row('manager', theirManager, on('pattern')),

  'GET shift-templates': row('manager', anyManager),
  'POST shift-templates': row(
    'manager',
    inside(403, 403),
    sending((s) => ({ name: 'Night', start: '19:00', end: '07:00', branchId: s.branch.id })),
    { makes: 'template' },
  ),
  'PATCH shift-templates/:id': row(
    'manager',
    theirManager,
    on('template', () => ({ needed: 2 })),
  ),
  'DELETE shift-templates/:id': row('manager', theirManager, on('template')),
};
