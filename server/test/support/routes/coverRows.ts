import { anyManager, anyMember, asking, on, row, sending, theirManager, thoseConcerned } from './rights.ts';

/** It is the branch's, and no secret of anybody's. */
export function addOpenShift({ manager, branch }) {
  const span = { start: '2026-08-02T07:00:00Z', end: '2026-08-02T19:00:00Z' };
  return manager.post('shifts', { ...span, branchId: branch.id, published: true });
}

export async function furnishCover({ worker, openShift }) {
  return { shiftRequest: await worker.post('shift-requests', { shiftId: openShift.id, kind: 'take' }) };
}

/** The board, cover, and requests for shifts. */
export const coverRows = {
  'GET cover': row('manager', anyManager),
  'GET cover/needs': row(
    'manager',
    theirManager,
    asking((s) => ({ memberId: s.worker.id, from: '2026-06-15', to: '2026-06-19' })),
  ),
  'GET cover/candidates': row(
    'manager',
    theirManager,
    asking((s) => ({ shiftId: s.openShift.id, templateId: s.template.id })),
  ),
  'POST cover': row(
    'manager',
    theirManager,
    sending((s) => ({ shiftId: s.openShift.id, templateId: s.template.id, memberId: s.worker.id })),
  ),
  'GET shifts/:id/relief': row('worker', thoseConcerned, on('plannedShift')),
  'GET available-shifts': row('worker', anyMember),
  'GET shift-requests': row(
    'worker',
    anyMember,
    asking((s) => ({ memberId: s.worker.id, shiftId: s.openShift.id })),
  ),
  'POST shift-requests': row(
    'worker',
    thoseConcerned,
    sending((s) => ({ shiftId: s.plannedShift.id, kind: 'offer' })),
  ),
  'PATCH shift-requests/:id': row(
    'manager',
    thoseConcerned,
    on('shiftRequest', () => ({ status: 'rejected' })),
  ),
};
