import { attendanceRoutes } from '@gig/core/attendance/routes';
import { hasRole } from '@gig/core/permissions';
import type { Api } from '../http/api.ts';
import { asWritten } from '../longReads/threads.ts';
import { addMissed, correct, markReviewed } from './corrections.ts';
import { readRecordDetail } from './history.ts';
import { checkIn, checkOut } from './punches.ts';

export function serveAttendance(api: Api): void {
  api.write(attendanceRoutes.checkIn, (writing, { body }) => checkIn(writing, body), 'own');
  api.write(
    attendanceRoutes.checkOut,
    (writing, { params, body }) => checkOut(writing, params.id, body),
    'own',
  );
  api.read(attendanceRoutes.list, (reading, { query }) => {
    const wide = hasRole(reading.caller, 'manager') && !query.memberId && query.from < query.to;
    return asWritten(reading, api.longReads.ifLarge('records', reading, query, { wide }));
  });
  api.read(attendanceRoutes.summary, (reading, { query }) =>
    asWritten(reading, api.longReads.ifLarge('daySummary', reading, query, { wide: true })),
  );
  api.read(attendanceRoutes.read, (reading, { params }) => readRecordDetail(reading, params.id));
  api.write(attendanceRoutes.add, (writing, { body }) => addMissed(writing, body));
  api.write(attendanceRoutes.correct, (writing, { params, body }) => correct(writing, params.id, body));
  api.write(attendanceRoutes.review, (writing, { params, body }) => markReviewed(writing, params.id, body));
}
