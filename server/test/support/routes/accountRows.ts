import { PASSWORD, SITE } from '../company.ts';
import {
  anyAccount,
  anybody,
  anyManager,
  anyMember,
  asking,
  inside,
  on,
  owners,
  row,
  sending,
  theirManager,
} from './rights.ts';

const site = (s) => ({ name: 'Depot', ...SITE, managerIds: [s.manager.id] });
const newAccount = { email: 'new@example.com', password: PASSWORD, displayName: 'Noor Haddad' };

/** Accounts, organisations, people, branches, notices and deletion. */
export const accountRows = {
  'GET /health': row('worker', anybody),
  'GET /auth/options': row('worker', anybody),
  'POST /auth/signup': row(
    'worker',
    anybody,
    sending(() => newAccount),
  ),
  'POST /auth/login': row(
    'owner',
    anybody,
    sending((s) => ({ email: s.owner.email, password: PASSWORD })),
  ),
  'POST /auth/magic-link': row(
    'owner',
    anybody,
    sending((s) => ({ email: s.owner.email })),
  ),
  'POST /auth/magic-link/verify': row(
    'owner',
    anybody,
    sending((s) => ({ token: s.linkToken })),
  ),
  'POST /auth/logout': row('worker', anyAccount),
  'POST /auth/end-session': row(
    'worker',
    anybody,
    sending(() => ({ sessionId: 'one that has ended' })),
  ),
  'GET /me': row('worker', anyAccount),
  'PATCH /me': row(
    'worker',
    anyAccount,
    sending(() => ({ displayName: 'Noor Haddad' })),
  ),
  'GET /me/password': row('worker', anyAccount),
  'PUT /me/password': row(
    'worker',
    anyAccount,
    sending(() => ({ currentPassword: PASSWORD, password: PASSWORD })),
  ),
  'GET /me/export': row('worker', anyAccount),
  'POST /me/lost-writes': row(
    'worker',
    { ...inside(404, 404), deactivated: 404 },
    sending((s) => ({ memberId: s.worker.id, names: ['POST /orgs/:org/tasks a key'] })),
  ),
  'GET /time-zones': row('worker', anyAccount),
  'GET /events': row(
    'worker',
    anyMember,
    asking((s) => ({ orgId: s.id })),
  ),
  'GET home': row('worker', anyMember),

  'POST /orgs': row(
    'newcomer',
    anyAccount,
    sending(() => ({ name: 'Night Watch', timeZone: 'UTC' })),
    { makes: 'organisation' },
  ),
  'GET /orgs/:org': row('worker', anyMember),
  'PATCH /orgs/:org': row(
    'owner',
    owners,
    sending(() => ({ name: 'Renamed', modules: { leave: true } })),
  ),

  'GET members': row(
    'manager',
    anyMember,
    asking((s) => ({ branchId: s.branch.id })),
  ),
  'POST members': row(
    'manager',
    inside(403, 403),
    sending((s) => ({ displayName: 'Noor Haddad', branchIds: [s.branch.id] })),
    { makes: 'worker' },
  ),
  'PATCH members/:id': row(
    'manager',
    theirManager,
    on('worker', (s) => ({ branchIds: [s.branch.id], homeBranchId: s.branch.id })),
  ),
  'GET members/:id/open': row('manager', theirManager, on('worker')),
  'GET running': row('owner', owners),
  'GET seats': row('manager', anyManager, undefined, { sharedWith: 'otherManager' }),
  'GET invites': row('manager', anyManager),
  'POST invites': row(
    'manager',
    theirManager,
    sending((s) => ({ role: 'worker', branchId: s.branch.id, memberId: s.unjoined.id })),
    { makes: 'invite' },
  ),
  'DELETE invites/:id': row('manager', theirManager, on('invite')),
  // Holding a code is the right to join, and to come back.
  'POST /invites/look-up': row(
    'newcomer',
    anyAccount,
    sending((s) => ({ code: s.code })),
  ),
  'POST /invites/redeem': row(
    'newcomer',
    { ...anyAccount, otherManager: 400, colleague: 400 },
    sending((s) => ({ code: s.code })),
  ),

  'GET branches': row('worker', anyMember),
  'GET map-settings': row('worker', anyMember),
  'POST branches': row('manager', inside(403, 403), sending(site), { makes: 'branch' }),
  'PATCH branches/:id': row('manager', inside(403, 403), on('branch', site)),
  'DELETE branches/:id': row('owner', inside(403, 403), on('emptyBranch')),

  'GET notices': row('worker', anyMember),
  'POST notices/read': row(
    'worker',
    anyMember,
    sending((s) => ({ ids: [s.notice.id] })),
  ),
  'GET notice-mail': row('worker', anyMember),
  'PUT notice-mail': row(
    'worker',
    anyMember,
    sending(() => ({ kinds: ['task.assigned'] })),
  ),
  'GET notice-preferences': row('worker', anyMember),
  'PATCH notice-preferences': row(
    'worker',
    anyMember,
    sending(() => ({ 'task.assigned': false })),
  ),

  'GET /deletion-requests': row('worker', anyAccount),
  'POST /deletion-requests': row(
    'owner',
    owners,
    sending((s) => ({ scope: 'organisation', orgId: s.id })),
    { makes: 'erasure' },
  ),
  'DELETE /deletion-requests/:id': row('worker', { ...inside(404, 404), deactivated: 404 }, on('erasure')),
  'GET deletion-requests': row('owner', owners),
};
