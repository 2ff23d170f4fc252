import type { Page } from '@gig/core/fields';
import type { Member } from '@gig/core/people/schemas';
import { taskRoutes } from '@gig/core/tasks/routes';
import { applyEdit, applyTick, startTask } from '@gig/core/tasks/rules';
import { namedTask, newTask, type NamedTask } from '@gig/core/tasks/schemas';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './cache';
import { newId } from './device/newId';
import { isWriteOf, type QueuedWrite } from './queue/queuedWrite';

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

export function isTaskWrite({ path }: QueuedWrite): boolean {
  return path.startsWith(taskRoutes.list.path);
}

function withWrite(task: NamedTask | undefined, write: QueuedWrite, member: Member): NamedTask | undefined {
  const act = { memberId: member.id, at: write.madeAt, newId };
  if (!task) {
    const fields = isWriteOf(write, taskRoutes.add) ? newTask.safeParse(write.body).data : undefined;
    return fields && { ...startTask(member.orgId, fields, act), names: {} };
  }
  const { itemId = '' } = write.params;
  if (isWriteOf(write, taskRoutes.tick)) return applyTick(task, itemId, write.body.done, act);
  // An edit of an older version has either arrived already or lost its race.
  if (!isWriteOf(write, taskRoutes.change) || write.body.version < task.version) return task;
  if (write.answer) return { ...task, ...write.answer };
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
    .filter(({ subject }) => subject === id)
    .reduce((task, write) => withWrite(task, write, member), known);
}
