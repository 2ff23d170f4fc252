import { randomUUIDv7 } from 'node:crypto';
import { forbidden, invalidField, Refusal } from '@gig/core/errors';
import { maySee } from '@gig/core/permissions';
import { mergeChanges } from '@gig/core/tasks/edits';
import { tasksMessages } from '@gig/core/tasks/messages';
import { checkPass, missingSteps, owesCancelReason } from '@gig/core/tasks/proof';
import {
  applyEdit,
  applyTick,
  changesBetween,
  checkEdit,
  isFinished,
  mayManageTask,
  maySeeTask,
  mayWorkOnTask,
  startTask,
  statusToMoveFrom,
  type Act,
} from '@gig/core/tasks/rules';
import {
  MAX_ASSIGNEES,
  type FieldChange,
  type NewNote,
  type NewTask,
  type Task,
  type TaskChanges,
  type TaskEdit,
  type TaskEvent,
  type TickedTask,
} from '@gig/core/tasks/schemas';
import { tasksServerMessages } from '@gig/core/tasks/serverMessages';
import type { Writing } from '../../platform/http/context.ts';
import { readMembers, requireOpenBranches } from '../people/index.ts';
import { recordEvent } from './history.ts';
import { readTaskToReportOn } from './lostSight.ts';
import { announceTask, dispatchOf, peopleOn, tell, tellOfChange } from './notify.ts';
import { insertTask, updateTask } from './rows.ts';
import { readPhotoStepIds } from './stepPhotos.ts';

type Placement = Pick<Task, 'branchId' | 'assigneeIds'>;

/** A queued write counts from its press, but a phone's clock cannot put it in the future or before `earliest`. */
export function actOn({ caller, now, madeAt = now }: Writing, earliest = now): Act {
  const at = madeAt < earliest ? earliest : madeAt;
  return { memberId: caller.member.id, at: at > now ? now : at, newId: randomUUIDv7 };
}

export async function requireAssignable(
  { db, caller }: Writing,
  memberIds: readonly string[],
): Promise<void> {
  const found = await readMembers(db, caller.organisation.id, memberIds);
  if (
    found.filter((member) => member.status === 'active' && maySee(caller, member)).length < memberIds.length
  ) {
    throw invalidField('assigneeIds', tasksServerMessages.notYourPeople);
  }
}

/** Checks only what is new, so that a task with a leaver on it can still be edited. */
export async function checkPlacement(writing: Writing, after: Placement, before?: Placement): Promise<void> {
  const { db, caller } = writing;
  if (after.branchId && after.branchId !== before?.branchId) {
    await requireOpenBranches(db, caller.organisation.id, [after.branchId], 'branchId');
    if (!mayManageTask(caller, after)) throw forbidden(tasksServerMessages.notYourBranch);
  }
  if (after.assigneeIds.length > MAX_ASSIGNEES) {
    throw invalidField('assigneeIds', tasksServerMessages.taskFull({ count: MAX_ASSIGNEES }));
  }
  await requireAssignable(
    writing,
    after.assigneeIds.filter((id) => !before?.assigneeIds.includes(id)),
  );
}

export async function addTask(writing: Writing, fields: NewTask): Promise<Task> {
  const task = startTask(writing.caller.organisation.id, fields, actOn(writing));
  await checkPlacement(writing, task);
  await insertTask(writing.db, task);
  announceTask(writing, task);
  await tell(dispatchOf(writing), 'task.assigned', task, task.assigneeIds);
  return task;
}

function kindOf({ field }: FieldChange): TaskEvent['kind'] {
  return field === 'status' ? 'status' : field === 'assigneeIds' ? 'reassigned' : 'edited';
}

/** A queued cancel is taken without one, since phones of the last release did not ask and must lose nothing. */
function requireCancelReason({ caller, madeAt }: Writing, task: Task, reason: string | undefined): void {
  if (!reason && !madeAt && owesCancelReason(caller, task))
    throw invalidField('note', tasksMessages.cancelReason);
}

