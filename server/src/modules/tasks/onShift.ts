import { plusDays } from '@gig/core/days';
import { dueSpan } from '@gig/core/leave/timeOff';
import { MAX_ASSIGNEES } from '@gig/core/tasks/schemas';
import type { Series } from '@gig/core/tasks/series';
import { dayIn, type Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { OrgReading } from '../../platform/http/context.ts';
import { listShifts, readDueDays } from '../calendar/index.ts';
import { readTimeOff } from '../leave/index.ts';
import type { Dispatch } from './notify.ts';
import { readZone } from './places.ts';

type PeopleAt = (at: Instant) => string[];

export async function hasSchedule(db: Db, orgId: string): Promise<boolean> {
  for (const table of ['shiftPatterns', 'shifts'] as const) {
    const any = db.selectFrom(table).select('orgId').where('orgId', '=', orgId).limit(1);
    if (await any.executeTakeFirst()) return true;
  }
  return false;
}

/**
 * Who is on shift at each of these times, at one branch or at any. It leaves out those on leave and those for whom
 * somebody stands in. A due time is a deadline, so at a change of shift it is the outgoing people's.
 */
export async function readOnShift(
  reading: OrgReading,
  branchId: string | null,
  times: readonly Instant[],
): Promise<PeopleAt> {
  const { db } = reading;
  const { organisation } = reading.caller;
  const zone = await readZone(db, organisation, branchId);
  const [first, ...later] = times.map((at) => dayIn(at, zone)).sort();
  if (!first) return () => [];
  // With no branch, the shifts may be in any zone.
  const slack = branchId ? 0 : 1;
  const range = { from: plusDays(first, -1 - slack), to: plusDays(later.at(-1) ?? first, slack) };
  const shifts = await listShifts(db, organisation.id, {
    ...range,
    branchIds: branchId ? [branchId] : undefined,
  });
  const standInsOf = Map.groupBy(shifts, ({ memberId, coversId }) => memberId && coversId);
  const held = shifts.flatMap(({ memberId, ...shift }) =>
    memberId && times.some((at) => shift.start <= at && at <= shift.end) ? { ...shift, memberId } : [],
  );
  const memberIds = [...new Set(held.map(({ memberId }) => memberId))];
  if (memberIds.length === 0) return () => [];

  const due = await readDueDays(reading, range, memberIds);
  const timeOff = await readTimeOff(reading, range, memberIds);
  const spans = held.flatMap((shift) => {
    const { memberId, day } = shift;
    const off = timeOff(memberId, day);
    const isDue = due.isDueOn(memberId, day) && off !== 'whole';
    const span = dueSpan(shift, off);
    // Cover for their half day off leaves them the other half.
    const isCovered = standInsOf
      .get(shift.id)
      ?.some(({ start, end }) => start < span.dueUntil && span.dueAt < end);
    return isDue && !isCovered ? { memberId, ...span } : [];
  });
  return (at) => {
    const present = spans.filter(({ dueAt, dueUntil }) => dueAt <= at && at <= dueUntil);
    const inTime = present.filter(({ dueAt }) => dueAt < at);
    return [...new Set((inTime.length > 0 ? inTime : present).map(({ memberId }) => memberId))].sort();
  };
}

/** Whom a series puts on its rounds beside its own assignees. */
export async function readRoundCrews(
  { db, organisation }: Dispatch,
  { toOnShift, branchId, assigneeIds }: Series,
  times: readonly Instant[],
): Promise<PeopleAt> {
  if (!toOnShift || !organisation.modules.attendance) return () => [];
  const site = organisation.modules.branches ? branchId : null;
  const onShiftAt = await readOnShift({ db, caller: { organisation } }, site, times);
  return (at) =>
    onShiftAt(at)
      .filter((id) => !assigneeIds.includes(id))
      .slice(0, MAX_ASSIGNEES - assigneeIds.length);
}
