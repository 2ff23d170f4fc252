import { deletionDueAt } from '@gig/core/deletion/schemas';
import type { FastifyBaseLogger } from 'fastify';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { eraseMailTo } from '../../platform/mail.ts';
import type { Services } from '../../platform/services.ts';
import { readUser } from '../accounts/index.ts';
import { findMemberOfUser, listMembersOfUser } from '../people/index.ts';
import { finishErasures, scrubAfterErasures } from './erasure.ts';
import { listOwnedAlone } from './queries.ts';
import { DELETION_LOCK, dropRequest } from './service.ts';
import { shutOutOrganisation, shutOutPerson } from './shutOut.ts';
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
    if (isDue) await shutOutOrganisation(services.modules, transaction, orgId, services.now());
  });
}

async function settlePerson(services: Services, request: DeletionRequestRow, userId: string): Promise<void> {
  const { store, settings, now } = services;
  if ((await listOwnedAlone(store.db, userId)).length > 0) return;
  const user = await readUser(store.db, userId);
  // First, because the address is unknown after the commit.
  if (user.email) await eraseMailTo(settings, user.email);
  const orgIds = (await listMembersOfUser(store.db, userId)).map(({ orgId }) => orgId);
  await whileOpen(services, request, orgIds, async (transaction) => {
    if ((await listOwnedAlone(transaction.db, userId)).length === 0)
      await shutOutPerson(services.modules, transaction, user, now());
  });
}

async function settle(services: Services, request: DeletionRequestRow): Promise<void> {
  const isDue = deletionDueAt(request.requestedAt) <= services.now();
  if (request.orgId) await settleOrganisation(services, request, request.orgId, isDue);
  else if (request.userId && isDue) await settlePerson(services, request, request.userId);
}

export async function beginDueErasures(services: Services): Promise<void> {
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
  if (failures.length > 0) throw failures[0];
}

/** The long part, which runs beside the other jobs. False if the files' scrub has to wait. */
export async function completeErasures(services: Services, signal?: AbortSignal): Promise<boolean> {
  const failures: unknown[] = [];
  await finishErasures(services, signal).catch((error: unknown) => failures.push(error));
  const isScrubbed = await scrubAfterErasures(services.store, signal);
  if (failures.length > 0) throw failures[0];
  return isScrubbed;
}

/** `completeErasures` as the server runs it. A wait is logged when it starts, and not at each try. */
export function erasureJob(
  services: Services,
  log: FastifyBaseLogger,
  signal: AbortSignal,
): () => Promise<void> {
  let isWaiting = false;
  return async () => {
    if (signal.aborted) return;
    try {
      const isScrubbed = await completeErasures(services, signal);
      if (!isScrubbed && !isWaiting)
        log.warn(
          'Erased data is still in the files: a backup, a long read or steady use is in the way. Trying again.',
        );
      if (isScrubbed && isWaiting) log.warn('Erased data has now left the files.');
      isWaiting = !isScrubbed;
    } catch (error) {
      if (!signal.aborted) log.error({ stack: (error as Error).stack }, 'Erasure failed');
    }
  };
}
