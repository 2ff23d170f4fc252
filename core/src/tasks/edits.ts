import { mergeEdit, mergeSets, type Values } from '../edits.ts';
import { editClash, Refusal } from '../errors.ts';
import { tasksMessages } from './messages.ts';
import { statusToMoveFrom } from './rules.ts';
import type { Task, TaskChanges, TaskEdit } from './schemas.ts';
import { mergeSteps, withoutTicks, type Step } from './steps.ts';

/** What the editor changes. */
export type TaskFields = Pick<
  Task,
  'title' | 'description' | 'branchId' | 'assigneeIds' | 'priority' | 'dueAt' | 'windowMin'
> & {
  checklist: Step[];
};

export const taskMerges = { assigneeIds: mergeSets<string>, checklist: mergeSteps };

/** Without ticks, so that a tick is never taken for somebody's edit. */
export function fieldsOf({
  title,
  description,
  branchId,
  assigneeIds,
  priority,
  dueAt,
  // A task that the last release cached has none.
  windowMin = null,
  checklist,
}: Task): TaskFields {
  return {
    title,
    description,
    branchId,
    assigneeIds,
    priority,
    dueAt,
    windowMin,
    checklist: withoutTicks(checklist),
  };
}

function changedMeanwhile(theirs?: Values): Refusal {
  return editClash(tasksMessages.changedMeanwhile, theirs);
}

/**
 * The edit to apply to the task as it is now. A phone with no signal guesses its versions, so a matching one proves
 * nothing where `seen` disagrees. A move, and a field that `seen` leaves out, need the version too.
 */
export function mergeChanges(task: Task, { version, ...changes }: TaskChanges): TaskEdit {
  const { seen, status, note, ...fields } = changes;
  const needsVersion = !seen || !!status || Object.keys(fields).some((name) => !(name in seen));
  const hasMoved = !!status && !!seen?.status && seen.status !== statusToMoveFrom(task);
  if ((needsVersion && version !== task.version) || hasMoved) throw changedMeanwhile();
  try {
    return mergeEdit(fieldsOf(task), changes, taskMerges);
  } catch (error) {
    throw error instanceof Refusal ? changedMeanwhile(error.theirs) : error;
  }
}

/** A move of the task as the person sees it. */
export function moveOf(task: Task, status: Task['status'], note?: string): TaskChanges {
  return { status, note, version: task.version, seen: { status: statusToMoveFrom(task) } };
}

/** Changes that were refused, aimed at the task as it is now. Where they cannot be merged, `theirs` says what it holds. */
export function renewChanges(task: Task, refused: TaskChanges): { changes: TaskChanges; theirs?: Values } {
  const { version, seen, status, note, ...fields } = refused;
  // The first release did not queue what was seen, so any field that differs may be somebody else's work.
  const unknown = Object.fromEntries(Object.keys(fields).map((name) => [name, false]));
  const move = status && moveOf(task, status, note);
  const changes = { ...refused, version: task.version, seen: { ...unknown, ...seen, ...move?.seen } };
  try {
    mergeChanges(task, changes);
    return { changes };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { changes, theirs: error.theirs };
  }
}
