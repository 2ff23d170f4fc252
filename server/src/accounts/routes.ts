import { accountRoutes } from '@gig/core/accounts/routes';
import type { Api } from '../http/api.ts';
import { readAccount, signIn, signUp } from './service.ts';
import { endSession, prolongSession } from './sessions.ts';

export function serveAccounts(api: Api): void {
  const { services } = api;
  api.public(accountRoutes.signUp, (_, { body }) => signUp(services, body));
  api.public(accountRoutes.signIn, (_, { body }) => signIn(services, body));
  api.signedIn(accountRoutes.signOut, ({ session }) => endSession(services, session));
  api.signedIn(accountRoutes.me, async ({ session, now }) => {
    await prolongSession(services, session, now);
    return readAccount(services.store.db, session.userId);
  });
}
