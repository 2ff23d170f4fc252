import * as z from 'zod';
import { namedTask } from './schemas.ts';

export const TASKS_ON_HOME = 5;

export const firstTasks = z.object({ count: z.int(), items: z.array(namedTask) });

export const tasksHome = z.object({
  /** The caller's own. */
  today: firstTasks,
  /** For a manager, among all that they see. */
  overdue: firstTasks.optional(),
  blockedCount: z.int().optional(),
  /** Reported problems that are open and that nobody has been given. */
  problemCount: z.int().optional(),
});
export type TasksHome = z.output<typeof tasksHome>;
