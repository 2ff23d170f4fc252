import { mergeEdit } from '@gig/core/edits';
import { forbidden, Refusal } from '@gig/core/errors';
import { splitBySickness } from '@gig/core/leave/counting';
import { datesOf, hasSameDates, requireOtherDates, requireStatus, stepFor } from '@gig/core/leave/rules';
import type {
  DateChange,
  DecisionResults,
  Decisions,
  LeaveRequest,
  Sickness,
  StatusChange,
} from '@gig/core/leave/schemas';
import { leaveServerMessages } from '@gig/core/leave/serverMessages';
import type { Member } from '@gig/core/people/schemas';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readVisibleMember } from '../people/index.ts';
import { readCountedLeave, readRequestToChange } from './queries.ts';
import { insertRequest, reviseRequest } from './records.ts';
import { listRecounts } from './recounting.ts';
import { countDates, followApproval, publish, requireDecider, requireFreeDates } from './steps.ts';

async function applyStatus(
  writing: Writing,
  request: LeaveRequest,
  change: StatusChange,
  modules: Modules,
): Promise<LeaveRequest> {
  const { status } = change;
  const comment = change.comment || null;
  const callerId = writing.caller.member.id;
  const person = await readVisibleMember(writing, request.memberId);
  if (status !== 'cancelled') requireDecider(writing, person);
  else if (person.id !== callerId) throw forbidden(leaveServerMessages.askerCancels);

  const kind = stepFor(request, change);
  if (kind === 'approved' && person.status !== 'active')
    throw new Refusal('bad_transition', leaveServerMessages.personHasLeft({ name: person.displayName }));
  const fields = status === 'cancelled' ? { status } : { status, reviewerId: callerId, comment };
  // A change of the calendar may be under way, or have been cut short, and not have reached this request.
  const [dates] = kind === 'approved' ? await listRecounts(writing, [request.id]) : [];
  await reviseRequest(writing, request, { kind, comment, fields, dates });
  const notice = status === 'pending' ? 'leave.changed' : (`leave.${status}` as const);
  const changesCalendar = kind === 'approved' || kind === 'withdrawn';
  if (changesCalendar) await followApproval(writing, modules, person.id, [request]);
  return publish(writing, person, request.id, notice, changesCalendar);
}

export async function changeStatus(
  writing: Writing,
  requestId: string,
  change: StatusChange,
  modules: Modules,
): Promise<LeaveRequest> {
  return applyStatus(writing, await readRequestToChange(writing, requestId), change, modules);
}

export async function decideMany(
  writing: Writing,
  { requests, ...change }: Decisions,
  modules: Modules,
): Promise<DecisionResults> {
  const results: DecisionResults = { items: [], skipped: [] };
  for (const { id, version } of requests) {
    try {
      const request = await readRequestToChange(writing, id);
      requireStatus(request, 'pending');
      results.items.push(await applyStatus(writing, request, { ...change, version }, modules));
    } catch (error) {
      // A refusal comes before its request's first write, so there is nothing to undo.
      if (!(error instanceof Refusal)) throw error;
      results.skipped.push({ id, message: error.message, reason: error.reason });
    }
  }
  return results;
}

async function readApproval(
  writing: Writing,
  requestId: string,
  seenVersion: number | undefined,
): Promise<{ request: LeaveRequest; person: Member }> {
  const request = await readRequestToChange(writing, requestId);
  const person = await readVisibleMember(writing, request.memberId);
  requireDecider(writing, person);
  requireStatus(request, 'approved', seenVersion);
  return { request, person };
}

export async function changeDates(
  writing: Writing,
  requestId: string,
  { comment, version, seen, ...wanted }: DateChange,
  modules: Modules,
): Promise<LeaveRequest> {
  const { request, person } = await readApproval(writing, requestId, version);
  // The dates clash as one: a first day from one person and a last from another is what neither chose.
  mergeEdit({ dates: datesOf(request) }, { dates: wanted, seen });
  if (seen && hasSameDates(request, wanted)) return request;
  requireOtherDates(request, wanted);
  const dates = await countDates(writing, person.id, wanted, await readCountedLeave(writing, requestId));
  await requireFreeDates(writing, person.id, dates, requestId);
  await reviseRequest(writing, request, { kind: 'changed', comment, dates });
  await followApproval(writing, modules, person.id, [request, dates]);
  return publish(writing, person, requestId, 'leave.changed', true);
}

/**
 * The request keeps the first part that remains, and a second part becomes a request of its own. With no part left it
 * becomes the sick leave itself. Either way colleagues go on seeing one entry with its id, and hear of no other.
 */
export async function recordSickness(
  writing: Writing,
  requestId: string,
  { comment, version, ...dates }: Sickness,
): Promise<LeaveRequest> {
  const { request, person } = await readApproval(writing, requestId, version);
  const { memberId, type, reason } = request;
  if (type === 'sick') throw new Refusal('bad_transition', leaveServerMessages.alreadySick);
  const { sick, remains } = splitBySickness(await readCountedLeave(writing, requestId), dates);
  const [kept, resumed] = remains;
  const isShorter = (['startDate', 'endDate'] as const).some((edge) =>
    [sick, ...remains].every((part) => part[edge] !== request[edge]),
  );

  await reviseRequest(
    writing,
    request,
    kept
      ? { kind: 'changed', comment, dates: kept }
      : { kind: 'turned_sick', comment, dates: sick, formerType: type, fields: { type: 'sick' } },
  );
  const revised = await publish(writing, person, requestId, 'leave.changed', isShorter);
  if (!kept) return revised;

  const step = { kind: 'recorded', comment } as const;
  if (resumed) {
    const id = await insertRequest(writing, { memberId, type, reason }, resumed, step);
    await publish(writing, person, id, 'leave.approved', false);
  }
  const id = await insertRequest(writing, { memberId, type: 'sick', reason: '' }, sick, step);
  return publish(writing, person, id, 'leave.approved', false);
}
