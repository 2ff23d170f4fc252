import type { homeRoutes } from '@gig/core/home/routes';
import type { Answer } from '@gig/core/route';
import { readAttendanceHome } from '../attendance/home.ts';
import { readDeletionDue } from '../deletion/home.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readLeaveHome } from '../leave/home.ts';
import { readNoticesHome } from '../notices/home.ts';
import { readSetupHome } from '../people/home.ts';
import { readTasksHome } from '../tasks/home.ts';
import { readTimeHome } from '../time/home.ts';

export async function readHome(reading: Reading): Promise<Answer<typeof homeRoutes.read>> {
  const { modules } = reading.caller.organisation;
  const [attendance, tasks, time, leave, notices, setup, deletionDueAt] = await Promise.all([
    modules.attendance ? readAttendanceHome(reading) : undefined,
    modules.tasks ? readTasksHome(reading) : undefined,
    modules.time ? readTimeHome(reading) : undefined,
    modules.leave ? readLeaveHome(reading) : undefined,
    readNoticesHome(reading),
    readSetupHome(reading),
    readDeletionDue(reading),
  ]);
  return { attendance, tasks, time, leave, notices, setup, deletionDueAt };
}
