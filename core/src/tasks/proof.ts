import { MINUTE_MS } from '../days.ts';
import { invalidField, Refusal } from '../errors.ts';
import type { Viewer } from '../permissions.ts';
import { msBetween, plusMs, type Instant } from '../zone.ts';
import { tasksMessages } from './messages.ts';
import { mayManageTask } from './rules.ts';
import type { ChecklistItem, Task } from './schemas.ts';
import { isMissed, isOverdue } from './selection.ts';

// What shows that work was done as it was asked: its steps, its photos and its time.

export interface MissingStep extends ChecklistItem {
  lacksTick: boolean;
  lacksPhoto: boolean;
}

export function needsPhotos({ checklist }: Pick<Task, 'checklist'>): boolean {
  return checklist.some(({ needsPhoto }) => needsPhoto);
}

/** The steps that keep a worker from finishing. */
export function missingSteps(
  { checklist }: Pick<Task, 'checklist'>,
  photoStepIds: readonly string[] = [],
): MissingStep[] {
  return checklist
    .map((step) => ({
      ...step,
      lacksTick: !!step.required && !step.doneAt,
      lacksPhoto: !!step.needsPhoto && !photoStepIds.includes(step.id),
    }))
    .filter(({ lacksTick, lacksPhoto }) => lacksTick || lacksPhoto);
}

/** Only a manager of the task can pass missing steps, and must say why. */
export function checkPass(viewer: Viewer, task: Task, missing: readonly MissingStep[], reason = ''): void {
  if (missing.length === 0) return;
  if (!mayManageTask(viewer, task))
    throw new Refusal('bad_transition', tasksMessages.stepsMissing({ count: missing.length }));
  if (!reason) throw invalidField('note', tasksMessages.passReason);
}

export function owesCancelReason(viewer: Viewer, task: Pick<Task, 'branchId'>): boolean {
  return !mayManageTask(viewer, task);
}

/** A window closes at the due time, which is a deadline. */
export function windowOpensAt({ dueAt, windowMin }: Pick<Task, 'dueAt' | 'windowMin'>): Instant | null {
  return dueAt && windowMin ? plusMs(dueAt, -windowMin * MINUTE_MS) : null;
}

type Timed = Pick<Task, 'status' | 'dueAt' | 'windowMin' | 'finishedAt'>;

export type Timing = 'early' | 'on_time' | 'late';

/** Null unless it is done and has a window. The minute in which it is due still counts, as screens show no seconds. */
export function timingOf(task: Timed): Timing | null {
  const { status, dueAt, finishedAt } = task;
  const opensAt = windowOpensAt(task);
  if (status !== 'done' || !opensAt || !dueAt || !finishedAt) return null;
  if (finishedAt < opensAt) return 'early';
  return msBetween(dueAt, finishedAt) < MINUTE_MS ? 'on_time' : 'late';
}

/** `done` is on time, or has no window to be judged by. `overdue` can still be done late. */
export type Outcome = 'done' | 'early' | 'late' | 'missed' | 'overdue' | 'to_come';

/** What became of a task. Null for one that was called off before it fell due, which counts nowhere. */
export function outcomeOf(task: Timed, now: Instant): Outcome | null {
  if (task.status === 'cancelled') return isMissed(task) ? 'missed' : null;
  if (task.status !== 'done') return isOverdue(task, now) ? 'overdue' : 'to_come';
  const timing = timingOf(task);
  return timing === 'early' || timing === 'late' ? timing : 'done';
}
