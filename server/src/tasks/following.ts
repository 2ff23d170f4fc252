import { shiftDay } from '@gig/core/days';
import { editBetween, isFinished, mayManageTask } from '@gig/core/tasks/rules';
import { dueAtOf, slotAfterEdit, type Slot } from '@gig/core/tasks/schedule';
import type { Task, TaskEdit } from '@gig/core/tasks/schemas';
import { editForOccurrence, type Series } from '@gig/core/tasks/series';
import { dayIn } from '@gig/core/zone';
import { unindexed } from '../db/planning.ts';
import type { Writing } from '../http/context.ts';
import { selectTasks, toTask } from './queries.ts';
import { editAsItStands } from './service.ts';

// How the rounds that are already made follow an edit of their series.

interface Round {
  task: Task;
  slot: Slot | null;
}

/** Those that a time may be moved from or to, and earlier ones that were put off until later. */
async function listRounds({ db, caller, now }: Writing, seriesId: string): Promise<Round[]> {
  const { id: orgId, timeZone } = caller.organisation;
  const rounds = selectTasks(db).select('slot');
  const recent = await rounds
    .where('seriesId', '=', seriesId)
    .where('slot', '>=', shiftDay(dayIn(now, timeZone), -1))
    .execute();
  const putOff = await rounds
    .where('orgId', '=', orgId)
    .where('status', '=', 'open')
    .where('dueAt', '>', now)
    .where(unindexed('seriesId'), '=', seriesId)
    .execute();
  const distinct = new Map([...recent, ...putOff].map((row) => [row.id, row]));
  return [...distinct.values()].map(({ slot, ...row }) => ({ task: toTask(row), slot }));
}

/** Nobody has started it, and it is not yet due. */
function isWaiting({ caller, now }: Writing, task: Task): boolean {
  return task.status === 'open' && !!task.dueAt && task.dueAt > now && mayManageTask(caller, task);
}

async function setSlot({ db }: Writing, task: Task, slot: Slot | null): Promise<void> {
  await db.updateTable('tasks').set({ slot }).where('id', '=', task.id).execute();
}

/**
 * The round takes the new time's name, so that no second one is made for it. It takes its due time too, unless it is
 * finished, was given a time of its own, or would be overdue at once.
 */
async function moveRound(writing: Writing, task: Task, from: Slot, to: Slot): Promise<TaskEdit> {
  const { caller, now } = writing;
  const { timeZone } = caller.organisation;
  await setSlot(writing, task, to);
  const dueAt = dueAtOf(to, timeZone);
  const follows = !isFinished(task.status) && task.dueAt === dueAtOf(from, timeZone) && dueAt > now;
  return follows && mayManageTask(caller, task) ? { dueAt } : {};
}

export async function followEdit(writing: Writing, before: Series, after: Series): Promise<void> {
  const edit = editBetween(before, after);
  const rounds = await listRounds(writing, before.id);
  const taken = new Set(rounds.map(({ slot }) => slot));
  for (const { task, slot } of rounds) {
    const to = slot && slotAfterEdit(before, after, slot);
    const isMoved = slot && to && !taken.has(to);
    if (isMoved) taken.add(to);
    const move = isMoved ? await moveRound(writing, task, slot, to) : {};
    const waits = isWaiting(writing, { ...task, dueAt: move.dueAt ?? task.dueAt });
    if (waits && !isMoved && to !== slot) {
      await editAsItStands(writing, task, { status: 'cancelled' });
      await setSlot(writing, task, null);
    } else if (move.dueAt || (waits && Object.keys(edit).length > 0)) {
      await editAsItStands(writing, task, { ...(waits && editForOccurrence(task, before, edit)), ...move });
    }
  }
}

export async function cancelWaiting(writing: Writing, seriesId: string): Promise<void> {
  for (const { task } of await listRounds(writing, seriesId)) {
    if (isWaiting(writing, task)) await editAsItStands(writing, task, { status: 'cancelled' });
  }
}
