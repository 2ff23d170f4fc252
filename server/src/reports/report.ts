import type { Report } from '@gig/core/reports/schemas';
import { readAttendanceFigures } from './attendanceFigures.ts';
import { readLeaveTaken, toLeaveFigures } from './leaveFigures.ts';
import { readPeople, type ReportScope } from './scope.ts';
import { readTaskFigures } from './taskFigures.ts';
import { readTimeFigures } from './timeFigures.ts';

export async function readReport(scope: ReportScope): Promise<Report> {
  const { modules } = scope.caller.organisation;
  const people = await readPeople(scope);
  const leave = modules.leave ? await readLeaveTaken(scope) : [];
  return {
    tasks: modules.tasks ? await readTaskFigures(scope) : undefined,
    attendance: modules.attendance ? await readAttendanceFigures(scope, people, leave) : undefined,
    time: modules.time ? await readTimeFigures(scope, people) : undefined,
    leave: modules.leave ? toLeaveFigures(people, leave) : undefined,
  };
}
