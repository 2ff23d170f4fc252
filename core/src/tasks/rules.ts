import { forbidden, Refusal } from '../errors.ts';
import { oversees, type Viewer } from '../permissions.ts';
import type { Instant } from '../zone.ts';
import { tasksMessages } from './messages.ts';
import {
  trackedFields,
  type FieldChange,
  type NewTask,
  type Task,
  type TaskEdit,
  type TaskStatus,
} from './schemas.ts';
import { wordingOf } from './steps.ts';

const movesFrom: Record<TaskStatus, readonly TaskStatus[]> = {
  open: ['in_progress', 'blocked', 'cancelled'],
  in_progress: ['done', 'blocked'],
  blocked: ['in_progress'],
  done: ['in_progress'],
  cancelled: [],
};

/** What a move starts from. A lapsed round counts as open, as it may have been seen to in time with no signal. */
export function statusToMoveFrom({ status, lapsed }: Pick<Task, 'status' | 'lapsed'>): TaskStatus {
  return lapsed ? 'open' : status;
}

export function isFinished(status: string | undefined): boolean {
  return status === 'done' || status === 'cancelled';
}

export function mayManageTask(viewer: Viewer, { branchId }: Pick<Task, 'branchId'>): boolean {
  return oversees(viewer, [branchId]);
}

/** To move it and tick its steps. */
export function mayWorkOnTask(viewer: Viewer, task: Pick<Task, 'branchId' | 'assigneeIds'>): boolean {
  return task.assigneeIds.includes(viewer.member.id) || mayManageTask(viewer, task);
}

export function maySeeTask(
  viewer: Viewer,
  task: Pick<Task, 'branchId' | 'assigneeIds' | 'reportedBy'>,
): boolean {
  return task.reportedBy === viewer.member.id || mayWorkOnTask(viewer, task);
}

/** Where somebody who sees the task may move it, the usual next step first. */
export function allowedMoves(
  viewer: Viewer,
  task: Pick<Task, 'branchId' | 'assigneeIds' | 'status' | 'lapsed'>,
): readonly TaskStatus[] {
  const may = task.status === 'done' ? mayManageTask : mayWorkOnTask;
  return may(viewer, task) ? movesFrom[statusToMoveFrom(task)] : [];
}

export function checkEdit(viewer: Viewer, task: Task, { status, note, ...fields }: TaskEdit): void {
  if (Object.values(fields).some((value) => value !== undefined) && !mayManageTask(viewer, task)) {
    throw forbidden(tasksMessages.managerEdits);
  }
  if (!status) return;
  if (!mayWorkOnTask(viewer, task)) throw forbidden(tasksMessages.reporterFollows);
  if (!movesFrom[statusToMoveFrom(task)].includes(status)) {
    throw new Refusal('bad_transition', tasksMessages.cannotMove({ from: task.status, to: status }));
  }
  if (!allowedMoves(viewer, task).includes(status)) throw forbidden(tasksMessages.managerReopens);
}

type Listed = TaskEdit['checklist'];

/** Steps that keep their id keep their tick. */
function mergeChecklist(before: Task['checklist'], listed: Listed, newId: () => string): Task['checklist'] {
  if (!listed) return before;
  return listed.map(({ id = newId(), ...step }) => {
    const { doneBy = null, doneAt = null } = before.find((item) => item.id === id) ?? {};
    return { doneBy, doneAt, id, ...wordingOf(step) };
  });
}

export interface Act {
  memberId: string;
  at: Instant;
  /** When the button was pressed, if `at` had to be later to keep the history in order. */
  pressedAt?: Instant;
  newId: () => string;
}

export function startTask(orgId: string, fields: NewTask, { memberId, at, newId }: Act): Task {
  return {
    ...fields,
    id: fields.id ?? newId(),
    orgId,
    assigneeIds: [...fields.assigneeIds].sort(),
    checklist: mergeChecklist([], fields.checklist, newId),
    status: 'open',
    seriesId: null,
    lapsed: false,
    passed: false,
    reportedBy: null,
    createdBy: memberId,
    createdAt: at,
    finishedAt: null,
    updatedAt: at,
    version: 1,
  };
}

