import { forbidden } from '@gig/core/errors';
import { grantableRoles } from '@gig/core/people/invites';
import type { Member, MemberChanges } from '@gig/core/people/schemas';
import { hasRole, mayEditPerson, oversees } from '@gig/core/permissions';
import { requireModule } from '../access/caller.ts';
import { requireOpenBranches } from '../branches/queries.ts';
import { orgChanged } from '../events/announcements.ts';
import type { Writing } from '../http/context.ts';
import {
  placeInBranches,
  recordSpell,
  requireAnotherOwner,
  requireFreeSeat,
  revokeInvitesMadeBy,
} from './membership.ts';
import { readVisibleMember } from './queries.ts';
import { recordRoleChange } from './roleChanges.ts';

function isActiveOwner({ role, status }: Member): boolean {
  return role === 'owner' && status === 'active';
}

async function moveBranches({ db, caller }: Writing, before: Member, after: Member): Promise<void> {
  const added = after.branchIds.filter((branchId) => !before.branchIds.includes(branchId));
  const removed = before.branchIds.filter((branchId) => !after.branchIds.includes(branchId));
  await requireOpenBranches(db, after.orgId, added, 'branchIds');
  if (![...added, ...removed].every((branchId) => oversees(caller, [branchId]))) {
    throw forbidden('You can only move people in and out of your own branches.');
  }
  await placeInBranches(db, after);
}

export async function changeMember(
  writing: Writing,
  memberId: string,
  changes: MemberChanges,
): Promise<Member> {
  const { db, caller, now, announce } = writing;
  const before = await readVisibleMember(writing, memberId);
  const after = { ...before, ...changes };
  if (!mayEditPerson(caller, before)) throw forbidden('Only an Owner can change a manager or an Owner.');
  if (after.role !== before.role && !hasRole(caller, 'owner'))
    throw forbidden('Only an Owner can change roles.');
  if (before.userId === null) throw forbidden('This person’s account has been erased.');
  if (isActiveOwner(before) && !isActiveOwner(after)) await requireAnotherOwner(db, before);

  if (after.status !== before.status) {
    if (after.status === 'active') await requireFreeSeat(db, after.orgId, now);
    else await revokeInvitesMadeBy(db, after);
    await recordSpell(db, caller.organisation, after, now);
  }
  if (after.role !== before.role) {
    const maker = { ...caller, member: after };
    await revokeInvitesMadeBy(db, after, hasRole(maker, 'manager') ? grantableRoles(maker) : []);
  }
  await recordRoleChange(db, caller.organisation, before, after.role, now);
  if (changes.branchIds) {
    requireModule(caller, 'branches');
    await moveBranches(writing, before, after);
  }
  await db
    .updateTable('members')
    .set({ role: after.role, status: after.status })
    .where('id', '=', memberId)
    .execute();
  announce(orgChanged(after.orgId));
  return after;
}
