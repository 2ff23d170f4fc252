import { rangeAround } from '@gig/core/dateSpans';
import { forbidden } from '@gig/core/errors';
import { countChosenLeave, type CountedLeave } from '@gig/core/leave/counting';
import { requireNoOverlap } from '@gig/core/leave/rules';
import type { LeaveDates, LeaveRequest, LeaveSpan } from '@gig/core/leave/schemas';
import { leaveServerMessages } from '@gig/core/leave/serverMessages';
import type { NoticeKind } from '@gig/core/notices/kinds';
import type { Member } from '@gig/core/people/schemas';
import { mayDecideFor, scopeOfPerson } from '@gig/core/permissions';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { followDueChange, readDueDays } from '../calendar/index.ts';
import { sendNotice } from '../notices/index.ts';
import { listOverseers } from '../people/index.ts';
import { idForColleagues } from './calendar.ts';
import { readRequest, visibleRequests } from './queries.ts';

// What asking, deciding and changing leave have in common.

type LeaveNotice = Extract<NoticeKind, `leave.${string}`>;

/** Tells the other side, and refreshes the screens of all who can see the change. Gives the request as it now is. */
export async function publish(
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
  const request = await readRequest(writing, requestId);
  const shownAs = changesCalendar ? await idForColleagues(writing, request) : undefined;
  const event = { type: 'leave.changed', orgId } as const;
  const audience = { memberIds: [person.id], overseersOf: scope };
  if (shownAs !== requestId) announce({ ...event, ids: [requestId], audience });
  if (shownAs) announce({ ...event, ids: [shownAs], audience: { ...audience, withColleagues: true } });
  return request;
}

/** Lets lateness, cover and tasks follow an approval that came to these dates, or went from them. */
export function followApproval(
  writing: Writing,
  modules: Modules,
  memberId: string,
  spans: LeaveSpan[],
): Promise<void> {
  return followDueChange(writing, modules, { ...rangeAround(spans), memberIds: [memberId], isLeave: true });
}

export async function countDates(
  writing: Writing,
  memberId: string,
  dates: LeaveDates,
  decided?: CountedLeave,
): Promise<CountedLeave> {
  const { workingDays } = await readDueDays(writing, rangeAround([dates]), [memberId]);
  return countChosenLeave(dates, workingDays, memberId, decided);
}

export async function requireFreeDates(
  writing: Writing,
  memberId: string,
  span: LeaveDates,
  ownId?: string,
): Promise<void> {
  const nearby = await visibleRequests(writing, { memberId, from: span.startDate, to: span.endDate })
    .select(['id', 'status', 'startDate', 'endDate', 'halfDayPart'])
    .orderBy('startDate')
    .execute();
  requireNoOverlap(
    span,
    nearby.filter(({ id }) => id !== ownId),
  );
}

export function requireDecider({ caller }: Writing, person: Member): void {
  if (mayDecideFor(caller, person)) return;
  throw forbidden(leaveServerMessages.ownLeave);
}
