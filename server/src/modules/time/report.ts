import { decimalHours } from '@gig/core/hours';
import { inNameOrder } from '@gig/core/names';
import type { TimeReport } from '@gig/core/reports/schemas';
import { sql } from 'kysely';
import type { Cell } from '../../platform/csv.ts';
import { figureRows, NO_BRANCH_NAME, TOTAL, type Figures } from '../../platform/figureRows.ts';
import type { People, ReportScope, ReportSection } from '../../platform/module.ts';
import { byMemberId, countedBranch, inRange, madeInScope, sumOf } from '../people/index.ts';
import { notRunning } from './queries.ts';

// Statuses are written out rather than bound, as a partial index serves only a query that repeats its condition.

type MinutesAt = { place: string | null; minutes: number }[];

async function splitByBranch(
  { db, caller }: ReportScope,
  approved: MinutesAt,
  waiting: MinutesAt,
): Promise<TimeReport['byBranch']> {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('orgId', '=', caller.organisation.id)
    .orderBy('id')
    .execute();
  const approvedAt = Map.groupBy(approved, ({ place }) => place);
  const waitingAt = Map.groupBy(waiting, ({ place }) => place);
  return [...inNameOrder(branches, ({ name }) => name), { id: null, name: null }]
    .map(({ id, name }) => {
      const approvedMinutes = sumOf(approvedAt.get(id), 'minutes');
      return {
        branchId: id,
        name,
        minutes: approvedMinutes + sumOf(waitingAt.get(id), 'minutes'),
        approvedMinutes,
      };
    })
    .filter(({ minutes }) => minutes > 0);
}

async function readTimeFigures(scope: ReportScope, people: People): Promise<TimeReport> {
  const { db, caller } = scope;
  const everybody = db.selectFrom('members').select('id').where('orgId', '=', caller.organisation.id);
  // Person by person, which is the order of the indexes.
  const entries = db
    .selectFrom('timeEntries')
    .select('memberId')
    .where('memberId', 'in', everybody)
    .where(inRange(scope))
    .where(madeInScope(scope, 'timeEntries'))
    .groupBy('memberId');
  const atBranches = entries
    .select([countedBranch('timeEntries').as('place'), sql<number>`sum(minutes)`.as('minutes')])
    .groupBy('place');
  const approved = await atBranches.where(sql<boolean>`status = 'approved'`).execute();
  const waiting = atBranches.where(sql<boolean>`status != 'approved' and status != 'rejected'`);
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
    byBranch: caller.organisation.modules.branches
      ? await splitByBranch(scope, approved, await waiting.execute())
      : [],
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
    // Named apart, so that adding up the people's hours does not count them twice.
    ...time.byBranch.flatMap(({ branchId, name, minutes, approvedMinutes }) =>
      figureRows([branchId, name ?? NO_BRANCH_NAME], {
        'Branch hours': decimalHours(minutes),
        'Branch approved hours': decimalHours(approvedMinutes),
      }),
    ),
  ];
}

export const timeReport: ReportSection = { name: 'time', read: readTimeFigures, toRows };
