import type { SelectQueryBuilder } from 'kysely';
import {
  eraseMember,
  eraseOrganisation,
  erasePerson,
  scrubAfterErasures,
} from '../../modules/deletion/index.ts';
import { readOrganisationRow } from '../../modules/orgs/index.ts';
import {
  actingFor,
  endEmployment,
  readMembers,
  recordEmployment,
  recordRoleChange,
  revokeCardsFor,
  revokeInvitesFor,
  revokeWaysInGivenBy,
  settleFormerMember,
} from '../../modules/people/index.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Services } from '../../platform/services.ts';
import type { Access, MemberStanding } from './access.ts';
import { absentFrom, isCarriedOut, type Endings } from './endings.ts';

/** How many of each thing were carried over, by its name for the operator. */
type Counts = Record<string, number>;

const LOCK = { name: 'restore' };

async function carrySignIns(db: Db, backup: Access, replaced: Access): Promise<Counts> {
  const ended = absentFrom(replaced.sessions, backup.sessions);
  for (const hash of ended) await db.deleteFrom('sessions').where('tokenHash', '=', hash).execute();
  for (const hash of absentFrom(replaced.links, backup.links))
    await db.deleteFrom('signInLinks').where('tokenHash', '=', hash).execute();

  let passwords = 0;
  for (const { id, ...credentials } of replaced.users.values()) {
    const earlier = backup.users.get(id);
    if (!earlier) continue;
    const isChanged = earlier.passwordHash !== credentials.passwordHash;
    if (isChanged) passwords += 1;
    if (isChanged || earlier.emailProvenAt !== credentials.emailProvenAt)
      await db.updateTable('users').set(credentials).where('id', '=', id).execute();
  }
  return { 'ended sign-ins': ended.length, 'changed passwords': passwords };
}

/** A request that was withdrawn must not be carried out after all, nor a new one forgotten. */
async function carryRequests(db: Db, backup: Access, replaced: Access): Promise<Counts> {
  const withdrawn = absentFrom(replaced.requests, backup.requests);
  for (const id of withdrawn) await db.deleteFrom('deletionRequests').where('id', '=', id).execute();
  const made = [...replaced.requests.values()].filter(
    (request) =>
      !backup.requests.has(request.id) &&
      !isCarriedOut(request) &&
      (!request.userId || backup.users.has(request.userId)) &&
      (!request.orgId || backup.organisations.has(request.orgId)),
  );
  for (const request of made) await db.insertInto('deletionRequests').values(request).execute();
  return { 'requests for deletion, made or withdrawn': withdrawn.length + made.length };
}

/** One who had no e-mail account at the backup has none now, and an Owner is given no card. */
function selectAbleOwners(db: Db): SelectQueryBuilder<Tables, 'members', { orgId: string }> {
  return db
    .selectFrom('members')
    .select('orgId')
    .where((member) => member.and({ role: 'owner', status: 'active' }))
    .where('userId', 'in', db.selectFrom('users').select('id').where('email', 'is not', null));
}

async function hasAnotherOwner(db: Db, { id, orgId }: MemberStanding): Promise<boolean> {
  return !!(await selectAbleOwners(db).where('orgId', '=', orgId).where('id', '!=', id).executeTakeFirst());
}

async function carryRoles(db: Db, backup: Access, replaced: Access, now: string): Promise<Counts> {
  const changed = [...replaced.members.values()]
    .filter(({ id, role }) => (backup.members.get(id)?.role ?? role) !== role)
    .sort((a, b) => Number(b.role === 'owner') - Number(a.role === 'owner'));
  let count = 0;
  for (const standing of changed) {
    const { id, orgId, role } = standing;
    const [member] = await readMembers(db, orgId, [id]);
    if (!member || (member.role === 'owner' && !(await hasAnotherOwner(db, standing)))) continue;
    await recordRoleChange(db, await readOrganisationRow(db, orgId), member, role, now);
    await db.updateTable('members').set({ role }).where('id', '=', id).execute();
    count += 1;
  }
  return { 'changed roles': count };
}

