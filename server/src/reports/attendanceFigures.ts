import type { Span } from '@gig/core/leave/schemas';
import { AttendanceTally } from '@gig/core/reports/attendanceTally';
import { rateOf } from '@gig/core/reports/rates';
import type { AttendanceReport } from '@gig/core/reports/schemas';
import { dayIn } from '@gig/core/zone';
import { sql } from 'kysely';
import { staleOpen } from '../attendance/queries.ts';
import { readWorkCalendar } from '../leave/workCalendar.ts';
import {
  atBranch,
  byMemberId,
  daysIn,
  ofOwnPeople,
  readOwnAndCovering,
  sumOf,
  type People,
  type ReportScope,
} from './scope.ts';

/** By its dates, not the days that it cost: a day that joined the work week after the approval is no absence. */
async function readWholeDayLeave(scope: ReportScope): Promise<(Span & { memberId: string })[]> {
  const { db, caller, from, to } = scope;
  if (!caller.organisation.modules.leave) return [];
  return db
    .selectFrom('leaveRequests')
    .select(['memberId', 'startDate', 'endDate'])
    .where('orgId', '=', caller.organisation.id)
    .where('status', '=', 'approved')
    .where('halfDay', '=', 0)
    .where('endDate', '>=', from)
    .where('startDate', '<=', to)
    .where(ofOwnPeople(scope))
    .execute();
}

/** A branch's own people count as present wherever they checked in: covering elsewhere is no absence. */
export async function readAttendanceFigures(scope: ReportScope, people: People): Promise<AttendanceReport> {
  const { db, caller, now } = scope;
  const { id: orgId, timeZone } = caller.organisation;
  const records = db.selectFrom('attendance').select('memberId').groupBy('memberId');
  const present = await readOwnAndCovering(scope, (inScope) =>
    records
      .select([
        sql<string>`string_agg(day, ',')`.as('dayList'),
        sql<number>`count(*) filter (where late = 1 and ${atBranch(scope)})`.as('late'),
      ])
      .where(inScope)
      .where(sql<boolean>`voided = 0`)
      .execute(),
  );
  const unfinished = await readOwnAndCovering(scope, (inScope) =>
    records
      .select(
        sql<number>`count(*) filter (where voided = 0 and (flags like '%no_checkout%' or ${staleOpen(now)}))`.as(
          'count',
        ),
      )
      .where(inScope)
      .where(atBranch(scope))
      .where(sql<boolean>`"outAt" is null`)
      .execute(),
  );
  const spells = await db
    .selectFrom('memberSpells')
    .select(['memberId', 'fromDay', 'toDay'])
    .where('orgId', '=', orgId)
    .where(ofOwnPeople(scope))
    .execute();

  const tally = new AttendanceTally(scope, dayIn(now, timeZone), await readWorkCalendar(db, orgId));
  const [presentOf, unfinishedOf] = [byMemberId(present), byMemberId(unfinished)];
  const [spellsOf, leaveOf] = [byMemberId(spells), byMemberId(await readWholeDayLeave(scope))];
  const byMember = people
    .filter(({ memberId }) => spellsOf.has(memberId) || presentOf.has(memberId))
    .map(({ memberId, displayName, role }) => ({
      memberId,
      displayName,
      ...(role === 'worker'
        ? tally.add({
            memberId,
            spells: spellsOf.get(memberId) ?? [],
            onLeave: leaveOf.get(memberId) ?? [],
            attended: daysIn(presentOf.get(memberId)),
          })
        : { attended: 0, expected: 0 }),
      lateArrivals: sumOf(presentOf.get(memberId), 'late'),
      missingCheckOuts: sumOf(unfinishedOf.get(memberId), 'count'),
    }))
    .filter((row) => row.expected + row.lateArrivals + row.missingCheckOuts > 0);

  const [attended, expected] = [sumOf(byMember, 'attended'), sumOf(byMember, 'expected')];
  return {
    attended,
    expected,
    attendanceRate: rateOf(attended, expected),
    lateArrivals: sumOf(byMember, 'lateArrivals'),
    missingCheckOuts: sumOf(byMember, 'missingCheckOuts'),
    byPeriod: tally.periods,
    byMember,
  };
}
