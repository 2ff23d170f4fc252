import { sharedSpan } from '../dateSpans.ts';
import { isSame } from '../edits.ts';
import { invalidField, Refusal } from '../errors.ts';
import { commonMessages } from '../messages.ts';
import type { Message } from '../wording.ts';
import { leaveMessages } from './messages.ts';
import type { LeaveDates, LeaveRequest, LeaveStatus, LeaveStep, NewLeave, StatusChange } from './schemas.ts';

/** The statuses in which leave holds its dates and counts against a balance. */
export const standingStatuses: readonly LeaveStatus[] = ['pending', 'approved'];

type Held = Omit<LeaveDates, 'halfDay'>;

/** Any shared date is an overlap, but for its first and its second half. A half that names no part overlaps either. */
export function requireNoOverlap(wanted: Held, others: readonly (Held & { status: LeaveStatus })[]): void {
  const clash = others.find(
    ({ status, halfDayPart, ...span }) =>
      standingStatuses.includes(status) &&
      sharedSpan(span, wanted) &&
      !(halfDayPart && wanted.halfDayPart && halfDayPart !== wanted.halfDayPart),
  );
  if (!clash) return;
  const { status, startDate, endDate } = clash;
  const message =
    startDate === endDate
      ? leaveMessages.overlapsDay({ status, day: startDate })
      : leaveMessages.overlapsDays({ status, from: startDate, to: endDate });
  throw new Refusal('overlap', message, { startDate: message });
}

export function datesOf({ startDate, endDate, halfDay, halfDayPart = null }: LeaveDates): LeaveDates {
  return { startDate, endDate, halfDay, halfDayPart };
}

export function hasSameDates(one: LeaveDates, other: LeaveDates): boolean {
  return isSame(datesOf(one), datesOf(other));
}

export function requireOtherDates(request: LeaveDates, wanted: LeaveDates): void {
  if (hasSameDates(request, wanted)) throw invalidField('endDate', leaveMessages.sameDates);
}

/** The request that a form has made already, though its answer was lost: by its id, or typed again after a restart. */
export function findEarlierSending(
  wanted: Omit<NewLeave, 'reason'>,
  requests: readonly LeaveRequest[],
  senderId: string,
): LeaveRequest | undefined {
  const isUntouchedSince = ({ memberId, status, reviewerId, version }: LeaveRequest): boolean =>
    memberId === senderId ? status === 'pending' : reviewerId === senderId && version === 1;
  return (
    requests.find(({ id }) => id === wanted.id) ??
    requests.find((each) => each.type === wanted.type && hasSameDates(each, wanted) && isUntouchedSince(each))
  );
}

type Standing = Pick<LeaveRequest, 'status' | 'version' | 'displayName' | 'reviewerName'>;

function whatHappened({ status, displayName: name, reviewerName: reviewer }: Standing): Message {
  if (status === 'pending') return leaveMessages.stillPending({ name });
  if (status === 'cancelled') return leaveMessages.alreadyCancelled({ name });
  return status === 'approved'
    ? leaveMessages.alreadyApproved({ reviewer, name })
    : leaveMessages.alreadyRejected({ reviewer, name });
}

/** Tells the loser of a race what happened. */
export function requireStatus(request: Standing, status: LeaveStatus, seenVersion?: number): void {
  if (request.status !== status) throw new Refusal('bad_transition', whatHappened(request));
  if (seenVersion !== undefined && seenVersion !== request.version)
    throw new Refusal('version_conflict', leaveMessages.changedMeanwhile);
}

/** Rejecting approved leave withdraws it. That needs a comment, and is never done by one who may have seen it as pending. */
export function stepFor(request: Standing, change: StatusChange): LeaveStep['kind'] {
  const { status, comment, version, withdraw } = change;
  if (status === 'pending') throw new Refusal('bad_transition', leaveMessages.pendingAgain);
  if (withdraw && status !== 'rejected') throw invalidField('withdraw', commonMessages.withdrawalRejects);
  const sawApproval = request.status === 'approved' && version === request.version;
  if (status === 'rejected' && (withdraw ?? sawApproval)) {
    requireStatus(request, 'approved', version);
    if (comment) return 'withdrawn';
    throw new Refusal(
      'bad_transition',
      leaveMessages.commentToWithdraw({ reviewer: request.reviewerName, name: request.displayName }),
    );
  }
  requireStatus(request, 'pending', status === 'cancelled' ? undefined : version);
  return status;
}
