import { decimalHours } from '@gig/core/hours';
import type { TimeReport } from '@gig/core/reports/schemas';
import { sql } from 'kysely';
import type { Cell } from '../../platform/csv.ts';
import { figureRows, TOTAL, type Figures } from '../../platform/figureRows.ts';
import type { People, ReportScope, ReportSection } from '../../platform/module.ts';
import { byMemberId, inRange, madeInScope, sumOf } from '../people/index.ts';
import { notRunning } from './queries.ts';

// Statuses are written out rather than bound, as a partial index serves only a query that repeats its condition.

async function readTimeFigures(scope: ReportScope, people: People): Promise<TimeReport> {
  const { db, caller } = scope;
  const everybody = db.selectFrom('members').select('id').where('orgId', '=', caller.organisation.id);
  // Person by person, which is the order of the indexes, so nothing is sorted.
  const entries = db
    .selectFrom('timeEntries')
    .select('memberId')
    .where('memberId', 'in', everybody)
    .where(inRange(scope))
    .where(madeInScope(scope, 'timeEntries'))
    .groupBy('memberId');
  const approved = await entries
    .select(sql<number>`sum(minutes)`.as('minutes'))
    .where(sql<boolean>`status = 'approved'`)
    .execute();
  const unapproved = await entries
    .select([
      sql<number>`coalesce(sum(minutes) filter (where status != 'rejected'), 0)`.as('minutes'),
      sql<number>`count(distinct "weekStart") filter (where status != 'submitted')`.as('unsubmitted'),
      sql<number>`count(distinct "weekStart") filter (where status = 'submitted')`.as('submitted'),
    ])
    .where(sql<boolean>`status != 'approved'`)
    .where(notRunning)
    .execute();

  const [approvedOf, unapprovedOf] = [byMemberId(approved), byMemberId(unapproved)];
  const byMember = people
    .filter(({ memberId }) => approvedOf.has(memberId) || unapprovedOf.has(memberId))
    .map(({ memberId, displayName }) => {
      const approvedMinutes = sumOf(approvedOf.get(memberId), 'minutes');
      const rest = unapprovedOf.get(memberId);
      return {
        memberId,
        displayName,
        minutes: approvedMinutes + sumOf(rest, 'minutes'),
        approvedMinutes,
        unsubmittedWeeks: sumOf(rest, 'unsubmitted'),
        unapprovedWeeks: sumOf(rest, 'submitted'),
      };
    });
  return {
    totalMinutes: sumOf(byMember, 'minutes'),
    approvedMinutes: sumOf(byMember, 'approvedMinutes'),
    unsubmittedWeeks: sumOf(byMember, 'unsubmittedWeeks'),
    unapprovedWeeks: sumOf(byMember, 'unapprovedWeeks'),
    byMember,
  };
}

function toRows(time: TimeReport): Cell[][] {
  const counts = (minutes: number, row: TimeReport | TimeReport['byMember'][number]): Figures => ({
    Hours: decimalHours(minutes),
    'Approved hours': decimalHours(row.approvedMinutes),
    'Weeks not submitted': row.unsubmittedWeeks,
    'Weeks to approve': row.unapprovedWeeks,
  });
  return [
    ...figureRows(TOTAL, counts(time.totalMinutes, time)),
    ...time.byMember.flatMap((row) => figureRows([row.memberId, row.displayName], counts(row.minutes, row))),
  ];
}

export const timeReport: ReportSection = { name: 'time', read: readTimeFigures, toRows };
