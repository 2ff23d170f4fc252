import { accountRoutes } from '@gig/core/accounts/routes';
import { peopleRoutes } from '@gig/core/people/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { prolongSession } from '../accounts/index.ts';
import { readAccount } from './account.ts';
import { countSeats } from './membership.ts';
import { readOpenThings } from './openThings.ts';
import { listMembers } from './queries.ts';
import { addMember, changeMember } from './service.ts';

export const longReads = { members: asJson(listMembers) };

export function servePeople(api: Api): void {
  const { services } = api;
  api.read(peopleRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.members, reading, query),
  );
  api.write(peopleRoutes.add, (writing, { body }) => addMember(writing, body));
  api.write(peopleRoutes.change, (writing, { params, body }) =>
    changeMember(writing, params.id, body, services.modules),
  );
  api.read(peopleRoutes.openThings, (reading, { params }) =>
    readOpenThings(reading, params.id, services.modules),
  );
  api.read(peopleRoutes.seats, ({ db, caller, now }) => countSeats(db, caller.organisation.id, now));
  api.signedIn(accountRoutes.me, async ({ session, now }) => {
    await prolongSession(services, session, now);
    return { ...(await readAccount(services.store.db, session.userId)), sessionId: session.tokenHash };
  });
}
