import type { CountedLeave } from '@gig/core/leave/counting';
import type { WorkingDays } from '@gig/core/leave/workingDays';
import { orgChanged, personAndOverseers } from '../../platform/events/announcements.ts';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import { readMembers } from '../people/index.ts';
import { storeRecounts } from './records.ts';
import { readWorkingDays } from './workCalendar.ts';

// Pending leave follows a change of the work calendar. Decided leave never does.

type Recount = CountedLeave & { id: string; memberId: string };

const REQUESTS_PER_PART = 60;
const MAX_TOLD_APART = 20;

/** An event for each person, or for many people one that names no request. */
async function announceRecounts(
  { db, caller, announce }: Writing,
  requests: readonly { id: string; memberId: string }[],
): Promise<void> {
  const event = { type: 'leave.changed', orgId: caller.organisation.id } as const;
  const requestsOf = Map.groupBy(requests, ({ memberId }) => memberId);
  if (requestsOf.size === 0) return;
  if (requestsOf.size > MAX_TOLD_APART) return announce({ ...event, ids: [], audience: 'everyone' });
  for (const person of await readMembers(db, event.orgId, [...requestsOf.keys()])) {
    const ids = requestsOf.get(person.id)?.map(({ id }) => id) ?? [];
    announce({ ...event, ids, audience: personAndOverseers(person) });
  }
}

/** Those of the requests that are pending, and that the calendar now counts otherwise. */
export async function listRecounts(
  { db }: Writing,
  workingDays: WorkingDays,
  ids: string[],
): Promise<Recount[]> {
  if (ids.length === 0) return [];
  const requests = await db
    .selectFrom('leaveRequests')
    .select(['id', 'memberId', 'status', 'startDate', 'endDate', 'halfDay', 'counted'])
    .where('id', 'in', ids)
    .execute();
  return requests.flatMap(({ status, ...request }) => {
    const counted = status === 'pending' ? workingDays(request.memberId, request) : request.counted;
    return counted === request.counted ? [] : { ...request, halfDay: request.halfDay === 1, counted };
  });
}

/** Changes the calendar in the first part. Every such change is a write in parts, so no other comes in between. */
export function withRecounts<Answer>(change: (writing: Writing) => Promise<Answer>): NextPart<Answer> {
  let begun: { answer: Answer; workingDays: WorkingDays; left: string[] } | undefined;
  const done: Recount[] = [];
  return async (writing) => {
    const { db, caller, announce } = writing;
    const orgId = caller.organisation.id;
    if (!begun) {
      const answer = await change(writing);
      const pending = await db
        .selectFrom('leaveRequests')
        .select('id')
        .where('orgId', '=', orgId)
        .where('status', '=', 'pending')
        .execute();
      begun = { answer, workingDays: await readWorkingDays(db, orgId), left: pending.map(({ id }) => id) };
      announce(orgChanged(orgId));
    }
    const recounts = await listRecounts(writing, begun.workingDays, begun.left.splice(0, REQUESTS_PER_PART));
    await storeRecounts(writing, recounts);
    done.push(...recounts);
    if (begun.left.length > 0) return UNFINISHED;
    await announceRecounts(writing, done);
    return begun.answer;
  };
}
