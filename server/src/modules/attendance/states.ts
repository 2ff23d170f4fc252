import { CLOCK_TOLERANCE_MS } from '@gig/core/attendance/punchTime';
import {
  leftEarly,
  OPENS_EARLY_MS,
  outcomeOfDuty,
  outcomeOfShift,
  type Circumstances,
  type DutyOutcome,
  type Presence,
  type ShiftOutcome,
} from '@gig/core/attendance/shiftStates';
import { staleBefore } from '@gig/core/attendance/standing';
import type { Duty } from '@gig/core/calendar/due';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { eachDay, plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import { aroundDays, unindexed } from '../../platform/db/planning.ts';
import type { OrgReading } from '../../platform/http/context.ts';
import { readDue } from '../calendar/index.ts';
import { readTimeOff } from '../leave/index.ts';
import { byMemberId, listRoleChanges } from '../people/index.ts';

// Nothing here checks access, so a timed job can ask too.

export type TimedReading = OrgReading & { now: Instant };

/** For more people, it is quicker to read everybody's records by day. */
const MOST_NAMED = 200;

function firstStartOf(duties: readonly { start: Instant | null }[]): Instant | null {
  let first: Instant | null = null;
  for (const { start } of duties) if (start && (!first || start < first)) first = start;
  return first;
}

/** By member id: the records that could have worked a duty of these dates, earliest first. */
export async function readPresence(
  { db, caller, now }: TimedReading,
  duties: readonly { start: Instant | null }[],
  range: DayRange,
  memberIds?: readonly string[],
): Promise<Map<string, Presence[]>> {
  if (memberIds?.length === 0) return new Map();
  const days = { from: plusDays(range.from, -1), to: plusDays(range.to, 1) };
  const records = db
    .selectFrom('attendance')
    .select(['id', 'memberId', 'branchId', 'day', 'shiftId', 'dueUntil', 'inAt', 'outAt', 'status', 'late'])
    .where('voided', '=', 0)
    // Nearly all records of the date before were over by the time that these duties began.
    .where(
      sql<boolean>`(${unindexed('day')} >= ${range.from} or "outAt" is null or "outAt" > ${firstStartOf(duties)})`,
    );
  const chosen =
    memberIds && memberIds.length <= MOST_NAMED
      ? records
          .where('memberId', 'in', memberIds)
          .where(aroundDays('inAt', days))
          .where(sql<boolean>`${unindexed('day')} between ${days.from} and ${days.to}`)
          .where(unindexed('orgId'), '=', caller.organisation.id)
      : records
          .where('orgId', '=', caller.organisation.id)
          .where('day', '>=', days.from)
          .where('day', '<=', days.to);
  const stale = staleBefore(now);
  const standing = (await chosen.execute())
    .map(({ id, memberId, branchId, day, shiftId, dueUntil, inAt, outAt, status: stored, late }) => {
      const status = inAt < stale ? 'closed' : stored;
      return { id, memberId, branchId, day, shiftId, dueUntil, inAt, outAt, status, late: late === 1 };
    })
    .sort((one, other) => (one.inAt < other.inAt ? -1 : 1));
  return Map.groupBy(standing, ({ memberId }) => memberId);
}

async function readCircumstances(
  reading: TimedReading,
  range: DayRange,
  memberIds: readonly string[] | undefined,
  presence: Map<string, Presence[]>,
): Promise<(memberId: string | null, day: Day) => Circumstances> {
  const { caller, now } = reading;
  const offOn = await readTimeOff(
    reading,
    range,
    memberIds && memberIds.length <= MOST_NAMED ? memberIds : undefined,
  );
  const graceMin = caller.organisation.lateGraceMin;
  return (memberId, day) =>
    memberId
      ? { records: presence.get(memberId) ?? [], off: offOn(memberId, day), now, graceMin }
      : { records: [], off: undefined, now, graceMin };
}

function extentOf(shifts: readonly PlannedShift[]): [DayRange, string[]] {
  const days = [...new Set(shifts.map(({ day }) => day))].sort();
  const memberIds = new Set(shifts.map(({ memberId }) => memberId).filter((id) => id !== null));
  return [{ from: days[0] ?? '', to: days.at(-1) ?? '' }, [...memberIds]];
}

/** Each shift with its state, and the records that worked it. */
export async function withStates<Shift extends PlannedShift>(
  reading: TimedReading,
  shifts: readonly Shift[],
): Promise<(Shift & ShiftOutcome)[]> {
  if (shifts.length === 0) return [];
  const opensBy = plusMs(reading.now, OPENS_EARLY_MS + CLOCK_TOLERANCE_MS);
  const begun = shifts.filter(({ start, published }) => published && start <= opensBy);
  const presence = await readPresence(reading, begun, ...extentOf(begun));
  const circumstancesOf = await readCircumstances(reading, ...extentOf(shifts), presence);
  return shifts.map((shift) => ({
    ...shift,
    ...outcomeOfShift(shift, circumstancesOf(shift.memberId, shift.day)),
  }));
}

export type DutyState = Duty & DutyOutcome & { memberId: string; leftEarly: boolean };

async function readWasWorker(
  { db, caller }: TimedReading,
  from: Day,
  memberIds: readonly string[],
): Promise<(memberId: string, day: Day) => boolean> {
  if (memberIds.length === 0) return () => false;
  const orgId = caller.organisation.id;
  const all = db.selectFrom('members').select(['id', 'role']).where('orgId', '=', orgId);
  const rows = await (memberIds.length <= MOST_NAMED ? all.where('id', 'in', memberIds) : all).execute();
  const roleOf = new Map(rows.map(({ id, role }) => [id, role]));
  const changesOf = byMemberId(await listRoleChanges(db, orgId, from));
  return (memberId, day) =>
    (changesOf.get(memberId)?.find((change) => change.day > day)?.formerRole ?? roleOf.get(memberId)) ===
    'worker';
}

/** Who is due on a few dates, and what has become of it: anybody's shifts, and the work weeks of workers. */
export async function listDutyStates(
  reading: TimedReading,
  range: DayRange,
  memberIds?: readonly string[],
): Promise<DutyState[]> {
  if (memberIds?.length === 0) return [];
  const due = await readDue(reading, range, memberIds);
  const all: { memberId: string; duty: Duty }[] = [];
  for (const day of eachDay(range.from, range.to))
    for (const memberId of due.memberIds)
      for (const duty of due.dutiesOn(memberId, day)) all.push({ memberId, duty });
  const unscheduled = new Set(all.filter(({ duty }) => !duty.shiftId).map(({ memberId }) => memberId));
  const wasWorker = await readWasWorker(reading, range.from, [...unscheduled]);
  const held = all.filter(({ memberId, duty }) => duty.shiftId || wasWorker(memberId, duty.day));
  const presence = await readPresence(
    reading,
    held.map(({ duty }) => duty),
    range,
    memberIds,
  );
  const circumstancesOf = await readCircumstances(reading, range, memberIds, presence);
  return held.map(({ memberId, duty }) => {
    const circumstances = circumstancesOf(memberId, duty.day);
    const outcome = outcomeOfDuty(memberId, duty, circumstances);
    // Named one by one, as spreading both takes longer than judging.
    const { day, shiftId, branchId, timeZone, start, end } = duty;
    const { state, dueAt, dueUntil, records } = outcome;
    return {
      day,
      shiftId,
      branchId,
      timeZone,
      start,
      end,
      memberId,
      state,
      dueAt,
      dueUntil,
      records,
      leftEarly: leftEarly(outcome, circumstances),
    };
  });
}
