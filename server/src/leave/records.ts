import { randomUUIDv7 } from 'node:crypto';
import { totalDays, type CountedDay } from '@gig/core/leave/counting';
import type { LeaveDates, LeaveRequest, LeaveStep, NewLeave } from '@gig/core/leave/schemas';
import { toBit } from '../db/columns.ts';
import type { Writing } from '../http/context.ts';

// Every change to a request passes through here, so its counted days and its history cannot fall behind it.

type Stored = Pick<LeaveRequest, 'id' | 'orgId' | 'version' | 'startDate' | 'endDate' | 'days'>;

interface Step {
  kind: LeaveStep['kind'];
  comment?: string | null;
}

interface Revision extends Step {
  fields?: Partial<Pick<LeaveRequest, 'status' | 'reviewerId' | 'comment'>>;
  dates?: LeaveDates;
  counted?: CountedDay[];
}

async function appendStep(
  { db, caller, now }: Writing,
  { id, orgId, version, startDate, endDate, days }: Stored,
  { kind, comment }: Step,
): Promise<void> {
  const step = { version, kind, actorId: caller.member.id, at: now, comment: comment || null };
  await db
    .insertInto('leaveSteps')
    .values({ ...step, orgId, requestId: id, startDate, endDate, days })
    .execute();
}

async function insertDays({ db }: Writing, { id, orgId }: Stored, counted: CountedDay[]): Promise<void> {
  if (counted.length === 0) return;
  await db
    .insertInto('leaveDays')
    .values(counted.map((day) => ({ ...day, orgId, requestId: id })))
    .execute();
}

/** Leave that is `recorded` is approved by the caller in the same step. */
export async function insertRequest(
  writing: Writing,
  { id = randomUUIDv7(), ...leave }: NewLeave & { memberId: string },
  counted: CountedDay[],
  step: Step & { kind: 'requested' | 'recorded' },
): Promise<string> {
  const { db, caller, now } = writing;
  const isApproved = step.kind === 'recorded';
  const row = {
    ...leave,
    id,
    orgId: caller.organisation.id,
    halfDay: toBit(leave.halfDay),
    days: totalDays(counted),
    status: isApproved ? ('approved' as const) : ('pending' as const),
    reviewerId: isApproved ? caller.member.id : null,
    comment: step.comment || null,
    createdAt: now,
    version: 1,
  };
  await db.insertInto('leaveRequests').values(row).execute();
  await insertDays(writing, row, counted);
  await appendStep(writing, row, step);
  return id;
}

export async function reviseRequest(
  writing: Writing,
  request: Stored,
  { fields, dates, counted, ...step }: Revision,
): Promise<void> {
  const changes = {
    ...fields,
    ...(dates && { startDate: dates.startDate, endDate: dates.endDate, halfDay: toBit(dates.halfDay) }),
    ...(counted && { days: totalDays(counted) }),
    version: request.version + 1,
  };
  await writing.db.updateTable('leaveRequests').set(changes).where('id', '=', request.id).execute();
  if (counted) {
    await writing.db.deleteFrom('leaveDays').where('requestId', '=', request.id).execute();
    await insertDays(writing, request, counted);
  }
  await appendStep(writing, { ...request, ...changes }, step);
}
