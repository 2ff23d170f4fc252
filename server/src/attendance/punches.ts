import { randomUUIDv7 } from 'node:crypto';
import { distanceM } from '@gig/core/attendance/geofence';
import { asOverlapping, checkInRecord, checkOutRecord, takesCheckOut } from '@gig/core/attendance/punches';
import { timeOfPunch } from '@gig/core/attendance/punchTime';
import type { AttendanceRecord, NewCheckIn, Punch, Site } from '@gig/core/attendance/schemas';
import { asOf } from '@gig/core/attendance/standing';
import { forbidden, Refusal } from '@gig/core/errors';
import type { Writing } from '../http/context.ts';
import { settleOpenRecord } from './autoClose.ts';
import { appendEvent } from './history.ts';
import { mayMeetAnother, rejudgeAfter, withLateness } from './neighbours.ts';
import { findOwnRecord, readStoredRecord } from './queries.ts';
import { announceRecord, insertRecord, updateRecord } from './rows.ts';
import { findSite, listSitesAround } from './sites.ts';

export async function checkIn(
  writing: Writing,
  { id = randomUUIDv7(), ...punch }: NewCheckIn,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const sites = await listSitesAround(writing, punch.lat, punch.accuracyM ?? 0);
  let record = checkInRecord(id, caller, sites, punch, now);
  const isFresh = !record.warnings.includes('synced_late');

  // A phone that runs a little fast sees the 16 hours end first, and must not be refused for that.
  const open = await settleOpenRecord(writing, caller.member, record.inAt > now ? record.inAt : now);
  if (open && isFresh) throw new Refusal('already_checked_in', 'You are already checked in.');
  record = asOf(await withLateness(db, record), now);
  if (!isFresh && ((open && record.status === 'open') || (await mayMeetAnother(db, record)))) {
    record = asOverlapping(record);
  }

  await insertRecord(db, record);
  announceRecord(writing, caller.member, record);
  if (!isFresh) await rejudgeAfter(writing, caller.member, record.inAt);
  return record;
}

async function keepForManager(
  writing: Writing,
  record: AttendanceRecord,
  site: Site | undefined,
  punch: Punch,
): Promise<AttendanceRecord> {
  const { lat, lng, accuracyM = null } = punch;
  await appendEvent(writing, record.id, {
    kind: 'check_out_kept',
    before: record,
    after: { inAt: record.inAt, outAt: timeOfPunch(punch, writing.now).at },
    reading: { lat, lng, accuracyM, distanceM: site ? distanceM(site, punch) : null },
  });
  return { ...record, needsReview: true };
}

export async function checkOut(writing: Writing, recordId: string, punch: Punch): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const stored = await findOwnRecord(writing, recordId);
  if (!stored) {
    // It refuses a record that the caller may not see as one that does not exist.
    await readStoredRecord(writing, recordId);
    throw forbidden('You can only check yourself out. Correct the record instead.');
  }
  const site = await findSite(writing, stored.branchId);
  const { at } = timeOfPunch(punch, now);
  const record = takesCheckOut(stored, punch, now)
    ? checkOutRecord(stored, site, punch, now)
    : await keepForManager(writing, asOf(stored, at > now ? at : now), site, punch);

  await updateRecord(db, stored, record);
  announceRecord(writing, caller.member, record);
  // Later records can exist only if this one had been closed already.
  if (stored.status === 'closed') await rejudgeAfter(writing, caller.member, record.inAt);
  return record;
}
