import { homeRoutes } from '@gig/core/home/routes';
import type { Api } from '../../platform/http/api.ts';

export function serveHome(api: Api): void {
  api.read(homeRoutes.read, (reading) => api.longReads.byCost('home', reading, undefined));
}
