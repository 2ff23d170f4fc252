import { homeAmong } from '@gig/core/people/homeBranch';
import type { Member } from '@gig/core/people/schemas';
import { hasRole } from '@gig/core/permissions';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { visiblePerson } from './visibility.ts';

// Every change to who is in which branch is made here, so that a home branch is always one of the person's own.

export async function placeInBranches(
  db: Db,
  ...people: Pick<Member, 'orgId' | 'id' | 'branchIds' | 'homeBranchId'>[]
): Promise<void> {
  if (people.length === 0) return;
  const idsOf = (some: typeof people): string[] => some.map(({ id }) => id);
  await db.deleteFrom('memberBranches').where('memberId', 'in', idsOf(people)).execute();
  const places = people.flatMap(({ orgId, id, branchIds }) =>
    branchIds.map((branchId) => ({ orgId, memberId: id, branchId })),
  );
  if (places.length > 0) await db.insertInto('memberBranches').values(places).execute();
  const byHome = Map.groupBy(people, ({ branchIds, homeBranchId }) => homeAmong(branchIds, homeBranchId));
  for (const [homeBranchId, based] of byHome) {
    await db
      .updateTable('members')
      .set({ homeBranchId, ...(homeBranchId && { unplaced: 0 }) })
      .where('id', 'in', idsOf(based))
      .execute();
  }
}

export async function addToBranch(
  db: Db,
  orgId: string,
  branchId: string,
  memberIds: string[],
): Promise<void> {
  for (const memberId of memberIds)
    await db.insertInto('memberBranches').values({ orgId, memberId, branchId }).execute();
  await db
    .updateTable('members')
    .set({ homeBranchId: branchId, unplaced: 0 })
    .where('orgId', '=', orgId)
    .where('homeBranchId', 'is', null)
    .where('id', 'in', db.selectFrom('memberBranches').select('memberId').where('branchId', '=', branchId))
    .execute();
}

/** With no `memberIds`, it takes everybody out. */
export async function removeFromBranch(db: Db, branchId: string, memberIds?: string[]): Promise<void> {
  if (memberIds?.length === 0) return;
  const places = db.deleteFrom('memberBranches').where('branchId', '=', branchId);
  await (memberIds ? places.where('memberId', 'in', memberIds) : places).execute();
  await db
    .updateTable('members')
    .set({ homeBranchId: sql`(select min("branchId") from "memberBranches" where "memberId" = members.id)` })
    .where('homeBranchId', '=', branchId)
    .where(
      'id',
      'not in',
      db.selectFrom('memberBranches').select('memberId').where('branchId', '=', branchId),
    )
    .execute();
}

/** The people with no branch whom the caller sees, Owners aside. */
export function withoutBranch({ db, caller }: Reading): SelectQueryBuilder<Tables, 'members', object> {
  return db
    .selectFrom('members')
    .where('homeBranchId', 'is', null)
    .where('orgId', '=', caller.organisation.id)
    .where('role', '!=', 'owner')
    .where(visiblePerson(caller, 'members.id'));
}

/** Read before a branch is added. A deleted branch's leavers stay out, as the new one's managers would see them. */
export async function listAwaitingBranch(reading: Reading): Promise<string[]> {
  const people = await withoutBranch(reading)
    .select('id')
    .where((eb) => eb('status', '=', 'active').or('unplaced', '=', 1))
    .execute();
  return people.map(({ id }) => id);
}

export async function placeOpenInvites({ db, caller }: Writing, branchId: string): Promise<void> {
  await db
    .updateTable('invites')
    .set({ branchId })
    .where('orgId', '=', caller.organisation.id)
    .where('branchId', 'is', null)
    .where('usedBy', 'is', null)
    .where('memberId', 'is', null)
    .where('role', 'in', hasRole(caller, 'owner') ? ['worker', 'manager'] : ['worker'])
    .execute();
}
