import type { AddressInfo } from 'node:net';
import { plainAddress } from '@gig/core/accounts/address';
import { accountRoutes } from '@gig/core/accounts/routes';
import { Refusal } from '@gig/core/errors';
import type { Api } from '../../platform/http/api.ts';
import { mayFoundOrganisations, needsInvite } from './admission.ts';
import { requestSignInLink, signInByLink } from './links.ts';
import { changeName, changePassword, passwordToProve } from './profile.ts';
import { signIn } from './service.ts';
import { endSession, endSessionById } from './sessions.ts';
import { countAttempt, limitGuesses } from './throttle.ts';

function serveSignIn(api: Api): void {
  const { services } = api;
  api.public(accountRoutes.signInOptions, async () => ({
    sendsMail: !!services.settings.smtpUrl,
    needsInvite: await needsInvite(services.store.db, services.settings),
    mayFound: await mayFoundOrganisations(services.store.db, services.settings),
  }));
  api.public(accountRoutes.signIn, ({ request: { ip } }, { body }) => {
    const address = plainAddress(body.email);
    const attempt = {
      passwordsForAccountFromAddress: `${address} ${ip}`,
      passwordsForAccount: address,
      passwordsFromAddress: ip,
    };
    return limitGuesses(services, attempt, () => signIn(services, body));
  });
  api.public(accountRoutes.requestLink, async ({ request }, { body }) => {
    // With PORT=0, only the listening socket knows the port.
    const { port } = (api.app.server.address() as AddressInfo | null) ?? services.settings;
    await requestSignInLink({ ...services, settings: { ...services.settings, port } }, request, body);
    return {};
  });
  api.public(accountRoutes.verifyLink, ({ request }, { body }) =>
    signInByLink(services, body.token).catch(async (error: unknown) => {
      // A token is too long to hit by luck, so a right one passes whatever its neighbours have tried.
      if (error instanceof Refusal) await countAttempt(services, { wrongLinksFromAddress: request.ip });
      throw error;
    }),
  );
}

export function serveAccounts(api: Api): void {
  const { services } = api;
  serveSignIn(api);
  api.signedIn(accountRoutes.signOut, ({ session }) => endSession(services, session));
  api.public(accountRoutes.endSession, (_, { body }) => endSessionById(services, body.sessionId));
  api.signedIn(accountRoutes.changeProfile, ({ session }, { body }) =>
    changeName(services, session.userId, body),
  );
  api.signedIn(accountRoutes.passwordRule, async ({ session }) => ({
    needsCurrent: (await passwordToProve(services, session)) !== null,
  }));
  api.signedIn(accountRoutes.changePassword, ({ session }, { body }) =>
    changePassword(services, session, body),
  );
}
