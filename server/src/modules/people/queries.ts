import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import type { Member, MemberQuery, PlannedMove } from '@gig/core/people/schemas';
import { maySee, oversees, type Scope } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Bit } from '../../platform/db/columns.ts';
import { readPageByName } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { firstDayOfMember } from './employment.ts';
import type { MemberRow, PlannedMoveRow } from './tables.ts';
import { hasNoBranch, personInBranch, visiblePerson } from './visibility.ts';

type MemberWithBranches = MemberRow & { branchList: string | null; overseenByAll: Bit };

/** What `toMember` needs to say where somebody belongs. */
export const placement = [
  'homeBranchId',
  sql<string | null>`(select string_agg("branchId", ',')
    from "memberBranches" where "memberId" = members.id)`.as('branchList'),
  sql<Bit>`case when unplaced = 1 and role != 'owner' and ${hasNoBranch(sql.ref('members.orgId'))}
    then 1 else 0 end`.as('overseenByAll'),
] as const;

function selectMembers(db: Db): SelectQueryBuilder<Tables, 'members', MemberWithBranches> {
  return db
    .selectFrom('members')
    .select(['members.id', 'members.orgId', 'userId', 'displayName', 'role', 'status', 'payrollNumber'])
    .select(placement);
}

/** Only for the person and those who oversee them, so no other query of members selects these. */
const details = [
  'email',
  'phone',
  firstDayOfMember.as('firstDay'),
  sql<Instant | null>`(select max("expiresAt") from "signInCards" as card
    where card."orgId" = members."orgId" and card."memberId" = members.id and "tokenHash" is not null)`.as(
    'cardUntil',
  ),
  sql<NonNullable<Member['account']>>`case when erased = 1 then 'erased' when "userId" is null then 'none'
    when (select users.email from users where users.id = "userId") is null then 'card' else 'email' end`.as(
    'account',
  ),
] as const;

export function toMember({ branchList, overseenByAll, ...row }: MemberWithBranches): Member {
  const branchIds = branchList?.split(',').sort() ?? [];
  return { ...row, branchIds, overseenByAll: overseenByAll === 1, pushToken: null };
}

export async function findMemberOfUser(db: Db, orgId: string, userId: string): Promise<Member | undefined> {
  const row = await selectMembers(db)
    .where('userId', '=', userId)
    .where('orgId', '=', orgId)
    .executeTakeFirst();
  return row && toMember(row);
}

export async function listMembersOfUser(db: Db, userId: string): Promise<Member[]> {
  return (await selectMembers(db).where('userId', '=', userId).orderBy('id').execute()).map(toMember);
}

/** Leaves out any id that is not of this organisation. It does no access check. */
export async function readMembers(db: Db, orgId: string, memberIds: readonly string[]): Promise<Member[]> {
  if (memberIds.length === 0) return [];
  return (await selectMembers(db).where('orgId', '=', orgId).where('id', 'in', memberIds).execute()).map(
    toMember,
  );
}

/** As `readMembers`, with what only their overseers may know. With no ids, it gives everybody. */
export async function readMembersInFull(
  db: Db,
  orgId: string,
  memberIds?: readonly string[],
): Promise<Member[]> {
  if (memberIds?.length === 0) return [];
  const all = selectMembers(db).select(details).where('orgId', '=', orgId);
  return (await (memberIds ? all.where('id', 'in', memberIds) : all).orderBy('id').execute()).map(toMember);
}

/** It does no access check. */
export async function readMemberInFull(db: Db, orgId: string, memberId: string): Promise<Member> {
  const [member] = await readMembersInFull(db, orgId, [memberId]);
  if (!member) throw notFound();
  return member;
}

/** It does no access check. */
export async function readMember(db: Db, memberId: string): Promise<Member> {
  return toMember(await selectMembers(db).where('id', '=', memberId).executeTakeFirstOrThrow(notFound));
}

/** Somebody whose records the caller may see. Anybody else is not found. */
export async function readVisibleMember(
  { db, caller }: Reading,
  memberId: string,
  recordBranchId: string | null = null,
): Promise<Member> {
  const [member] = await readMembers(db, caller.organisation.id, [memberId]);
  if (!member || !maySee(caller, member, recordBranchId)) throw notFound();
  return member;
}

export function toPlannedMove({ fromDate, homeBranchId, branchIds }: PlannedMoveRow): PlannedMove {
  return { fromDate, homeBranchId, branchIds: JSON.parse(branchIds) as string[] };
}

export async function listMembers({ db, caller }: Reading, query: MemberQuery): Promise<Page<Member>> {
  let members = selectMembers(db)
    .select(details)
    .where('orgId', '=', caller.organisation.id)
    .where(visiblePerson(caller, 'members.id'));
  if (query.role) members = members.where('role', '=', query.role);
  if (query.status) members = members.where('status', '=', query.status);
  if (query.branchId) members = members.where(personInBranch('members.id', query.branchId));
  const page = await readPageByName(members, query, 'displayName');
  const moves = await db
    .selectFrom('plannedMoves')
    .selectAll()
    .where('orgId', '=', caller.organisation.id)
    .execute();
  const moveOf = new Map(moves.map((row) => [row.memberId, toPlannedMove(row)]));
  return { ...page, items: page.items.map((row) => ({ ...toMember(row), plannedMove: moveOf.get(row.id) })) };
}

/** The caller, and everybody whom they oversee. */
export async function listVisibleIds({ db, caller }: Reading): Promise<string[]> {
  const people = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', caller.organisation.id)
    .where(visiblePerson(caller, 'members.id'))
    .execute();
  return people.map(({ id }) => id);
}

export async function listOwnerIds(db: Db, orgId: string): Promise<string[]> {
  const owners = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .execute();
  return owners.map(({ id }) => id);
}

/** The active Owners and managers who oversee something. */
export async function listOverseers(
  db: Db,
  organisation: Reading['caller']['organisation'],
  scope: Scope,
): Promise<Member[]> {
  const rows = await selectMembers(db)
    .where('orgId', '=', organisation.id)
    .where('role', '!=', 'worker')
    .where('status', '=', 'active')
    .execute();
  return rows.map(toMember).filter((member) => oversees({ member, organisation }, scope));
}
