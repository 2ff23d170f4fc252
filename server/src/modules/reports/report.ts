import { moduleNames, type ModuleName } from '@gig/core/orgs/schemas';
import type { Report, ReportQuery } from '@gig/core/reports/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { readAttendanceFigures } from './attendanceFigures.ts';
import { readLeaveFigures } from './leaveFigures.ts';
import { readPeople } from './scope.ts';
import { readTaskFigures } from './taskFigures.ts';
import { readTimeFigures } from './timeFigures.ts';

/** Reads the sections, of those named, whose modules are on. */
export async function readReport(
  reading: Reading,
  { sections = moduleNames, ...query }: ReportQuery & { sections?: readonly ModuleName[] },
): Promise<Report> {
  const scope = { ...reading, ...query };
  const wants = (name: ModuleName): boolean =>
    sections.includes(name) && scope.caller.organisation.modules[name];
  const people = await readPeople(scope);
  return {
    tasks: wants('tasks') ? await readTaskFigures(scope) : undefined,
    attendance: wants('attendance') ? await readAttendanceFigures(scope, people) : undefined,
    time: wants('time') ? await readTimeFigures(scope, people) : undefined,
    leave: wants('leave') ? await readLeaveFigures(scope, people) : undefined,
  };
}
