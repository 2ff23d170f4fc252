import { homeRoutes, type Home } from '@gig/core/home/routes';
import type { Api } from '../../platform/http/api.ts';
import type { Reading } from '../../platform/http/context.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { switchedOn, joinParts, type Modules } from '../../platform/module.ts';

function readHome(reading: Reading, _query: undefined, modules: Modules): Promise<Home> {
  const on = switchedOn(modules, reading.caller.organisation);
  return joinParts(on.map((module) => module.home?.(reading, modules)));
}

export const longReads = { home: asJson(readHome) };

export function serveHome(api: Api): void {
  api.read(homeRoutes.read, (reading) => api.longReads.byCost(longReads.home, reading, undefined));
}
