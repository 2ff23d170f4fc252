import { randomUUIDv7 } from 'node:crypto';
import type { User } from '@gig/core/accounts/schemas';
import { formerMemberName } from '@gig/core/deletion/schemas';
import type { Member } from '@gig/core/people/schemas';
import { foldText } from '@gig/core/search';
import type { Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { personalDataOf, type Modules } from '../../platform/module.ts';
import { readUser } from '../accounts/index.ts';
import { deactivate, listMembersOfUser, readMemberInFull } from '../people/index.ts';

// The first write of an erasure. It ends all access, cannot be taken back, and notes the work that is left.

const LEAST_PHONE_LENGTH = 7;

type Subject = { scope: 'me'; userId: string | null } | { scope: 'organisation'; orgId: string };

/** An erasure that nobody asked for in the app gets a request too, as that is what brings the files' scrub about. */
async function closeRequest(db: Db, subject: Subject, now: Instant): Promise<string> {
  const noIds = { userId: null, orgId: null };
  const couldAsk = subject.scope === 'organisation' || subject.userId !== null;
  const asked =
    couldAsk &&
    (await db
      .updateTable('deletionRequests')
      .set(noIds)
      .where((where) => where.and(subject))
      .returning('id')
      .executeTakeFirst());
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
function isTheirsAlone(displayName: string, others: readonly { displayName: string }[]): boolean {
  const folded = foldText(displayName);
  return /\s/.test(displayName) && !others.some((other) => foldText(other.displayName) === folded);
}

/** Gives what to look for in other people's text. */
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
  const { email, phone } = await readMemberInFull(db, member.orgId, member.id);
  const ownName = member.userId ? (await readUser(db, member.userId)).displayName : '';
  await deactivate(modules, transaction, member, now);
  await eraseFromInvites(db, member, now);

  const displayName = formerMemberName(others.filter(({ erased }) => erased).length + 1);
  await db
    .updateTable('members')
    .set({
      userId: null,
      erased: 1,
      displayName,
      payrollNumber: null,
      email: null,
      phone: null,
      firstDay: null,
    })
    .where('id', '=', member.id)
    .execute();
  // A short number, such as an extension, may be any number.
  const number = phone && phone.length >= LEAST_PHONE_LENGTH && phone;
  // The employer's name for them may differ from their own. The longer goes first, as it may hold the other.
  const names = [member.displayName, ownName]
    .filter((name) => isTheirsAlone(name, others))
    .sort((one, other) => other.length - one.length);
  return [email, number, ...names].flatMap((phrase) => phrase || []);
}

async function shutOutMembers(
  modules: Modules,
  transaction: Transaction,
  members: readonly Member[],
  user: Pick<User, 'id' | 'email'> | undefined,
  now: Instant,
): Promise<void> {
  const { db, announce } = transaction;
  const requestId = await closeRequest(db, { scope: 'me', userId: user?.id ?? null }, now);
  for (const member of members) {
    const { id: memberId, orgId } = member;
    const known = await makeFormer(modules, transaction, member, now);
    const phrases = JSON.stringify([...new Set(user?.email ? [user.email, ...known] : known)]);
    await db.insertInto('erasures').values({ id: memberId, requestId, orgId, memberId, phrases }).execute();
    announce(orgChanged(orgId));
  }
  if (user?.email) await db.deleteFrom('signInLinks').where('email', '=', user.email).execute();
  if (user) await db.deleteFrom('users').where('id', '=', user.id).execute();
}

export async function shutOutPerson(
  modules: Modules,
  transaction: Transaction,
  user: Pick<User, 'id' | 'email'>,
  now: Instant,
): Promise<void> {
  await shutOutMembers(modules, transaction, await listMembersOfUser(transaction.db, user.id), user, now);
}

/** For somebody with no account, or with a card's, which goes too. */
export function shutOutMember(
  modules: Modules,
  transaction: Transaction,
  member: Member,
  now: Instant,
): Promise<void> {
  const cardAccount = member.userId ? { id: member.userId, email: null } : undefined;
  return shutOutMembers(modules, transaction, [member], cardAccount, now);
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
  const accountsHere = db.selectFrom('members').select('userId').where('orgId', '=', orgId);
  // A card's account opens nothing else. Its own request for deletion then counts as carried out.
  await db.deleteFrom('users').where('email', 'is', null).where('id', 'in', accountsHere).execute();
  await db.deleteFrom('signInCards').where('orgId', '=', orgId).where('tokenHash', 'is not', null).execute();
  await db
    .updateTable('members')
    .set({ userId: null, erased: 1, status: 'deactivated' })
    .where('orgId', '=', orgId)
    .execute();
  await db.deleteFrom('invites').where('orgId', '=', orgId).where('usedBy', 'is', null).execute();
  for (const data of personalDataOf(modules)) await data.stopOrganisation?.(db, orgId, now);
  announce(orgChanged(orgId));
}
