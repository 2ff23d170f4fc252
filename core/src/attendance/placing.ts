import * as z from 'zod';
import { plannedShift } from '../calendar/shifts.ts';
import { DAY_MS, type Day } from '../days.ts';
import { day } from '../fields.ts';
import { dayIn, msBetween, type Instant } from '../zone.ts';
import { nearestStart } from './late.ts';
import type { StoredRecord } from './schemas.ts';
import { COUNTS_AFTER_START_MS, HANDOVER_MS, OPENS_EARLY_MS } from './shiftStates.ts';
import { dueSpan, partOffOn, timeOff } from '../leave/timeOff.ts';

// Which shift a check-in belongs to, and which day it counts for.

/** What is expected of one person over a few days. */
export const rota = z.object({
  shifts: z
    .array(plannedShift.pick({ id: true, branchId: true, day: true, start: true, end: true }))
    .describe('Published, earliest first'),
  scheduledDays: z.array(day).describe('The dates on which only their shifts are expected of them'),
  leave: z.array(timeOff),
});
export type Rota = z.output<typeof rota>;
type RotaShift = Rota['shifts'][number];

export const NO_ROTA: Rota = { shifts: [], scheduledDays: [], leave: [] };

/** The shift whose span, opened early, holds the check-in. Of two, the nearer start, and in a tie the earlier. */
export function shiftAt({ shifts }: Pick<Rota, 'shifts'>, at: Instant): RotaShift | undefined {
  const distance = ({ start }: RotaShift): number => Math.abs(msBetween(start, at));
  return shifts
    .filter(({ start, end }) => at < end && msBetween(at, start) <= OPENS_EARLY_MS)
    .sort((one, other) => distance(one) - distance(other))[0];
}

/** One record may run through shifts that follow each other with no real break. */
function endOfRun({ shifts }: Rota, first: RotaShift, inAt: Instant): Instant {
  const follows = ({ start }: RotaShift, end: Instant): boolean =>
    start >= end && msBetween(end, start) <= HANDOVER_MS && msBetween(inAt, start) < DAY_MS;
  return shifts.reduce((end, next) => (follows(next, end) ? next.end : end), first.end);
}

/** With no schedule, a check-in near the branch's start counts for that start's date. */
function dayByBranch({ inAt, shiftStart, timeZone }: StoredRecord): Day {
  if (!shiftStart) return dayIn(inAt, timeZone);
  const start = nearestStart(inAt, shiftStart, timeZone);
  const afterMs = msBetween(start, inAt);
  return dayIn(afterMs >= -OPENS_EARLY_MS && afterMs <= COUNTS_AFTER_START_MS ? start : inAt, timeZone);
}

/** Sets the record against what was expected of its person. Lateness depends on other records, and is judged after. */
export function placeRecord<Row extends StoredRecord>(record: Row, expected: Rota): Row {
  const { inAt, timeZone } = record;
  const shift = shiftAt(expected, inAt);
  if (shift) {
    const off = partOffOn(expected.leave, shift.day);
    return {
      ...record,
      day: shift.day,
      shiftId: shift.id,
      dueAt: dueSpan(shift, off).dueAt,
      dueUntil: endOfRun(expected, shift, inAt),
      unscheduled: false,
      excused: off === 'whole',
    };
  }
  const date = dayByBranch(record);
  const unscheduled = expected.scheduledDays.includes(date);
  const off = partOffOn(expected.leave, date);
  return {
    ...record,
    day: unscheduled ? dayIn(inAt, timeZone) : date,
    shiftId: null,
    dueAt: null,
    dueUntil: null,
    unscheduled,
    // With no end known, there is no middle to be back by.
    excused: !unscheduled && !!off && off !== 'second',
  };
}

/** For a stored record whose times stand, after a change to the schedule or to leave. */
export function placeAgain<Row extends StoredRecord>(stored: Row, expected: Rota, now: Instant): Row {
  const placed = placeRecord(stored, expected);
  const isSameShift = placed.shiftId === stored.shiftId;
  if (!placed.dueAt || !placed.dueUntil) return isSameShift ? { ...placed, day: stored.day } : placed;

  // Cover is often given to somebody who has just arrived. They could not have come by a start that they did not have.
  const isNews = !isSameShift || placed.dueAt !== stored.dueAt;
  const wasLateForIt = isSameShift && stored.flags.includes('late');
  const isCover = isNews ? now < placed.dueUntil && !wasLateForIt : stored.excused;
  return { ...placed, excused: placed.excused || (isCover && placed.inAt > placed.dueAt) };
}
