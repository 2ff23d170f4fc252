import { MINUTE_MS, shiftDay } from '../days.ts';
import { dayIn, msBetween, scheduledAt, type ClockTime, type Instant } from '../zone.ts';
import type { RecordTimes, StoredRecord } from './schemas.ts';
import { withFlags } from './standing.ts';

type Arrival = Pick<StoredRecord, 'inAt' | 'timeZone' | 'shiftStart' | 'lateGraceMin'>;

function nearestStart(at: Instant, shiftStart: ClockTime, zone: string): Instant {
  const day = dayIn(at, zone);
  return [-1, 0, 1]
    .map((days) => scheduledAt(shiftDay(day, days), shiftStart, zone))
    .reduce((best, start) => (Math.abs(msBetween(start, at)) < Math.abs(msBetween(best, at)) ? start : best));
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
