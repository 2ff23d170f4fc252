import { HOUR_MS, MINUTE_MS, plusDays } from '../days.ts';
import { dayIn, msBetween, scheduledAt, type ClockTime, type Instant } from '../zone.ts';
import type { StoredRecord } from './schemas.ts';
import { HANDOVER_MS } from './shiftStates.ts';
import { withFlags } from './standing.ts';

export type OtherRecord = Pick<StoredRecord, 'inAt' | 'outAt' | 'shiftId' | 'dueUntil'>;

/** Under half of the shortest day. */
const SURELY_NEAREST_MS = 10 * HOUR_MS;

export function nearestStart(at: Instant, shiftStart: ClockTime, zone: string): Instant {
  const day = dayIn(at, zone);
  const sameDay = scheduledAt(day, shiftStart, zone);
  const distanceMs = Math.abs(msBetween(sameDay, at));
  if (distanceMs < SURELY_NEAREST_MS) return sameDay;
  const isAhead = sameDay > at;
  const other = scheduledAt(plusDays(day, isAhead ? -1 : 1), shiftStart, zone);
  const gainMs = distanceMs - Math.abs(msBetween(other, at));
  // In a tie, the earlier one.
  return gainMs > 0 || (gainMs === 0 && isAhead) ? other : sameDay;
}

/** The start that a check-in is judged against: its shift's, or with no schedule its branch's. */
function startFor({ inAt, timeZone, shiftStart, dueAt, unscheduled, excused }: StoredRecord): Instant | null {
  if (unscheduled || excused) return null;
  return dueAt ?? (shiftStart && nearestStart(inAt, shiftStart, timeZone));
}

/** Whether an earlier record shows that the person had already come for this start. */
function cameForStart(
  { shiftId, shiftStart, timeZone }: StoredRecord,
  other: OtherRecord,
  start: Instant,
): boolean {
  const { inAt, outAt, dueUntil } = other;
  if (!shiftId)
    return outAt ? outAt >= start : !!shiftStart && nearestStart(inAt, shiftStart, timeZone) === start;
  if (other.shiftId === shiftId) return !outAt || outAt >= start;
  // They stayed on from the shift before.
  return outAt ? msBetween(start, outAt) >= HANDOVER_MS : !!dueUntil && dueUntil > start;
}

/** `others` are the person's other records that are not void. More of them can only turn a yes into a no. */
export function isLate(record: StoredRecord, others: readonly OtherRecord[]): boolean {
  const start = startFor(record);
  if (!start || msBetween(start, record.inAt) <= record.lateGraceMin * MINUTE_MS) return false;
  return !others.some((other) => other.inAt < record.inAt && cameForStart(record, other, start));
}

export function judgeLateness<Row extends StoredRecord>(record: Row, others: readonly OtherRecord[]): Row {
  return { ...record, flags: withFlags(record.flags, { late: !record.voided && isLate(record, others) }) };
}
