import { invalidField } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { oversees } from '@gig/core/permissions';
import { defaultBranch } from '@gig/core/time/entries';
import type { TimeEntry } from '@gig/core/time/schemas';
import type { Writing } from '../http/context.ts';

type Links = Pick<TimeEntry, 'taskId' | 'branchId'>;

async function readLoggableTask(
  { db, caller, madeAt }: Writing,
  taskId: string,
): Promise<{ id: string; branchId: string | null } | undefined> {
  const task = await db
    .selectFrom('tasks')
    .leftJoin('taskAssignees', (join) =>
      join.onRef('taskId', '=', 'tasks.id').on('memberId', '=', caller.member.id),
    )
    .select(['id', 'branchId', 'updatedAt', 'memberId as assignee'])
    .where('id', '=', taskId)
    .where('tasks.orgId', '=', caller.organisation.id)
    .executeTakeFirst();
  if (task && (task.assignee || oversees(caller, [task.branchId]))) return task;
  // The task went to somebody else while the write waited in a queue. The hours are kept without it.
  if (task && madeAt && madeAt <= task.updatedAt) return undefined;
  throw invalidField('taskId', 'Choose one of your own tasks.');
}

/** A deleted branch will do, as hours are logged after they are worked. */
async function requireBranch({ db, caller }: Writing, branchId: string): Promise<void> {
  await db
    .selectFrom('branches')
    .select('id')
    .where('id', '=', branchId)
    .where('orgId', '=', caller.organisation.id)
    .executeTakeFirstOrThrow(() => invalidField('branchId', 'This branch does not exist.'));
}

/** Checks the task and branch that a body names, and fills in the branch where it names none. */
export async function resolveLinks(
  writing: Writing,
  person: Member,
  wanted: Partial<Links>,
  current?: Links,
): Promise<Links> {
  const isNewTask = wanted.taskId !== undefined && wanted.taskId !== current?.taskId;
  const task = isNewTask && wanted.taskId ? await readLoggableTask(writing, wanted.taskId) : undefined;
  const taskId = (isNewTask ? task?.id : current?.taskId) ?? null;

  if (wanted.branchId) await requireBranch(writing, wanted.branchId);
  if (wanted.branchId !== undefined) return { taskId, branchId: wanted.branchId };
  if (current) return { taskId, branchId: task?.branchId ?? current.branchId };
  const ownBranchIds = writing.caller.organisation.modules.branches ? person.branchIds : [];
  return { taskId, branchId: defaultBranch(task?.branchId ?? null, ownBranchIds) };
}
