import { distanceM } from '@gig/core/attendance/geofence';
import type {
  Punch,
  RecordEvent,
  RecordTimes,
  PunchBranch,
  StoredRecord,
} from '@gig/core/attendance/schemas';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { appendEvent } from './history.ts';

// A punch that sets no time on a record stays in its history, where a manager can use it.

function readingOf(branch: PunchBranch | undefined, punch: Punch): RecordEvent['reading'] {
  const { lat, lng, accuracyM = null, mocked, kiosk } = punch;
  return {
    lat,
    lng,
    accuracyM,
    mocked,
    kioskId: kiosk?.id,
    distanceM: branch ? distanceM(branch, punch) : null,
  };
}

interface Kept {
  record: StoredRecord;
  /** The record's branch. */
  branch: PunchBranch | undefined;
  punch: Punch;
  at: RecordTimes['inAt'];
}

/** The event takes the check-in's id, by which the phone's check-out will ask for the record. */
export function keepCheckIn(
  writing: Writing,
  id: string,
  { record, branch, punch, at }: Kept,
): Promise<void> {
  return appendEvent(writing, record.id, {
    id,
    kind: 'check_in_kept',
    before: record,
    after: { inAt: at, outAt: record.outAt },
    reading: readingOf(branch, punch),
  });
}

export function keepCheckOut(writing: Writing, { record, branch, punch, at }: Kept): Promise<void> {
  return appendEvent(writing, record.id, {
    kind: 'check_out_kept',
    before: record,
    after: { inAt: record.inAt, outAt: at },
    reading: readingOf(branch, punch),
  });
}

/** The caller's own check-in with this id, as if it were sent now, and the record that it joined. */
export async function findKeptCheckIn(
  { db, caller, now }: Reading,
  id: string,
): Promise<{ recordId: string; punch: Punch } | undefined> {
  const row = await db
    .selectFrom('attendanceEvents')
    .select(['recordId', 'after', 'reading'])
    .where('id', '=', id)
    .where('memberId', '=', caller.member.id)
    .where('kind', '=', 'check_in_kept')
    .executeTakeFirst();
  if (!row?.reading) return undefined;
  const { inAt } = JSON.parse(row.after) as RecordTimes;
  const reading = JSON.parse(row.reading) as NonNullable<RecordEvent['reading']>;
  return { recordId: row.recordId, punch: { ...reading, at: inAt, sentAt: now } };
}
