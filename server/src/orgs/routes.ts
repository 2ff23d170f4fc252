import { orgRoutes } from '@gig/core/orgs/routes';
import type { Api } from '../http/api.ts';
import { changeOrganisation, createOrganisation } from './service.ts';

export function serveOrgs(api: Api): void {
  api.signedIn(orgRoutes.create, ({ session }, { body }) =>
    createOrganisation(api.services, session.userId, body),
  );
  api.read(orgRoutes.read, async ({ caller }) => caller.organisation);
  api.write(orgRoutes.change, (writing, { body }) => changeOrganisation(writing, body));
}
