import * as z from 'zod';

export const tasksHome = z.object({});
export type TasksHome = z.output<typeof tasksHome>;
