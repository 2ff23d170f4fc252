import { coverRoutes, shiftRequestRoutes } from '@gig/core/cover/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { listAvailable, requestShift } from './asking.ts';
import { readBoard } from './board.ts';
import { findCandidates } from './candidates.ts';
import { changeRequestStatus } from './deciding.ts';
import { giveCover } from './giving.ts';
import { listLeaveNeeds } from './needs.ts';
import { listRequests } from './queries.ts';
import { readRelief } from './relief.ts';

export const longReads = {
  board: asJson<undefined>(readBoard),
  needs: asJson(listLeaveNeeds),
  candidates: asJson(findCandidates),
  relief: asJson(readRelief),
  available: asJson<undefined>(listAvailable),
  requests: asJson(listRequests),
};

export function serveCover(api: Api): void {
  const { modules } = api.services;
  api.read(coverRoutes.board, (reading) => api.longReads.byCost(longReads.board, reading, undefined));
  api.read(coverRoutes.needs, (reading, { query }) => api.longReads.byCost(longReads.needs, reading, query));
  api.read(coverRoutes.candidates, (reading, { query }) =>
    api.longReads.byCost(longReads.candidates, reading, query),
  );
  api.write(coverRoutes.give, (writing, { body }) => giveCover(writing, modules, body));
  api.read(coverRoutes.relief, (reading, { params }) =>
    api.longReads.byCost(longReads.relief, reading, params.id),
  );

  api.read(shiftRequestRoutes.available, (reading) =>
    api.longReads.byCost(longReads.available, reading, undefined),
  );
  api.read(shiftRequestRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.requests, reading, query),
  );
  api.write(shiftRequestRoutes.add, (writing, { body }) => requestShift(writing, body));
  api.write(shiftRequestRoutes.changeStatus, (writing, { params, body }) =>
    changeRequestStatus(writing, modules, params.id, body),
  );
}
