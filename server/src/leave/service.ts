import { forbidden, invalidField, Refusal } from '@gig/core/errors';
import {
  countChosenDays,
  countDays,
  countingFor,
  remainsAround,
  type IsCounted,
} from '@gig/core/leave/counting';
import { requireNoOverlap, requireStatus, stepFor } from '@gig/core/leave/rules';
import type {
  DateChange,
  DecisionResults,
  Decisions,
  LeaveRequest,
  NewLeave,
  Sickness,
  Span,
  StatusChange,
} from '@gig/core/leave/schemas';
import type { NoticeKind } from '@gig/core/notices/kinds';
import type { Member } from '@gig/core/people/schemas';
import { hasRole, mayDecideFor, maySee, scopeOfPerson } from '@gig/core/permissions';
import type { Writing } from '../http/context.ts';
import { sendNotice } from '../notices/send.ts';
import { listOverseers, readMembers, readVisibleMember } from '../people/queries.ts';
import { readCountedDates, readRequest, visibleRequests } from './queries.ts';
import { insertRequest, reviseRequest } from './records.ts';
import { readWorkCalendar } from './workCalendar.ts';

type LeaveNotice = Extract<NoticeKind, `leave.${string}`>;

/** Tells the other side, and refreshes the screens of all who can see the change. Gives the request as it now is. */
async function publish(
  writing: Writing,
  person: Member,
  requestId: string,
  kind: LeaveNotice,
  changesCalendar: boolean,
): Promise<LeaveRequest> {
  const { db, caller, announce } = writing;
  const { orgId } = person;
  const scope = scopeOfPerson(person);
  const isForManagers = kind === 'leave.requested' || kind === 'leave.cancelled';
  const told = isForManagers ? await listOverseers(db, caller.organisation, scope) : [person];
  const to = told.map(({ id }) => id);
  await sendNotice(writing, { orgId, kind, subjectId: requestId, actorId: caller.member.id, to });
  const audience = { memberIds: [person.id], overseersOf: scope, withColleagues: changesCalendar };
  announce({ type: 'leave.changed', orgId, ids: [requestId], audience });
  return readRequest(writing, requestId);
}

async function requireFreeDates(
  writing: Writing,
  memberId: string,
  span: Span,
  ownId?: string,
): Promise<void> {
  const nearby = await visibleRequests(writing, { memberId, from: span.startDate, to: span.endDate })
    .select(['id', 'status', 'startDate', 'endDate'])
    .orderBy('startDate')
    .execute();
  requireNoOverlap(
    span,
    nearby.filter(({ id }) => id !== ownId),
  );
}

function requireDecider({ caller }: Writing, person: Member): void {
  if (mayDecideFor(caller, person)) return;
  throw forbidden('Another manager or an Owner must decide your own leave.');
}

async function readPersonToRecord({ db, caller }: Writing, memberId: string): Promise<Member> {
  if (!hasRole(caller, 'manager')) throw forbidden('Only a manager can record leave for somebody else.');
  const [person] = await readMembers(db, caller.organisation.id, [memberId]);
  if (!person || !maySee(caller, person) || person.status !== 'active')
    throw invalidField('memberId', 'Choose an active person whom you manage.');
  return person;
}

export async function addLeave(writing: Writing, leave: NewLeave): Promise<LeaveRequest> {
  const { db, caller } = writing;
  const { memberId = caller.member.id } = leave;
  const isOwn = memberId === caller.member.id;
  const person = isOwn ? caller.member : await readPersonToRecord(writing, memberId);
  const counted = countChosenDays(leave, countingFor(await readWorkCalendar(db, person.orgId), memberId));
  await requireFreeDates(writing, memberId, leave);
  const kind = isOwn ? 'requested' : 'recorded';
  const id = await insertRequest(writing, { ...leave, memberId }, counted, { kind });
  return publish(writing, person, id, isOwn ? 'leave.requested' : 'leave.approved', !isOwn);
}

