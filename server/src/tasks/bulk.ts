import { Refusal } from '@gig/core/errors';
import { reasonToSkip, replaceAssignee } from '@gig/core/tasks/rules';
import {
  MAX_TASKS_PER_WRITE,
  type BulkChanges,
  type BulkOutcome,
  type HandOver,
  type HandOverOutcome,
} from '@gig/core/tasks/schemas';
import { overseenBranch } from '../access/visibility.ts';
import type { Writing } from '../http/context.ts';
import { readVisibleMember } from '../people/queries.ts';
import { readVisibleTask, selectTasks, toTask } from './queries.ts';
import { selectedTasks } from './selection.ts';
import { listSeries, saveSeries } from './series.ts';
import { checkPlacement, editAsItStands, editTask, requireAssignable } from './service.ts';

export async function changeMany(
  writing: Writing,
  { tasks, fromMemberId, ...edit }: BulkChanges,
): Promise<BulkOutcome> {
  await requireAssignable(writing, edit.assigneeIds ?? []);
  const outcome: BulkOutcome = { changedIds: [], skipped: [] };
  for (const { id, version } of tasks) {
    try {
      const task = await readVisibleTask(writing, id);
      const reason = reasonToSkip(task, fromMemberId);
      if (reason) throw reason;
      const assigneeIds =
        fromMemberId && edit.assigneeIds
          ? replaceAssignee(task.assigneeIds, fromMemberId, edit.assigneeIds)
          : edit.assigneeIds;
      await editTask(writing, task, { ...edit, assigneeIds, version });
      outcome.changedIds.push(id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      outcome.skipped.push({ id, code: error.code, message: error.message });
    }
  }
  return outcome;
}

/** Covers what the caller manages, whether or not the person has been deactivated yet. */
export async function handOver(
  writing: Writing,
  { fromMemberId, assigneeIds }: HandOver,
): Promise<HandOverOutcome> {
  await readVisibleMember(writing, fromMemberId);
  await requireAssignable(writing, assigneeIds);
  const succeed = (work: { assigneeIds: string[] }): { assigneeIds: string[] } => ({
    assigneeIds: replaceAssignee(work.assigneeIds, fromMemberId, assigneeIds),
  });

  const series = await listSeries(writing, { assigneeId: fromMemberId, limit: MAX_TASKS_PER_WRITE });
  for (const before of series.items) {
    const after = { ...before, ...succeed(before) };
    await checkPlacement(writing, after, before);
    await saveSeries(writing, before, after);
  }
  const rows = await selectTasks(writing.db)
    .where(selectedTasks(writing, { status: 'unfinished', assigneeId: fromMemberId }))
    .where(overseenBranch(writing.caller, 'tasks.branchId'))
    .limit(MAX_TASKS_PER_WRITE + 1)
    .execute();
  const tasks = rows.slice(0, MAX_TASKS_PER_WRITE).map(toTask);
  for (const task of tasks) await editAsItStands(writing, task, succeed(task));
  return {
    tasks: tasks.length,
    series: series.items.length,
    hasMore: rows.length > tasks.length || series.nextCursor !== null,
  };
}
