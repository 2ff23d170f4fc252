import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { attendanceServerMessages } from '@gig/core/attendance/serverMessages';
import { timesOnApproval } from '@gig/core/corrections/rules';
import type { AttendanceRequest, AttendanceRequestDecision } from '@gig/core/corrections/schemas';
import { correctionsServerMessages } from '@gig/core/corrections/serverMessages';
import { forbidden, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { mayDecideFor } from '@gig/core/permissions';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { addMissed, correct, readStoredRecord } from '../attendance/index.ts';
import { sendNotice } from '../notices/index.ts';
import { listOpenBranchRows, readVisibleMember } from '../people/index.ts';
import { readRequest } from './queries.ts';

const WHEN_DECIDED = {
  approved: correctionsServerMessages.alreadyApproved,
  rejected: correctionsServerMessages.alreadyRejected,
  cancelled: correctionsServerMessages.alreadyCancelled,
};

export function announceRequest(
  { announce }: Writing,
  person: Member,
  id: string,
  record: AttendanceRecord | null,
): void {
  const audience = personAndOverseers(person, record?.branchId);
  announce({ type: 'attendance.changed', orgId: person.orgId, ids: [id], audience });
}

/** An ordinary correction in the manager's name, with the person's reason. It tells the person, and moves their hours. */
async function carryOut(
  writing: Writing,
  request: AttendanceRequest,
  record: AttendanceRecord | null,
  seen: AttendanceRequestDecision['seen'],
  modules: Modules,
): Promise<AttendanceRecord> {
  const { memberId, inAt, outAt, reason } = request;
  if (record?.voided) throw new Refusal('bad_transition', correctionsServerMessages.voidRecord);
  if (record)
    return correct(
      writing,
      record.id,
      { inAt: inAt ?? undefined, outAt: outAt ?? undefined, reason, seen },
      modules,
    );
  // Its branch may have been deleted since, which must not cost the person their hours.
  const open = await listOpenBranchRows(writing.db, writing.caller.organisation.id);
  const branchId = open.find(({ id }) => id === request.branchId)?.id;
  return addMissed(writing, { ...timesOnApproval(request, null), memberId, branchId, reason }, modules);
}

export async function decide(
  writing: Writing,
  id: string,
  { status, comment, seen }: AttendanceRequestDecision,
  modules: Modules,
): Promise<AttendanceRequest> {
  const { db, caller, now } = writing;
  const request = await readRequest(writing, id);
  const found = request.recordId ? await readStoredRecord(writing, request.recordId) : null;
  const person = await readVisibleMember(writing, request.memberId, found?.branchId);
  if (status === 'cancelled') {
    if (person.id !== caller.member.id) throw forbidden(correctionsServerMessages.othersRequest);
  } else if (!mayDecideFor(caller, person, found?.branchId))
    throw forbidden(attendanceServerMessages.ownRecord);
  if (request.status !== 'pending') throw new Refusal('bad_transition', WHEN_DECIDED[request.status]);

  const record = status === 'approved' ? await carryOut(writing, request, found, seen, modules) : found;
  const reviewerId = status === 'cancelled' ? null : caller.member.id;
  await db
    .updateTable('attendanceRequests')
    .set({ status, comment, reviewerId, decidedAt: now, recordId: record?.id ?? null })
    .where('id', '=', id)
    .execute();
  announceRequest(writing, person, id, record);
  if (status === 'rejected' && person.status === 'active') {
    const notice = { orgId: person.orgId, subjectId: id, actorId: caller.member.id, to: [person.id] };
    await sendNotice(writing, { ...notice, kind: 'correction.rejected' });
  }
  return readRequest(writing, id);
}
