import { DAY_MS } from '@gig/core/days';
import { INVITE_DAYS } from '@gig/core/people/schemas';
import { CARD_DAYS } from '@gig/core/people/waysIn';
import type { Module } from '../../platform/module.ts';
import { inviteMailJob } from './inviteMail.ts';
import { serveJoining } from './routes.ts';

/** The ways in: signing up, founding an organisation, invites and sign-in cards. */
export const joiningModule: Module = {
  routes: serveJoining,
  longJob: inviteMailJob,
  stamps: [
    ['invites', 'expiresAt', INVITE_DAYS * DAY_MS],
    ['signInCards', 'expiresAt', CARD_DAYS * DAY_MS],
  ],
};

export { insertOrganisation } from './founding.ts';
export { inviteFirstOwner } from './invites.ts';
