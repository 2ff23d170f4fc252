import type { Day } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import type { DayRange, Page } from '@gig/core/fields';
import { isOverdrawn } from '@gig/core/leave/allowances';
import { listCountedDates, sharesByYear, type CountedLeave } from '@gig/core/leave/counting';
import type { LeaveDetail, LeaveQuery, LeaveRequest, QueueCounts } from '@gig/core/leave/schemas';
import { hasRole } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { countForBadge } from '../../platform/db/counting.ts';
import { readPage } from '../../platform/db/paging.ts';
import { withLikelihood } from '../../platform/db/planning.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { OrgReading, Reading } from '../../platform/http/context.ts';
import { leftBefore, personInBranch, visiblePerson } from '../people/index.ts';
import { readLedger } from './balances.ts';
import type { LeaveRequestRow } from './tables.ts';

export type Requests<Row = object> = SelectQueryBuilder<Tables, 'leaveRequests', Row>;
type NamedRow = LeaveRequestRow & Pick<LeaveRequest, 'version' | 'displayName' | 'reviewerName' | 'leftOn'>;

export const personName = sql<string>`(select "displayName" from members
  where members.id = "leaveRequests"."memberId")`.as('displayName');

const reviewerName = sql<string | null>`(select "displayName" from members
  where members.id = "leaveRequests"."reviewerId")`.as('reviewerName');

const leftOn =
  sql<Day | null>`case when status = 'approved' then ${leftBefore('leaveRequests', 'endDate')} end`.as(
    'leftOn',
  );

function withNames(requests: Requests): Requests<NamedRow> {
  return requests.selectAll().select([personName, reviewerName, leftOn]);
}

// People ask about recent days. Few requests end after such a day, and nearly all start before it.
function endingFrom(db: Db, day: Day): Expression<SqlBool> {
  return withLikelihood(db, 0.125, sql`"endDate" >= ${day}`);
}

function startingBy(db: Db, day: Day): Expression<SqlBool> {
  return withLikelihood(db, 0.95, sql`"startDate" <= ${day}`);
}

/** Everybody's that touches the range. It does no access check. */
export function approvedLeave({ db, caller }: OrgReading, range: DayRange): Requests {
  return db
    .selectFrom('leaveRequests')
    .where('orgId', '=', caller.organisation.id)
    .where('status', '=', 'approved')
    .where(endingFrom(db, range.from))
    .where(startingBy(db, range.to));
}

/** The requests that the caller may read in full. */
export function visibleRequests(
  { db, caller }: Reading,
  filter: Partial<Omit<LeaveQuery, 'limit' | 'cursor' | 'order'>> = {},
): Requests {
  const { from, to, endedBefore } = filter;
  let requests = db
    .selectFrom('leaveRequests')
    .where('orgId', '=', caller.organisation.id)
    .where(visiblePerson(caller, 'leaveRequests.memberId'));
  if (filter.status) requests = requests.where('status', '=', filter.status);
  if (filter.memberId) requests = requests.where('memberId', '=', filter.memberId);
  if (filter.branchId) requests = requests.where(personInBranch('leaveRequests.memberId', filter.branchId));
  if (from) requests = requests.where(endingFrom(db, from));
  if (to) requests = requests.where(startingBy(db, to));
  if (endedBefore) requests = requests.where('endDate', '<', endedBefore);
  if (filter.only && !hasRole(caller, 'owner')) requests = requests.where('memberId', '!=', caller.member.id);
  return requests;
}

function toRequest({ counted, ...row }: NamedRow): LeaveRequest {
  const request = { ...row, halfDay: row.halfDay === 1, overAllowance: false };
  return { ...request, daysByYear: sharesByYear({ ...request, counted }) };
}

async function markOverAllowance({ db, caller }: Reading, requests: readonly LeaveRequest[]): Promise<void> {
  const pending = requests.filter(({ status, days }) => status === 'pending' && days > 0);
  if (pending.length === 0) return;
  const { balanceOf } = await readLedger(
    db,
    caller.organisation.id,
    [...new Set(pending.map(({ memberId }) => memberId))],
    pending.flatMap(({ daysByYear }) => daysByYear.map(({ year }) => year)),
  );
  for (const request of pending) {
    request.overAllowance = request.daysByYear.some(({ year }) =>
      isOverdrawn(balanceOf(request.memberId, request.type, year).left),
    );
  }
}

export async function listRequests(reading: Reading, query: LeaveQuery): Promise<Page<LeaveRequest>> {
  const page = await readPage(withNames(visibleRequests(reading, query)), query, {
    by: ['startDate', 'id'],
    direction: query.order === 'latest' ? 'desc' : 'asc',
  });
  const items = page.items.map(toRequest);
  await markOverAllowance(reading, items);
  return { ...page, items };
}

/** Without `overAllowance`, which costs more than all the rest. */
export async function readRequestToChange(reading: Reading, requestId: string): Promise<LeaveRequest> {
  return toRequest(
    await withNames(visibleRequests(reading)).where('id', '=', requestId).executeTakeFirstOrThrow(notFound),
  );
}

export async function readRequest(reading: Reading, requestId: string): Promise<LeaveRequest> {
  const request = await readRequestToChange(reading, requestId);
  await markOverAllowance(reading, [request]);
  return request;
}

/** It does no access check. */
export async function readCountedLeave({ db }: Reading, requestId: string): Promise<CountedLeave> {
  const row = await db
    .selectFrom('leaveRequests')
    .select(['startDate', 'endDate', 'halfDay', 'halfDayPart', 'counted'])
    .where('id', '=', requestId)
    .executeTakeFirstOrThrow(notFound);
  return { ...row, halfDay: row.halfDay === 1 };
}

export async function readDetail(reading: Reading, requestId: string): Promise<LeaveDetail> {
  const request = await readRequest(reading, requestId);
  const history = await reading.db
    .selectFrom('leaveSteps')
    .innerJoin('members', 'members.id', 'actorId')
    .select(['version', 'kind', 'actorId', 'displayName as actorName', 'at', 'comment'])
    .select(['startDate', 'endDate', 'days', 'formerType'])
    .where('leaveSteps.orgId', '=', request.orgId)
    .where('requestId', '=', requestId)
    .orderBy('version')
    .execute();
  return { ...request, countedDates: listCountedDates(await readCountedLeave(reading, requestId)), history };
}

export async function countQueue(reading: Reading, branchId: string | undefined): Promise<QueueCounts> {
  const today = dayIn(reading.now, reading.caller.organisation.timeZone);
  const count = (filter: Partial<LeaveQuery>): Promise<number> =>
    countForBadge(reading.db, visibleRequests(reading, { ...filter, branchId, only: 'decidable' }));
  return {
    pending: await count({ status: 'pending' }),
    approved: await count({ status: 'approved', from: today }),
    taken: await count({ status: 'approved', endedBefore: today }),
    rejected: await count({ status: 'rejected' }),
    cancelled: await count({ status: 'cancelled' }),
  };
}
