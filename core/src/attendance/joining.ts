import { HOUR_MS, MINUTE_MS } from '../days.ts';
import { msBetween, type Instant } from '../zone.ts';
import { fixAt, flagsOfFix } from './geofence.ts';
import { checkInMarks, inReading } from './punches.ts';
import { CLOCK_TOLERANCE_MS, timeOfPunch } from './punchTime.ts';
import type { Punch, PunchBranch, StoredRecord } from './schemas.ts';
import { joinWarnings, raisesDoubt, staleBefore, withFlags } from './standing.ts';

// A check-in that syncs late may be for a shift that already has a record: one that a manager began for the person,
// or one from their other device. It then joins that record and makes no second one.

/** Two check-ins this close are for one shift. */
export const SAME_RECORD_MS = 4 * HOUR_MS;
/** A manager's time is a guess. The person's own may differ by this much before somebody has to look. */
const GUESS_MS = 15 * MINUTE_MS;

const wasTyped = ({ inLat }: StoredRecord): boolean => inLat === null;

/** Whether, as far as this record knows, the person was checked in at `at` and has yet to check out. */
export function awaitsCheckOut({ inAt, outAt, voided }: StoredRecord, at: Instant): boolean {
  return !voided && !outAt && inAt <= at && inAt >= staleBefore(at);
}

function takesCheckIn(record: StoredRecord, at: Instant, now: Instant): boolean {
  const { inAt, outAt, outLat, voided, status } = record;
  // A check-in that was refused as a second one may have been on its way while the first was made.
  const leadMs = wasTyped(record) ? SAME_RECORD_MS : CLOCK_TOLERANCE_MS;
  if (voided || msBetween(at, inAt) > leadMs) return false;
  // A whole shift that a manager typed is a second account of the day, for them to compare with the person's own.
  if (outAt) return at < outAt && !(wasTyped(record) && outLat === null);
  // One that was closed before its 16 hours were up told the person to check in again.
  return inAt < staleBefore(now) ? msBetween(inAt, at) <= SAME_RECORD_MS : status === 'open';
}

/** Which of the person's records a check-in made at `at` belongs to, if any. */
export function findJoined<Row extends StoredRecord>(
  records: readonly Row[],
  at: Instant,
  now: Instant,
): Row | undefined {
  const gap = ({ inAt }: Row): number => Math.abs(msBetween(inAt, at));
  return records.filter((record) => takesCheckIn(record, at, now)).sort((a, b) => gap(a) - gap(b))[0];
}

/** The record keeps its time. One that a manager began gains the reading, measured against `branch`, its branch. */
export function joinCheckIn<Row extends StoredRecord>(
  record: Row,
  branch: PunchBranch | undefined,
  punch: Punch,
  now: Instant,
): Row {
  const time = timeOfPunch(punch, now);
  const isFirstReading = wasTyped(record);
  const differs = Math.abs(msBetween(record.inAt, time.at)) > (isFirstReading ? GUESS_MS : SAME_RECORD_MS);
  const { flags, warnings } = isFirstReading
    ? checkInMarks(branch, punch, time)
    : { flags: [], warnings: [] };
  const earned = { flags, warnings: joinWarnings(warnings, differs ? ['overlap'] : []) };
  return {
    ...record,
    ...(isFirstReading && inReading(branch, punch, time)),
    flags: withFlags([...record.flags, ...earned.flags], {}),
    warnings: joinWarnings(record.warnings, earned.warnings),
    needsReview: record.needsReview || raisesDoubt(earned),
  };
}

/** A check-out that cannot end the record shows that the check-in which joined it began a shift of its own. */
export function isOtherRecord({ inAt }: StoredRecord, outAt: Instant): boolean {
  return outAt < inAt || inAt < staleBefore(outAt);
}

/** Gives back the reading that a record had from such a check-in. Whether it is to review stays as it is. */
export function withoutReading<Row extends StoredRecord>(record: Row, branch: PunchBranch | undefined): Row {
  const blank = { inLat: null, inLng: null, inAccuracyM: null, inDistanceM: null, inPhoneAt: null };
  const flags = withFlags(record.flags, { outside: false, low_accuracy: false });
  const outFix = fixAt(record, 'out');
  return {
    ...record,
    ...blank,
    inKioskId: null,
    flags: withFlags([...flags, ...(outFix ? flagsOfFix(branch, outFix) : [])], {}),
  };
}
