import { randomUUIDv7 } from 'node:crypto';
import { formerMemberName } from '@gig/core/deletion/schemas';
import type { Member } from '@gig/core/people/schemas';
import { foldText } from '@gig/core/search';
import type { Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { personalDataOf, type Modules } from '../../platform/module.ts';
import { deactivate, listMembersOfUser } from '../people/index.ts';

// The first write of an erasure. It ends all access, cannot be taken back, and notes the work that is left.

type Subject = { scope: 'me'; userId: string } | { scope: 'organisation'; orgId: string };

/** An erasure that nobody asked for in the app gets a request too, as that is what brings the files' scrub about. */
async function closeRequest(db: Db, subject: Subject, now: Instant): Promise<string> {
  const noIds = { userId: null, orgId: null };
  const asked = await db
    .updateTable('deletionRequests')
    .set(noIds)
    .where((where) => where.and(subject))
    .returning('id')
    .executeTakeFirst();
  if (asked) return asked.id;
  const id = randomUUIDv7();
  await db
    .insertInto('deletionRequests')
    .values({ id, ...noIds, scope: subject.scope, requestedAt: now, status: 'received' })
    .execute();
  return id;
}

/** Nothing ties an expired invite to whom it was meant for, so all of those lose their name. */
async function eraseFromInvites(db: Db, { id, orgId, displayName }: Member, now: Instant): Promise<void> {
  await db
    .updateTable('invites')
    .set({ name: '' })
    .where('orgId', '=', orgId)
    .where((invite) => invite('usedBy', '=', id).or('name', '=', displayName).or('expiresAt', '<=', now))
    .execute();
}

/** A name of one word may be any word, and a name that a colleague shares may mean the colleague. */
function isTheirsAlone({ displayName }: Member, others: readonly { displayName: string }[]): boolean {
  const folded = foldText(displayName);
  return /\s/.test(displayName) && !others.some((other) => foldText(other.displayName) === folded);
}

/** Gives the name to look for in other people's text, if there is one. */
async function makeFormer(
  modules: Modules,
  transaction: Transaction,
  member: Member,
  now: Instant,
): Promise<string[]> {
  const { db } = transaction;
  const others = await db
    .selectFrom('members')
    .select(['erased', 'displayName'])
    .where('orgId', '=', member.orgId)
    .where('id', '!=', member.id)
    .execute();
  await deactivate(modules, transaction, member, now);
  await eraseFromInvites(db, member, now);

  const displayName = formerMemberName(others.filter(({ erased }) => erased).length + 1);
  await db
    .updateTable('members')
    .set({ userId: null, erased: 1, displayName, payrollNumber: null, email: null, phone: null })
    .where('id', '=', member.id)
    .execute();
  return isTheirsAlone(member, others) ? [member.displayName] : [];
}

export async function shutOutPerson(
  modules: Modules,
  transaction: Transaction,
  { id: userId, email }: { id: string; email: string },
  now: Instant,
): Promise<void> {
  const { db, announce } = transaction;
  const requestId = await closeRequest(db, { scope: 'me', userId }, now);
  for (const member of await listMembersOfUser(db, userId)) {
    const { id: memberId, orgId } = member;
    const phrases = JSON.stringify([email, ...(await makeFormer(modules, transaction, member, now))]);
    await db.insertInto('erasures').values({ id: memberId, requestId, orgId, memberId, phrases }).execute();
    announce(orgChanged(orgId));
  }
  await db.deleteFrom('signInLinks').where('email', '=', email).execute();
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Does nothing to an organisation that is gone, or is being erased already. */
export async function shutOutOrganisation(
  modules: Modules,
  { db, announce }: Transaction,
  orgId: string,
  now: Instant,
): Promise<void> {
  const isThere = await db
    .selectFrom('organisations')
    .select('id')
    .where('id', '=', orgId)
    .where('id', 'not in', db.selectFrom('erasures').select('orgId').where('memberId', 'is', null))
    .executeTakeFirst();
  if (!isThere) return;
  const requestId = await closeRequest(db, { scope: 'organisation', orgId }, now);
  await db
    .insertInto('erasures')
    .values({ id: requestId, requestId, orgId, memberId: null, phrases: '[]' })
    .execute();
  await db
    .updateTable('members')
    .set({ userId: null, erased: 1, status: 'deactivated' })
    .where('orgId', '=', orgId)
    .execute();
  await db.deleteFrom('invites').where('orgId', '=', orgId).where('usedBy', 'is', null).execute();
  for (const data of personalDataOf(modules)) await data.stopOrganisation?.(db, orgId, now);
  announce(orgChanged(orgId));
}
