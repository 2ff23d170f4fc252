import { hasRole } from '@gig/core/permissions';
import { TASKS_ON_HOME, type TasksHome } from '@gig/core/tasks/home';
import type { TaskSelection } from '@gig/core/tasks/schemas';
import type { Reading } from '../http/context.ts';
import { countTasks, listTasks } from './queries.ts';

async function firstFew(reading: Reading, selection: TaskSelection): Promise<TasksHome['today']> {
  const { items, nextCursor } = await listTasks(reading, { ...selection, limit: TASKS_ON_HOME });
  return { items, count: nextCursor ? await countTasks(reading, selection) : items.length };
}

export async function readTasksHome(reading: Reading): Promise<TasksHome> {
  const today = await firstFew(reading, { due: 'today', assigneeId: reading.caller.member.id });
  if (!hasRole(reading.caller, 'manager')) return { today };
  return {
    today,
    overdue: await firstFew(reading, { due: 'overdue' }),
    blockedCount: await countTasks(reading, { status: 'blocked' }),
  };
}
