import { orgRoutes } from '@gig/core/orgs/routes';
import type { Api } from '../../platform/http/api.ts';
import { countRunning } from '../people/openThings.ts';
import { changeOrganisation, createOrganisation } from './service.ts';
import { listZones } from './zones.ts';

export function serveOrgs(api: Api): void {
  api.signedIn(orgRoutes.create, ({ session }, { body }) =>
    createOrganisation(api.services, session.userId, body),
  );
  api.signedIn(orgRoutes.zones, async ({ now }) => ({ items: await listZones(now) }));
  api.read(orgRoutes.read, async ({ caller }) => caller.organisation);
  api.read(orgRoutes.running, countRunning);
  api.write(orgRoutes.change, (writing, { body }) => changeOrganisation(writing, body));
}
