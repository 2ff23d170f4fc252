import { randomInt, randomUUIDv7 } from 'node:crypto';
import { DAY_MS } from '@gig/core/days';
import { forbidden, invalidField, notFound } from '@gig/core/errors';
import type { Page, PageQuery } from '@gig/core/fields';
import { grantableRoles } from '@gig/core/people/invites';
import { peopleMessages } from '@gig/core/people/messages';
import {
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_DAYS,
  type Invite,
  type NewInvite,
} from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { hasRole, oversees, overseesAll } from '@gig/core/permissions';
import { plusMs, type Instant } from '@gig/core/zone';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import {
  amongOwnBranches,
  hasNoBranch,
  listOpenBranchRows,
  requireFreeSeat,
  requireOpenBranches,
  revokeInvitesFor,
  visiblePerson,
} from '../people/index.ts';
import { readInvitable } from './invitable.ts';

type InviteQuery = SelectQueryBuilder<Tables, 'invites', Invite>;

function newCode(): string {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

export function openInvites(db: Db, now: Instant): InviteQuery {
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
  return ofWorkers.where(({ eb, or }) =>
    or([
      eb('memberId', 'is', null).and(
        or([amongOwnBranches(caller, 'branchId'), hasNoBranch(caller.organisation.id)]),
      ),
      visiblePerson(caller, 'invites.memberId'),
    ]),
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

/** An invite that names somebody gives no branch and no name, as they have theirs. */
export function inviteFor(
  { caller, now }: Writing,
  { id: memberId, role }: Pick<Invite, 'role'> & { id: string | null },
): Invite {
  return {
    id: randomUUIDv7(),
    code: newCode(),
    orgId: caller.organisation.id,
    role,
    branchId: null,
    name: '',
    expiresAt: plusMs(now, INVITE_DAYS * DAY_MS),
    createdBy: caller.member.id,
    usedBy: null,
    memberId,
  };
}

async function inviteNewcomer(writing: Writing, wanted: NewInvite): Promise<Invite> {
  const { db, caller, now } = writing;
  const { role, name } = wanted;
  if (!role) throw invalidField('role', peopleMessages.chooseRole);
  if (!grantableRoles(caller).includes(role)) throw forbidden(peopleServerMessages.inviteWorkersOnly);
  await requireFreeSeat(db, caller.organisation.id, now);
  return { ...inviteFor(writing, { id: null, role }), name, branchId: await chooseBranch(writing, wanted) };
}

/** It replaces their earlier one. */
async function inviteMember(writing: Writing, memberId: string): Promise<Invite> {
  const [person] = await readInvitable(writing, [memberId], 'memberId');
  if (!person) throw notFound();
  await revokeInvitesFor(writing.db, person.orgId, [memberId]);
  return inviteFor(writing, person);
}

export async function createInvite(writing: Writing, wanted: NewInvite): Promise<Invite> {
  const { db, caller, now, announce } = writing;
  const orgId = caller.organisation.id;
  const made = await (wanted.memberId
    ? inviteMember(writing, wanted.memberId)
    : inviteNewcomer(writing, wanted));
  const invite = { ...made, id: wanted.id ?? made.id };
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
