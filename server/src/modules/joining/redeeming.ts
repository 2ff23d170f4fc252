import { Refusal } from '@gig/core/errors';
import type { Invite, InviteOffer, Member } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import type { Message } from '@gig/core/wording';
import type { Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Services } from '../../platform/services.ts';
import { requireEmailAccount } from '../accounts/index.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import { attachAccount, enrol, findMemberOfUser, readMember, recordRoleChange } from '../people/index.ts';

function refuseCode(message: Message): Refusal {
  return new Refusal('invite_invalid', message, { code: message });
}

/** An open invite, or one that this person has joined with: the answer to their first press may have been lost. */
export function findInvite(db: Db, userId: string, code: string, now: Instant): Promise<Invite> {
  const ownIds = db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '=', 'active');
  return db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .where((eb) => eb.or([eb('usedBy', 'is', null).and('expiresAt', '>', now), eb('usedBy', 'in', ownIds)]))
    .executeTakeFirstOrThrow(() => refuseCode(peopleServerMessages.wrongCode));
}

export async function lookUpInvite(
  { store, now }: Services,
  userId: string,
  code: string,
): Promise<InviteOffer> {
  const { db } = store;
  const { orgId, role, branchId, name, memberId } = await findInvite(db, userId, code, now());
  const person = memberId ? await readMember(db, memberId) : undefined;
  const { name: organisationName, modules } = toOrganisation(await readOrganisationRow(db, orgId));
  const branch = await db
    .selectFrom('branches')
    .select('name')
    .where('id', '=', person?.homeBranchId ?? branchId)
    .executeTakeFirst();
  return {
    organisationName,
    role,
    branchName: (modules.branches && branch?.name) || null,
    name: person?.displayName ?? (name || undefined),
  };
}

/** The write must hold the invite's organisation. */
export async function joinWithCode(
  transaction: Transaction,
  userId: string,
  code: string,
  now: Instant,
): Promise<Member> {
  const { db, announce } = transaction;
  const user = await requireEmailAccount(db, userId);
  const { id, orgId, role, branchId, name, memberId, usedBy } = await findInvite(db, userId, code, now);
  if (usedBy) return readMember(db, usedBy);
  const earlier = await findMemberOfUser(db, orgId, userId);
  if (earlier?.status === 'active') throw refuseCode(peopleServerMessages.alreadyMember);
  if (earlier && memberId) throw refuseCode(peopleServerMessages.wasHereBefore);
  const organisation = await readOrganisationRow(db, orgId);
  if (earlier) await recordRoleChange(db, organisation, earlier, role, now);
  const placement = { id: earlier?.id, role, branchIds: branchId ? [branchId] : [], name };
  const member = memberId
    ? await attachAccount(transaction, memberId, userId)
    : await enrol(db, organisation, user, placement, now);
  // The name is the member's now, so erasing them leaves none here.
  await db
    .updateTable('invites')
    .set({ usedBy: member.id, name: '', mailAt: null })
    .where('id', '=', id)
    .execute();
  announce(orgChanged(orgId));
  return member;
}

export async function redeemInvite({ store, now }: Services, userId: string, code: string): Promise<Member> {
  const { orgId } = await findInvite(store.db, userId, code, now());
  return store.write({ orgId }, (transaction) => joinWithCode(transaction, userId, code, now()));
}
