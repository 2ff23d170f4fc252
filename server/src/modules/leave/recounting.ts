import { randomUUIDv7 } from 'node:crypto';
import { rangeAround } from '@gig/core/dateSpans';
import { daysOf, recountLeave, type CountedLeave } from '@gig/core/leave/counting';
import { standingStatuses } from '@gig/core/leave/rules';
import { dayIn } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange, MoreToDo } from '../../platform/module.ts';
import { readDueDays } from '../calendar/index.ts';
import { sendNotice } from '../notices/index.ts';
import { readMembers } from '../people/index.ts';
import { storeRecounts } from './records.ts';

// Leave follows a change of who is due: all of it while pending, and once approved the days that are not yet past.

type Recount = CountedLeave & { id: string; memberId: string; needsNotice: boolean };

const REQUESTS_PER_PART = 15;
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

/** Those of the requests that the calendar now counts otherwise. */
export async function listRecounts(writing: Writing, ids: string[]): Promise<Recount[]> {
  const { db, caller, now } = writing;
  const rows = await db
    .selectFrom('leaveRequests')
    .select(['id', 'memberId', 'status', 'startDate', 'endDate', 'halfDay', 'halfDayPart', 'counted', 'days'])
    .where('id', 'in', ids)
    .execute();
  const requests = rows.filter(({ status }) => standingStatuses.includes(status));
  if (requests.length === 0) return [];
  const memberIds = [...new Set(requests.map(({ memberId }) => memberId))];
  const { workingDays } = await readDueDays(writing, rangeAround(requests), memberIds);
  const today = dayIn(now, caller.organisation.timeZone);
  return requests.flatMap((request) => {
    const { id, memberId, status, days } = request;
    const leave = recountLeave({ ...request, halfDay: request.halfDay === 1 }, workingDays, today);
    const needsNotice = status === 'approved' && daysOf(leave) !== days;
    return leave.counted === request.counted ? [] : { ...leave, id, memberId, needsNotice };
  });
}

/** Soonest first, so that the requests of one part lie close together. */
async function listTouched(
  { db, caller, now }: Writing,
  { memberIds, from, to }: DueChange,
): Promise<string[]> {
  const { id: orgId, timeZone } = caller.organisation;
  const today = dayIn(now, timeZone);
  let requests = db.selectFrom('leaveRequests').select('id').where('orgId', '=', orgId).orderBy('startDate');
  if (memberIds) requests = requests.where('memberId', 'in', memberIds);
  if (to) requests = requests.where('startDate', '<=', to);
  const pending = await requests.where('status', '=', 'pending').where('endDate', '>=', from).execute();
  const active = db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('status', '=', 'active');
  const approved =
    to && to < today
      ? []
      : await requests
          .where('status', '=', 'approved')
          .where('endDate', '>=', from > today ? from : today)
          .where('memberId', 'in', active)
          .execute();
  return [...pending, ...approved].map(({ id }) => id);
}

export async function forgetRecount(db: Db, id: string): Promise<void> {
  await db.deleteFrom('leaveRecounts').where('id', '=', id).execute();
}

/** One that takes several parts is noted until its last, so that a job can finish it after a restart. */
export async function recountAfterChange(first: Writing, change: DueChange): Promise<MoreToDo | void> {
  const left = change.isLeave || change.memberIds?.length === 0 ? [] : await listTouched(first, change);
  const done: Recount[] = [];
  const noteId = left.length > REQUESTS_PER_PART && randomUUIDv7();
  if (noteId) {
    const { id: actorId, orgId } = first.caller.member;
    await first.db
      .insertInto('leaveRecounts')
      .values({ id: noteId, orgId, actorId, fromDate: change.from, begunAt: first.now })
      .execute();
  }
  const recountSome: MoreToDo = async (writing) => {
    const { organisation, member } = writing.caller;
    const recounts = await listRecounts(writing, left.splice(0, REQUESTS_PER_PART));
    await storeRecounts(writing, recounts);
    for (const { id: subjectId, memberId } of recounts.filter(({ needsNotice }) => needsNotice))
      await sendNotice(writing, {
        orgId: organisation.id,
        kind: 'leave.recounted',
        subjectId,
        actorId: member.id,
        to: [memberId],
      });
    done.push(...recounts);
    if (left.length > 0) return recountSome;
    if (noteId) await forgetRecount(writing.db, noteId);
    return announceRecounts(writing, done);
  };
  if (left.length > 0) return recountSome(first);
}
