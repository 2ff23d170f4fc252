import { mergeEdit, mergeSets } from '@gig/core/edits';
import { forbidden, invalidField } from '@gig/core/errors';
import { grantableRoles } from '@gig/core/people/invites';
import type { Member, MemberChanges } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { hasRole, mayEditPerson } from '@gig/core/permissions';
import { orgChanged } from '../../platform/events/announcements.ts';
import { requireModule } from '../../platform/http/access.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { recordEmployment } from './employment.ts';
import { deactivate } from './leaving.ts';
import { requireAnotherOwner, requireFreeSeat, revokeInvitesMadeBy } from './membership.ts';
import { cancelPlannedMove, moveBranches } from './moves.ts';
import { readMember, readVisibleMember } from './queries.ts';
import { recordRoleChange } from './roleChanges.ts';

function isActiveOwner({ role, status }: Member): boolean {
  return role === 'owner' && status === 'active';
}

/** Two people under one number would be paid as one. */
async function requireOwnPayrollNumber(
  { db }: Writing,
  { id, orgId }: Member,
  number: string,
): Promise<void> {
  const other = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('payrollNumber', '=', number)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (other) throw invalidField('payrollNumber', peopleServerMessages.payrollNumberTaken);
}

export async function changeMember(
  writing: Writing,
  memberId: string,
  { fromDate, plannedMove, ...edit }: MemberChanges,
  modules: Modules,
): Promise<Member> {
  const { db, caller, now, announce } = writing;
  const before = await readVisibleMember(writing, memberId);
  if (!mayEditPerson(caller, before)) throw forbidden(peopleServerMessages.ownerChangesManagers);
  const changes = mergeEdit(before, edit, { branchIds: mergeSets });
  const after = { ...before, ...changes };
  if (after.role !== before.role && !hasRole(caller, 'owner'))
    throw forbidden(peopleServerMessages.ownerChangesRoles);
  if (before.userId === null) throw forbidden(peopleServerMessages.erased);
  if (changes.payrollNumber) await requireOwnPayrollNumber(writing, before, changes.payrollNumber);
  if (isActiveOwner(before) && !isActiveOwner(after)) await requireAnotherOwner(db, before);

  if (after.status === 'deactivated') await deactivate(modules, writing, before, now, caller.member);
  else if (before.status === 'deactivated') {
    await requireFreeSeat(db, after.orgId, now);
    await recordEmployment(db, caller.organisation, after, now);
  }
  if (after.role !== before.role) {
    const maker = { ...caller, member: after };
    await revokeInvitesMadeBy(db, after, hasRole(maker, 'manager') ? grantableRoles(maker) : []);
  }
  await recordRoleChange(db, caller.organisation, before, after.role, now);
  if (plannedMove === null) await cancelPlannedMove(db, before);
  if (changes.branchIds || changes.homeBranchId) {
    requireModule(caller, 'branches');
    if (changes.homeBranchId && !after.branchIds.includes(changes.homeBranchId))
      throw invalidField('homeBranchId', peopleServerMessages.notTheirBranch);
    after.homeBranchId ??= before.homeBranchId;
    await moveBranches(writing, before, after, fromDate);
  }
  await db
    .updateTable('members')
    .set({ role: after.role, status: after.status, payrollNumber: after.payrollNumber })
    .where('id', '=', memberId)
    .execute();
  announce(orgChanged(after.orgId));
  return readMember(db, memberId);
}
