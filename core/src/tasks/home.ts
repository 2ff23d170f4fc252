import * as z from 'zod';
import { namedTask } from './schemas.ts';

export const TASKS_ON_HOME = 5;

const firstFew = z.object({ count: z.int(), items: z.array(namedTask) });

export const tasksHome = z.object({
  /** The caller's own. */
  today: firstFew,
  /** For a manager, among all that they see. */
  overdue: firstFew.optional(),
  blockedCount: z.int().optional(),
});
export type TasksHome = z.output<typeof tasksHome>;
