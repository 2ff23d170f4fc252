import { leaveTypes } from '@gig/core/leave/schemas';
import type { LeaveReport } from '@gig/core/reports/schemas';
import { sql } from 'kysely';
import { byMemberId, ofOwnPeople, sumOf, type People, type ReportScope } from './scope.ts';

interface LeaveTaken {
  memberId: string;
  type: string;
  days: number;
}

/** Approved leave, cut to the range and at the day that somebody left, for each person and type. */
async function readLeaveTaken(scope: ReportScope): Promise<LeaveTaken[]> {
  const { db, caller, from, to } = scope;
  // SQLite keeps the order of a cross join, which here reads each request once rather than once for each of its days.
  const { rows } = await sql<LeaveTaken>`
    select "memberId", type, sum(counted.days) as days
    from "leaveRequests" as request cross join "leaveDays" as counted
    where request."orgId" = ${caller.organisation.id} and ${ofOwnPeople(scope)}
      and status = 'approved' and "endDate" >= ${from} and "startDate" <= ${to}
      and counted."requestId" = request.id and counted.day between ${from} and ${to}
      and counted.day <= (select max(coalesce(spell."toDay", ${to})) from "memberSpells" as spell
        where spell."orgId" = request."orgId" and spell."memberId" = request."memberId")
    group by "memberId", type`.execute(db);
  return rows;
}

function byType(taken: LeaveTaken[]): LeaveReport['byType'] {
  const totals = leaveTypes.map((type) => [
    type,
    sumOf(
      taken.filter((row) => row.type === type),
      'days',
    ),
  ]);
  return Object.fromEntries(totals) as LeaveReport['byType'];
}

export async function readLeaveFigures(scope: ReportScope, people: People): Promise<LeaveReport> {
  const taken = await readLeaveTaken(scope);
  const takenBy = byMemberId(taken);
  return {
    totalDays: sumOf(taken, 'days'),
    byType: byType(taken),
    byMember: people.flatMap(({ memberId, displayName }) => {
      const own = takenBy.get(memberId);
      return own ? { memberId, displayName, days: sumOf(own, 'days'), byType: byType(own) } : [];
    }),
  };
}
