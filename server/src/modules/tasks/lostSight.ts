import { DAY_MS } from '@gig/core/days';
import { forbidden, notFound } from '@gig/core/errors';
import { findFormerTitle, findLastSight, LATE_REPORT_DAYS } from '@gig/core/tasks/lostSight';
import { tasksMessages } from '@gig/core/tasks/messages';
import { maySeeTask } from '@gig/core/tasks/rules';
import type { Task, TaskEvent } from '@gig/core/tasks/schemas';
import { msBetween } from '@gig/core/zone';
import type { Reading } from '../../platform/http/context.ts';
import { toTaskEvent } from './history.ts';
import { findTask } from './queries.ts';

async function readEdits({ db }: Reading, taskIds: readonly string[]): Promise<TaskEvent[]> {
  const rows = await db
    .selectFrom('taskEvents')
    .selectAll()
    .where('taskId', 'in', taskIds)
    .where('kind', 'in', ['reassigned', 'edited'])
    .orderBy('position')
    .execute();
  return rows.map(toTaskEvent);
}

/** A task that the caller sees or lately saw, for adding their word to. Do not answer with it unless they see it. */
export async function readTaskToReportOn(
  reading: Reading,
  taskId: string,
  may: typeof maySeeTask = maySeeTask,
): Promise<Task> {
  const task = await findTask(reading, taskId);
  if (!task) throw notFound();
  if (may(reading.caller, task)) return task;
  const lost = findLastSight(reading.caller, await readEdits(reading, [taskId]));
  if (lost && msBetween(lost.at, reading.now) <= LATE_REPORT_DAYS * DAY_MS) return task;
  throw maySeeTask(reading.caller, task) ? forbidden(tasksMessages.reporterFollows) : notFound();
}

/** By task id, for those that were renamed after the caller last had them. */
export async function readFormerTitles(
  reading: Reading,
  taskIds: readonly string[],
): Promise<Map<string, string | undefined>> {
  const edits = taskIds.length > 0 ? await readEdits(reading, taskIds) : [];
  const histories = [...Map.groupBy(edits, ({ taskId }) => taskId)];
  return new Map(histories.map(([id, history]) => [id, findFormerTitle(reading.caller, history)]));
}
