import { accountRoutes } from '@gig/core/accounts/routes';
import { orgRoutes } from '@gig/core/orgs/routes';
import { peopleRoutes } from '@gig/core/people/routes';
import { Api } from '../../platform/http/api.ts';
import { countAttempt, limitGuesses } from '../accounts/index.ts';
import { createOrganisation } from './founding.ts';
import { listInvites, createInvite, revokeInvite, lookUpInvite, redeemInvite } from './invites.ts';
import { signUp } from './signUp.ts';
export function serveJoining(api: Api): void {
  const { services } = api;
  api.public(accountRoutes.signUp, async ({ request }, { body }) => {
    await countAttempt(services, { signUpsFromAddress: request.ip });
    if (!body.code) return signUp(services, body);
    return limitGuesses(services, { codesFromAddress: request.ip }, () => signUp(services, body));
  });
  api.signedIn(orgRoutes.create, ({ session }, { body }) =>
    createOrganisation(services, session.userId, body),
  );
  api.read(peopleRoutes.listInvites, (reading, { query }) => listInvites(reading, query));
  api.write(peopleRoutes.invite, (writing, { body }) => createInvite(writing, body));
  api.write(peopleRoutes.revokeInvite, (writing, { params }) => revokeInvite(writing, params.id));
  api.signedIn(peopleRoutes.offer, ({ session, request }, { body }) =>
    limitGuesses(services, { codesByAccount: session.userId, codesFromAddress: request.ip }, () =>
      lookUpInvite(services, session.userId, body.code),
    ),
  );
  api.signedIn(peopleRoutes.redeem, ({ session, request }, { body }) =>
    limitGuesses(services, { codesByAccount: session.userId, codesFromAddress: request.ip }, () =>
      redeemInvite(services, session.userId, body.code),
    ),
  );
}
