import { Refusal } from '@gig/core/errors';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { taskRoutes } from '@gig/core/tasks/routes';
import { maySeeTask } from '@gig/core/tasks/rules';
import type {
  AssigneeHints,
  HintQuery,
  NamedTask,
  NamedTaskEvent,
  TaskCounts,
  TaskFilter,
  TaskSelection,
} from '@gig/core/tasks/schemas';
import { inListOrder, isSelected } from '@gig/core/tasks/selection';
import { useMembership } from '../../stores/session';
import { useApi, useApiList, type Loadable, type LoadableList } from '../api';
import { useNow } from '../clock';
import { isWriteOf, type QueuedWrite } from '../queue/queuedWrite';
import { cachedTasks, ifReadable, taskIdOf, withOwnWrites } from './overlay';

/** Lays the person's own writes over a list. They may take a task out of it, or bring one in. */
export function useWithOwnWrites(
  listed: NamedTask[] | undefined,
  unseen: readonly QueuedWrite[],
  selection: TaskSelection,
): NamedTask[] | undefined {
  const membership = useMembership();
  const now = useNow();
  const { member, organisation } = membership;
  const touchedIds = new Set(unseen.flatMap((write) => taskIdOf(write) ?? []));
  if (!listed || touchedIds.size === 0) return listed;
  const cached = cachedTasks(member.id);
  const touched = [...touchedIds]
    .flatMap(
      (id) =>
        withOwnWrites(
          id,
          listed.find((task) => task.id === id) ?? ifReadable(cached.get(id)),
          unseen,
          member,
        ) ?? [],
    )
    .filter(
      (task) => maySeeTask(membership, task) && isSelected(task, selection, now, organisation.timeZone),
    );
  return inListOrder([...listed.filter(({ id }) => !touchedIds.has(id)), ...touched], selection);
}

/** With no connection and no stored answer for this selection, it picks from the tasks that the device holds. */
export function useTasks(
  selection: TaskSelection,
  { all = false, enabled = true } = {},
): LoadableList<NamedTask> {
  const { member, organisation } = useMembership();
  const now = useNow();
  const list = useApiList(
    taskRoutes.list,
    { query: { ...selection, limit: all ? MAX_PAGE_SIZE : undefined } },
    { all, enabled, offline: !selection.search, keepPrevious: !all },
  );
  const isOutOfReach = !list.data && list.error && !(list.error instanceof Refusal);
  const held = isOutOfReach
    ? [...cachedTasks(member.id).values()].flatMap((task) => ifReadable(task) ?? [])
    : [];
  const picked = held.filter((task) => isSelected(task, selection, now, organisation.timeZone));
  const data = useWithOwnWrites(
    held.length > 0 ? inListOrder(picked, selection) : list.data,
    list.unseen,
    selection,
  );
  return { ...list, data };
}

export function useOwnUnfinishedTasks(): LoadableList<NamedTask> {
  return useTasks({ status: 'unfinished', assigneeId: useMembership().member.id }, { all: true });
}

export function useTaskCounts(filter: TaskFilter): TaskCounts | undefined {
  return useApi(taskRoutes.count, { query: filter }, { keepPrevious: true }).data;
}

/** Opens at once from any list that held it, also with no connection. */
export function useTask(id: string): Loadable<NamedTask> {
  const { member } = useMembership();
  const read = useApi(taskRoutes.read, { params: { id } }, { offline: true });
  const isUnsent = read.unseen.some(
    (write) =>
      write.subject === id &&
      (isWriteOf(write, taskRoutes.add) || isWriteOf(write, taskRoutes.reportProblem)) &&
      write.state === 'pending',
  );
  if (read.error instanceof Refusal && !read.data && !isUnsent) return read;
  const listed = ifReadable(cachedTasks(member.id).get(id));
  const known = listed && listed.version > (read.data?.version ?? 0) ? listed : read.data;
  return { ...read, data: withOwnWrites(id, known, read.unseen, member) };
}

/** Oldest first, ending in the person's notes that are still on their way. */
export function useTaskHistory(id: string): Loadable<NamedTaskEvent[]> {
  const { member } = useMembership();
  const history = useApiList(
    taskRoutes.history,
    { params: { id }, query: { limit: MAX_PAGE_SIZE } },
    { all: true, offline: true },
  );
  const notes = history.unseen.flatMap((write): NamedTaskEvent[] => {
    if (write.subject !== id || !isWriteOf(write, taskRoutes.addNote)) return [];
    const { id: noteId = write.key, text } = write.body;
    if (history.data?.some((event) => event.id === noteId)) return [];
    return [
      {
        id: noteId,
        taskId: id,
        memberId: member.id,
        kind: 'note',
        text,
        changes: [],
        version: 0,
        at: write.madeAt,
        names: { [member.id]: member.displayName },
      },
    ];
  });
  return notes.length > 0 ? { ...history, data: [...(history.data ?? []), ...notes] } : history;
}

export function useAssigneeHints(query: HintQuery): AssigneeHints | undefined {
  return useApi(taskRoutes.hints, { query }).data;
}
