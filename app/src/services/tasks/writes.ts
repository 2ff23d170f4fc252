import type { Edit } from '@gig/core/edits';
import type { Member } from '@gig/core/people/schemas';
import { moveOf, type TaskFields } from '@gig/core/tasks/edits';
import { taskRoutes } from '@gig/core/tasks/routes';
import {
  type ChecklistItem,
  type NewTask,
  type Task,
  type TaskChanges,
  type TaskStatus,
} from '@gig/core/tasks/schemas';
import type { Instant } from '@gig/core/zone';
import { t } from '../../locales/i18n';
import { newId } from '../device/newId';
import { proofOf } from '../photos/order';
import { isWriteOf, type QueuedWrite, type WriteDetails, type WriteOf } from '../queue/queuedWrite';
import { queueUndoable, type Undoable } from '../queue/undoable';
import { queueOf, queueWrite, submitWrite, useUnsentWrites } from '../queue/writes';
import { isTaskWrite } from './overlay';

export type Edited = Pick<Task, 'id' | 'title' | 'version'>;

/** A move counts on the version that the write before it makes, so it fails if that one does. An edit stands alone. */
function describeChanges({ id, title }: Edited, status?: TaskStatus): WriteDetails {
  if (!status) return { label: t('tasks.writes.edited', { title }), subject: id };
  const label = t('tasks.writes.moved', { title, status: t(`tasks.status.${status}`) });
  return { label, subject: id, dependsOn: [id], after: status === 'done' ? [proofOf(id)] : undefined };
}

function describeNew({ title }: NewTask): string {
  return t('tasks.writes.created', { title });
}

export async function createTask(fields: NewTask): Promise<{ id: string }> {
  const id = newId();
  await submitWrite(taskRoutes.add, { body: { ...fields, id } }, { label: describeNew(fields), subject: id });
  return { id };
}

/** For a button: a refusal shows on the task later. */
export function queueChanges(
  task: Edited,
  body: TaskChanges,
  { key, madeAt }: { key?: string; madeAt?: Instant } = {},
): Promise<void> {
  return queueWrite(
    taskRoutes.change,
    { params: { id: task.id }, body },
    { ...describeChanges(task, body.status), madeAt },
    key,
  );
}

export function queueMove(task: Task, status: TaskStatus, note?: string): Promise<void> {
  return queueChanges(task, moveOf(task, status, note));
}

export function finishUndoably(member: Member, task: Task): Promise<Undoable> {
  return queueUndoable(member, (key) => queueChanges(task, moveOf(task, 'done'), { key }));
}

/** For a form: a prompt refusal is thrown. */
export function submitEdit(task: Edited, edit: Edit<Partial<TaskFields>>): Promise<unknown> {
  return submitWrite(
    taskRoutes.change,
    { params: { id: task.id }, body: { ...edit, version: task.version } },
    describeChanges(task),
  );
}

/** Saves the reason that was given for a move which cannot be made. */
export function sendAsNote({ subject = '', label }: QueuedWrite, text: string): Promise<void> {
  return queueWrite(
    taskRoutes.addNote,
    { params: { id: subject }, body: { id: newId(), text } },
    { label: t('tasks.writes.reason', { label }), subject },
  );
}

/** Gives the note's id. */
export async function addNote({ id, title }: Edited, text: string): Promise<string> {
  const noteId = newId();
  await queueWrite(
    taskRoutes.addNote,
    { params: { id }, body: { id: noteId, text } },
    { label: t('tasks.writes.noted', { title }), subject: id },
  );
  return noteId;
}

export function toggleStep({ id, title }: Edited, step: ChecklistItem): Promise<void> {
  return queueWrite(
    taskRoutes.tick,
    { params: { id, itemId: step.id }, body: { done: !step.doneAt } },
    { label: t('tasks.writes.ticked', { title, step: step.text }), subject: id },
  );
}

/** A refused photo is not among them: it shows on its thumbnail. */
export function useRefusedTaskWrites(): QueuedWrite[] {
  return useUnsentWrites().filter((write) => write.state === 'failed' && isTaskWrite(write));
}

export type NewTaskWrite = WriteOf<typeof taskRoutes.add>;

/** The refused write that would have created this task. */
export function useRefusedNewTask(taskId: string | undefined): NewTaskWrite | undefined {
  return useRefusedTaskWrites()
    .filter((write) => isWriteOf(write, taskRoutes.add))
    .find(({ subject }) => subject === taskId);
}

/** Sends it again as fixed, and then the edits, notes and ticks that failed for want of the task. */
export async function fixNewTask(
  member: Member,
  { key, subject }: NewTaskWrite,
  fields: NewTask,
): Promise<void> {
  const queue = queueOf(member);
  await queue.amend(key, { body: { ...fields, id: subject }, label: describeNew(fields) });
  for (const write of await queue.read()) if (write.subject === subject) await queue.retry(write.key);
}

/** Whether a write that the server has not taken yet gives a task people or a branch. */
export function useIsAssignmentUnsent(): boolean {
  return useUnsentWrites().some(
    (write) =>
      (isWriteOf(write, taskRoutes.add) || isWriteOf(write, taskRoutes.change)) &&
      !!(write.body.assigneeIds?.length || write.body.branchId),
  );
}
