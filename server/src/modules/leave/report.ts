import type { DateSpan } from '@gig/core/dateSpans';
import { leaveTypes, type LeaveType } from '@gig/core/leave/schemas';
import { splitByHome } from '@gig/core/people/homeBranch';
import { overseesAll } from '@gig/core/permissions';
import type { LeaveReport } from '@gig/core/reports/schemas';
import type { Cell } from '../../platform/csv.ts';
import { figureRows, TOTAL, labelled } from '../../platform/figureRows.ts';
import type { People, ReportScope, ReportSection } from '../../platform/module.ts';
import { byMemberId, ofOwnPeople, readHomeHistories, readReportedPlaces, sumOf } from '../people/index.ts';
import { readDaysUsed } from './daysUsed.ts';
import { approvedLeave } from './queries.ts';

interface LeaveTaken {
  memberId: string;
  type: LeaveType;
  days: number;
}

/** Approved leave, cut to the range and at the day that somebody left. Each date counts at that date's home branch. */
async function readLeaveTaken(scope: ReportScope): Promise<LeaveTaken[]> {
  const { db, caller, from, to, branchId } = scope;
  const orgId = caller.organisation.id;
  const span = { startDate: from, endDate: to };
  const requests = approvedLeave(scope, scope).where(ofOwnPeople(scope, 'leaveRequests'));
  if (!branchId && overseesAll(caller)) return readDaysUsed(db, orgId, requests, [span]);

  const isReported = await readReportedPlaces(scope);
  const reported = new Set<string>();
  const onlyWithin = new Map<string, DateSpan[]>();
  for (const [memberId, history] of await readHomeHistories(db, orgId, from)) {
    const stays = splitByHome(history, span);
    const here = stays.filter((stay) => isReported(memberId, stay.branchId));
    if (here.length > 0) reported.add(memberId);
    if (here.length > 0 && here.length < stays.length) onlyWithin.set(memberId, here);
  }
  const rows = await readDaysUsed(db, orgId, requests, [span], onlyWithin);
  return rows.filter(({ memberId }) => reported.has(memberId));
}

function byType(taken: LeaveTaken[]): LeaveReport['byType'] {
  const totals = {} as LeaveReport['byType'];
  for (const type of leaveTypes) totals[type] = 0;
  for (const { type, days } of taken) totals[type] += days;
  return totals;
}

async function readLeaveFigures(scope: ReportScope, people: People): Promise<LeaveReport> {
  const taken = (await readLeaveTaken(scope)).filter(({ days }) => days > 0);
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
