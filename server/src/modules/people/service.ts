import { plusDays } from '@gig/core/days';
import { mergeEdit, mergeSets } from '@gig/core/edits';
import { forbidden, invalidField, notFound } from '@gig/core/errors';
import { grantableRoles } from '@gig/core/people/invites';
import type { Member, MemberChanges, NewMember } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { hasRole, mayEditPerson, maySee, oversees, overseesAll } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import { followDueChange } from '../../platform/dueChanges.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { requireModule } from '../../platform/http/access.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { readEmployments, recordEmployment } from './employment.ts';
import { deactivate } from './leaving.ts';
import { requireAnotherOwner, requireFreeSeat } from './membership.ts';
import { afterMove } from './homeChanges.ts';
import { cancelPlannedMove, moveBranches } from './moves.ts';
import { listOpenBranchRows, requireOpenBranches } from './openBranches.ts';
import { readMemberInFull } from './queries.ts';
import { insertMembers, updateMembers } from './staff.ts';

/** How far back a new first day is followed. The change is one short write, so that ending somebody's access never waits behind a long one. */
const DAYS_JUDGED_AGAIN = 31;

function isActiveOwner({ role, status }: Member): boolean {
  return role === 'owner' && status === 'active';
}

/** Two people under one number would be paid as one. */
async function requireOwnPayrollNumber(
  { db, caller }: Writing,
  number: string,
  ownId?: string,
): Promise<void> {
  const holder = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', caller.organisation.id)
    .where('payrollNumber', '=', number)
    .executeTakeFirst();
  if (holder && holder.id !== ownId)
    throw invalidField('payrollNumber', peopleServerMessages.payrollNumberTaken);
}

/** A manager must oversee whom they add, so somebody with no branch goes to the manager's only one. */
async function chooseBranches({ db, caller }: Writing, branchIds: string[]): Promise<string[]> {
  const orgId = caller.organisation.id;
  if (branchIds.length > 0) {
    requireModule(caller, 'branches');
    await requireOpenBranches(db, orgId, branchIds, 'branchIds');
    if (branchIds.every((branchId) => oversees(caller, [branchId]))) return branchIds;
    throw forbidden(peopleServerMessages.addToOthersBranch);
  }
  if (overseesAll(caller) || (await listOpenBranchRows(db, orgId)).length === 0) return [];
  const own = caller.member.branchIds;
  if (own.length === 1) return own;
  throw own.length === 0
    ? forbidden(peopleServerMessages.addToOthersBranch)
    : invalidField('branchIds', peopleServerMessages.chooseBranch);
}

export async function addMember(writing: Writing, person: NewMember): Promise<Member> {
  const { db, caller, now, announce } = writing;
  const orgId = caller.organisation.id;
  if (!grantableRoles(caller).includes(person.role)) throw forbidden(peopleServerMessages.addWorkersOnly);
  const branchIds = await chooseBranches(writing, person.branchIds);
  await requireFreeSeat(db, orgId, now);
  if (person.payrollNumber) await requireOwnPayrollNumber(writing, person.payrollNumber);
  const [id = ''] = await insertMembers(writing, [{ ...person, branchIds }]);
  announce(orgChanged(orgId));
  return readMemberInFull(db, orgId, id);
}

async function requireValidDetails(writing: Writing, before: Member, changes: MemberChanges): Promise<void> {
  const { id, orgId } = before;
  if (changes.payrollNumber) await requireOwnPayrollNumber(writing, changes.payrollNumber, id);
  if (!changes.firstDay) return;
  const [first] = (await readEmployments(writing.db, orgId, [id]))(id);
  if (first?.toDay && changes.firstDay > first.toDay && changes.firstDay !== first.fromDay)
    throw invalidField('firstDay', peopleServerMessages.firstDayAfterLeaving);
}

export async function changeMember(
  writing: Writing,
  memberId: string,
  { fromDate, plannedMove, ...edit }: MemberChanges,
  modules: Modules,
): Promise<Member> {
  const { db, caller, now, announce } = writing;
  const before = await readMemberInFull(db, caller.organisation.id, memberId);
  if (!maySee(caller, before)) throw notFound();
  if (!mayEditPerson(caller, before)) throw forbidden(peopleServerMessages.ownerChangesManagers);
  const changes = mergeEdit(before, edit, { branchIds: mergeSets });
  const { branchIds, homeBranchId, status, ...details } = changes;
  const after = { ...before, ...changes };
  if (after.role !== before.role && !hasRole(caller, 'owner'))
    throw forbidden(peopleServerMessages.ownerChangesRoles);
  if (before.account === 'erased') throw forbidden(peopleServerMessages.erased);
  await requireValidDetails(writing, before, details);
  if (isActiveOwner(before) && !isActiveOwner(after)) await requireAnotherOwner(db, before);

  if (status === 'deactivated') await deactivate(modules, writing, before, now, caller.member);
  else if (status === 'active' && before.status === 'deactivated') {
    await requireFreeSeat(db, after.orgId, now);
    await recordEmployment(db, caller.organisation, after, now);
    await db.updateTable('members').set({ status }).where('id', '=', memberId).execute();
  }
  const dueChanges = await updateMembers(writing, [{ before, changes: details }]);
  if (plannedMove === null) await cancelPlannedMove(db, before);
  if (branchIds || homeBranchId) {
    requireModule(caller, 'branches');
    if (homeBranchId && !after.branchIds.includes(homeBranchId))
      throw invalidField('homeBranchId', peopleServerMessages.notTheirBranch);
    after.homeBranchId ??= before.homeBranchId;
    await moveBranches(writing, before, after, fromDate);
  }
  if (branchIds || homeBranchId || plannedMove === null) dueChanges.push(afterMove(writing, [memberId]));
  const since = plusDays(dayIn(now, caller.organisation.timeZone), -DAYS_JUDGED_AGAIN);
  for (const { from, to, memberIds } of dueChanges)
    if (!to || to >= since)
      await followDueChange(writing, modules, { memberIds, from: from > since ? from : since, to });
  announce(orgChanged(after.orgId));
  return readMemberInFull(db, after.orgId, memberId);
}
