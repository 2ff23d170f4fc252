import { ownShiftsRoute } from '@gig/core/schedule/own';
import { patternRoutes, shiftRoutes, templateRoutes } from '@gig/core/schedule/routes';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Shift } from '@gig/core/schedule/schemas';
import type { Api } from '../../platform/http/api.ts';
import type { Reading } from '../../platform/http/context.ts';
import { asJson } from '../../platform/longReads/readers.ts';
import { writeCalendarFile } from './calendarFile.ts';
import { copyWeek } from './copying.ts';
import { discardDrafts, publishDrafts } from './drafts.ts';
import { readGrid } from './grid.ts';
import { addPattern, addTeamPattern, removePattern, stopPattern } from './patterns.ts';
import { listOwnShifts, listRunningPatterns, listVisibleShifts, toShifts } from './queries.ts';
import { addShift, changeShift, removeShift } from './service.ts';
import { addTemplate, changeTemplate, listVisibleTemplates, removeTemplate } from './templates.ts';

export const longReads = {
  shifts: asJson(listVisibleShifts),
  grid: asJson(readGrid),
  patterns: asJson(listRunningPatterns),
  templates: asJson(async (reading) => ({ items: await listVisibleTemplates(reading) })),
  calendarFile: writeCalendarFile,
};

async function answerWith(reading: Reading, shift: Promise<PlannedShift>): Promise<Shift> {
  return (await toShifts(reading, [await shift]))[0] as Shift;
}

function serveShifts(api: Api): void {
  const { modules } = api.services;
  api.read(shiftRoutes.list, (reading, { query }) => api.longReads.byCost(longReads.shifts, reading, query));
  api.read(shiftRoutes.grid, (reading, { query }) => api.longReads.byCost(longReads.grid, reading, query));
  api.read(ownShiftsRoute, async (reading) => ({
    items: await toShifts(reading, await listOwnShifts(reading)),
  }));
  api.read(shiftRoutes.file, (reading) => {
    reading.reply.header('content-disposition', 'attachment; filename="shifts.ics"');
    return api.longReads.inThread(longReads.calendarFile, reading, undefined);
  });
  api.write(shiftRoutes.add, (writing, { body }) => answerWith(writing, addShift(writing, modules, body)));
  api.write(shiftRoutes.change, (writing, { params, body }) =>
    answerWith(writing, changeShift(writing, modules, params.id, body)),
  );
  api.write(shiftRoutes.remove, (writing, { params, body }) =>
    removeShift(writing, modules, params.id, body),
  );
  api.writeInParts(shiftRoutes.copyWeek, ({ body }) => copyWeek(body));
  api.writeInParts(shiftRoutes.discard, ({ body }) => discardDrafts(body));
  api.writeInParts(shiftRoutes.publish, ({ body }) => publishDrafts(modules, body));
}

function servePatterns(api: Api): void {
  const { modules } = api.services;
  api.read(patternRoutes.list, (reading, { query }) =>
    api.longReads.byCost(longReads.patterns, reading, query),
  );
  api.writeInParts(patternRoutes.add, ({ body }) => addPattern(modules, body));
  api.writeInParts(patternRoutes.addForTeam, ({ body }) => addTeamPattern(modules, body));
  api.writeInParts(patternRoutes.stop, ({ params, body }) => stopPattern(modules, params.id, body.fromDate));
  api.writeInParts(patternRoutes.remove, ({ params }) => removePattern(modules, params.id));
}

function serveTemplates(api: Api): void {
  api.read(templateRoutes.list, (reading) => api.longReads.byCost(longReads.templates, reading, undefined));
  api.write(templateRoutes.add, (writing, { body }) => addTemplate(writing, body));
  api.write(templateRoutes.change, (writing, { params, body }) => changeTemplate(writing, params.id, body));
  api.write(templateRoutes.remove, (writing, { params }) => removeTemplate(writing, params.id));
}

export function serveSchedule(api: Api): void {
  serveShifts(api);
  servePatterns(api);
  serveTemplates(api);
}
