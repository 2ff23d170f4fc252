import { Refusal } from '@gig/core/errors';
import { mayManageTask, reasonToSkip, replaceAssignee } from '@gig/core/tasks/rules';
import {
  MAX_TASKS_PER_WRITE,
  type BulkChanges,
  type BulkOutcome,
  type HandOver,
  type HandOverOutcome,
} from '@gig/core/tasks/schemas';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import { overseenBranch, readVisibleMember } from '../people/index.ts';
import { findSeriesRow, toSeries } from './occurrences.ts';
import { takePart, weightOf } from './parts.ts';
import { readVisibleTask, selectTasks, toTask } from './queries.ts';
import { selectedTasks } from './selection.ts';
import { saveSeries } from './series.ts';
import { checkPlacement, editAsItStands, editTask, requireAssignable } from './service.ts';

export function changeMany({ tasks, fromMemberId, ...edit }: BulkChanges): NextPart<BulkOutcome> {
  const outcome: BulkOutcome = { changedIds: [], skipped: [] };
  const left = [...tasks];
  return async (writing) => {
    await requireAssignable(writing, edit.assigneeIds ?? []);
    await takePart(left, async ({ id, version }) => {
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
        return weightOf(task, edit.assigneeIds ?? []);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        outcome.skipped.push({ id, code: error.code, message: error.message, reason: error.reason });
        return 1;
      }
    });
    return left.length > 0 ? UNFINISHED : outcome;
  };
}

/** One more of each kind than a request hands over, if there are that many. */
async function listTheirWork(
  writing: Writing,
  memberId: string,
): Promise<Record<'series' | 'tasks', { id: string }[]>> {
  const { db, caller } = writing;
  await readVisibleMember(writing, memberId);
  return {
    series: await db
      .selectFrom('taskSeries')
      .select('id')
      .where('orgId', '=', caller.organisation.id)
      .where('stoppedAt', 'is', null)
      .where(overseenBranch(caller, 'branchId'))
      .where('assigneeIds', 'like', `%${memberId}%`)
      .limit(MAX_TASKS_PER_WRITE + 1)
      .execute(),
    tasks: await db
      .selectFrom('tasks')
      .select('id')
      .where(selectedTasks(writing, { status: 'unfinished', assigneeId: memberId }))
      .where(overseenBranch(caller, 'tasks.branchId'))
      .limit(MAX_TASKS_PER_WRITE + 1)
      .execute(),
  };
}

/** Covers what the caller manages, whether or not the person has been deactivated yet. */
export function handOver({ fromMemberId, assigneeIds }: HandOver): NextPart<HandOverOutcome> {
  const outcome: HandOverOutcome = { tasks: 0, series: 0, hasMore: false };
  const succeed = (work: { assigneeIds: string[] }): { assigneeIds: string[] } => ({
    assigneeIds: replaceAssignee(work.assigneeIds, fromMemberId, assigneeIds),
  });

  // Each is read again in its own part, as somebody else may have changed it since the first.
  async function passSeries(writing: Writing, id: string): Promise<number> {
    const row = await findSeriesRow(writing.db, id);
    if (!row?.assigneeIds.includes(fromMemberId) || row.stoppedAt || !mayManageTask(writing.caller, row))
      return 1;
    const before = toSeries(row);
    const after = { ...before, ...succeed(before) };
    await checkPlacement(writing, after, before);
    await saveSeries(writing, before, after);
    outcome.series += 1;
    return weightOf(before, assigneeIds);
  }

  async function passTask(writing: Writing, id: string): Promise<number> {
    const row = await selectTasks(writing.db).where('id', '=', id).executeTakeFirst();
    const task = row && toTask(row);
    if (!task?.assigneeIds.includes(fromMemberId) || task.finishedAt || !mayManageTask(writing.caller, task))
      return 1;
    await editAsItStands(writing, task, succeed(task));
    outcome.tasks += 1;
    return weightOf(task, assigneeIds);
  }

  let left: { id: string; pass: typeof passTask }[] | undefined;
  return async (writing) => {
    if (!left) {
      const { series, tasks } = await listTheirWork(writing, fromMemberId);
      outcome.hasMore = Math.max(series.length, tasks.length) > MAX_TASKS_PER_WRITE;
      left = [
        ...series.slice(0, MAX_TASKS_PER_WRITE).map(({ id }) => ({ id, pass: passSeries })),
        ...tasks.slice(0, MAX_TASKS_PER_WRITE).map(({ id }) => ({ id, pass: passTask })),
      ];
    }
    await requireAssignable(writing, assigneeIds);
    await takePart(left, ({ id, pass }) => pass(writing, id));
    return left.length > 0 ? UNFINISHED : outcome;
  };
}
