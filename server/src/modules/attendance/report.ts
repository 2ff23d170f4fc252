import { toWorkCalendar } from '@gig/core/calendar/workSchedule';
import type { LeaveSpan } from '@gig/core/leave/schemas';
import { AttendanceTally } from '@gig/core/reports/attendanceTally';
import { rateOf } from '@gig/core/reports/rates';
import type { AttendanceReport } from '@gig/core/reports/schemas';
import { dayIn } from '@gig/core/zone';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Cell } from '../../platform/csv.ts';
import { unindexed } from '../../platform/db/planning.ts';
import { figureRows, TOTAL, percent, type Figures } from '../../platform/figureRows.ts';
import type { People, ReportScope, ReportSection } from '../../platform/module.ts';
import { listHolidays, listWeeks } from '../calendar/index.ts';
import { approvedLeave } from '../leave/index.ts';
import {
  byMemberId,
  inRange,
  listRoleChanges,
  madeInScope,
  ofOwnPeople,
  splitRange,
  sumOf,
} from '../people/index.ts';
import { memberLists, type MemberLists } from './memberLists.ts';
import { staleOpen } from './queries.ts';

const DAYS_PER_QUERY = 31;

const isFirstOfDay = sql<SqlBool>`coalesce((select earlier.day from attendance as earlier
  where earlier."memberId" = attendance."memberId" and earlier."inAt" < attendance."inAt" and earlier.voided = 0
  order by earlier."inAt" desc limit 1), '') != attendance.day`;

function countInto(counts: Map<string, number>, memberIds: string[]): void {
  for (const memberId of memberIds) counts.set(memberId, (counts.get(memberId) ?? 0) + 1);
}

/** By its dates, not the days that it cost: a day that joined the work week after the approval is no absence. */
async function readWholeDayLeave(scope: ReportScope): Promise<(LeaveSpan & { memberId: string })[]> {
  if (!scope.caller.organisation.modules.leave) return [];
  return approvedLeave(scope, scope)
    .select(['memberId', 'startDate', 'endDate'])
    .where('halfDay', '=', 0)
    .where(ofOwnPeople(scope, 'leaveRequests'))
    .execute();
}

async function startTally(scope: ReportScope, people: People): Promise<AttendanceTally> {
  const { db, caller, now } = scope;
  const { id: orgId, timeZone } = caller.organisation;
  const employmentsOf = byMemberId(
    await db
      .selectFrom('memberSpells')
      .select(['memberId', 'fromDay', 'toDay'])
      .where('orgId', '=', orgId)
      .where(ofOwnPeople(scope, 'memberSpells'))
      .execute(),
  );
  const leaveOf = byMemberId(await readWholeDayLeave(scope));
  const tally = new AttendanceTally(
    scope,
    dayIn(now, timeZone),
    toWorkCalendar({ weeks: await listWeeks(db, orgId, {}), holidays: await listHolidays(db, orgId) }),
  );
  const changesOf = byMemberId(await listRoleChanges(db, orgId, scope.from));
  for (const { memberId, role } of people) {
    tally.expect({
      memberId,
      isWorkerNow: role === 'worker',
      roleChanges: changesOf.get(memberId) ?? [],
      employments: employmentsOf.get(memberId) ?? [],
      onLeave: leaveOf.get(memberId) ?? [],
    });
  }
  return tally;
}

/** Marks who attended on each day. Returns how often each person was late. */
async function readAttended(
  scope: ReportScope,
  lists: MemberLists,
  tally: AttendanceTally,
): Promise<Map<string, number>> {
  const { db, caller, branchId } = scope;
  const madeHere = madeInScope(scope, 'attendance');
  // A day counts at the branch of its first check-in alone, so it is no absence at the person's home branch.
  const counted = branchId ? sql<SqlBool>`(${madeHere} or ${ofOwnPeople(scope, 'attendance')})` : madeHere;
  const list = (condition: Expression<unknown>): RawBuilder<string | null> =>
    sql`${lists.column} filter (where ${condition})`;
  const lateOf = new Map<string, number>();
  for (const range of splitRange(scope, DAYS_PER_QUERY)) {
    const days = await db
      .selectFrom('attendance')
      .select([
        'day',
        (branchId ? list(sql`${madeHere} and ${isFirstOfDay}`) : lists.column).as('attended'),
        (branchId ? list(sql`not ${madeHere}`) : sql<null>`null`).as('elsewhere'),
        list(sql`late = 1 and ${madeHere}`).as('late'),
      ])
      .where('orgId', '=', caller.organisation.id)
      .where(inRange(range))
      .where(counted)
      .where(sql<SqlBool>`voided = 0`)
      .groupBy('day')
      .execute();
    for (const { day, attended, elsewhere, late } of days) {
      tally.attendElsewhere(day, lists.idsIn(elsewhere));
      tally.attend(day, lists.idsIn(attended));
      countInto(lateOf, lists.idsIn(late));
    }
  }
  return lateOf;
}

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
  const tally = await startTally(scope, people);
  const lists = memberLists(people.map(({ memberId }) => memberId));
  const lateOf = await readAttended(scope, lists, tally);
  const missingOf = await countMissingCheckOuts(scope, lists);
  const { byPeriod, byWorker } = tally.count();
  const byMember = people
    .map(({ memberId, displayName }) => ({
      memberId,
      displayName,
      attended: byWorker.get(memberId)?.attended ?? 0,
      expected: byWorker.get(memberId)?.expected ?? 0,
      lateArrivals: lateOf.get(memberId) ?? 0,
      missingCheckOuts: missingOf.get(memberId) ?? 0,
    }))
    .filter((row) => row.expected + row.lateArrivals + row.missingCheckOuts > 0);

  const [attended, expected] = [sumOf(byMember, 'attended'), sumOf(byMember, 'expected')];
  return {
    attended,
    expected,
    attendanceRate: rateOf(attended, expected),
    lateArrivals: sumOf(byMember, 'lateArrivals'),
    missingCheckOuts: sumOf(byMember, 'missingCheckOuts'),
    byPeriod,
    byMember,
  };
}

function toRows(attendance: AttendanceReport): Cell[][] {
  const counts = (row: AttendanceReport | AttendanceReport['byMember'][number]): Figures => ({
    'Days attended': row.attended,
    'Days expected': row.expected,
    'Late arrivals': row.lateArrivals,
    'Missing check-outs': row.missingCheckOuts,
  });
  return [
    ...figureRows(TOTAL, {
      'Attendance rate (%)': percent(attendance.attendanceRate),
      ...counts(attendance),
    }),
    ...attendance.byMember.flatMap((row) => figureRows([row.memberId, row.displayName], counts(row))),
  ];
}

export const attendanceReport: ReportSection = { name: 'attendance', read: readAttendanceFigures, toRows };
