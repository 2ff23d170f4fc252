import { LINK_MINUTES } from '@gig/core/accounts/schemas';
import { MINUTE_MS } from '@gig/core/days';
import type { Module } from '../../platform/module.ts';
import { serveAccounts } from './routes.ts';
import { forgetExpiredSessions, SESSION_MS } from './sessions.ts';
import { forgetOldAttempts } from './throttle.ts';

/** Sign-ins, passwords and the name on an account. */
export const accountsModule: Module = {
  routes: serveAccounts,
  jobs: [forgetExpiredSessions, forgetOldAttempts],
  stamps: [
    ['sessions', 'expiresAt', SESSION_MS],
    ['signInLinks', 'expiresAt', LINK_MINUTES * MINUTE_MS],
  ],
};

export { mayFoundOrganisations, requireOpenSignUp } from './admission.ts';
export { makeSignInLink } from './links.ts';
export { hashPassword } from './passwords.ts';
export { findUserByEmail, insertCardAccount, readUser, requireEmailAccount } from './service.ts';
export { endSessionsOf, findSession, prolongSession, startSession } from './sessions.ts';
export { countAttempt, limitGuesses } from './throttle.ts';
