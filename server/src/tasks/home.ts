import type { TasksHome } from '@gig/core/tasks/home';
import type { Reading } from '../http/context.ts';

export async function readTasksHome(_reading: Reading): Promise<TasksHome> {
  return {};
}
