import type { NoticeKind } from '@gig/core/notices/kinds';
import type { Organisation } from '@gig/core/orgs/schemas';
import { timingOf } from '@gig/core/tasks/proof';
import { changesBetween, maySeeTask } from '@gig/core/tasks/rules';
import type { Task } from '@gig/core/tasks/schemas';
import type { Instant } from '@gig/core/zone';
import type { Transaction } from '../../platform/db/store.ts';
import type { Writing } from '../../platform/http/context.ts';
import { sendToActive } from '../notices/index.ts';
import { listOverseers, readMembers } from '../people/index.ts';

/** A write to an organisation's tasks, by a member or, with no `actorId`, by the clock. */
export interface Dispatch extends Transaction {
  organisation: Organisation;
  actorId: string | null;
  now: Instant;
}

export function dispatchOf({ db, announce, afterCommit, now, caller }: Writing): Dispatch {
  return { db, announce, afterCommit, now, organisation: caller.organisation, actorId: caller.member.id };
}

type Seen = Pick<Task, 'id' | 'orgId' | 'branchId' | 'assigneeIds'> & Partial<Pick<Task, 'reportedBy'>>;

/** Reaches those who see the task, and those who saw it `before`. */
export function announceTask({ announce }: Transaction, task: Seen, before: Seen = task): void {
  announce({
    type: 'task.updated',
    orgId: task.orgId,
    ids: [task.id],
    audience: {
      memberIds: [...before.assigneeIds, ...task.assigneeIds, ...(task.reportedBy ? [task.reportedBy] : [])],
      overseersOf: [before.branchId, task.branchId],
    },
  });
}

/** Sends a notice to those of `memberIds` who are active and may see the task. */
export async function tell(
  dispatch: Dispatch,
  kind: NoticeKind,
  task: Task,
  memberIds: readonly string[],
): Promise<void> {
  const { db, organisation, actorId } = dispatch;
  // Assignees see it wherever they belong, so only the others are looked up.
  const isOnIt = (id: string): boolean => task.assigneeIds.includes(id);
  const others = await readMembers(
    db,
    task.orgId,
    memberIds.filter((id) => id !== actorId && !isOnIt(id)),
  );
  const seeing = others.filter((member) => maySeeTask({ member, organisation }, task));
  const to = [...memberIds.filter(isOnIt), ...seeing.map(({ id }) => id)];
  await sendToActive(dispatch, { orgId: task.orgId, kind, subjectId: task.id, actorId, to });
}

export function peopleOn(task: Task): string[] {
  return [...task.assigneeIds, task.createdBy];
}

/** Trouble also goes to those who run the task's branch, since its creator may be off shift. */
export async function tellOfTrouble(dispatch: Dispatch, kind: NoticeKind, task: Task): Promise<void> {
  const { branchId } = task;
  const overseers = branchId ? await listOverseers(dispatch.db, dispatch.organisation, [branchId]) : [];
  const managers = overseers.filter(({ branchIds }) => branchIds.some((id) => id === branchId));
  await tell(dispatch, kind, task, [...peopleOn(task), ...managers.map(({ id }) => id)]);
}

/** Those who run the task's branch. With no branch, or if nobody else who runs it has joined, whoever may manage the task. */
export async function listManagers(
  { db, organisation, actorId }: Dispatch,
  { branchId }: Task,
): Promise<string[]> {
  const overseers = await listOverseers(db, organisation, [branchId]);
  const own = overseers.filter(
    ({ id, branchIds }) => id !== actorId && branchIds.some((one) => one === branchId),
  );
  return (own.some(({ userId }) => userId) ? own : overseers).map(({ id }) => id);
}

/** A round that was started, or done as it was asked, and nothing else. */
function isRoutine(before: Task, after: Task): boolean {
  if (!after.seriesId || changesBetween(before, after).length > 1) return false;
  if (before.status === 'open') return after.status === 'in_progress';
  const isJustDone = before.status === 'in_progress' && after.status === 'done';
  return isJustDone && !after.passed && (timingOf(after) ?? 'on_time') === 'on_time';
}

/** Each person gets one notice of a change: the one that says most. */
export async function tellOfChange(
  dispatch: Dispatch,
  before: Task,
  after: Task,
  isByWorker: boolean,
): Promise<void> {
  const added = after.assigneeIds.filter((id) => !before.assigneeIds.includes(id));
  const removed = before.assigneeIds.filter((id) => !after.assigneeIds.includes(id));
  const concerned = isRoutine(before, after) ? after.assigneeIds : peopleOn(after);
  const others = concerned.filter((id) => !added.includes(id) && !removed.includes(id));
  const movedTo = after.status === before.status ? undefined : after.status;
  await tell(dispatch, 'task.assigned', after, added);
  await tell(dispatch, 'task.unassigned', before, removed);
  if (movedTo === 'blocked') await tellOfTrouble(dispatch, 'task.blocked', after);
  else if (movedTo === 'cancelled' && isByWorker)
    await tell(dispatch, 'task.cancelled', after, [...others, ...(await listManagers(dispatch, after))]);
  else if (movedTo === 'done' || movedTo === 'cancelled')
    await tell(dispatch, `task.${movedTo}`, after, others);
  else await tell(dispatch, 'task.changed', after, others);
}
