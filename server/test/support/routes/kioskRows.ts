import { SITE } from '../company.ts';
import { PIN } from '../kiosks.ts';
import { NOW } from '../time.ts';
import { anyManager, anyMember, asking, inside, OK, on, row, sending, theirManager } from './rights.ts';

/** No sign-in opens a kiosk's routes. The caller `kiosk` is that of another branch. */
const kiosks = (kiosk) => ({
  signedOut: 401,
  stranger: 401,
  deactivated: 401,
  otherManager: 401,
  colleague: 401,
  kiosk,
});

const entry = (side) => ({ memberId: side.worker.id, pin: PIN });
const press = (side) => ({ memberId: side.worker.id, at: NOW, sentAt: NOW });

export const kioskRows = {
  'GET kiosks': row('manager', anyManager),
  'POST kiosks': row(
    'manager',
    inside(403, 403),
    sending((s) => ({ branchId: s.branch.id, name: 'Back door' })),
  ),
  'POST kiosks/:id/revoke': row(
    'manager',
    theirManager,
    on('kiosk', () => ({})),
  ),
  'GET kiosk-pin': row('worker', anyMember),
  'PUT kiosk-pin': row(
    'worker',
    anyMember,
    sending(() => ({ pin: PIN })),
  ),
  'GET kiosk-pins': row(
    'manager',
    anyManager,
    asking((s) => ({ branchId: s.branch.id })),
  ),
  'POST kiosk-pins': row(
    'manager',
    theirManager,
    sending((s) => ({ memberIds: [s.worker.id], replace: true })),
  ),
  'GET /kiosk': row('kiosk', kiosks(OK)),
  'POST /kiosk/passes': row('kiosk', kiosks(404), sending(entry)),
  'PUT /kiosk/pin': row(
    'kiosk',
    kiosks(404),
    sending((s) => ({ ...entry(s), newPin: PIN })),
  ),
  'POST /kiosk/punches': row(
    'kiosk',
    kiosks(404),
    sending((s) => ({ ...press(s), ...SITE, action: 'in' })),
    { makes: 'shift' },
  ),
  'POST /kiosk/breaks': row(
    'kiosk',
    kiosks(404),
    sending((s) => ({ ...press(s), action: 'start' })),
  ),
  'POST /kiosk/lost-writes': row(
    'kiosk',
    kiosks(OK),
    sending(() => ({ names: ['POST /kiosk/punches  key'] })),
  ),
  // Each side's manager has the same PIN, and so ends the caller's own kiosk.
  'POST /kiosk/leave': row(
    'kiosk',
    kiosks(OK),
    sending(() => ({ pin: PIN })),
  ),
};
