import { attendanceRoutes } from '@gig/core/attendance/routes';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { storeBreak } from './breaks.ts';
import { addMissed, correct, markReviewed } from './corrections.ts';
import { readRecordDetail } from './history.ts';
import { readLog } from './log.ts';
import { checkIn, checkOut } from './punches.ts';
import { listRecords } from './queries.ts';
import { summariseDay } from './summary.ts';

export const longReads = {
  records: asJson(listRecords),
  daySummary: asJson(summariseDay),
  dayLog: asJson(readLog),
};

export function serveAttendance(api: Api): void {
  const { modules } = api.services;
  api.write(attendanceRoutes.checkIn, (writing, { body }) => checkIn(writing, body), 'own');
  api.write(
    attendanceRoutes.checkOut,
    (writing, { params, body }) => checkOut(writing, params.id, body, modules),
    'own',
  );
  api.write(
    attendanceRoutes.break,
    (writing, { params, body }) => storeBreak(writing, params.id, body, modules),
    'own',
  );
  api.read(attendanceRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.records, reading, query),
  );
  api.read(attendanceRoutes.summary, (reading, { query }) =>
    api.longReads.byCost(longReads.daySummary, reading, query),
  );
  api.read(attendanceRoutes.log, (reading, { query }) =>
    api.longReads.byCost(longReads.dayLog, reading, query),
  );
  api.read(attendanceRoutes.read, (reading, { params }) => readRecordDetail(reading, params.id));
  api.write(attendanceRoutes.add, (writing, { body }) => addMissed(writing, body, modules));
  api.write(attendanceRoutes.correct, (writing, { params, body }) =>
    correct(writing, params.id, body, modules),
  );
  api.write(attendanceRoutes.review, (writing, { params, body }) => markReviewed(writing, params.id, body));
}
