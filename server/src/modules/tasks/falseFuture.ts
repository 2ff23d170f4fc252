import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { MADE_AHEAD_MS } from '@gig/core/tasks/series';
import { dayIn, plusMs, type Instant } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import { announceTask, type Dispatch } from './notify.ts';
import { roundsPerWrite, toSeries } from './occurrences.ts';
import { selectTasks, toTask } from './queries.ts';
import type { SeriesRow } from './tables.ts';
import { readZone } from './places.ts';

/** Two servers' clocks may differ by this much with neither being wrong. */
const DRIFT_MS = 5 * MINUTE_MS;

/** Whatever is stamped later than this was done while the clock was wrong. */
export function futureFrom(now: Instant): Instant {
  return plusMs(now, DRIFT_MS);
}

const untouched = sql<SqlBool>`not exists (select 1 from "taskEvents" where "taskId" = tasks.id and kind != 'created')
  and not exists (select 1 from "timeEntries" where "taskId" = tasks.id)
  and not exists (select 1 from photos where "taskId" = tasks.id)`;

/**
 * Takes back what a series did while the clock ran ahead: its rounds for that future go, to be made again in their
 * time, unless somebody has touched them. True if more are left.
 */
export async function undoFalseFuture(dispatch: Dispatch, row: SeriesRow): Promise<boolean> {
  const { db, now, organisation } = dispatch;
  const most = roundsPerWrite(toSeries(row));
  const horizon = plusMs(now, MADE_AHEAD_MS);
  const today = dayIn(now, await readZone(db, organisation, row.branchId));
  const madeAhead = sql<SqlBool>`"seriesId" = ${row.id} and slot >= ${today}
    and "createdAt" > ${futureFrom(now)}`;
  const early = await selectTasks(db)
    .where(madeAhead)
    .where('dueAt', '>', horizon)
    .where(untouched)
    .limit(most)
    .execute();
  for (const task of early.map(toTask)) {
    if (task.assigneeIds.length > 0) {
      await db
        .deleteFrom('notices')
        .where('memberId', 'in', task.assigneeIds)
        .where('createdAt', '>=', plusMs(now, -DAY_MS))
        .where('subjectId', '=', task.id)
        .execute();
    }
    await db.deleteFrom('tasks').where('id', '=', task.id).execute();
    announceTask(dispatch, task);
  }
  if (early.length === most) return true;

  // Those that are wanted by now must count in today's reports.
  await db
    .updateTable('tasks')
    .set({ createdAt: now, updatedAt: now })
    .where(madeAhead)
    .where('dueAt', '<=', horizon)
    .execute();
  if (row.since > now)
    await db.updateTable('taskSeries').set({ since: now }).where('id', '=', row.id).execute();
  return false;
}
