import type { Report, ReportQuery } from '@gig/core/reports/schemas';
import type { Reading } from '../http/context.ts';
import { readAttendanceFigures } from './attendanceFigures.ts';
import { readLeaveFigures } from './leaveFigures.ts';
import { readPeople } from './scope.ts';
import { readTaskFigures } from './taskFigures.ts';
import { readTimeFigures } from './timeFigures.ts';

export async function readReport(reading: Reading, query: ReportQuery): Promise<Report> {
  const scope = { ...reading, ...query };
  const { modules } = scope.caller.organisation;
  const people = await readPeople(scope);
  return {
    tasks: modules.tasks ? await readTaskFigures(scope) : undefined,
    attendance: modules.attendance ? await readAttendanceFigures(scope, people) : undefined,
    time: modules.time ? await readTimeFigures(scope, people) : undefined,
    leave: modules.leave ? await readLeaveFigures(scope, people) : undefined,
  };
}