async function applyStatus(
  writing: Writing,
  request: LeaveRequest,
  change: StatusChange,
): Promise<LeaveRequest> {
  const { status } = change;
  const comment = change.comment || null;
  const callerId = writing.caller.member.id;
  const person = await readVisibleMember(writing, request.memberId);
  if (status !== 'cancelled') requireDecider(writing, person);
  else if (person.id !== callerId) throw forbidden('Only the person who asked can cancel a request.');

  const kind = stepFor(request, change);
  const fields = status === 'cancelled' ? { status } : { status, reviewerId: callerId, comment };
  await reviseRequest(writing, request, { kind, comment, fields });
  const notice = status === 'pending' ? 'leave.changed' : (`leave.${status}` as const);
  return publish(writing, person, request.id, notice, kind === 'approved' || kind === 'withdrawn');
}

export async function changeStatus(
  writing: Writing,
  requestId: string,
  change: StatusChange,
): Promise<LeaveRequest> {
  return applyStatus(writing, await readRequest(writing, requestId), change);
}

export async function decideMany(
  writing: Writing,
  { requests, ...change }: Decisions,
): Promise<DecisionResults> {
  const results: DecisionResults = { items: [], skipped: [] };
  for (const { id, version } of requests) {
    try {
      const request = await readRequest(writing, id);
      requireStatus(request, 'pending');
      results.items.push(await applyStatus(writing, request, { ...change, version }));
    } catch (error) {
      // A refusal comes before its request's first write, so there is nothing to undo.
      if (!(error instanceof Refusal)) throw error;
      results.skipped.push({ id, message: error.message });
    }
  }
  return results;
}

async function readApproval(
  writing: Writing,
  requestId: string,
  seenVersion: number | undefined,
): Promise<{ request: LeaveRequest; person: Member; isCounted: IsCounted }> {
  const request = await readRequest(writing, requestId);
  const person = await readVisibleMember(writing, request.memberId);
  requireDecider(writing, person);
  requireStatus(request, 'approved', seenVersion);
  const calendar = await readWorkCalendar(writing.db, request.orgId);
  const countedDates = await readCountedDates(writing.db, requestId);
  return { request, person, isCounted: countingFor(calendar, person.id, { ...request, countedDates }) };
}

export async function changeDates(
  writing: Writing,
  requestId: string,
  { comment, version, ...dates }: DateChange,
): Promise<LeaveRequest> {
  const { request, person, isCounted } = await readApproval(writing, requestId, version);
  if ((['startDate', 'endDate', 'halfDay'] as const).every((field) => dates[field] === request[field]))
    throw invalidField('endDate', 'These are the dates that it has already.');
  const counted = countChosenDays(dates, isCounted);
  await requireFreeDates(writing, person.id, dates, requestId);
  await reviseRequest(writing, request, { kind: 'changed', comment, dates, counted });
  return publish(writing, person, requestId, 'leave.changed', true);
}

/** The request keeps the first part that remains, and a second part becomes a request of its own. */
export async function recordSickness(
  writing: Writing,
  requestId: string,
  { comment, version, ...sick }: Sickness,
): Promise<LeaveRequest> {
  const { request, person, isCounted } = await readApproval(writing, requestId, version);
  if (request.type === 'sick') throw new Refusal('bad_transition', 'This is sick leave already.');
  const { halfDay, memberId } = request;
  const [kept, resumed] = remainsAround(request, sick).map((span) => ({ ...span, halfDay }));

  const fields = {
    status: 'rejected' as const,
    reviewerId: writing.caller.member.id,
    comment: comment || null,
  };
  await reviseRequest(
    writing,
    request,
    kept
      ? { kind: 'changed', comment, dates: kept, counted: countDays(kept, isCounted) }
      : { kind: 'withdrawn', comment, fields },
  );
  await publish(writing, person, requestId, 'leave.changed', true);

  async function record(leave: Omit<NewLeave, 'halfDay'>): Promise<LeaveRequest> {
    const part = { ...leave, halfDay, memberId };
    const id = await insertRequest(writing, part, countDays(part, isCounted), { kind: 'recorded', comment });
    return publish(writing, person, id, 'leave.approved', true);
  }
  if (resumed) await record({ ...resumed, type: request.type, reason: request.reason });
  return record({ ...sick, type: 'sick', reason: '' });
}
