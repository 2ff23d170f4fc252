import { HOUR_MS } from '../days.ts';
import { invalidField } from '../errors.ts';
import { msBetween, type Instant } from '../zone.ts';
import { distanceM, fixAt, flagsOfFix } from './geofence.ts';
import { attendanceMessages } from './messages.ts';
import { CLOCK_TOLERANCE_MS } from './punchTime.ts';
import type { Correction, RecordTimes, PunchBranch, StoredRecord } from './schemas.ts';
import { staleBefore, withFlags } from './standing.ts';

export const MAX_RECORD_MS = 24 * HOUR_MS;

export function checkTimes(
  { inAt, outAt }: RecordTimes,
  changes: Pick<Correction, 'inAt' | 'outAt'>,
  now: Instant,
): void {
  for (const field of ['inAt', 'outAt'] as const) {
    const at = changes[field];
    if (at && msBetween(now, at) > CLOCK_TOLERANCE_MS) throw invalidField(field, attendanceMessages.inFuture);
  }
  if (!outAt) return;
  const blamed = changes.outAt ? 'outAt' : 'inAt';
  if (outAt <= inAt) throw invalidField(blamed, attendanceMessages.outBeforeIn);
  if (msBetween(inAt, outAt) > MAX_RECORD_MS) throw invalidField(blamed, attendanceMessages.tooLong);
}

/**
 * GPS readings are never edited. A record that only its voiding or its age had closed runs again once that is undone,
 * which the server allows only if nothing has taken its place. Its shift, lateness and review are judged after.
 */
export function correctRecord<Row extends StoredRecord>(record: Row, changes: Correction, now: Instant): Row {
  const { inAt = record.inAt, outAt = record.outAt, voided = record.voided, reason } = changes;
  if (changes.inAt || changes.outAt) checkTimes({ inAt, outAt }, changes, now);
  const isUnfinished = !outAt && !voided;
  const mayRun = record.status === 'open' || record.voided || record.inAt < staleBefore(now);
  const runs = isUnfinished && mayRun && inAt >= staleBefore(now);
  return {
    ...record,
    inAt,
    outAt,
    voided,
    editReason: reason,
    status: runs ? 'open' : 'closed',
    flags: withFlags(record.flags, { edited: true, no_checkout: isUnfinished && !runs }),
  };
}

/** Books the record to another branch or to none, and measures its readings against that. */
export function moveRecord<Row extends StoredRecord>(
  record: Row,
  branch: PunchBranch | undefined,
  timeZone: string,
): Row {
  const [inFix, outFix] = [fixAt(record, 'in'), fixAt(record, 'out')];
  const outside = [inFix, outFix].some((fix) => fix && flagsOfFix(branch, fix).includes('outside'));
  return {
    ...record,
    branchId: branch?.id ?? null,
    branchName: branch?.name ?? null,
    timeZone,
    shiftStart: branch?.shiftStart ?? null,
    inDistanceM: branch && inFix ? distanceM(branch, inFix) : null,
    outDistanceM: branch && outFix ? distanceM(branch, outFix) : null,
    flags: withFlags(record.flags, { outside }),
  };
}
