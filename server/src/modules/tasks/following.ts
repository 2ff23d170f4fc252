import { plusDays } from '@gig/core/days';
import { changedFields, isFinished, mayManageTask } from '@gig/core/tasks/rules';
import { dueAtOf, slotAfterEdit, type Slot } from '@gig/core/tasks/schedule';
import type { Task, TaskEdit } from '@gig/core/tasks/schemas';
import { editForOccurrence, type Series } from '@gig/core/tasks/series';
import { dayIn, type Instant } from '@gig/core/zone';
import { isSqlite } from '../../platform/db/planning.ts';
import type { Writing } from '../../platform/http/context.ts';
import { roundsPerWrite } from './occurrences.ts';
import { selectTasks, toTask } from './queries.ts';
import { editAsItStands } from './service.ts';
import { readZone } from './places.ts';

// How the rounds that are already made follow an edit of their series.

/** Editing a round, with its history and its notices, takes as long as making this many. */
const EDIT_COST = 4;

/** What decides whether a round follows. The rest of it is read only for the few that a part edits. */
type Round = Pick<Task, 'id' | 'branchId' | 'status' | 'dueAt'> & { slot: Slot | null };

/** Those that a time may be moved from or to, and earlier ones that were put off until later. */
async function listRounds(
  { db, caller, now }: Writing,
  { id: seriesId, branchId }: Series,
): Promise<Round[]> {
  const timeZone = await readZone(db, caller.organisation, branchId);
  const rounds = db
    .selectFrom('tasks')
    .select(['id', 'branchId', 'status', 'dueAt', 'slot'])
    .where('seriesId', '=', seriesId);
  const recent = await rounds.where('slot', '>=', plusDays(dayIn(now, timeZone), -1)).execute();
  const putOff = await rounds.where('status', '=', 'open').where('dueAt', '>', now).execute();
  return [...new Map([...recent, ...putOff].map((row) => [row.id, row])).values()];
}

async function readRound({ db }: Writing, { id }: Round): Promise<Task> {
  return toTask(await selectTasks(db).where('id', '=', id).executeTakeFirstOrThrow());
}

/** Nobody has started it, and it is not yet due. */
function isWaiting({ caller, now }: Writing, task: Round): boolean {
  return task.status === 'open' && !!task.dueAt && task.dueAt > now && mayManageTask(caller, task);
}

async function setSlot({ db }: Writing, task: Round, slot: Slot | null): Promise<void> {
  await db.updateTable('tasks').set({ slot }).where('id', '=', task.id).execute();
}

/** A moved round takes the new due time, unless it is finished, was given a time of its own, or would be overdue at once. */
function editForMove({ caller, now }: Writing, task: Round, from: Instant, dueAt: Instant): TaskEdit {
  const follows = !isFinished(task.status) && task.dueAt === from && dueAt !== from && dueAt > now;
  return follows && mayManageTask(caller, task) ? { dueAt } : {};
}

/** On PostgreSQL no other organisation waits for a write, and another server's edit could come between two parts. */
function roundsPerPart({ db }: Writing, ...series: Series[]): number {
  return isSqlite(db) ? Math.ceil(Math.min(...series.map(roundsPerWrite)) / EDIT_COST) : Infinity;
}

/** Edits a part's worth of the rounds that are not among `editedIds`, and adds them. True once none is left. */
export async function followEdit(
  writing: Writing,
  before: Series,
  after: Series,
  editedIds: Set<string>,
): Promise<boolean> {
  const edit = changedFields(before, after);
  const rounds = await listRounds(writing, before);
  const { db, caller } = writing;
  const zone = await readZone(db, caller.organisation, before.branchId);
  const newZone = await readZone(db, caller.organisation, after.branchId);
  const taken = new Set(rounds.map(({ slot }) => slot));
  const moved: Round[] = [];
  const most = editedIds.size + roundsPerPart(writing, before, after);
  for (const task of rounds) {
    const { slot } = task;
    const to = slot && slotAfterEdit(before, after, slot);
    const isMoved = slot && to && !taken.has(to);
    if (isMoved) {
      taken.add(to);
      moved.push({ ...task, slot: to });
    }
    if (editedIds.has(task.id)) continue;
    const isKept = slot && to && (isMoved || to === slot);
    const move = isKept ? editForMove(writing, task, dueAtOf(slot, zone), dueAtOf(to, newZone)) : {};
    const waits = isWaiting(writing, { ...task, dueAt: move.dueAt ?? task.dueAt });
    const isDropped = waits && !isMoved && to !== slot;
    if (!isDropped && !move.dueAt && !(waits && Object.keys(edit).length > 0)) continue;
    if (editedIds.size >= most) return false;
    editedIds.add(task.id);
    const whole = await readRound(writing, task);
    if (isDropped) {
      await editAsItStands(writing, whole, { status: 'cancelled' });
      await setSlot(writing, task, null);
    } else {
      await editAsItStands(writing, whole, { ...(waits && editForOccurrence(whole, before, edit)), ...move });
    }
  }
  // The last part also makes new rounds, so it must have room for them.
  if (editedIds.size >= most) return false;
  // They take their new names in the write that saves the series, so that no second round is made for either time.
  for (const task of moved) await setSlot(writing, task, task.slot);
  return true;
}

/** Cancels a part's worth. True once none is left. */
export async function cancelWaiting(writing: Writing, series: Series): Promise<boolean> {
  const waiting = (await listRounds(writing, series)).filter((task) => isWaiting(writing, task));
  for (const task of waiting.splice(0, roundsPerPart(writing, series)))
    await editAsItStands(writing, await readRound(writing, task), { status: 'cancelled' });
  return waiting.length === 0;
}