/** Raises the version by exactly one, so that a phone with no signal knows the version of its next edit. */
export function applyEdit<Edited extends Task>(task: Edited, edit: TaskEdit, act: Act): Edited {
  const { newId, pressedAt = act.at } = act;
  const at = edit.status === 'done' ? pressedAt : act.at;
  // A lapsed round that is given another time is wanted again.
  const isRevived = task.lapsed && edit.dueAt !== undefined && edit.dueAt !== task.dueAt;
  const status = edit.status ?? (isRevived ? 'open' : task.status);
  // A round may have been called off before it lapsed, by a phone that tells of it only now.
  const finishedAt = task.finishedAt && !(edit.status && at < task.finishedAt) ? task.finishedAt : at;
  return {
    ...task,
    title: edit.title ?? task.title,
    description: edit.description ?? task.description,
    priority: edit.priority ?? task.priority,
    branchId: edit.branchId === undefined ? task.branchId : edit.branchId,
    dueAt: edit.dueAt === undefined ? task.dueAt : edit.dueAt,
    windowMin: edit.windowMin === undefined ? task.windowMin : edit.windowMin,
    assigneeIds: [...(edit.assigneeIds ?? task.assigneeIds)].sort(),
    checklist: mergeChecklist(task.checklist, edit.checklist, newId),
    status,
    lapsed: task.lapsed && !edit.status && !isRevived,
    passed: task.passed && !edit.status,
    finishedAt: isFinished(status) ? finishedAt : null,
    updatedAt: act.at,
    version: task.version + 1,
  };
}

/** The first to tick a step keeps the credit. */
export function applyTick<Ticked extends Task>(
  task: Ticked,
  itemId: string,
  done: boolean,
  act: Act,
): Ticked {
  const mark = done ? { doneBy: act.memberId, doneAt: act.at } : { doneBy: null, doneAt: null };
  const checklist = task.checklist.map((item) =>
    item.id === itemId && done !== !!item.doneAt ? { ...item, ...mark } : item,
  );
  return { ...task, checklist };
}

function comparable(edit: TaskEdit, field: FieldChange['field']): FieldChange['to'] | undefined {
  if (field === 'checklist') return edit.checklist?.map(({ text }) => text);
  if (field === 'requiredSteps')
    return edit.checklist?.flatMap(({ text, required }) => (required ? text : []));
  if (field === 'photoSteps')
    return edit.checklist?.flatMap(({ text, needsPhoto }) => (needsPhoto ? text : []));
  if (field === 'windowMin')
    return typeof edit.windowMin === 'number' ? String(edit.windowMin) : edit.windowMin;
  if (field === 'assigneeIds') return edit.assigneeIds && [...edit.assigneeIds].sort();
  return edit[field];
}

/** Fields that `after` leaves out count as unchanged. */
export function changesBetween(before: TaskEdit, after: TaskEdit): FieldChange[] {
  return trackedFields.flatMap((field) => {
    const [from = null, to] = [comparable(before, field), comparable(after, field)];
    return to === undefined || JSON.stringify(from) === JSON.stringify(to) ? [] : [{ field, from, to }];
  });
}

/** Only what differs, so that saving never puts back a field that somebody else changed. */
export function changedFields(before: TaskEdit, after: TaskEdit): TaskEdit {
  const fields = changesBetween(before, after).map(({ field }) =>
    field === 'requiredSteps' || field === 'photoSteps' ? 'checklist' : field,
  );
  return Object.fromEntries(fields.map((field) => [field, after[field]]));
}

export function replaceAssignee(
  current: readonly string[],
  fromId: string,
  toIds: readonly string[],
): string[] {
  return [...new Set([...current.filter((id) => id !== fromId), ...toIds])];
}

/** Why a change to many leaves this task out, if it does. */
export function reasonToSkip(task: Task, fromMemberId: string | undefined): Refusal | undefined {
  if (isFinished(task.status))
    return new Refusal('bad_transition', tasksMessages.finished({ status: task.status }));
  const isOthers = fromMemberId && !task.assigneeIds.includes(fromMemberId);
  return isOthers ? new Refusal('invalid', tasksMessages.notOnTask) : undefined;
}
