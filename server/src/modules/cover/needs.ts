import type { PlannedShift } from '@gig/core/calendar/shifts';
import { gapIn } from '@gig/core/cover/posts';
import { MAX_NEEDS, type CoverNeed, type NeedQuery } from '@gig/core/cover/schemas';
import { plusDays } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { compareText } from '@gig/core/names';
import type { Reading } from '../../platform/http/context.ts';
import { withStates } from '../attendance/index.ts';
import { listShifts } from '../calendar/index.ts';
import { approvedLeave } from '../leave/index.ts';
import { readVisibleMember } from '../people/index.ts';
import { placeOf, readNames, readPlaces, type Places } from './places.ts';
import { listOpenOrStandIn, momentOf, readSight } from './posts.ts';

const LEAVE_DAYS_AHEAD = 92;

export const soonestFirst = (one: CoverNeed, other: CoverNeed): number =>
  compareText(one.start, other.start) || compareText(one.branchName ?? '', other.branchName ?? '');

/** Those of these shifts that need cover. `standIns` holds any shift that covers one of them. */
export async function needsAmong(
  reading: Reading,
  places: Places,
  shifts: readonly PlannedShift[],
  standIns: readonly PlannedShift[],
): Promise<CoverNeed[]> {
  const coversOf = Map.groupBy(standIns, ({ coversId }) => coversId);
  const lacking = (
    await withStates(
      reading,
      shifts.filter(({ end }) => end > reading.now),
    )
  ).flatMap((shift) => {
    const gap = gapIn(shift, coversOf.get(shift.id) ?? [], momentOf(reading));
    return gap ? { shift, gap } : [];
  });
  const names = await readNames(
    reading.db,
    lacking.map(({ shift }) => shift.memberId),
  );
  return lacking.map(({ shift, gap }) => ({
    ...placeOf(shift),
    ...gap,
    branchName: places.nameOf(shift.branchId),
    shiftId: shift.id,
    templateId: shift.templateId,
    name: names.get(shift.memberId) ?? null,
    people: 1,
  }));
}

/** The published shifts on dates that their people have approved leave for. */
export async function listShiftsOnLeave(
  reading: Reading,
  range: DayRange,
  memberId?: string,
): Promise<PlannedShift[]> {
  const { id: orgId, modules } = reading.caller.organisation;
  if (!modules.leave) return [];
  const approved = approvedLeave(reading, range).select(['memberId', 'startDate', 'endDate']);
  const leave = await (memberId ? approved.where('memberId', '=', memberId) : approved).execute();
  const leaveOf = Map.groupBy(leave, (request): string | null => request.memberId);
  const memberIds = [...new Set(leave.map((request) => request.memberId))];
  return (await listShifts(reading.db, orgId, { ...range, memberIds })).filter(({ memberId, day }) =>
    leaveOf.get(memberId)?.some(({ startDate, endDate }) => startDate <= day && day <= endDate),
  );
}

export async function listLeaveNeeds(reading: Reading, query: NeedQuery): Promise<{ items: CoverNeed[] }> {
  const person = await readVisibleMember(reading, query.memberId);
  const places = await readPlaces(reading);
  const most = places.daysAround(LEAVE_DAYS_AHEAD);
  const range = {
    from: query.from > most.from ? query.from : most.from,
    to: query.to < most.to ? query.to : most.to,
  };
  if (range.from > range.to) return { items: [] };
  const shifts = (await listShiftsOnLeave(reading, range, person.id)).filter(await readSight(reading));
  const standIns = await listOpenOrStandIn(reading, { ...range, to: plusDays(range.to, 1) });
  const needs = await needsAmong(reading, places, shifts, standIns);
  return { items: needs.filter(({ cause }) => cause === 'on_leave').slice(0, MAX_NEEDS) };
}
