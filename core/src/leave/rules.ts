import { format } from 'date-fns/format';
import type { Day } from '../days.ts';
import { invalidField, Refusal } from '../errors.ts';
import type {
  LeaveDates,
  LeaveRequest,
  LeaveStatus,
  LeaveStep,
  NewLeave,
  LeaveSpan,
  StatusChange,
} from './schemas.ts';

/** The statuses in which leave holds its dates and counts against a balance. */
export const standingStatuses: readonly LeaveStatus[] = ['pending', 'approved'];

function inWords(day: Day): string {
  return format(new Date(`${day}T12:00:00`), 'd MMM yyyy');
}

/** Any shared date is an overlap, between half days too. */
export function requireNoOverlap(
  wanted: LeaveSpan,
  others: readonly (LeaveSpan & { status: LeaveStatus })[],
): void {
  const clash = others.find(
    ({ status, startDate, endDate }) =>
      standingStatuses.includes(status) && startDate <= wanted.endDate && wanted.startDate <= endDate,
  );
  if (!clash) return;
  const { status, startDate, endDate } = clash;
  const when =
    startDate === endDate ? `on ${inWords(startDate)}` : `from ${inWords(startDate)} to ${inWords(endDate)}`;
  const message = `These dates overlap ${status} leave ${when}.`;
  throw new Refusal('overlap', message, { startDate: message });
}

export function datesOf({ startDate, endDate, halfDay }: LeaveDates): LeaveDates {
  return { startDate, endDate, halfDay };
}

export function hasSameDates(one: LeaveDates, other: LeaveDates): boolean {
  return one.startDate === other.startDate && one.endDate === other.endDate && one.halfDay === other.halfDay;
}

export function requireOtherDates(request: LeaveDates, wanted: LeaveDates): void {
  if (hasSameDates(request, wanted))
    throw invalidField('endDate', 'These are the dates that it has already.');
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

function whatHappened({ status, displayName, reviewerName }: Standing): string {
  if (status === 'pending') return `${displayName}’s request is still pending.`;
  if (status === 'cancelled') return `${displayName} has already cancelled this request.`;
  return `${reviewerName} has already ${status} ${displayName}’s request.`;
}

/** Tells the loser of a race what happened. */
export function requireStatus(request: Standing, status: LeaveStatus, seenVersion?: number): void {
  if (request.status !== status) throw new Refusal('bad_transition', whatHappened(request));
  if (seenVersion !== undefined && seenVersion !== request.version)
    throw new Refusal('version_conflict', 'This request has just changed. Look at it again.');
}

/** Rejecting approved leave withdraws it. That needs a comment, and is never done by one who may have seen it as pending. */
export function stepFor(request: Standing, change: StatusChange): LeaveStep['kind'] {
  const { status, comment, version, withdraw } = change;
  if (status === 'pending') throw new Refusal('bad_transition', 'A request cannot be made pending again.');
  if (withdraw && status !== 'rejected')
    throw invalidField('withdraw', 'Withdrawing an approval rejects it.');
  const sawApproval = request.status === 'approved' && version === request.version;
  if (status === 'rejected' && (withdraw ?? sawApproval)) {
    requireStatus(request, 'approved', version);
    if (comment) return 'withdrawn';
    throw new Refusal('bad_transition', `${whatHappened(request)} Add a comment to withdraw the approval.`);
  }
  requireStatus(request, 'pending', status === 'cancelled' ? undefined : version);
  return status;
}
