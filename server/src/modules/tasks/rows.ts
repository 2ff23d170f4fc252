import type { Task } from '@gig/core/tasks/schemas';
import { searchTextOf } from '@gig/core/tasks/selection';
import { toBit, type Bit } from '../../platform/db/columns.ts';
import type { Db } from '../../platform/db/schema.ts';
import { recordEvent } from './history.ts';

async function insertAssignees(db: Db, { id: taskId, orgId, assigneeIds }: Task): Promise<void> {
  if (assigneeIds.length === 0) return;
  await db
    .insertInto('taskAssignees')
    .values(assigneeIds.map((memberId) => ({ orgId, taskId, memberId })))
    .execute();
}

function plainColumns(task: Task): { searchText: string; unassigned: Bit; lapsed: Bit } {
  return {
    searchText: searchTextOf(task),
    unassigned: toBit(task.assigneeIds.length === 0),
    lapsed: toBit(task.lapsed),
  };
}

export async function insertTask(db: Db, task: Task, slot: string | null = null): Promise<void> {
  const { assigneeIds, checklist, ...row } = task;
  await db
    .insertInto('tasks')
    .values({ ...row, slot, checklist: JSON.stringify(checklist), ...plainColumns(task) })
    .execute();
  await insertAssignees(db, task);
  await recordEvent(db, task, { kind: 'created', memberId: task.createdBy, at: task.createdAt });
}

export async function updateTask(db: Db, before: Task, after: Task): Promise<void> {
  const { id, orgId, seriesId, createdBy, assigneeIds, checklist, ...row } = after;
  await db
    .updateTable('tasks')
    .set({
      ...row,
      checklist: JSON.stringify(checklist),
      ...plainColumns(after),
      overdueTold: after.dueAt === before.dueAt ? undefined : 0,
    })
    .where('id', '=', id)
    .execute();
  if (assigneeIds.join() === before.assigneeIds.join()) return;
  await db.deleteFrom('taskAssignees').where('taskId', '=', id).execute();
  await insertAssignees(db, after);
}
