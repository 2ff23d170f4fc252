import type { Report } from '@gig/core/reports/schemas';
import { readAttendanceFigures } from './attendanceFigures.ts';
import { readLeaveFigures } from './leaveFigures.ts';
import { readPeople, type ReportScope } from './scope.ts';
import { readTaskFigures } from './taskFigures.ts';
import { readTimeFigures } from './timeFigures.ts';

export async function readReport(scope: ReportScope): Promise<Report> {
  const { modules } = scope.caller.organisation;
  const people = await readPeople(scope);
  return {
    tasks: modules.tasks ? await readTaskFigures(scope) : undefined,
    attendance: modules.attendance ? await readAttendanceFigures(scope, people) : undefined,
    time: modules.time ? await readTimeFigures(scope, people) : undefined,
    leave: modules.leave ? await readLeaveFigures(scope, people) : undefined,
  };
}
