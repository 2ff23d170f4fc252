import { deletionRoutes } from '@gig/core/deletion/routes';
import type { Api } from '../http/api.ts';
import { exportAccount } from './holdings.ts';
import { listOwnRequests, listRequestsOfMembers } from './queries.ts';
import { requestDeletion, withdrawRequest } from './service.ts';

export function serveDeletion(api: Api): void {
  const { services } = api;
  const { db } = services.store;
  api.signedIn(deletionRoutes.request, ({ session }, { body }) =>
    requestDeletion(services, session.userId, body),
  );
  api.signedIn(deletionRoutes.listOwn, async ({ session }) => ({
    items: await listOwnRequests(db, session.userId),
  }));
  api.signedIn(deletionRoutes.withdraw, ({ session }, { params }) =>
    withdrawRequest(services, session.userId, params.id),
  );
  api.read(deletionRoutes.listOfMembers, (reading, { query }) => listRequestsOfMembers(reading, query));
  api.signedIn(deletionRoutes.exportOwnData, async ({ session, now }) =>
    JSON.stringify({ exportedAt: now, ...(await exportAccount(db, session.userId)) }, null, 2),
  );
}
