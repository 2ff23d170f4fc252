import { orgRoutes } from '@gig/core/orgs/routes';
import type { Api } from '../../platform/http/api.ts';
import { joinParts } from '../../platform/module.ts';
import { changeOrganisation } from './service.ts';
import { listZones } from './zones.ts';

export function serveOrgs(api: Api): void {
  const { modules } = api.services;
  api.signedIn(orgRoutes.zones, async ({ now }) => ({ items: await listZones(now) }));
  api.read(orgRoutes.read, async ({ caller }) => caller.organisation);
  api.read(orgRoutes.running, (reading) =>
    joinParts(modules.map(({ openWork }) => openWork?.count?.(reading))),
  );
  api.writeInParts(orgRoutes.change, ({ body }) => changeOrganisation(body, modules));
}
