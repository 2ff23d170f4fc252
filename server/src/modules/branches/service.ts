import { randomUUIDv7 } from 'node:crypto';
import type { Branch, BranchChanges, NewBranch } from '@gig/core/branches/schemas';
import { branchesServerMessages } from '@gig/core/branches/serverMessages';
import type { Day } from '@gig/core/days';
import { mergeEdit, mergeSets } from '@gig/core/edits';
import { forbidden, invalidField, Refusal } from '@gig/core/errors';
import { hasRole, oversees } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import { followDueChange } from '../../platform/dueChanges.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import { zoneChangeInParts, type Modules } from '../../platform/module.ts';
import { rememberZone } from '../orgs/index.ts';
import {
  addToBranch,
  afterMove,
  keepingFormerHomes,
  listAwaitingBranch,
  listOpenBranchRows,
  listOwnerIds,
  placeOpenInvites,
  readMembers,
  removeFromBranch,
} from '../people/index.ts';
import { findBelongings } from './belongings.ts';
import { readOpenBranch } from './queries.ts';

async function readEditableBranch(writing: Writing, branchId: string): Promise<Branch> {
  const branch = await readOpenBranch(writing, branchId);
  if (!oversees(writing.caller, [branch.id])) throw forbidden(branchesServerMessages.notYours);
  return branch;
}

function todayOf({ caller, now }: Writing): Day {
  return dayIn(now, caller.organisation.timeZone);
}

function fromToday(writing: Writing, move: () => Promise<void>): Promise<void> {
  return keepingFormerHomes(
    writing.db,
    { orgId: writing.caller.organisation.id, fromDate: todayOf(writing) },
    move,
  );
}

async function addManagers(writing: Writing, branchId: string, memberIds: string[]): Promise<void> {
  const { db, caller } = writing;
  const orgId = caller.organisation.id;
  const found = await readMembers(db, orgId, memberIds);
  if (
    found.filter(({ role, status }) => role !== 'worker' && status === 'active').length < memberIds.length
  ) {
    throw invalidField('managerIds', branchesServerMessages.notAManager);
  }
  if (memberIds.length > 0) await fromToday(writing, () => addToBranch(db, orgId, branchId, memberIds));
}

/** Gives those who were added or removed. */
async function changeManagers(writing: Writing, branch: Branch, managerIds: string[]): Promise<string[]> {
  const added = managerIds.filter((id) => !branch.managerIds.includes(id));
  const removed = branch.managerIds.filter((id) => !managerIds.includes(id));
  if (added.length + removed.length > 0 && !hasRole(writing.caller, 'owner')) {
    throw forbidden(branchesServerMessages.ownerChoosesManagers);
  }
  await addManagers(writing, branch.id, added);
  if (removed.length > 0) await fromToday(writing, () => removeFromBranch(writing.db, branch.id, removed));
  return [...added, ...removed];
}

export async function addBranch(
  writing: Writing,
  { id = randomUUIDv7(), managerIds = [], placeEverybody, ...fields }: NewBranch,
): Promise<Branch> {
  const { db, caller, announce } = writing;
  const orgId = caller.organisation.id;
  const isFirst = (await listOpenBranchRows(db, orgId)).length === 0;
  if (placeEverybody && !isFirst && !hasRole(caller, 'owner'))
    throw forbidden(branchesServerMessages.noLongerFirst);
  const awaiting = placeEverybody ? await listAwaitingBranch(writing) : [];
  if (placeEverybody && isFirst) awaiting.push(...(await listOwnerIds(db, orgId)));
  await db
    .insertInto('branches')
    .values({ shiftStart: null, timeZone: null, ...fields, id, orgId, archived: 0, deletedOn: null })
    .execute();
  if (fields.timeZone) await rememberZone(db, orgId, fields.timeZone);
  const ownIds = hasRole(caller, 'owner') ? [] : [caller.member.id];
  await addManagers(writing, id, ownIds);
  await changeManagers(writing, await readOpenBranch(writing, id), [...new Set([...ownIds, ...managerIds])]);
  if (placeEverybody) {
    const managers = new Set([...ownIds, ...managerIds]);
    const others = awaiting.filter((memberId) => !managers.has(memberId));
    await fromToday(writing, () => addToBranch(db, orgId, id, others));
    await placeOpenInvites(writing, id);
  }
  announce(orgChanged(orgId));
  return readOpenBranch(writing, id);
}

async function storeChanges(
  writing: Writing,
  branchId: string,
  edit: BranchChanges,
  modules: Modules,
): Promise<Branch> {
  const branch = await readEditableBranch(writing, branchId);
  const current = { ...branch, pin: { lat: branch.lat, lng: branch.lng } };
  const { managerIds, pin, ...fields } = mergeEdit(current, edit, { managerIds: mergeSets });
  const memberIds = managerIds ? await changeManagers(writing, branch, managerIds) : [];
  if (memberIds.length > 0) await followDueChange(writing, modules, afterMove(writing, memberIds));
  await writing.db
    .updateTable('branches')
    .set({ name: branch.name, ...fields, ...pin })
    .where('id', '=', branchId)
    .execute();
  if (fields.timeZone) await rememberZone(writing.db, branch.orgId, fields.timeZone);
  writing.announce(orgChanged(branch.orgId));
  return readOpenBranch(writing, branchId);
}

/** The first part stores the change. Any others follow its zone. */
export function changeBranch(branchId: string, edit: BranchChanges, modules: Modules): NextPart<Branch> {
  const followZone = zoneChangeInParts(modules);
  let changed: Branch | undefined;
  return async (writing) => {
    if (!changed) {
      changed = await storeChanges(writing, branchId, edit, modules);
      // Nobody's days change, only when their start can be missed.
      const change = { memberIds: [], branchIds: [branchId], from: todayOf(writing) };
      if (edit.shiftStart !== undefined || edit.timeZone !== undefined)
        await followDueChange(writing, modules, change);
    }
    return edit.timeZone !== undefined && (await followZone(writing)) ? UNFINISHED : changed;
  };
}

export async function archiveBranch(writing: Writing, branchId: string, modules: Modules): Promise<Branch> {
  const { db, caller, announce } = writing;
  const branch = await readEditableBranch(writing, branchId);
  const belongings = await findBelongings(writing, branch.id, modules);
  if (belongings.length > 0) {
    const hasTasks = belongings.includes('tasks') || belongings.includes('series');
    const message =
      hasTasks && !caller.organisation.modules.tasks
        ? branchesServerMessages.inUseByHiddenTasks({ belongings })
        : branchesServerMessages.inUse({ belongings });
    throw new Refusal('branch_in_use', message);
  }
  const deletedOn = todayOf(writing);
  await db.updateTable('branches').set({ archived: 1, deletedOn }).where('id', '=', branchId).execute();
  await fromToday(writing, () => removeFromBranch(db, branchId));
  announce(orgChanged(branch.orgId));
  return { ...branch, managerIds: [], archived: true, deletedOn };
}
