import { randomUUIDv7 } from 'node:crypto';
import type { DeletionRequest, NewDeletionRequest } from '@gig/core/deletion/schemas';
import { deletionServerMessages } from '@gig/core/deletion/serverMessages';
import { forbidden, notFound, Refusal } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { accessRemoved } from '../../platform/http/access.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import type { Services } from '../../platform/services.ts';
import { sendNotice } from '../notices/index.ts';
import { findMemberOfUser, listMembersOfUser, readMemberInFull } from '../people/index.ts';
import { listOwnedAlone, listOwnRequests, selectActiveOwners, withDueDate } from './queries.ts';
import { shutOutMember } from './shutOut.ts';
import type { DeletionRequestRow } from './tables.ts';

/** Requests are made, withdrawn and carried out one at a time. */
export const DELETION_LOCK = { name: 'deletion' };

/** A statement takes only so many values. */
const NOTICES_AT_ONCE = 1000;

async function requireOwner(db: Db, orgId: string, userId: string): Promise<Member> {
  const member = await findMemberOfUser(db, orgId, userId);
  if (!member) throw notFound();
  if (member.status !== 'active') throw accessRemoved();
  if (member.role !== 'owner') throw forbidden(deletionServerMessages.ownerDecides);
  return member;
}

async function requireSuccessors(db: Db, userId: string, open: DeletionRequest[]): Promise<void> {
  const ownedAlone = await listOwnedAlone(db, userId, { ignoreLeavers: true });
  const orphaned = ownedAlone.find(({ id }) => !open.some(({ orgId }) => orgId === id));
  if (!orphaned) return;
  throw new Refusal('last_owner', deletionServerMessages.lastOwner({ organisation: orphaned.name }));
}

/** The Owners have a notice of their own, which says who asked. */
async function warnEverybody(
  transaction: Transaction,
  orgId: string,
  request: DeletionRequestRow,
): Promise<void> {
  const members = await transaction.db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('status', '=', 'active')
    .where('role', '!=', 'owner')
    .execute();
  while (members.length > 0) {
    const to = members.splice(0, NOTICES_AT_ONCE).map(({ id }) => id);
    await sendNotice(
      { ...transaction, now: request.requestedAt },
      { orgId, kind: 'deletion.coming', subjectId: request.id, actorId: null, to },
    );
  }
}

/** Asking again gives the open request, and does not move its date. */
export function requestDeletion(
  { store, clock }: Services,
  userId: string,
  wanted: NewDeletionRequest,
): Promise<DeletionRequest> {
  const { id = randomUUIDv7(), scope } = wanted;
  const orgId = (scope === 'organisation' && wanted.orgId) || null;
  return store.write(DELETION_LOCK, async (transaction) => {
    const { db, announce } = transaction;
    const askers = orgId ? [await requireOwner(db, orgId, userId)] : await listMembersOfUser(db, userId);
    const open = (await listOwnRequests(db, userId)).map(({ waitsFor, ...request }) => request);
    const earlier = open.find((request) => request.orgId === orgId);
    if (earlier) return earlier;
    if (scope === 'me') await requireSuccessors(db, userId, open);

    const row: DeletionRequestRow = {
      id,
      userId,
      orgId,
      scope,
      requestedAt: clock.latest(),
      status: 'received',
    };
    await db.insertInto('deletionRequests').values(row).execute();
    for (const asker of askers) {
      const owners = await selectActiveOwners(db).select('id').where('orgId', '=', asker.orgId).execute();
      await sendNotice(
        { ...transaction, now: row.requestedAt },
        {
          orgId: asker.orgId,
          kind: 'deletion.requested',
          subjectId: row.id,
          actorId: asker.id,
          to: owners.map(({ id }) => id),
        },
      );
    }
    if (orgId) {
      await warnEverybody(transaction, orgId, row);
      announce(orgChanged(orgId));
    }
    return withDueDate(row);
  });
}

export async function dropRequest(
  { db, announce }: Transaction,
  { id, orgId, userId }: DeletionRequestRow,
): Promise<void> {
  await db.deleteFrom('deletionRequests').where('id', '=', id).execute();
  if (orgId) return announce(orgChanged(orgId));
  for (const member of await listMembersOfUser(db, userId ?? '')) {
    announce({ ...orgChanged(member.orgId), audience: { memberIds: [member.id], overseersOf: [] } });
  }
}

export function withdrawRequest({ store }: Services, userId: string, requestId: string): Promise<void> {
  return store.write(DELETION_LOCK, async (transaction) => {
    const request = (await listOwnRequests(transaction.db, userId)).find(({ id }) => id === requestId);
    if (!request) throw notFound();
    if (request.orgId) await requireOwner(transaction.db, request.orgId, userId);
    await dropRequest(transaction, request);
  });
}

/** Somebody who never had an account, or has lost their card, cannot ask for it themselves. */
export async function eraseLeaver(writing: Writing, memberId: string, modules: Modules): Promise<void> {
  const member = await readMemberInFull(writing.db, writing.caller.organisation.id, memberId);
  if (member.account === 'erased') return;
  if (member.status === 'active' || member.account === 'email')
    throw forbidden(deletionServerMessages.onlyLeaversWithNoAccount);
  await shutOutMember(modules, writing, member, writing.now);
}