/** For a database that has seen all that the backup holds, so that whatever it lacks has been ended. */
export function carryStanding({ store, now }: Services, backup: Access, replaced: Access): Promise<Counts> {
  return store.write(LOCK, async ({ db }) => {
    const closed = absentFrom(replaced.openInvites, backup.openInvites);
    for (const id of closed) await db.deleteFrom('invites').where('id', '=', id).execute();
    const spent = absentFrom(replaced.openCards, backup.openCards);
    for (const id of spent)
      await db.updateTable('signInCards').set({ tokenHash: null }).where('id', '=', id).execute();
    return {
      ...(await carryRoles(db, backup, replaced, now())),
      ...(await carrySignIns(db, backup, replaced)),
      'revoked or used invites': closed.length,
      'replaced or used cards': spent.length,
      ...(await carryRequests(db, backup, replaced)),
    };
  });
}

/**
 * The moment of leaving is not known, so what they had running ends with no hours invented. Gives
 * the name of somebody who must stay, as whoever took over from them joined after the backup.
 */
function deactivate(
  { store, modules, now }: Services,
  standing: MemberStanding,
): Promise<string | undefined> {
  const { id, orgId, toDay } = standing;
  return store.write(LOCK, async (transaction) => {
    const { db } = transaction;
    const [member] = await readMembers(db, orgId, [id]);
    if (member?.status !== 'active') return undefined;
    if (member.role === 'owner' && !(await hasAnotherOwner(db, standing))) return member.displayName;
    const leaver = { ...member, status: 'deactivated' } as const;
    // They were last expected at work on the day that they left, and not on the day of the restore.
    if (toDay) await endEmployment(db, orgId, id, toDay);
    await recordEmployment(db, await readOrganisationRow(db, orgId), leaver, now());
    await revokeWaysInGivenBy(db, leaver);
    await revokeInvitesFor(db, orgId, [id]);
    await revokeCardsFor(db, orgId, [id]);
    await db.updateTable('members').set({ status: leaver.status }).where('id', '=', id).execute();
    await settleFormerMember(modules, await actingFor(transaction, leaver, now()), leaver);
    return undefined;
  });
}

export async function carryEndings(
  services: Services,
  endings: Endings,
  say: (line: string) => void,
): Promise<Counts> {
  const { erasedOrgIds, erasedUserIds, erasedMembers, deactivated } = endings;
  for (const orgId of erasedOrgIds) await eraseOrganisation(services, orgId);
  let stayed = 0;
  for (const member of deactivated) {
    const name = await deactivate(services, member);
    if (!name || member.erased) continue;
    stayed += 1;
    say(`${name} was deactivated after the backup, and is back, as their organisation would have no Owner.`);
  }
  for (const userId of erasedUserIds) await erasePerson(services, userId);
  for (const { orgId, id } of erasedMembers) await eraseMember(services, orgId, id);
  await scrubAfterErasures(services.store);
  return {
    'erased organisations': erasedOrgIds.length,
    'erased people': erasedUserIds.length + erasedMembers.length,
    deactivations: deactivated.filter(({ erased }) => !erased).length - stayed,
  };
}

/** Those that nobody can run. One that awaits its first Owner, or is being erased, is as it should be. */
export async function listOwnerless(db: Db): Promise<{ name: string; isEmpty: boolean }[]> {
  const members = db.selectFrom('members').select('orgId');
  const awaiting = db
    .selectFrom('invites')
    .select('orgId')
    .where((where) => where.and({ role: 'owner', createdBy: null, usedBy: null }));
  const ownerless = await db
    .selectFrom('organisations')
    .select((row) => ['name', row('id', 'not in', members).as('isEmpty')])
    .where('id', 'not in', selectAbleOwners(db))
    .where('id', 'not in', awaiting)
    .where('id', 'not in', db.selectFrom('erasures').select('orgId').where('memberId', 'is', null))
    .execute();
  return ownerless.map(({ name, isEmpty }) => ({ name, isEmpty: !!isEmpty }));
}
