import type { Membership } from '../accounts/schemas.ts';
import { zoneOf } from '../branches/zone.ts';
import { dayIn, type Instant } from '../zone.ts';
import { endBreak } from './breaks.ts';
import { chooseBranch, distanceM, flagsOfFix } from './geofence.ts';
import { judgeLength } from './longShift.ts';
import { NO_ROTA, placeRecord, shiftAt, type Rota } from './placing.ts';
import { timeOfCheckOut, timeOfPunch, type PunchTime } from './punchTime.ts';
import type { AttendanceRecord, Punch, PunchBranch, StoredRecord, Warning } from './schemas.ts';
import {
  closeUnfinished,
  joinWarnings,
  raisesDoubt,
  staleBefore,
  withFlags,
  type Marks,
} from './standing.ts';

/** An open record with no readings, flags or warnings. */
export function blankRecord(
  id: string,
  { member, organisation }: Membership,
  branch: PunchBranch | undefined,
  inAt: Instant,
): AttendanceRecord {
  const timeZone = zoneOf(branch, organisation);
  return {
    id,
    orgId: organisation.id,
    memberId: member.id,
    displayName: member.displayName,
    branchId: branch?.id ?? null,
    branchName: branch?.name ?? null,
    day: dayIn(inAt, timeZone),
    timeZone,
    shiftId: null,
    dueAt: null,
    dueUntil: null,
    unscheduled: false,
    excused: false,
    shiftStart: branch?.shiftStart ?? null,
    lateGraceMin: organisation.lateGraceMin,
    inAt,
    inLat: null,
    inLng: null,
    inAccuracyM: null,
    inDistanceM: null,
    inPhoneAt: null,
    inKioskId: null,
    outAt: null,
    outLat: null,
    outLng: null,
    outAccuracyM: null,
    outDistanceM: null,
    outPhoneAt: null,
    outKioskId: null,
    breaks: [],
    flags: [],
    warnings: [],
    needsReview: false,
    voided: false,
    editReason: null,
    status: 'open',
  };
}

const mockWarning = ({ mocked }: Punch): Warning[] => (mocked ? ['mock_location'] : []);

export function checkInMarks(branch: PunchBranch | undefined, punch: Punch, time: PunchTime): Marks {
  return { flags: flagsOfFix(branch, punch), warnings: joinWarnings(time.warnings, mockWarning(punch)) };
}

type InReading = Pick<StoredRecord, `in${'Lat' | 'Lng' | 'AccuracyM' | 'DistanceM' | 'PhoneAt' | 'KioskId'}`>;

export function inReading(branch: PunchBranch | undefined, punch: Punch, time: PunchTime): InReading {
  return {
    inLat: punch.lat,
    inLng: punch.lng,
    inAccuracyM: punch.accuracyM ?? null,
    inDistanceM: branch ? distanceM(branch, punch) : null,
    inPhoneAt: time.phoneAt,
    inKioskId: punch.kiosk?.id ?? null,
  };
}

/** The record that a check-in makes. Lateness and overlap depend on other records, and are judged after. */
export function checkInRecord(
  id: string,
  membership: Membership,
  branches: readonly PunchBranch[],
  punch: Punch,
  now: Instant,
  rota: Rota = NO_ROTA,
): AttendanceRecord {
  const time = timeOfPunch(punch, now);
  const branch = punch.kiosk
    ? branches.find((each) => each.id === punch.kiosk?.branchId)
    : chooseBranch(branches, membership.member.branchIds, punch, shiftAt(rota, time.at)?.branchId);
  const marks = checkInMarks(branch, punch, time);
  return {
    ...placeRecord(blankRecord(id, membership, branch, time.at), rota),
    ...inReading(branch, punch, time),
    ...marks,
    needsReview: raisesDoubt(marks),
  };
}

export function withOverlap<Row extends StoredRecord>(record: Row): Row {
  return { ...record, warnings: joinWarnings(record.warnings, ['overlap']), needsReview: true };
}

/** A check-in that synced late and met another record. It is closed, and still takes its check-out. */
export function asOverlapping<Row extends StoredRecord>(record: Row): Row {
  return withOverlap(closeUnfinished(record));
}

/** If not, the check-out is kept in the history for a manager, whose word on either time stands. */
export function takesCheckOut(record: StoredRecord, punch: Punch, now: Instant): boolean {
  const { at } = timeOfCheckOut(record, punch, now);
  if (record.outAt || record.voided || record.inAt < staleBefore(at)) return false;
  return at >= record.inAt || !record.flags.includes('edited');
}

/** `branch` is the record's branch. */
export function checkOutRecord<Row extends StoredRecord>(
  record: Row,
  branch: PunchBranch | undefined,
  punch: Punch,
  now: Instant,
): Row {
  const time = timeOfCheckOut(record, punch, now);
  // Only a clock that was set back can put the check-out first. The record then ends where it began.
  const isBackwards = time.at < record.inAt;
  const earned = {
    flags: flagsOfFix(branch, punch),
    warnings: joinWarnings(time.warnings, mockWarning(punch), isBackwards ? ['clock_skew'] : []),
  };
  const kept = { flags: withFlags(record.flags, { no_checkout: false }), warnings: record.warnings };
  // The only doubt that a check-out answers is the lack of one.
  const isSettled = record.flags.includes('no_checkout') && !raisesDoubt(kept);
  return judgeLength({
    ...record,
    status: 'closed',
    flags: withFlags([...kept.flags, ...earned.flags], {}),
    warnings: joinWarnings(kept.warnings, earned.warnings),
    needsReview: raisesDoubt(earned) || (record.needsReview && !isSettled),
    outAt: isBackwards ? record.inAt : time.at,
    breaks: endBreak(record, time.at),
    outLat: punch.lat,
    outLng: punch.lng,
    outAccuracyM: punch.accuracyM ?? null,
    outDistanceM: branch ? distanceM(branch, punch) : null,
    outPhoneAt: isBackwards ? punch.at : time.phoneAt,
    outKioskId: punch.kiosk?.id ?? null,
  });
}
