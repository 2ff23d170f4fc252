import { DAY_MS } from '@gig/core/days';
import { INVITE_DAYS } from '@gig/core/people/schemas';
import type { Module } from '../../platform/module.ts';
import { serveJoining } from './routes.ts';

/** The ways in: signing up, founding an organisation, and invites. */
export const joiningModule: Module = {
  routes: serveJoining,
  stamps: [['invites', 'expiresAt', INVITE_DAYS * DAY_MS]],
};

export { insertOrganisation } from './founding.ts';
export { inviteFirstOwner } from './invites.ts';
