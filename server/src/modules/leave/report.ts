import { leaveTypes, type LeaveType } from '@gig/core/leave/schemas';
import type { LeaveReport } from '@gig/core/reports/schemas';
import type { Cell } from '../../platform/csv.ts';
import { figureRows, TOTAL, labelled } from '../../platform/figureRows.ts';
import type { People, ReportScope, ReportSection } from '../../platform/module.ts';
import { byMemberId, ofOwnPeople, sumOf } from '../people/index.ts';
import { readDaysUsed } from './daysUsed.ts';
import { approvedLeave } from './queries.ts';

interface LeaveTaken {
  memberId: string;
  type: LeaveType;
  days: number;
}

/** Approved leave, cut to the range and at the day that somebody left. */
async function readLeaveTaken(scope: ReportScope): Promise<LeaveTaken[]> {
  const { db, caller, from, to } = scope;
  const requests = approvedLeave(scope, scope).where(ofOwnPeople(scope, 'leaveRequests'));
  const rows = await readDaysUsed(db, caller.organisation.id, requests, [{ startDate: from, endDate: to }]);
  return rows.filter(({ days }) => days > 0);
}

function byType(taken: LeaveTaken[]): LeaveReport['byType'] {
  const totals = {} as LeaveReport['byType'];
  for (const type of leaveTypes) totals[type] = 0;
  for (const { type, days } of taken) totals[type] += days;
  return totals;
}

async function readLeaveFigures(scope: ReportScope, people: People): Promise<LeaveReport> {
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

function toRows(leave: LeaveReport): Cell[][] {
  return [
    ...figureRows(TOTAL, { Days: leave.totalDays, ...labelled('Days', leave.byType) }),
    ...leave.byMember.flatMap((row) =>
      figureRows([row.memberId, row.displayName], { Days: row.days, ...labelled('Days', row.byType) }),
    ),
  ];
}

export const leaveReport: ReportSection = { name: 'leave', read: readLeaveFigures, toRows };
