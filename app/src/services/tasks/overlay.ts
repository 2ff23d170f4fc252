import type { Page } from '@gig/core/fields';
import type { Member } from '@gig/core/people/schemas';
import type { PhotoPlace } from '@gig/core/photos/schemas';
import { mergeChanges } from '@gig/core/tasks/edits';
import { startProblem } from '@gig/core/tasks/problems';
import { taskRoutes } from '@gig/core/tasks/routes';
import { applyEdit, applyTick, changesBetween, startTask, type Act } from '@gig/core/tasks/rules';
import { namedTask, newProblem, newTask, type NamedTask, type TaskChanges } from '@gig/core/tasks/schemas';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '../api/cache';
import { newId } from '../device/newId';
import { isWriteOf, type QueuedWrite } from '../queue/queuedWrite';

/** Each task in any list that the device holds, as it was last heard of. */
export function cachedTasks(memberId: string): Map<string, NamedTask> {
  const tasks = queryClient
    .getQueryCache()
    .findAll({ queryKey: [memberId, taskRoutes.list.path] })
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt)
    .flatMap(
      ({ state }) => (state.data as InfiniteData<{ answer: Page<NamedTask> }> | undefined)?.pages ?? [],
    )
    .flatMap(({ answer }) => answer.items);
  return new Map(tasks.map((task) => [task.id, task]));
}

/** A stored task may come from an earlier release. */
export function ifReadable(task: NamedTask | undefined): NamedTask | undefined {
  return namedTask.safeParse(task).data;
}

/** The task that a write makes or changes, or whose photo it is. */
export function taskIdOf({ path, params, subject }: QueuedWrite): string | undefined {
  return path.startsWith(taskRoutes.list.path) ? (params.id ?? subject) : undefined;
}

export function isTaskWrite(write: QueuedWrite): boolean {
  return !!taskIdOf(write) && !write.params.photoId;
}

/** Changes that were made on an older version may have arrived already, may yet merge, or have lost their race. */
function withOlderChanges(task: NamedTask, changes: TaskChanges, act: Act): NamedTask {
  try {
    const edit = mergeChanges(task, changes);
    return changesBetween(task, edit).length > 0 ? applyEdit(task, edit, act) : task;
  } catch {
    return task;
  }
}

function withWrite(task: NamedTask | undefined, write: QueuedWrite, member: Member): NamedTask | undefined {
  const act = { memberId: member.id, at: write.madeAt, newId };
  if (!task && isWriteOf(write, taskRoutes.reportProblem)) {
    const problem = newProblem.safeParse(write.body).data;
    return problem && { ...(write.answer ?? startProblem(member.orgId, problem, act)), names: {} };
  }
  if (!task) {
    const fields = isWriteOf(write, taskRoutes.add) ? newTask.safeParse(write.body).data : undefined;
    return fields && { ...startTask(member.orgId, fields, act), names: {} };
  }
  const { stepId } = (write.query ?? {}) as PhotoPlace;
  if (stepId) return { ...task, photoStepIds: [...(task.photoStepIds ?? []), stepId] };
  if (write.emptiedStepId)
    return { ...task, photoStepIds: task.photoStepIds?.filter((id) => id !== write.emptiedStepId) };
  const { itemId = '' } = write.params;
  if (isWriteOf(write, taskRoutes.tick)) return applyTick(task, itemId, write.body.done, act);
  if (!isWriteOf(write, taskRoutes.change)) return task;
  if (write.answer) return write.answer.version > task.version ? { ...task, ...write.answer } : task;
  if (write.body.version < task.version) return withOlderChanges(task, write.body, act);
  return applyEdit({ ...task, version: write.body.version }, write.body, act);
}

/** A task as it will be once the person's own queued writes have arrived. */
export function withOwnWrites(
  id: string,
  known: NamedTask | undefined,
  unseen: readonly QueuedWrite[],
  member: Member,
): NamedTask | undefined {
  return unseen
    .filter((write) => taskIdOf(write) === id)
    .reduce((task, write) => withWrite(task, write, member), known);
}
