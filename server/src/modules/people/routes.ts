import { peopleRoutes } from '@gig/core/people/routes';
import { limitGuesses } from '../accounts/throttle.ts';
import type { Api } from '../../platform/http/api.ts';
import { createInvite, listInvites, lookUpInvite, redeemInvite, revokeInvite } from './invites.ts';
import { countSeats } from './membership.ts';
import { readOpenThings } from './openThings.ts';
import { changeMember } from './service.ts';

export function servePeople(api: Api): void {
  api.read(peopleRoutes.list, (reading, { query }) => api.longReads.byCost('members', reading, query));
  api.write(peopleRoutes.change, (writing, { params, body }) => changeMember(writing, params.id, body));
  api.read(peopleRoutes.openThings, (reading, { params }) => readOpenThings(reading, params.id));
  api.read(peopleRoutes.seats, ({ db, caller, now }) => countSeats(db, caller.organisation.id, now));
  api.read(peopleRoutes.listInvites, (reading, { query }) => listInvites(reading, query));
  api.write(peopleRoutes.invite, (writing, { body }) => createInvite(writing, body));
  api.write(peopleRoutes.revokeInvite, (writing, { params }) => revokeInvite(writing, params.id));
  api.signedIn(peopleRoutes.offer, ({ session, request }, { body }) =>
    limitGuesses(api.services, { codesByAccount: session.userId, codesFromAddress: request.ip }, () =>
      lookUpInvite(api.services, session.userId, body.code),
    ),
  );
  api.signedIn(peopleRoutes.redeem, ({ session, request }, { body }) =>
    limitGuesses(api.services, { codesByAccount: session.userId, codesFromAddress: request.ip }, () =>
      redeemInvite(api.services, session.userId, body.code),
    ),
  );
}
