import type { Task } from '@gig/core/tasks/schemas';
import { searchTextOf } from '@gig/core/tasks/selection';
import { toBit, type Bit, type JsonText } from '../../platform/db/columns.ts';
import type { Db } from '../../platform/db/schema.ts';
import { recordEvent } from './history.ts';
import { withSmallMerge } from './searchIndex.ts';
import type { TaskRow } from './tables.ts';

async function insertAssignees(db: Db, { id: taskId, orgId }: Task, assigneeIds: string[]): Promise<void> {
  if (assigneeIds.length === 0) return;
  await db
    .insertInto('taskAssignees')
    .values(assigneeIds.map((memberId) => ({ orgId, taskId, memberId })))
    .execute();
}

type Columns = TaskRow & { seriesId: string | null; checklist: JsonText } & Record<
    'unassigned' | 'lapsed' | 'passed',
    Bit
  >;

function columnsOf({ assigneeIds, checklist, lapsed, passed, ...row }: Task): Columns {
  return {
    ...row,
    checklist: JSON.stringify(checklist),
    unassigned: toBit(assigneeIds.length === 0),
    lapsed: toBit(lapsed),
    passed: toBit(passed),
  };
}

export async function insertTask(
  db: Db,
  task: Task,
  round?: { slot: string; onShiftIds: string },
): Promise<void> {
  const values = { ...columnsOf(task), ...round, searchText: searchTextOf(task) };
  await withSmallMerge(db, () => db.insertInto('tasks').values(values).execute(), values.searchText);
  await insertAssignees(db, task, task.assigneeIds);
  await recordEvent(db, task, { kind: 'created', memberId: task.createdBy, at: task.createdAt });
}

/** Sets only the columns that differ, as SQLite writes every index of a column that is set. */
export async function updateTask(db: Db, before: Task, after: Task): Promise<void> {
  const [was, is] = [columnsOf(before), columnsOf(after)];
  const isReworded = after.title !== before.title || after.description !== before.description;
  const values = {
    ...Object.fromEntries(Object.entries(is).filter(([name, value]) => value !== was[name as keyof Columns])),
    version: after.version,
    searchText: isReworded ? searchTextOf(after) : undefined,
    overdueTold: after.dueAt === before.dueAt ? undefined : toBit(false),
  };
  const update = (): Promise<unknown> =>
    db.updateTable('tasks').set(values).where('id', '=', after.id).execute();
  await (isReworded ? withSmallMerge(db, update, values.searchText) : update());

  const removed = before.assigneeIds.filter((id) => !after.assigneeIds.includes(id));
  if (removed.length > 0)
    await db
      .deleteFrom('taskAssignees')
      .where('taskId', '=', after.id)
      .where('memberId', 'in', removed)
      .execute();
  await insertAssignees(
    db,
    after,
    after.assigneeIds.filter((id) => !before.assigneeIds.includes(id)),
  );
}
