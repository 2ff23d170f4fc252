import { leaveTypes, type LeaveType } from '@gig/core/leave/schemas';
import type { LeaveReport } from '@gig/core/reports/schemas';
import { sql } from 'kysely';
import { neverLeftBefore, stillEmployed } from '../leave/employment.ts';
import { overlapping } from '../leave/queries.ts';
import { byMemberId, inRange, ofOwnPeople, sumOf, type People, type ReportScope } from './scope.ts';

interface LeaveTaken {
  memberId: string;
  type: LeaveType;
  days: number;
}

/** Approved leave, cut to the range and at the day that somebody left. */
async function readLeaveTaken(scope: ReportScope): Promise<LeaveTaken[]> {
  const { db, caller, from, to } = scope;
  const daysInRange = sql`case
    when "startDate" >= ${from} and "endDate" <= ${to} and ${neverLeftBefore(sql.ref('endDate'))} then days
    else (select sum(counted.days) from "leaveDays" as counted
      where "requestId" = "leaveRequests".id and ${inRange(scope)} and ${stillEmployed(sql.ref('day'))}) end`;
  const rows = await db
    .selectFrom('leaveRequests')
    .select(['memberId', 'type', sql<number>`${daysInRange}`.as('days')])
    .where('orgId', '=', caller.organisation.id)
    .where('status', '=', 'approved')
    .where(overlapping(scope))
    .where(ofOwnPeople(scope, 'leaveRequests'))
    .execute();
  return rows.filter(({ days }) => days > 0);
}

function byType(taken: LeaveTaken[]): LeaveReport['byType'] {
  const totals = {} as LeaveReport['byType'];
  for (const type of leaveTypes) totals[type] = 0;
  for (const { type, days } of taken) totals[type] += days;
  return totals;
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
