import { deletionRoutes } from '@gig/core/deletion/routes';
import type { Api } from '../../platform/http/api.ts';
import { exportAccount } from './export.ts';
import { listOwnRequests, listRequestsOfMembers } from './queries.ts';
import { eraseLeaver, requestDeletion, withdrawRequest } from './service.ts';

/** A client that takes nothing of its export for this long is cut off. */
const UNREAD_MS = 60_000;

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
  api.write(deletionRoutes.eraseMember, (writing, { params }) =>
    eraseLeaver(writing, params.id, services.modules),
  );
  api.signedIn(deletionRoutes.exportOwnData, ({ session, now, reply: { raw } }) => {
    raw.setTimeout(UNREAD_MS, () => raw.destroy());
    return exportAccount(services, session.userId, now);
  });
}
