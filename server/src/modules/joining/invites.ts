import { randomInt, randomUUIDv7 } from 'node:crypto';
import { DAY_MS } from '@gig/core/days';
import { forbidden, invalidField, notFound, Refusal } from '@gig/core/errors';
import type { Page, PageQuery } from '@gig/core/fields';
import { grantableRoles } from '@gig/core/people/invites';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  type Invite,
  type InviteOffer,
  type Member,
  type NewInvite,
} from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { hasRole, oversees, overseesAll } from '@gig/core/permissions';
import type { Message } from '@gig/core/wording';
import { plusMs, type Instant } from '@gig/core/zone';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { readUser } from '../accounts/index.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import {
  amongOwnBranches,
  enrol,
  findMemberOfUser,
  hasNoBranch,
  listOpenBranchRows,
  readMember,
  recordRoleChange,
  requireFreeSeat,
  requireOpenBranches,
} from '../people/index.ts';

type InviteQuery = SelectQueryBuilder<Tables, 'invites', Invite>;

function newCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

function refuseCode(message: Message): Refusal {
  return new Refusal('invite_invalid', message, { code: message });
}

function openInvites(db: Db, now: Instant): InviteQuery {
  return db
    .selectFrom('invites')
    .select([
      'id',
      'code',
      'orgId',
      'role',
      'branchId',
      'name',
      'expiresAt',
      'createdBy',
      'usedBy',
      'memberId',
    ])
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now);
}

/** A code grants its role, so a manager sees only those that they could have made. */
function visibleInvites({ db, caller, now }: Reading): InviteQuery {
  const invites = openInvites(db, now).where('orgId', '=', caller.organisation.id);
  if (hasRole(caller, 'owner')) return invites;
  const ofWorkers = invites.where('role', '=', 'worker');
  if (overseesAll(caller)) return ofWorkers;
  return ofWorkers.where(({ or }) =>
    or([amongOwnBranches(caller, 'branchId'), hasNoBranch(caller.organisation.id)]),
  );
}

async function chooseBranch({ db, caller }: Writing, { role, branchId }: NewInvite): Promise<string | null> {
  const { organisation } = caller;
  if (!organisation.modules.branches) return null;
  if (branchId) {
    await requireOpenBranches(db, organisation.id, [branchId], 'branchId');
    if (!oversees(caller, [branchId])) throw forbidden(peopleServerMessages.inviteToOthersBranch);
    return branchId;
  }
  const branches = await listOpenBranchRows(db, organisation.id);
  if (role === 'owner' || branches.length === 0) return null;
  throw branches.some(({ id }) => oversees(caller, [id]))
    ? invalidField('branchId', peopleServerMessages.chooseBranch)
    : forbidden(peopleServerMessages.inviteWithNoBranch);
}

export function listInvites(reading: Reading, query: PageQuery): Promise<Page<Invite>> {
  return readPage(visibleInvites(reading), query, { by: ['expiresAt', 'id'], direction: 'desc' });
}

export async function createInvite(writing: Writing, wanted: NewInvite): Promise<Invite> {
  const { db, caller, now, announce } = writing;
  if (!grantableRoles(caller).includes(wanted.role)) throw forbidden(peopleServerMessages.inviteWorkersOnly);
  const orgId = caller.organisation.id;
  await requireFreeSeat(db, orgId, now);
  const invite: Invite = {
    id: wanted.id ?? randomUUIDv7(),
    code: newCode(),
    orgId,
    role: wanted.role,
    branchId: await chooseBranch(writing, wanted),
    name: wanted.name,
    expiresAt: plusMs(now, INVITE_DAYS * DAY_MS),
    createdBy: caller.member.id,
    usedBy: null,
    memberId: null,
  };
  // An expired invite serves nobody, and may name somebody who never joined.
  await db.deleteFrom('invites').where('orgId', '=', orgId).where('expiresAt', '<=', now).execute();
  await db.insertInto('invites').values(invite).execute();
  announce({ ...orgChanged(orgId), audience: { memberIds: [], overseersOf: [null] } });
  return invite;
}

export async function revokeInvite(writing: Writing, inviteId: string): Promise<void> {
  const { orgId } = await visibleInvites(writing)
    .where('id', '=', inviteId)
    .executeTakeFirstOrThrow(notFound);
  await writing.db.deleteFrom('invites').where('id', '=', inviteId).execute();
  writing.announce({ ...orgChanged(orgId), audience: { memberIds: [], overseersOf: [null] } });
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
  const { orgId, role, branchId } = await findInvite(db, userId, code, now());
  const { name: organisationName, modules } = toOrganisation(await readOrganisationRow(db, orgId));
  const branch = await db.selectFrom('branches').select('name').where('id', '=', branchId).executeTakeFirst();
  return { organisationName, role, branchName: (modules.branches && branch?.name) || null };
}

/** The write must hold the invite's organisation. */
export async function joinWithCode(
  { db, announce }: Transaction,
  userId: string,
  code: string,
  now: Instant,
): Promise<Member> {
  const { id, orgId, role, branchId, usedBy } = await findInvite(db, userId, code, now);
  if (usedBy) return readMember(db, usedBy);
  const earlier = await findMemberOfUser(db, orgId, userId);
  if (earlier?.status === 'active') throw refuseCode(peopleServerMessages.alreadyMember);
  const organisation = await readOrganisationRow(db, orgId);
  if (earlier) await recordRoleChange(db, organisation, earlier, role, now);
  const placement = { id: earlier?.id, role, branchIds: branchId ? [branchId] : [] };
  const member = await enrol(db, organisation, await readUser(db, userId), placement, now);
  // The person's own name takes over, so erasing them leaves none here.
  await db.updateTable('invites').set({ usedBy: member.id, name: '' }).where('id', '=', id).execute();
  announce(orgChanged(orgId));
  return member;
}

export async function redeemInvite({ store, now }: Services, userId: string, code: string): Promise<Member> {
  const { orgId } = await findInvite(store.db, userId, code, now());
  return store.write({ orgId }, (transaction) => joinWithCode(transaction, userId, code, now()));
}

/** For an organisation that the operator has added. */
export async function inviteFirstOwner(db: Db, orgId: string, now: Instant): Promise<Invite> {
  const invite: Invite = {
    id: randomUUIDv7(),
    code: newCode(),
    orgId,
    role: 'owner',
    branchId: null,
    name: '',
    expiresAt: plusMs(now, INVITE_DAYS * DAY_MS),
    createdBy: null,
    usedBy: null,
  };
  await db.insertInto('invites').values(invite).execute();
  return invite;
}
