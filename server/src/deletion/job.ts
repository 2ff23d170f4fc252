import { deletionDueAt } from '@gig/core/deletion/schemas';
import { eraseMailTo } from '../accounts/mail.ts';
import { readUser } from '../accounts/service.ts';
import type { Db } from '../db/schema.ts';
import type { Transaction } from '../db/store.ts';
import { forgetAnswersOf } from '../http/idempotency.ts';
import { findMemberOfUser, listMembersOfUser } from '../people/queries.ts';
import type { Services } from '../services.ts';
import { eraseOrganisation, erasePerson } from './erasure.ts';
import { listOwnedAlone } from './queries.ts';
import { DELETION_LOCK, dropRequest } from './service.ts';
import type { DeletionRequestRow } from './tables.ts';

/** Does the work with the organisations to itself, unless the request was withdrawn or carried out meanwhile. */
function whileOpen(
  { store }: Services,
  request: DeletionRequestRow,
  orgIds: string[],
  work: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return store.write({ ...DELETION_LOCK, orgIds }, async (transaction) => {
    const row = await transaction.db
      .selectFrom('deletionRequests')
      .selectAll()
      .where('id', '=', request.id)
      .executeTakeFirst();
    if (row?.userId || row?.orgId) await work(transaction);
  });
}

async function isStillOwner(db: Db, orgId: string, userId: string | null): Promise<boolean> {
  const asker = await findMemberOfUser(db, orgId, userId ?? '');
  return asker?.role === 'owner' && asker.status === 'active';
}

/** The request lapses if whoever made it stops being an Owner: their successor never asked for it. */
async function settleOrganisation(
  services: Services,
  request: DeletionRequestRow,
  orgId: string,
  isDue: boolean,
): Promise<void> {
  if (!isDue && (await isStillOwner(services.store.db, orgId, request.userId))) return;
  await whileOpen(services, request, [orgId], async (transaction) => {
    const { db } = transaction;
    if (!(await isStillOwner(db, orgId, request.userId))) return dropRequest(transaction, request);
    if (!isDue) return;
    await db.updateTable('deletionRequests').set({ userId: null }).where('id', '=', request.id).execute();
    await eraseOrganisation(transaction, orgId);
  });
}

async function settlePerson(services: Services, request: DeletionRequestRow, userId: string): Promise<void> {
  const { store, settings, now } = services;
  if ((await listOwnedAlone(store.db, userId)).length > 0) return;
  const user = await readUser(store.db, userId);
  // First, because the address is unknown after the commit.
  await eraseMailTo(settings, user.email);
  const orgIds = (await listMembersOfUser(store.db, userId)).map(({ orgId }) => orgId);
  await whileOpen(services, request, orgIds, async (transaction) => {
    if ((await listOwnedAlone(transaction.db, userId)).length === 0)
      await erasePerson(transaction, user, now());
  });
  for (const orgId of orgIds) await forgetAnswersOf(store, orgId);
}

async function settle(services: Services, request: DeletionRequestRow): Promise<void> {
  const isDue = deletionDueAt(request.requestedAt) <= services.now();
  if (request.orgId) await settleOrganisation(services, request, request.orgId, isDue);
  else if (request.userId && isDue) await settlePerson(services, request, request.userId);
}

/** If the files cannot be scrubbed yet, the requests stay `received` and the next run tries again. */
async function finishErased({ store }: Services): Promise<void> {
  const erased = await store.db
    .selectFrom('deletionRequests')
    .select('id')
    .where((where) => where.and({ status: 'received', userId: null, orgId: null }))
    .execute();
  if (erased.length === 0 || !(await store.scrub())) return;
  const ids = erased.map(({ id }) => id);
  await store.write(DELETION_LOCK, ({ db }) =>
    db.updateTable('deletionRequests').set({ status: 'done' }).where('id', 'in', ids).execute(),
  );
}

export async function carryOutDeletions(services: Services): Promise<void> {
  const open = await services.store.db
    .selectFrom('deletionRequests')
    .selectAll()
    .where('status', '=', 'received')
    // Organisations go first, which frees their last Owner.
    .orderBy('scope', 'desc')
    .orderBy('requestedAt')
    .execute();
  // One request that fails must not hold up those behind it.
  const failures: unknown[] = [];
  for (const request of open) await settle(services, request).catch((error: unknown) => failures.push(error));
  await finishErased(services);
  if (failures.length > 0) throw failures[0];
}
