import { branchRoutes } from '@gig/core/branches/routes';
import type { Api } from '../../platform/http/api.ts';
import { addBranch, archiveBranch, changeBranch } from './service.ts';

export function serveBranches(api: Api): void {
  api.read(branchRoutes.list, (reading, { query }) => api.longReads.byCost('branches', reading, query));
  api.read(branchRoutes.mapSettings, async () => ({
    browserKey: api.services.settings.googleMapsBrowserKey ?? null,
  }));
  api.write(branchRoutes.add, (writing, { body }) => addBranch(writing, body));
  api.write(branchRoutes.change, (writing, { params, body }) => changeBranch(writing, params.id, body));
  api.write(branchRoutes.archive, (writing, { params }) => archiveBranch(writing, params.id));
}
