import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { taskRoutes } from '@gig/core/tasks/routes';
import {
  MAX_TASKS_PER_WRITE,
  type BulkChanges,
  type BulkOutcome,
  type HandOver,
  type NamedTask,
  type TaskSelection,
} from '@gig/core/tasks/schemas';
import { perform } from '../api';
import { call, explain } from '../api/http';
import type { Edited } from './writes';

export async function changeMany(
  tasks: readonly Edited[],
  changes: Omit<BulkChanges, 'tasks'>,
): Promise<BulkOutcome> {
  const outcome: BulkOutcome = { changedIds: [], skipped: [] };
  for (let start = 0; start < tasks.length; start += MAX_TASKS_PER_WRITE) {
    const part = tasks.slice(start, start + MAX_TASKS_PER_WRITE).map(({ id, version }) => ({ id, version }));
    const { changedIds, skipped } = await perform(taskRoutes.changeMany, {
      body: { ...changes, tasks: part },
    }).catch((error: unknown): BulkOutcome => {
      if (start === 0) throw error;
      // The parts before it have been changed, so the person must learn which tasks are left.
      return {
        changedIds: [],
        skipped: part.map(({ id }) => ({ id, code: 'failed', message: explain(error) })),
      };
    });
    outcome.changedIds.push(...changedIds);
    outcome.skipped.push(...skipped);
  }
  return outcome;
}

export async function handOverAll(body: HandOver): Promise<void> {
  let hasMore = true;
  while (hasMore) ({ hasMore } = await perform(taskRoutes.handOver, { body }));
}

export async function readAllTasks(selection: TaskSelection): Promise<NamedTask[]> {
  const tasks = new Map<string, NamedTask>();
  let cursor: string | undefined;
  do {
    const page = await call(taskRoutes.list, { query: { ...selection, limit: MAX_PAGE_SIZE, cursor } });
    for (const task of page.items) tasks.set(task.id, task);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return [...tasks.values()];
}
