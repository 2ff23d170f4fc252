import { decimalHours } from '@gig/core/hours';
import { inNameOrder } from '@gig/core/names';
import { rateOf } from '@gig/core/reports/rates';
import type { AttendanceReport } from '@gig/core/reports/schemas';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Cell } from '../../../platform/csv.ts';
import { unindexed } from '../../../platform/db/planning.ts';
import { figureRows, NO_BRANCH_NAME, TOTAL, percent, type Figures } from '../../../platform/figureRows.ts';
import type { People, ReportScope, ReportSection } from '../../../platform/module.ts';
import { inRange, madeInScope, sumOf } from '../../people/index.ts';
import { staleOpen } from '../queries.ts';
import { tallyDays } from './days.ts';
import { readExpectation } from './expectation.ts';
import { countInto, memberLists, type MemberLists } from './memberLists.ts';
import { readShiftFigures } from './shifts.ts';

async function countMissingCheckOuts(scope: ReportScope, lists: MemberLists): Promise<Map<string, number>> {
  const { db, caller, now, from, to } = scope;
  // Read apart, so that each has a small partial index to itself.
  const kinds: Expression<SqlBool>[] = [
    sql`"outAt" is null and voided = 0 and flags like '%no_checkout%' and ${inRange(scope)}`,
    sql`${staleOpen(now)} and voided = 0 and ${unindexed('day')} between ${from} and ${to}`,
  ];
  const counts = new Map<string, number>();
  for (const kind of kinds) {
    const { missing } = await db
      .selectFrom('attendance')
      .select(lists.column.as('missing'))
      .where('orgId', '=', caller.organisation.id)
      .where(kind)
      .where(madeInScope(scope, 'attendance'))
      .executeTakeFirstOrThrow();
    countInto(counts, lists.idsIn(missing));
  }
  return counts;
}

async function readAttendanceFigures(scope: ReportScope, people: People): Promise<AttendanceReport> {
  const expectation = await readExpectation(scope);
  const lists = memberLists(people.map(({ memberId }) => memberId));
  const { tally, lateOf } = await tallyDays(scope, people, lists, expectation);
  const missingOf = await countMissingCheckOuts(scope, lists);
  const shifts = await readShiftFigures(scope, expectation);
  for (const { memberId, day } of shifts.stayedOn)
    if (tally.isAbsent(memberId, day)) tally.attend(day, [memberId]);
  tally.excuse((memberId, day) => expectation.offOn(memberId, day) === 'whole');
  const [noShowsOf, earlyOf] = [new Map<string, number>(), new Map<string, number>()];
  countInto(noShowsOf, shifts.noShows);
  countInto(earlyOf, shifts.leftEarly);

  const { byPeriod, byWorker } = tally.count();
  const byMember = people
    .map(({ memberId, displayName }) => ({
      memberId,
      displayName,
      attended: byWorker.get(memberId)?.attended ?? 0,
      expected: byWorker.get(memberId)?.expected ?? 0,
      lateArrivals: lateOf.get(memberId) ?? 0,
      missingCheckOuts: missingOf.get(memberId) ?? 0,
      noShows: noShowsOf.get(memberId) ?? 0,
      leftEarly: earlyOf.get(memberId) ?? 0,
    }))
    .filter(
      (row) => row.expected + row.lateArrivals + row.missingCheckOuts + row.noShows + row.leftEarly > 0,
    );
  const places = [...inNameOrder(expectation.branches, ({ name }) => name), { id: null, name: null }];

  const [attended, expected] = [sumOf(byMember, 'attended'), sumOf(byMember, 'expected')];
  return {
    attended,
    expected,
    attendanceRate: rateOf(attended, expected),
    lateArrivals: sumOf(byMember, 'lateArrivals'),
    missingCheckOuts: sumOf(byMember, 'missingCheckOuts'),
    noShows: shifts.noShows.length,
    leftEarly: shifts.leftEarly.length,
    byPeriod,
    byMember,
    byBranch: places.flatMap(({ id, name }) => {
      const figures = shifts.byBranch.get(id);
      return figures ? { branchId: id, name, ...figures } : [];
    }),
  };
}

function toRows(attendance: AttendanceReport): Cell[][] {
  const { byBranch } = attendance;
  const ofShifts = (row: Pick<AttendanceReport, 'noShows' | 'leftEarly'>): Figures =>
    byBranch.length > 0 ? { 'No-shows': row.noShows, 'Left early': row.leftEarly } : {};
  const counts = (row: AttendanceReport | AttendanceReport['byMember'][number]): Figures => ({
    'Days attended': row.attended,
    'Days expected': row.expected,
    'Late arrivals': row.lateArrivals,
    'Missing check-outs': row.missingCheckOuts,
    ...ofShifts(row),
  });
  const hours = (rows: AttendanceReport['byBranch']): Figures =>
    rows.length > 0
      ? {
          'Planned hours': decimalHours(sumOf(rows, 'plannedMinutes')),
          'Worked hours': decimalHours(sumOf(rows, 'workedMinutes')),
        }
      : {};
  return [
    ...figureRows(TOTAL, {
      'Attendance rate (%)': percent(attendance.attendanceRate),
      ...counts(attendance),
      ...hours(byBranch),
    }),
    ...byBranch.flatMap((row) =>
      figureRows([row.branchId, row.name ?? NO_BRANCH_NAME], { ...hours([row]), ...ofShifts(row) }),
    ),
    ...attendance.byMember.flatMap((row) => figureRows([row.memberId, row.displayName], counts(row))),
  ];
}

export const attendanceReport: ReportSection = { name: 'attendance', read: readAttendanceFigures, toRows };
