import { pressBreak } from '@gig/core/attendance/breaks';
import { judgeLength } from '@gig/core/attendance/longShift';
import type { AttendanceRecord, BreakPress } from '@gig/core/attendance/schemas';
import { attendanceServerMessages } from '@gig/core/attendance/serverMessages';
import { asOf } from '@gig/core/attendance/standing';
import { forbidden } from '@gig/core/errors';
import type { Writing } from '../../platform/http/context.ts';
import { followRecordChange, type Modules } from '../../platform/module.ts';
import { findKeptCheckIn } from './keptPunches.ts';
import { listAround } from './neighbours.ts';
import { findOwnRecord, readStoredRecord } from './queries.ts';
import { announceRecord, updateRecord } from './rows.ts';

/** The phone's check-in may have joined another record, or have been voided and replaced. */
async function readRecordOfBreak(
  writing: Writing,
  id: string,
  { at }: BreakPress,
): Promise<AttendanceRecord> {
  const named =
    (await findOwnRecord(writing, id)) ??
    (await findOwnRecord(writing, (await findKeptCheckIn(writing, id))?.recordId ?? id));
  if (!named) {
    // It refuses a record that the caller may not see as one that does not exist.
    await readStoredRecord(writing, id);
    throw forbidden(attendanceServerMessages.othersBreak);
  }
  if (!named.voided) return named;
  return (await listAround(writing.db, named, at)).find(({ inAt }) => inAt <= at) ?? named;
}

export async function storeBreak(
  writing: Writing,
  recordId: string,
  press: BreakPress,
  modules: Modules,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  const before = await readRecordOfBreak(writing, recordId, press);
  const after = judgeLength(pressBreak(before, press));
  await updateRecord(db, before, after);
  announceRecord(writing, caller.member, after);
  await followRecordChange(writing, modules, { person: caller.member, before, after });
  return asOf(after, now);
}
