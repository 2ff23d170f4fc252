import type { ShiftRequest, ShiftRequestQuery } from '@gig/core/cover/requests';
import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { hasRole } from '@gig/core/permissions';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Caller, Reading } from '../../platform/http/context.ts';
import { notOfOwners, overseenBranch, visiblePerson } from '../people/index.ts';
import { readOutlook } from './plans.ts';
import { readNames, readPlaces } from './places.ts';
import type { ShiftRequestRow } from './tables.ts';

export type Requests = SelectQueryBuilder<Tables, 'shiftRequests', object>;

/** Written out, so that the partial indexes serve it. */
export const isPending = sql<SqlBool>`"shiftRequests".status = 'pending'`;

export function pendingRequests(db: Db, orgId: string): Requests {
  return db.selectFrom('shiftRequests').where('shiftRequests.orgId', '=', orgId).where(isPending);
}

/** The caller's own, and for a manager those for shifts at their branches. */
export function isVisibleRequest(caller: Caller): Expression<SqlBool> {
  const isOwn = sql<SqlBool>`"shiftRequests"."memberId" = ${caller.member.id}`;
  if (!hasRole(caller, 'manager')) return isOwn;
  return sql`(${isOwn} or (${overseenBranch(caller, 'shiftRequests.branchId')}
    and ${visiblePerson(caller, 'shiftRequests.memberId', 'shiftRequests.branchId')}
    and ("shiftRequests"."holderId" is null or ${notOfOwners(caller, 'shiftRequests.holderId')})))`;
}

function visibleRequests({ db, caller }: Reading): Requests {
  return db
    .selectFrom('shiftRequests')
    .where('orgId', '=', caller.organisation.id)
    .where(isVisibleRequest(caller));
}

export function readRequestRow(reading: Reading, id: string): Promise<ShiftRequestRow> {
  return visibleRequests(reading).selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

async function toRequests(reading: Reading, rows: ShiftRequestRow[]): Promise<ShiftRequest[]> {
  if (rows.length === 0) return [];
  const names = await readNames(
    reading.db,
    rows.flatMap(({ memberId, holderId, endedBy }) => [memberId, holderId, endedBy]),
  );
  const places = await readPlaces(reading);
  const waiting = rows.filter(({ kind, status }) => kind === 'take' && status === 'pending');
  const { warningsOf } = await readOutlook(
    reading,
    waiting.map(({ memberId }) => memberId),
    waiting.map(({ day }) => day),
  );
  return rows.map((row) => {
    const { orgId: _, holderId, endedBy, breakMin: __, ...request } = row;
    return {
      ...request,
      displayName: names.get(row.memberId) ?? '',
      holderName: names.get(holderId) ?? null,
      endedByName: names.get(endedBy) ?? null,
      branchName: places.nameOf(row.branchId),
      warnings: waiting.includes(row) ? warningsOf(row.memberId, row).map(({ kind }) => kind) : [],
    };
  });
}

export async function readRequest(reading: Reading, id: string): Promise<ShiftRequest> {
  const [request] = await toRequests(reading, [await readRequestRow(reading, id)]);
  return request as ShiftRequest;
}

export async function listRequests(reading: Reading, query: ShiftRequestQuery): Promise<Page<ShiftRequest>> {
  let requests = visibleRequests(reading).selectAll();
  if (query.only)
    requests = requests.where(query.only === 'pending' ? isPending : sql<SqlBool>`not (${isPending})`);
  if (query.memberId) requests = requests.where('memberId', '=', query.memberId);
  if (query.shiftId) requests = requests.where('shiftId', '=', query.shiftId);
  const page = await readPage(requests, query, {
    by: ['start', 'id'],
    direction: query.only === 'pending' ? 'asc' : 'desc',
  });
  return { ...page, items: await toRequests(reading, page.items) };
}

/** The requests for a shift that wait for the caller. An offer waits for a colleague first. */
export function requestsToDecide(reading: Reading): Requests {
  const { caller } = reading;
  const asks = visibleRequests(reading).where(isPending).where('kind', '=', 'take');
  return hasRole(caller, 'owner') ? asks : asks.where('memberId', '!=', caller.member.id);
}