/** Any refusal comes before the first row is written, so a caller may catch it and go on to other tasks. */
export async function editTask(writing: Writing, before: Task, sent: TaskChanges): Promise<Task> {
  const { db, caller } = writing;
  // The race comes first, so that its loser is told of it and not of its result.
  const changes = mergeChanges(before, sent);
  checkEdit(caller, before, changes);
  const act = { ...actOn(writing, before.updatedAt), pressedAt: actOn(writing, before.createdAt).at };
  const after = applyEdit(before, changes, act);
  if (changes.status === 'cancelled') requireCancelReason(writing, before, changes.note);
  if (changes.status === 'done') {
    const missing = missingSteps(after, (await readPhotoStepIds(db, [after])).get(after.id));
    checkPass(caller, before, missing, changes.note);
    after.passed = missing.length > 0;
  }
  await checkPlacement(writing, after, before);
  if (after.branchId && isFinished(before.status) && !before.lapsed && !isFinished(after.status)) {
    await requireOpenBranches(db, after.orgId, [after.branchId], 'branchId');
  }

  await updateTask(db, before, after);
  // Lapsing has no line in the history, so the line that ends it starts from open.
  const from = after.lapsed ? before : { ...before, status: statusToMoveFrom(before) };
  const changed = changesBetween(from, after);
  for (const kind of new Set(changed.map(kindOf))) {
    const text = kind === 'status' ? changes.note : '';
    await recordEvent(db, after, {
      ...act,
      kind,
      text,
      changes: changed.filter((one) => kindOf(one) === kind),
    });
  }
  announceTask(writing, after, before);
  if (changed.length > 0)
    await tellOfChange(dispatchOf(writing), from, after, !mayManageTask(caller, before));
  if (changes.note && !changes.status) await addNote(writing, after, { text: changes.note });
  return after;
}

/** For an edit that follows from something else, such as a hand-over, and so has no version to lose a race with. */
export function editAsItStands(writing: Writing, task: Task, edit: TaskEdit): Promise<Task> {
  return editTask(writing, task, { ...edit, version: task.version });
}

export async function addNote(writing: Writing, task: Task, note: NewNote): Promise<TaskEvent> {
  const { db } = writing;
  const event = await recordEvent(db, task, { ...actOn(writing, task.createdAt), ...note, kind: 'note' });
  const authors = await db
    .selectFrom('taskEvents')
    .select('memberId')
    .distinct()
    .where('taskId', '=', task.id)
    .where('kind', '=', 'note')
    .execute();
  announceTask(writing, task);
  await tell(dispatchOf(writing), 'task.noted', task, [
    ...peopleOn(task),
    ...authors.map(({ memberId }) => memberId),
  ]);
  return event;
}

/** Also on a finished task: the tick may have waited in a queue while somebody else finished it. */
export async function tickStep(
  writing: Writing,
  taskId: string,
  itemId: string,
  done: boolean,
): Promise<TickedTask> {
  const before = await readTaskToReportOn(writing, taskId, mayWorkOnTask);
  const isSeen = maySeeTask(writing.caller, before);
  const answer = (task: Task): TickedTask => (isSeen ? task : { id: task.id });
  const item = before.checklist.find(({ id }) => id === itemId);
  if (!item) throw new Refusal('not_found', tasksServerMessages.stepGone);
  // Somebody who has lost the task can take back only a tick of their own.
  const isSuccessors =
    !mayWorkOnTask(writing.caller, before) && !!item.doneBy && item.doneBy !== writing.caller.member.id;
  if (done === !!item.doneAt || isSuccessors) return answer(before);
  // The tick is what let the task be done.
  if (!done && item.required && before.status === 'done' && !mayManageTask(writing.caller, before))
    throw forbidden(tasksServerMessages.managerUnticks);

  const act = actOn(writing, before.createdAt);
  const after = applyTick(before, itemId, done, act);
  await updateTask(writing.db, before, after);
  await recordEvent(writing.db, after, { ...act, kind: done ? 'ticked' : 'unticked', text: item.text });
  announceTask(writing, after);
  return answer(after);
}
