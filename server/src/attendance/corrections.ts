import { randomUUIDv7 } from 'node:crypto';
import { correctRecord } from '@gig/core/attendance/corrections';
import { blankRecord } from '@gig/core/attendance/punches';
import type {
  AttendanceRecord,
  Correction,
  MissedRecord,
  RecordEvent,
  StoredRecord,
} from '@gig/core/attendance/schemas';
import { asOf } from '@gig/core/attendance/standing';
import { forbidden, invalidField, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { mayDecideFor } from '@gig/core/permissions';
import { requireOpenBranches } from '../branches/queries.ts';
import type { Writing } from '../http/context.ts';
import { readVisibleMember } from '../people/queries.ts';
import { settleOpenRecord } from './autoClose.ts';
import { appendEvent } from './history.ts';
import { overlapsAnother, rejudgeAfter, withLateness } from './neighbours.ts';
import { readStoredRecord } from './queries.ts';
import { announceRecord, insertRecord, updateRecord } from './rows.ts';
import { findSite } from './sites.ts';

async function readCorrectablePerson(
  writing: Writing,
  memberId: string,
  branchId: string | null,
): Promise<Member> {
  const person = await readVisibleMember(writing, memberId, branchId);
  if (!mayDecideFor(writing.caller, person, branchId)) {
    throw forbidden('Another manager or an Owner must correct or review your own attendance.');
  }
  return person;
}

async function requireRoom({ db, now }: Writing, record: StoredRecord): Promise<void> {
  if (!record.voided && (await overlapsAnother(db, record, now))) {
    throw new Refusal(
      'overlap',
      'These times overlap another record of this person. Correct or void that one first.',
    );
  }
}

function kindOfChange(before: StoredRecord, after: StoredRecord): RecordEvent['kind'] {
  if (before.voided === after.voided) return 'corrected';
  return after.voided ? 'voided' : 'restored';
}

export async function correct(
  writing: Writing,
  recordId: string,
  changes: Correction,
): Promise<AttendanceRecord> {
  const { db, now } = writing;
  const stored = await readStoredRecord(writing, recordId);
  const person = await readCorrectablePerson(writing, stored.memberId, stored.branchId);
  const record = await withLateness(db, correctRecord(asOf(stored, now), changes, now));
  if (record.inAt !== stored.inAt || record.outAt !== stored.outAt || stored.voided)
    await requireRoom(writing, record);

  await updateRecord(db, stored, record);
  await appendEvent(writing, recordId, {
    kind: kindOfChange(stored, record),
    reason: changes.reason,
    before: stored,
    after: record,
  });
  announceRecord(writing, person, record);
  for (const at of new Set([stored.inAt, record.inAt])) await rejudgeAfter(writing, person, at);
  return record;
}

export async function addMissed(
  writing: Writing,
  { id = randomUUIDv7(), memberId, branchId, inAt, outAt, reason }: MissedRecord,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  // The branch gives no access here: naming one's own must not open up anybody's attendance.
  const member = await readCorrectablePerson(writing, memberId, null);
  if (branchId) await requireOpenBranches(db, member.orgId, [branchId], 'branchId');
  const blank = blankRecord(
    id,
    { member, organisation: caller.organisation },
    await findSite(writing, branchId),
    inAt,
  );
  const record = await withLateness(
    db,
    correctRecord(blank, { inAt, outAt: outAt ?? undefined, reason }, now),
  );
  if (record.status === 'open') {
    if (member.status !== 'active')
      throw invalidField('outAt', 'This person has left, so give their check-out too.');
    if (await settleOpenRecord(writing, member, now))
      throw new Refusal('already_checked_in', 'This person is already checked in.');
  }
  await requireRoom(writing, record);

  await insertRecord(db, record);
  await appendEvent(writing, id, { kind: 'added', reason, after: record });
  announceRecord(writing, member, record);
  await rejudgeAfter(writing, member, inAt);
  return record;
}

export async function markReviewed(writing: Writing, recordId: string): Promise<AttendanceRecord> {
  const stored = await readStoredRecord(writing, recordId);
  const person = await readCorrectablePerson(writing, stored.memberId, stored.branchId);
  const standing = asOf(stored, writing.now);
  if (!standing.needsReview) return standing;

  const record = { ...standing, needsReview: false };
  await updateRecord(writing.db, stored, record);
  await appendEvent(writing, recordId, { kind: 'reviewed', before: record, after: record });
  announceRecord(writing, person, record);
  return record;
}
