import { minutesOfBreaks } from '@gig/core/attendance/breaks';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { plusDays } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { minutesOf, wholeMinute } from '@gig/core/minutes';
import { findCoverage, toPosts, type PostCoverage, type Stay } from '@gig/core/statements/coverage';
import { MAX_STATEMENT_LINES } from '@gig/core/statements/schemas';
import { stretchOf } from '@gig/core/time/punched';
import { dayIn } from '@gig/core/zone';
import { fromRow, stillOpen, withNames } from '../attendance/index.ts';
import { gatherShifts, listMaybeDueAt, readDueDays } from '../calendar/index.ts';
import { inRange, madeForBranch, madeInScope, splitRange } from '../people/index.ts';
import { requireFew, type StatementScope } from './scope.ts';

const DAYS_PER_QUERY = 31;

export interface AttendancePart {
  coverage: PostCoverage[];
  visits: AttendanceRecord[];
}

/** As Reports counts the hours worked. A visit with no check-out has none. */
export function minutesOnSite(visit: AttendanceRecord): number {
  return minutesOf(stretchOf(visit)) - minutesOfBreaks(visit);
}

async function listVisits(scope: StatementScope): Promise<AttendanceRecord[]> {
  const rows = await withNames(scope.db.selectFrom('attendance'))
    .where('orgId', '=', scope.caller.organisation.id)
    .where(inRange(scope))
    .where(madeInScope(scope, 'attendance'))
    .where('voided', '=', 0)
    .orderBy('day')
    .orderBy('inAt')
    .orderBy('id')
    .limit(MAX_STATEMENT_LINES + 1)
    .execute();
  requireFew(rows.length);
  return rows.map((row) => fromRow(row, scope.now));
}

/** An Owner's too, whoever asks: a post that they filled must not reach the client as a gap. */
async function listStays({ db, caller, branchId, now }: StatementScope, range: DayRange): Promise<Stay[]> {
  const rows = await db
    .selectFrom('attendance')
    .select(['memberId', 'inAt', 'outAt'])
    .where('orgId', '=', caller.organisation.id)
    .where(inRange(range))
    .where(madeForBranch('attendance', branchId))
    .where('voided', '=', 0)
    .where((eb) => eb('outAt', 'is not', null).or(stillOpen(now)))
    .execute();
  return rows.map(({ memberId, inAt, outAt }) => ({ memberId, ...stretchOf({ inAt, outAt: outAt ?? now }) }));
}

async function listPlanned(scope: StatementScope, whole: DayRange): Promise<PlannedShift[]> {
  const { db, caller, branchId } = scope;
  const orgId = caller.organisation.id;
  const planned: PlannedShift[] = [];
  for (const range of splitRange(whole, DAYS_PER_QUERY)) {
    const memberIds = [...new Set(await listMaybeDueAt(db, orgId, [branchId], range))];
    const due = await readDueDays(scope, range, memberIds);
    const open = (await gatherShifts(db, orgId, { ...range, branchIds: [branchId] })).filter(
      ({ memberId }) => !memberId,
    );
    const given = (await gatherShifts(db, orgId, { ...range, memberIds })).filter(
      ({ memberId, branchId: at, day }) =>
        !!memberId && due.isDueOn(memberId, day) && (at ?? due.homeOn(memberId, day)) === branchId,
    );
    requireFew(planned.length + open.length + given.length);
    planned.push(...open, ...given);
  }
  return planned;
}

export async function readAttendancePart(scope: StatementScope): Promise<AttendancePart> {
  const { from, to, now, zone } = scope;
  const visits = await listVisits(scope);
  const today = dayIn(now, zone);
  // A night reaches into the dates on either side, and whoever works it can fill one post only.
  const around = { from: plusDays(from, -1), to: plusDays(to < today ? to : today, 1) };
  const posts = toPosts(await listPlanned(scope, around));
  const stays = posts.length > 0 ? await listStays(scope, around) : [];
  const coverage = findCoverage(posts, stays, wholeMinute(now));
  return { visits, coverage: coverage.filter(({ post }) => from <= post.day && post.day <= to) };
}
