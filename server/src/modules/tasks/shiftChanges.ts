import { randomUUIDv7 } from 'node:crypto';
import { plusDays } from '@gig/core/days';
import { mergeSets } from '@gig/core/edits';
import { applyEdit, changesBetween } from '@gig/core/tasks/rules';
import { MAX_ASSIGNEES, type Task } from '@gig/core/tasks/schemas';
import { MADE_AHEAD_MS, type Series } from '@gig/core/tasks/series';
import { dayIn, plusMs } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange, MoreToDo } from '../../platform/module.ts';
import { recordEvent } from './history.ts';
import { announceTask, dispatchOf } from './notify.ts';
import { findSeriesRow, roundsPerWrite, toSeries } from './occurrences.ts';
import { readRoundCrews } from './onShift.ts';
import { selectTasks, toTask } from './queries.ts';
import { updateTask } from './rows.ts';

// How the rounds that are already made follow a change of who is on shift.

/** It checks no rights, as whoever changed the shift need have none over the task. Notices would come by the dozen. */
async function reassign(writing: Writing, before: Task, assigneeIds: string[]): Promise<void> {
  const act = { memberId: writing.caller.member.id, at: writing.now, newId: randomUUIDv7 };
  const after = applyEdit(before, { assigneeIds }, act);
  const changes = changesBetween(before, after);
  if (changes.length === 0) return;
  await updateTask(writing.db, before, after);
  await recordEvent(writing.db, after, { ...act, kind: 'reassigned', changes });
  announceTask(writing, after, before);
}

/** Of the rounds that nobody has begun and that are not yet due, a part's worth. True once none is left. */
export async function handRoundsOver(writing: Writing, series: Series): Promise<boolean> {
  const { db, now } = writing;
  const rows = await selectTasks(db)
    .select('onShiftIds')
    .where('seriesId', '=', series.id)
    .where('status', '=', 'open')
    .where('dueAt', '>', now)
    .execute();
  const times = rows.flatMap(({ dueAt }) => dueAt ?? []);
  const crewAt = await readRoundCrews(dispatchOf(writing), series, times);
  const outdated = rows
    .map(({ onShiftIds, ...row }) => ({
      task: toTask(row),
      was: JSON.parse(onShiftIds ?? '[]') as string[],
      is: crewAt(row.dueAt ?? now),
    }))
    .filter(({ was, is }) => was.join() !== is.join());
  for (const { task, was, is } of outdated.splice(0, roundsPerWrite(series))) {
    await db
      .updateTable('tasks')
      .set({ onShiftIds: JSON.stringify(is) })
      .where('id', '=', task.id)
      .execute();
    // Whoever was put on it or taken off it by hand stays so, and so do the series' own people.
    const leaving = was.filter((id) => !series.assigneeIds.includes(id));
    await reassign(writing, task, (mergeSets(leaving, is, task.assigneeIds) ?? is).slice(0, MAX_ASSIGNEES));
  }
  return outdated.length === 0;
}

export async function followShifts(writing: Writing, change: DueChange): Promise<MoreToDo | void> {
  const { db, caller, now } = writing;
  const { from, to, memberIds, branchIds = [] } = change;
  const isNear =
    from <= plusDays(dayIn(plusMs(now, MADE_AHEAD_MS), 'UTC'), 1) &&
    (!to || to >= plusDays(dayIn(now, 'UTC'), -2));
  if (!isNear) return;
  const rows = await db
    .selectFrom('taskSeries')
    .select(['id', 'branchId'])
    .where('orgId', '=', caller.organisation.id)
    .where('stoppedAt', 'is', null)
    .where('toOnShift', '=', 1)
    .execute();
  const isNamed = memberIds && branchIds.length > 0;
  const left = rows.filter(({ branchId }) => !isNamed || !branchId || branchIds.includes(branchId));

  const next: MoreToDo = async (later) => {
    const row = left[0] && (await findSeriesRow(later.db, left[0].id));
    if (!row || (await handRoundsOver(later, toSeries(row)))) left.shift();
    return left.length > 0 ? next : undefined;
  };
  return next(writing);
}
