import { randomUUIDv7 } from 'node:crypto';
import { correctRecord, moveRecord } from '@gig/core/attendance/corrections';
import { judgeLength } from '@gig/core/attendance/longShift';
import { placeRecord } from '@gig/core/attendance/placing';
import { blankRecord } from '@gig/core/attendance/punches';
import { changedUnseen, isAsSeen, isLeftToReview, sightOf } from '@gig/core/attendance/review';
import type {
  Acceptance,
  AttendanceRecord,
  Correction,
  MissedRecord,
  StoredRecord,
} from '@gig/core/attendance/schemas';
import { attendanceServerMessages } from '@gig/core/attendance/serverMessages';
import { asOf, closeUnfinished } from '@gig/core/attendance/standing';
import { zoneOf } from '@gig/core/branches/zone';
import { mergeEdit, type Values } from '@gig/core/edits';
import { forbidden, invalidField, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { mayDecideFor } from '@gig/core/permissions';
import type { Writing } from '../../platform/http/context.ts';
import { followRecordChange, type Modules } from '../../platform/module.ts';
import { sendNotice } from '../notices/index.ts';
import { readVisibleMember, requireOpenBranches } from '../people/index.ts';
import { settleOpenRecord } from './autoClose.ts';
import { appendEvent, countEvents, type NewEvent } from './history.ts';
import { overlapsAnother, rejudgeAfter, withLateness } from './neighbours.ts';
import { findPunchBranch } from './punchBranches.ts';
import { readStoredRecord } from './queries.ts';
import { readRotaAt } from './rota.ts';
import { announceRecord, insertRecord, updateRecord } from './rows.ts';

async function readCorrectablePerson(
  writing: Writing,
  memberId: string,
  branchId: string | null,
): Promise<Member> {
  const person = await readVisibleMember(writing, memberId, branchId);
  if (!mayDecideFor(writing.caller, person, branchId)) {
    throw forbidden(attendanceServerMessages.ownRecord);
  }
  return person;
}

async function requireRoom({ db, now }: Writing, record: StoredRecord): Promise<void> {
  if (!record.voided && (await overlapsAnother(db, record, now))) {
    throw new Refusal('overlap', attendanceServerMessages.overlap);
  }
}

type Change = 'added' | 'corrected' | 'voided' | 'restored';

function kindOfChange(before: StoredRecord, after: StoredRecord): Change {
  if (before.voided === after.voided) return 'corrected';
  return after.voided ? 'voided' : 'restored';
}

/** Puts a manager's change in the history, and tells the person. */
async function reportChange(
  writing: Writing,
  person: Member,
  event: NewEvent & { kind: Change; after: StoredRecord },
): Promise<void> {
  const { kind, after: record } = event;
  await appendEvent(writing, record.id, event);
  announceRecord(writing, person, record);
  await sendNotice(writing, {
    orgId: record.orgId,
    kind: `attendance.${kind}`,
    subjectId: record.id,
    actorId: writing.caller.member.id,
    to: person.status === 'active' ? [person.id] : [],
  });
}

async function wasSeen({ db }: Writing, record: StoredRecord, seen: Values | undefined): Promise<boolean> {
  return !seen || isAsSeen(sightOf(record, await countEvents(db, record.id)), seen);
}

async function withBranch(
  writing: Writing,
  record: AttendanceRecord,
  branchId: Correction['branchId'],
): Promise<AttendanceRecord> {
  if (branchId === undefined || branchId === record.branchId) return record;
  if (!writing.caller.organisation.modules.branches)
    throw invalidField('branchId', attendanceServerMessages.branchesOff);
  if (branchId) await requireOpenBranches(writing.db, record.orgId, [branchId], 'branchId');
  const branch = await findPunchBranch(writing, branchId);
  return moveRecord(record, branch, zoneOf(branch, writing.caller.organisation));
}

/** A record keeps its day and its shift unless its check-in or its branch changes. */
async function withShift(
  writing: Writing,
  before: StoredRecord,
  record: AttendanceRecord,
): Promise<AttendanceRecord> {
  const isMoved = record.inAt !== before.inAt || record.branchId !== before.branchId;
  if (!isMoved) return record.outAt === before.outAt ? record : judgeLength(record);
  const placed = placeRecord(record, await readRotaAt(writing, record.memberId, record.inAt));
  const staysExcused = before.excused && !!placed.shiftId && placed.shiftId === before.shiftId;
  return judgeLength(staysExcused ? { ...placed, excused: true } : placed);
}

/** A shift runs again unless the person has left, has checked out of it, or has begun another since. */
async function mayResume(writing: Writing, person: Member, record: StoredRecord): Promise<boolean> {
  const { db, now } = writing;
  return (
    person.status === 'active' &&
    (await countEvents(db, record.id, 'check_out_kept')) === 0 &&
    !(await overlapsAnother(db, record, now)) &&
    !(await settleOpenRecord(writing, person, now))
  );
}

export async function correct(
  writing: Writing,
  recordId: string,
  sent: Correction,
  modules: Modules,
): Promise<AttendanceRecord> {
  const { db, now } = writing;
  const found = await readStoredRecord(writing, recordId);
  const person = await readCorrectablePerson(writing, found.memberId, found.branchId);
  const before = asOf(found, now);
  const isSeen = await wasSeen(writing, before, sent.seen);
  // A field is merged like any edit. Whether the record counts at all is decided on the whole of it.
  const decidesOnAll = sent.voided !== undefined || !isAsSeen({ voided: before.voided }, sent.seen);
  if (decidesOnAll && !isSeen) throw changedUnseen();
  const changes = mergeEdit(before, sent);

  let record = await withBranch(writing, correctRecord(before, changes, now), changes.branchId);
  record = await withShift(writing, before, record);
  // Stored first, so that it is not itself taken for the person's other open record.
  await updateRecord(db, found, before);
  if (record.status === 'open' && before.status === 'closed' && !(await mayResume(writing, person, record)))
    record = closeUnfinished(record);
  record = await withLateness(db, { ...record, needsReview: isLeftToReview(before, record, isSeen) });
  if (record.inAt !== before.inAt || record.outAt !== before.outAt || before.voided)
    await requireRoom(writing, record);

  await updateRecord(db, before, record);
  const isMoved = record.branchId !== before.branchId;
  const kind = kindOfChange(before, record);
  await reportChange(writing, person, { kind, reason: changes.reason, before, after: record, isMoved });
  if (isMoved) announceRecord(writing, person, before);
  for (const at of new Set([before.inAt, record.inAt])) await rejudgeAfter(writing, person, at);
  await followRecordChange(writing, modules, { person, before, after: record, isCorrection: true });
  return record;
}

export async function addMissed(
  writing: Writing,
  { id = randomUUIDv7(), memberId, branchId, inAt, outAt, reason }: MissedRecord,
  modules: Modules,
): Promise<AttendanceRecord> {
  const { db, caller, now } = writing;
  // The branch gives no access here: naming one's own must not open up anybody's attendance.
  const member = await readCorrectablePerson(writing, memberId, null);
  if (branchId) await requireOpenBranches(db, member.orgId, [branchId], 'branchId');
  const blank = blankRecord(
    id,
    { member, organisation: caller.organisation },
    await findPunchBranch(writing, branchId),
    inAt,
  );
  const placed = placeRecord(blank, await readRotaAt(writing, memberId, inAt));
  const typed = judgeLength(correctRecord(placed, { inAt, outAt: outAt ?? undefined, reason }, now));
  const record = await withLateness(db, { ...typed, needsReview: isLeftToReview(blank, typed, true) });
  if (record.status === 'open') {
    if (member.status !== 'active') throw invalidField('outAt', attendanceServerMessages.personHasLeft);
    if (await settleOpenRecord(writing, member, now))
      throw new Refusal('already_checked_in', attendanceServerMessages.personCheckedIn);
  }
  await requireRoom(writing, record);

  await insertRecord(db, record);
  await reportChange(writing, member, { kind: 'added', reason, after: record });
  await rejudgeAfter(writing, member, inAt);
  await followRecordChange(writing, modules, { person: member, after: record });
  return record;
}

export async function markReviewed(
  writing: Writing,
  recordId: string,
  { seen }: Acceptance,
): Promise<AttendanceRecord> {
  const stored = await readStoredRecord(writing, recordId);
  const person = await readCorrectablePerson(writing, stored.memberId, stored.branchId);
  const standing = asOf(stored, writing.now);
  if (!standing.needsReview) return standing;
  if (!(await wasSeen(writing, standing, seen))) throw changedUnseen();

  const record = { ...standing, needsReview: false };
  await updateRecord(writing.db, stored, record);
  await appendEvent(writing, recordId, { kind: 'reviewed', before: record, after: record });
  announceRecord(writing, person, record);
  return record;
}
