import { accountRoutes } from '@gig/core/accounts/routes';
import { Refusal } from '@gig/core/errors';
import { orgRoutes } from '@gig/core/orgs/routes';
import { peopleRoutes } from '@gig/core/people/routes';
import { wayInRoutes } from '@gig/core/people/waysIn';
import { Api } from '../../platform/http/api.ts';
import { countAttempt, limitGuesses } from '../accounts/index.ts';
import { issueCards, listCards, signInByCard } from './cards.ts';
import { createOrganisation } from './founding.ts';
import { mailInvites } from './inviteMail.ts';
import { listInvites, createInvite, revokeInvite } from './invites.ts';
import { lookUpInvite, redeemInvite } from './redeeming.ts';
import { signUp } from './signUp.ts';

const REST_MS_PER_PERSON = 2;

const restAfter = ({ items }: { items: unknown[] }): number => items.length * REST_MS_PER_PERSON;

function serveCards(api: Api): void {
  const { services } = api;
  api.writePaced(
    wayInRoutes.issueCards,
    async (writing, { body }) => ({
      items: await issueCards(writing, body.memberIds),
    }),
    restAfter,
  );
  api.read(wayInRoutes.listCards, (reading, { params, query }) => listCards(reading, params.id, query));
  api.public(wayInRoutes.signInByCard, ({ request }, { body }) =>
    signInByCard(services, body.token).catch(async (error: unknown) => {
      // As with a link, a right token passes whatever its neighbours have tried.
      if (error instanceof Refusal) await countAttempt(services, { wrongLinksFromAddress: request.ip });
      throw error;
    }),
  );
}

export function serveJoining(api: Api): void {
  const { services } = api;
  serveCards(api);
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
  api.writePaced(
    wayInRoutes.mailInvites,
    async (writing, { body }) => ({
      items: await mailInvites(writing, body.memberIds),
      isDelivered: !!services.settings.smtpUrl,
    }),
    restAfter,
  );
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
