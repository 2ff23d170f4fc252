import { allowanceRoutes, leaveRoutes } from '@gig/core/leave/routes';
import type { CalendarQuery } from '@gig/core/leave/schemas';
import type { Api } from '../../platform/http/api.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { addAdjustment, removeAdjustment, setAllowance } from './allowances.ts';
import { addLeave } from './asking.ts';
import { listAllowances, readBalances } from './balances.ts';
import { listAbsences } from './calendar.ts';
import { writeCalendarFile } from './calendarFile.ts';
import { readCover } from './cover.ts';
import { decideInParts } from './decisions.ts';
import { countQueue, listRequests, readDetail } from './queries.ts';
import { changeDates, changeStatus, recordSickness } from './service.ts';

export const longReads = {
  leaveRequests: asJson(listRequests),
  cover: asJson(async (reading, requestId: string) => ({ items: await readCover(reading, requestId) })),
  calendar: asJson(async (reading, query: CalendarQuery) => ({ items: await listAbsences(reading, query) })),
  calendarFile: writeCalendarFile,
};

function serveRequests(api: Api): void {
  const { modules } = api.services;
  api.read(leaveRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.leaveRequests, reading, query),
  );
  api.read(leaveRoutes.count, (reading, { query }) => countQueue(reading, query.branchId));
  api.read(leaveRoutes.read, (reading, { params }) => readDetail(reading, params.id));
  api.read(leaveRoutes.cover, (reading, { params }) =>
    api.longReads.byCost(longReads.cover, reading, params.id),
  );
  api.write(leaveRoutes.add, (writing, { body }) => addLeave(writing, body, modules));
  api.write(leaveRoutes.changeStatus, (writing, { params, body }) =>
    changeStatus(writing, params.id, body, modules),
  );
  api.writeInParts(leaveRoutes.decideMany, ({ body }) => decideInParts(body, modules));
  api.write(leaveRoutes.changeDates, (writing, { params, body }) =>
    changeDates(writing, params.id, body, modules),
  );
  api.write(leaveRoutes.recordSickness, (writing, { params, body }) =>
    recordSickness(writing, params.id, body),
  );
}

function serveCalendar(api: Api): void {
  api.read(leaveRoutes.calendar, (reading, { query }) =>
    api.longReads.byCost(longReads.calendar, reading, query),
  );
  api.read(leaveRoutes.calendarFile, (reading, { query }) => {
    reading.reply.header('content-disposition', 'attachment; filename="leave.ics"');
    return api.longReads.inThread(longReads.calendarFile, reading, query);
  });
}

function serveAllowances(api: Api): void {
  api.read(allowanceRoutes.balances, (reading, { query }) => readBalances(reading, query));
  api.read(allowanceRoutes.list, async ({ db, caller }) => ({
    items: await listAllowances(db, caller.organisation.id),
  }));
  api.write(allowanceRoutes.set, (writing, { body }) => setAllowance(writing, body));
  api.write(allowanceRoutes.adjust, (writing, { body }) => addAdjustment(writing, body));
  api.write(allowanceRoutes.removeAdjustment, (writing, { params }) => removeAdjustment(writing, params.id));
}

export function serveLeave(api: Api): void {
  serveRequests(api);
  serveCalendar(api);
  serveAllowances(api);
}
