import { randomUUIDv7 } from 'node:crypto';
import type { AttendanceRecord, RecordTimes } from '@gig/core/attendance/schemas';
import { zoneOf } from '@gig/core/branches/zone';
import { checkAsked, timesOnApproval } from '@gig/core/corrections/rules';
import type { AttendanceRequest, NewAttendanceRequest } from '@gig/core/corrections/schemas';
import { correctionsServerMessages } from '@gig/core/corrections/serverMessages';
import { plusDays } from '@gig/core/days';
import { forbidden, Refusal } from '@gig/core/errors';
import { scopeOfPerson } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import { countOf } from '../../platform/db/counting.ts';
import type { Writing } from '../../platform/http/context.ts';
import { findKeptCheckIn, findPunchBranch, readStoredRecord, recordsOf } from '../attendance/index.ts';
import { listShifts } from '../calendar/index.ts';
import { sendNotice } from '../notices/index.ts';
import { listOverseers, requireOpenBranches } from '../people/index.ts';
import { announceRequest } from './deciding.ts';
import { readRequest, requestsOf } from './queries.ts';

const MAX_WAITING = 100;

type Place = Pick<AttendanceRequest, 'branchId' | 'day' | 'timeZone'>;

/** A phone that was offline may name a check-in which then joined another record. */
async function readOwnRecord(writing: Writing, id: string): Promise<AttendanceRecord> {
  const kept = await findKeptCheckIn(writing, id);
  const record = await readStoredRecord(writing, kept?.recordId ?? id);
  if (record.memberId !== writing.caller.member.id) throw forbidden(correctionsServerMessages.othersRecord);
  return record;
}

async function placeMissed(
  writing: Writing,
  { inAt, outAt }: RecordTimes,
  chosenId: NewAttendanceRequest['branchId'],
): Promise<Place> {
  const { member, organisation } = writing.caller;
  const near = dayIn(inAt, organisation.timeZone);
  const around = { from: plusDays(near, -1), to: plusDays(near, 1), memberIds: [member.id] };
  const shifts = await listShifts(writing.db, organisation.id, around);
  const shift = shifts.find(({ start, end }) => inAt < end && start < (outAt ?? inAt));
  const usualId = shift?.branchId ?? member.homeBranchId;
  const branch = await findPunchBranch(writing, chosenId === undefined ? usualId : chosenId);
  const timeZone = zoneOf(branch, organisation);
  return { branchId: branch?.id ?? null, day: shift?.day ?? dayIn(inAt, timeZone), timeZone };
}

/** Said now, while the person can put it right, and not first to their manager. */
async function requireRoom({ db, caller }: Writing, times: RecordTimes, recordId = ''): Promise<void> {
  const before = await recordsOf(db, caller.member.id)
    .select(['inAt', 'outAt'])
    .where('id', '!=', recordId)
    .where('voided', '=', 0)
    .where('inAt', '<', times.outAt ?? times.inAt)
    .orderBy('inAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (before && (before.outAt ?? before.inAt) > times.inAt) {
    throw new Refusal('overlap', correctionsServerMessages.overlap, {
      inAt: correctionsServerMessages.overlap,
    });
  }
}

/** A second request about one record replaces the first, and keeps the time that only the first asked for. */
async function withdrawEarlier({ db, now }: Writing, recordId: string): Promise<Partial<RecordTimes>> {
  const earlier = await db
    .updateTable('attendanceRequests')
    .set({ status: 'cancelled', decidedAt: now })
    .where('recordId', '=', recordId)
    .where('status', '=', 'pending')
    .returning(['inAt', 'outAt'])
    .executeTakeFirst();
  return { inAt: earlier?.inAt ?? undefined, outAt: earlier?.outAt };
}

export async function ask(
  writing: Writing,
  { id = randomUUIDv7(), ...sent }: NewAttendanceRequest,
): Promise<AttendanceRequest> {
  const { db, caller, now } = writing;
  const { member, organisation } = caller;
  const record = sent.recordId ? await readOwnRecord(writing, sent.recordId) : null;
  if (sent.branchId) await requireOpenBranches(db, organisation.id, [sent.branchId], 'branchId');
  const earlier = record ? await withdrawEarlier(writing, record.id) : {};
  const asked = checkAsked(
    { inAt: sent.inAt ?? earlier.inAt, outAt: sent.outAt ?? earlier.outAt },
    record,
    now,
  );
  const times = timesOnApproval(asked, record);
  await requireRoom(writing, times, record?.id);
  if ((await countOf(requestsOf(db, member.id).where('status', '=', 'pending'))) >= MAX_WAITING)
    throw new Refusal('limit_reached', correctionsServerMessages.tooManyWaiting({ count: MAX_WAITING }));

  const { branchId, day, timeZone } = record ?? (await placeMissed(writing, times, sent.branchId));
  await db
    .insertInto('attendanceRequests')
    .values({
      ...asked,
      id,
      orgId: organisation.id,
      memberId: member.id,
      recordId: record?.id ?? null,
      branchId,
      day,
      timeZone,
      reason: sent.reason,
      status: 'pending',
      createdAt: now,
      comment: '',
    })
    .execute();

  announceRequest(writing, member, id, record);
  const deciders = await listOverseers(db, organisation, scopeOfPerson(member, record?.branchId ?? null));
  await sendNotice(writing, {
    orgId: organisation.id,
    kind: 'correction.requested',
    subjectId: id,
    actorId: member.id,
    to: deciders.map((decider) => decider.id),
  });
  return readRequest(writing, id);
}
