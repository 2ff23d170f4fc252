import { branchRoutes } from '@gig/core/branches/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { listBranches } from './queries.ts';
import { addBranch, archiveBranch, changeBranch } from './service.ts';

export const longReads = { branches: asJson(listBranches) };

export function serveBranches(api: Api): void {
  api.read(branchRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.branches, reading, query),
  );
  api.read(branchRoutes.mapSettings, async () => ({
    browserKey: api.services.settings.googleMapsBrowserKey ?? null,
  }));
  api.write(branchRoutes.add, (writing, { body }) => addBranch(writing, body));
  api.writeInParts(branchRoutes.change, ({ params, body }) =>
    changeBranch(params.id, body, api.services.modules),
  );
  api.write(branchRoutes.archive, (writing, { params }) =>
    archiveBranch(writing, params.id, api.services.modules),
  );
}
