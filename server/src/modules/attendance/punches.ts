import { randomUUIDv7 } from 'node:crypto';
import { endBreak } from '@gig/core/attendance/breaks';
import {
  awaitsCheckOut,
  findJoined,
  isOtherRecord,
  joinCheckIn,
  withoutReading,
} from '@gig/core/attendance/joining';
import { shiftAt } from '@gig/core/attendance/placing';
import {
  asOverlapping,
  checkInRecord,
  checkOutRecord,
  takesCheckOut,
  withOverlap,
} from '@gig/core/attendance/punches';
import { timeOfCheckOut, timeOfPunch } from '@gig/core/attendance/punchTime';
import type { AttendanceRecord, Break, NewCheckIn, Punch } from '@gig/core/attendance/schemas';
import { attendanceServerMessages } from '@gig/core/attendance/serverMessages';
import { asOf } from '@gig/core/attendance/standing';
import { forbidden, Refusal } from '@gig/core/errors';
import type { Writing } from '../../platform/http/context.ts';
import { followRecordChange, type Modules } from '../../platform/module.ts';
import { settleOpenRecord } from './autoClose.ts';
import { countEvents } from './history.ts';
import { findKeptCheckIn, keepCheckIn, keepCheckOut } from './keptPunches.ts';
import { listAround, mayMeetAnother, overlapsAnother, rejudgeAfter, withLateness } from './neighbours.ts';
import { findPunchBranch, listBranchesAround } from './punchBranches.ts';
import { findOwnRecord, readStoredRecord } from './queries.ts';
import { readRotaAt } from './rota.ts';
import { announceRecord, insertRecord, updateRecord } from './rows.ts';

async function beginRecord(
  writing: Writing,
  id: string,
  punch: Punch,
  breaks: Break[] = [],
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const { at } = timeOfPunch(punch, now);
  const rota = await readRotaAt(writing, caller.member.id, at);
  const branches = await listBranchesAround(
    writing,
    punch,
    punch.kiosk?.branchId ?? shiftAt(rota, at)?.branchId,
  );
  let record = { ...checkInRecord(id, caller, branches, punch, now, rota), breaks };
  const isFresh = !record.warnings.includes('synced_late');

  // A phone that runs a little fast sees the 16 hours end first, and must not be refused for that.
  const open = await settleOpenRecord(writing, caller.member, record.inAt > now ? record.inAt : now);
  if (open && isFresh) throw new Refusal('already_checked_in', attendanceServerMessages.alreadyCheckedIn);
  record = asOf(await withLateness(db, record), now);
  if (!isFresh && ((open && record.status === 'open') || (await mayMeetAnother(db, record)))) {
    record = asOverlapping(record);
  }

  await insertRecord(db, record);
  announceRecord(writing, caller.member, record);
  if (!isFresh) await rejudgeAfter(writing, caller.member, record.inAt);
  return record;
}

export async function checkIn(
  writing: Writing,
  { id = randomUUIDv7(), ...punch }: NewCheckIn,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const { at, warnings } = timeOfPunch(punch, now);
  // Nobody stays at a kiosk to hear that they were checked in already.
  const others =
    warnings.includes('synced_late') || punch.kiosk
      ? await listAround(db, { id, memberId: caller.member.id }, at)
      : [];
  const stored = findJoined(others, at, now);
  if (!stored) return beginRecord(writing, id, punch);

  const branch = await findPunchBranch(writing, stored.branchId);
  const record = asOf(joinCheckIn(stored, branch, punch, now), now);
  await keepCheckIn(writing, id, { record, branch, punch, at });
  await updateRecord(db, stored, record);
  announceRecord(writing, caller.member, record);
  return record;
}

/** For a check-out that names a check-in which made no record of its own. */
async function followCheckIn(
  writing: Writing,
  id: string,
  checkOut: Punch,
  modules: Modules,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const kept = await findKeptCheckIn(writing, id);
  const joined = kept && (await findOwnRecord(writing, kept.recordId));
  if (!joined) {
    // It refuses a record that the caller may not see as one that does not exist.
    await readStoredRecord(writing, id);
    throw forbidden(attendanceServerMessages.othersCheckOut);
  }
  const { at } = timeOfCheckOut(joined, checkOut, now);
  if (at < kept.punch.at || !isOtherRecord(joined, at)) return joined;

  // Only a record that a manager added took its reading from the check-in.
  const hasItsPosition = joined.inLat === kept.punch.lat && joined.inLng === kept.punch.lng;
  const tookReading = at < joined.inAt && hasItsPosition && (await countEvents(db, joined.id, 'added')) > 0;
  const parted = tookReading
    ? withoutReading(joined, await findPunchBranch(writing, joined.branchId))
    : joined;
  // This shift's breaks went to the record that it had joined. One that still runs must not run on there.
  const breaks = endBreak(joined, at);
  const after = { ...parted, breaks };
  await updateRecord(db, joined, after);
  announceRecord(writing, caller.member, after);
  await followRecordChange(writing, modules, { person: caller.member, before: joined, after });
  const own = breaks.filter(({ start }) => kept.punch.at <= start && start < at);
  return beginRecord(writing, id, kept.punch, own);
}

/** The record that a check-out is for. A void one may have been replaced while the phone was offline. */
async function readRecordToEnd(
  writing: Writing,
  id: string,
  punch: Punch,
  modules: Modules,
): Promise<AttendanceRecord> {
  const named = (await findOwnRecord(writing, id)) ?? (await followCheckIn(writing, id, punch, modules));
  if (!named.voided) return named;
  const { at } = timeOfCheckOut(named, punch, writing.now);
  return (await listAround(writing.db, named, at)).find((other) => awaitsCheckOut(other, at)) ?? named;
}

export async function checkOut(
  writing: Writing,
  recordId: string,
  punch: Punch,
  modules: Modules,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const stored = await readRecordToEnd(writing, recordId, punch, modules);
  const branch = await findPunchBranch(writing, stored.branchId);
  // Later records can exist only if this one had been closed already.
  const mayHaveLater = stored.status === 'closed';
  let record: AttendanceRecord;
  if (takesCheckOut(stored, punch, now)) {
    record = checkOutRecord(stored, branch, punch, now);
    if (mayHaveLater && (await overlapsAnother(db, record, now))) record = withOverlap(record);
  } else {
    const { at } = timeOfCheckOut(stored, punch, now);
    record = { ...asOf(stored, at > now ? at : now), needsReview: true };
    await keepCheckOut(writing, { record, branch, punch, at });
  }

  await updateRecord(db, stored, record);
  announceRecord(writing, caller.member, record);
  if (mayHaveLater) await rejudgeAfter(writing, caller.member, record.inAt);
  await followRecordChange(writing, modules, { person: caller.member, before: stored, after: record });
  return record;
}
