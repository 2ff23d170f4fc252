import {
  deletionDueAt,
  type DeletionRequest,
  type MemberDeletionRequest,
  type OwnDeletionRequest,
} from '@gig/core/deletion/schemas';
import type { Page, PageQuery } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import type { DeletionRequestRow } from './tables.ts';

export function withDueDate<Row extends DeletionRequestRow>(row: Row): Row & DeletionRequest {
  return { ...row, dueAt: deletionDueAt(row.requestedAt) };
}

export function selectActiveOwners(db: Db): SelectQueryBuilder<Tables, 'members', object> {
  return db.selectFrom('members').where('members.role', '=', 'owner').where('members.status', '=', 'active');
}

/**
 * The organisations that erasing this person would leave with no Owner. With `ignoreLeavers`, an Owner who has asked
 * to be erased too does not count.
 */
export function listOwnedAlone(
  db: Db,
  userId: string,
  { ignoreLeavers = false } = {},
): Promise<{ id: string; name: string }[]> {
  const owned = selectActiveOwners(db).select('orgId').where('userId', '=', userId);
  let shared = selectActiveOwners(db)
    .select('orgId')
    .where('orgId', 'in', owned)
    .where('userId', '!=', userId);
  if (ignoreLeavers) {
    const leavers = db
      .selectFrom('deletionRequests')
      .select('userId')
      .where('scope', '=', 'me')
      .where('userId', 'is not', null);
    shared = shared.where('userId', 'not in', leavers);
  }
  return db
    .selectFrom('organisations')
    .select(['id', 'name'])
    .where('id', 'in', owned)
    .where('id', 'not in', shared)
    .orderBy('id')
    .execute();
}

/** Everybody sees that their organisation is to be deleted, so that they can export their own records in time. */
export async function listOwnRequests(db: Db, userId: string): Promise<OwnDeletionRequest[]> {
  const joined = db.selectFrom('members').select('orgId').where('userId', '=', userId);
  const rows = await db
    .selectFrom('deletionRequests')
    .selectAll()
    .where((where) => where.or([where.and({ scope: 'me', userId }), where('orgId', 'in', joined)]))
    .orderBy('requestedAt')
    .execute();
  const ownedAlone = rows.length > 0 ? await listOwnedAlone(db, userId) : [];
  const waitsFor = inNameOrder(ownedAlone, ({ name }) => name)
    .filter(({ id }) => !rows.some(({ orgId }) => orgId === id))
    .map(({ name }) => name);
  return rows.map((row) => ({ ...withDueDate(row), waitsFor: row.scope === 'me' ? waitsFor : [] }));
}

export async function listRequestsOfMembers(
  { db, caller }: Reading,
  query: PageQuery,
): Promise<Page<MemberDeletionRequest>> {
  const requests = db
    .selectFrom('deletionRequests as request')
    .innerJoin('members', 'members.userId', 'request.userId')
    .selectAll('request')
    .select(['members.id as memberId', 'members.displayName'])
    .where('members.orgId', '=', caller.organisation.id)
    .where('request.scope', '=', 'me');
  const page = await readPage(requests, query, { by: ['request.requestedAt', 'request.id'] });
  return { ...page, items: page.items.map(withDueDate) };
}
