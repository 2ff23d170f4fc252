import { MINUTE_MS, plusDays } from '@gig/core/days';
import { plannedMinutes } from '@gig/core/calendar/shifts';
import { weekOf } from '@gig/core/orgs/weeks';
import { MAX_WARNINGS_ON_HOME, type OvertimeWarning, type PayHome } from '@gig/core/pay/home';
import { findNearOvertime } from '@gig/core/pay/nearOvertime';
import { firstDayBearingOn, judgeMinutes, rulesFrom, totalMinutes } from '@gig/core/pay/overtime';
import { hasRole } from '@gig/core/permissions';
import { staleBefore } from '@gig/core/attendance/standing';
import { dayIn, msBetween, type Instant } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import { listShifts } from '../calendar/index.ts';
import { readTimeOff } from '../leave/index.ts';
import { byMemberId, sumOf, visiblePerson } from '../people/index.ts';
import { todayOf } from './closings.ts';
import { readHours, type Piece } from './hours.ts';
import type { DayRange } from '@gig/core/fields';

const PEOPLE_PER_READ = 1_500;

function hasThreshold({ caller }: Reading): boolean {
  return Object.values(caller.organisation.pay.overtime).some((minutes) => minutes !== null);
}

function minutesBetween(from: Instant, to: Instant): number {
  return Math.max(0, Math.floor(msBetween(from, to) / MINUTE_MS));
}

/** The active people whom the caller oversees, each with when their open record or running timer began. */
async function listOnDuty({
  db,
  caller,
  now,
}: Reading): Promise<{ memberId: string; displayName: string; since: Instant | undefined }[]> {
  const people = await db
    .selectFrom('members')
    .select(['id as memberId', 'displayName'])
    .select([
      sql<Instant | null>`(select "inAt" from attendance where "memberId" = members.id and attendance.status = 'open')`.as(
        'inAt',
      ),
      sql<Instant | null>`(select start from "timeEntries" where "memberId" = members.id and "end" is null)`.as(
        'timerStart',
      ),
    ])
    .where('orgId', '=', caller.organisation.id)
    .where(sql<SqlBool>`status = 'active'`)
    .where(visiblePerson(caller, 'members.id'))
    .execute();
  const stale = staleBefore(now);
  return people.map(({ inAt, timerStart, ...person }) => ({
    ...person,
    since: [inAt, timerStart]
      .filter((at) => at !== null)
      .filter((at) => at >= stale)
      .sort()[0],
  }));
}

/** What is left of each person's published shifts in the week, but for days of leave. */
async function readPlanned(reading: Reading, week: DayRange): Promise<Map<string, { minutes: number }[]>> {
  const { db, caller, now } = reading;
  if (!caller.organisation.modules.attendance) return new Map();
  const range = { from: plusDays(todayOf(reading), -1), to: week.to };
  const timeOff = await readTimeOff(reading, range);
  const shifts = await listShifts(db, caller.organisation.id, range);
  return byMemberId(
    shifts.flatMap((shift) => {
      const { memberId, day, end } = shift;
      if (!memberId || timeOff(memberId, day) === 'whole') return [];
      return { memberId, minutes: Math.min(plannedMinutes(shift), minutesBetween(now, end)) };
    }),
  );
}

/** Nearest first. */
export async function listNearOvertime(reading: Reading): Promise<OvertimeWarning[]> {
  if (!hasThreshold(reading)) return [];
  const { db, caller, now } = reading;
  const { organisation } = caller;
  const { overtime } = organisation.pay;
  const week = weekOf(organisation, todayOf(reading));
  const range = { from: firstDayBearingOn(organisation, week.from), to: week.to };
  // With no weekly threshold, the regular minutes are those that count towards one.
  const rulesOn = rulesFrom(organisation, () => ({ ...overtime, weeklyMin: null }));
  const planned = await readPlanned(reading, week);
  const everybody = await listOnDuty(reading);

  const warnings: OvertimeWarning[] = [];
  while (everybody.length > 0) {
    const people = everybody.splice(0, PEOPLE_PER_READ);
    const windows = people.map(({ memberId }) => ({ memberId, ...range }));
    const piecesOf = byMemberId([
      ...(await readHours(db, 'approved', windows)),
      ...(await readHours(db, 'waiting', windows)),
    ]);
    for (const { memberId, displayName, since } of people) {
      const logged = piecesOf.get(memberId) ?? [];
      const running: Piece | undefined =
        since === undefined
          ? undefined
          : {
              memberId,
              groupId: '',
              branchId: null,
              day: dayIn(since, organisation.timeZone),
              start: since,
              minutes: minutesBetween(since, now),
            };
      // The time on the clock stands for whatever was logged during it.
      const judged = judgeMinutes(
        running ? [...logged.filter(({ start }) => start < running.start), running] : logged,
        rulesOn,
      );
      const ofDay = judged.filter(({ workingDay }) => workingDay === running?.day);
      const near = findNearOvertime(overtime, {
        weekMinutes: sumOf(
          judged.filter(({ piece }) => piece.day >= week.from),
          'regularMinutes',
        ),
        dayMinutes: running ? ofDay.reduce((sum, part) => sum + totalMinutes(part), 0) : null,
        plannedMinutes: sumOf(planned.get(memberId), 'minutes'),
      });
      if (near) warnings.push({ memberId, displayName, ...near });
    }
  }
  const leftOf = ({ limitMinutes, workedMinutes }: OvertimeWarning): number => limitMinutes - workedMinutes;
  return warnings.sort((a, b) => leftOf(a) - leftOf(b) || (a.memberId < b.memberId ? -1 : 1));
}

export async function readPayHome(reading: Reading): Promise<PayHome | undefined> {
  if (!hasRole(reading.caller, 'manager') || !hasThreshold(reading)) return undefined;
  const warnings = await listNearOvertime(reading);
  return { nearOvertimeCount: warnings.length, nearOvertime: warnings.slice(0, MAX_WARNINGS_ON_HOME) };
}
