import type { StatementSummary } from '@gig/core/statements/schemas';
import { statementWords as words } from '@gig/core/statements/serverMessages';
import { dayIn } from '@gig/core/zone';
import { readAttendancePart } from './attendance.ts';
import { attendanceFacts, attendanceTables, totalAttendance } from './attendanceTables.ts';
import { dayAndTime, type Statement } from './layout.ts';
import { listChoices, type ChosenPhoto } from './photos.ts';
import type { StatementScope } from './scope.ts';
import { readTasksPart, tasksFacts, tasksTables, totalTasks } from './tasks.ts';

export async function readSummary(scope: StatementScope): Promise<StatementSummary> {
  const { attendance, tasks } = scope.caller.organisation.modules;
  return {
    ...(attendance && { attendance: totalAttendance(await readAttendancePart(scope)) }),
    ...(tasks && { tasks: totalTasks(await readTasksPart(scope)), photos: await listChoices(scope) }),
  };
}

export async function readStatement(scope: StatementScope, photos: ChosenPhoto[]): Promise<Statement> {
  const { caller, branch, from, to, zone, now } = scope;
  const { name, modules } = caller.organisation;
  const statement: Statement = {
    site: branch.name,
    heading: [
      [words.from, { day: from }],
      [words.to, { day: to }],
      [words.firm, name],
      [words.zone, zone.replaceAll('_', ' ')],
      [words.madeAt, { day: dayIn(now, zone) }],
    ],
    totals: [],
    tables: [],
    photos: photos.map(({ jpeg, width, height, title, addedAt }) => ({
      jpeg,
      width,
      height,
      cells: [title, ...dayAndTime(addedAt, zone)],
    })),
  };
  if (branch.address) statement.heading.unshift([words.address, branch.address]);
  if (modules.attendance) {
    const part = await readAttendancePart(scope);
    statement.totals.push(...attendanceFacts(part));
    statement.tables.push(...attendanceTables(scope, part));
  }
  if (modules.tasks) {
    const part = await readTasksPart(scope);
    statement.totals.push(...tasksFacts(part));
    statement.tables.push(...tasksTables(scope, part));
  }
  return { ...statement, tables: statement.tables.filter(({ rows }) => rows.length > 0) };
}
