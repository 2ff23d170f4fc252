import { HOUR_MS, MINUTE_MS, plusDays } from '../days.ts';
import { dayIn, msBetween, scheduledAt, type ClockTime, type Instant } from '../zone.ts';
import type { RecordTimes, StoredRecord } from './schemas.ts';
import { withFlags } from './standing.ts';

type Arrival = Pick<StoredRecord, 'inAt' | 'timeZone' | 'shiftStart' | 'lateGraceMin'>;

/** Under half of the shortest day. */
const SURELY_NEAREST_MS = 10 * HOUR_MS;

function nearestStart(at: Instant, shiftStart: ClockTime, zone: string): Instant {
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

/** `others` are the person's other records that are not void. More of them can only turn a yes into a no. */
export function isLate(
  { inAt, timeZone, shiftStart, lateGraceMin }: Arrival,
  others: readonly RecordTimes[],
): boolean {
  if (!shiftStart) return false;
  const start = nearestStart(inAt, shiftStart, timeZone);
  if (msBetween(start, inAt) <= lateGraceMin * MINUTE_MS) return false;
  const cameForStart = (other: RecordTimes): boolean =>
    other.outAt ? other.outAt >= start : nearestStart(other.inAt, shiftStart, timeZone) === start;
  return !others.some((other) => other.inAt < inAt && cameForStart(other));
}

export function judgeLateness<Row extends StoredRecord>(record: Row, others: readonly RecordTimes[]): Row {
  return { ...record, flags: withFlags(record.flags, { late: !record.voided && isLate(record, others) }) };
}
