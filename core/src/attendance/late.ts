import { DAY_MS, MINUTE_MS, plusDays } from '../days.ts';
import { dayIn, msBetween, offsetMs, scheduledAt, toInstant, type ClockTime, type Instant } from '../zone.ts';
import type { StoredRecord } from './schemas.ts';
import { HANDOVER_MS } from './shiftStates.ts';
import { lacksStart, withFlags } from './standing.ts';

export type OtherRecord = Pick<StoredRecord, 'inAt' | 'outAt' | 'shiftId' | 'dueUntil'>;

/** In a tie, the earlier one. */
export function nearestStart(at: Instant, shiftStart: ClockTime, zone: string): Instant {
  const atMs = Date.parse(at);
  const offset = offsetMs(atMs, zone);
  // Every check-in asks, and away from a change of the clocks it is plain arithmetic.
  if (offsetMs(atMs - DAY_MS, zone) === offset && offsetMs(atMs + DAY_MS, zone) === offset) {
    const startMs = (Number(shiftStart.slice(0, 2)) * 60 + Number(shiftStart.slice(3))) * MINUTE_MS - offset;
    return toInstant(startMs + Math.ceil((atMs - startMs) / DAY_MS - 0.5) * DAY_MS);
  }
  const distance = (start: Instant): number => Math.abs(msBetween(start, at));
  return [-1, 0, 1]
    .map((days) => scheduledAt(plusDays(dayIn(at, zone), days), shiftStart, zone))
    .reduce((best, start) => (distance(start) < distance(best) ? start : best));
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
  if (lacksStart(record) && record.warnings.includes('no_checkin')) return false;
  const start = startFor(record);
  if (!start || msBetween(start, record.inAt) <= record.lateGraceMin * MINUTE_MS) return false;
  return !others.some((other) => other.inAt < record.inAt && cameForStart(record, other, start));
}

export function judgeLateness<Row extends StoredRecord>(record: Row, others: readonly OtherRecord[]): Row {
  return { ...record, flags: withFlags(record.flags, { late: !record.voided && isLate(record, others) }) };
}
