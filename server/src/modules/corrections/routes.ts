import { correctionRoutes } from '@gig/core/corrections/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { ask } from './asking.ts';
import { decide } from './deciding.ts';
import { listRequests, readRequestDetail } from './queries.ts';

export const longReads = { attendanceRequests: asJson(listRequests) };

export function serveCorrections(api: Api): void {
  api.write(correctionRoutes.ask, (writing, { body }) => ask(writing, body));
  api.read(correctionRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.attendanceRequests, reading, query),
  );
  api.read(correctionRoutes.read, (reading, { params }) => readRequestDetail(reading, params.id));
  api.write(correctionRoutes.decide, (writing, { params, body }) =>
    decide(writing, params.id, body, api.services.modules),
  );
}
