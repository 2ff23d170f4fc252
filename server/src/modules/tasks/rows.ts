import type { Task } from '@gig/core/tasks/schemas';
import { searchTextOf } from '@gig/core/tasks/selection';
import { toBit, type Bit } from '../../platform/db/columns.ts';
import type { Db } from '../../platform/db/schema.ts';
import { recordEvent } from './history.ts';
import { withSmallMerge } from './searchIndex.ts';

async function insertAssignees(db: Db, { id: taskId, orgId, assigneeIds }: Task): Promise<void> {
  if (assigneeIds.length === 0) return;
  await db
    .insertInto('taskAssignees')
    .values(assigneeIds.map((memberId) => ({ orgId, taskId, memberId })))
    .execute();
}

function plainColumns(task: Task): { searchText: string; unassigned: Bit; lapsed: Bit; passed: Bit } {
  return {
    searchText: searchTextOf(task),
    unassigned: toBit(task.assigneeIds.length === 0),
    lapsed: toBit(task.lapsed),
    passed: toBit(task.passed),
  };
}

export async function insertTask(
  db: Db,
  task: Task,
  round?: { slot: string; onShiftIds: string },
): Promise<void> {
  const { assigneeIds, checklist, ...row } = task;
  const values = { ...row, ...round, checklist: JSON.stringify(checklist), ...plainColumns(task) };
  await withSmallMerge(db, () => db.insertInto('tasks').values(values).execute(), values.searchText);
  await insertAssignees(db, task);
  await recordEvent(db, task, { kind: 'created', memberId: task.createdBy, at: task.createdAt });
}

export async function updateTask(db: Db, before: Task, after: Task): Promise<void> {
  const { id, orgId, seriesId, createdBy, reportedBy, assigneeIds, checklist, ...row } = after;
  const values = {
    ...row,
    checklist: JSON.stringify(checklist),
    ...plainColumns(after),
    overdueTold: after.dueAt === before.dueAt ? undefined : toBit(false),
  };
  const update = (): Promise<unknown> => db.updateTable('tasks').set(values).where('id', '=', id).execute();
  const isReworded = after.title !== before.title || after.description !== before.description;
  await (isReworded ? withSmallMerge(db, update, values.searchText) : update());
  if (assigneeIds.join() === before.assigneeIds.join()) return;
  await db.deleteFrom('taskAssignees').where('taskId', '=', id).execute();
  await insertAssignees(db, after);
}
