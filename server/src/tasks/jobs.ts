import { MAX_TASKS_PER_WRITE } from '@gig/core/tasks/schemas';
import { MADE_AHEAD_MS } from '@gig/core/tasks/series';
import { shiftInstant, type Instant } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import { readOrganisationRow, toOrganisation } from '../orgs/queries.ts';
import type { Services } from '../services.ts';
import { makeOccurrences } from './occurrences.ts';
import { selectTasks, toTask } from './queries.ts';
import { announceTask, tellOfTrouble, type Dispatch } from './telling.ts';

function byTheClock(
  { store, now }: Services,
  orgId: string,
  work: (dispatch: Dispatch) => Promise<void>,
): Promise<void> {
  return store.write({ orgId }, async (transaction) => {
    const organisation = toOrganisation(await readOrganisationRow(transaction.db, orgId));
    await work({ ...transaction, organisation, actorId: null, now: now() });
  });
}

export async function makeRepeatingTasks(services: Services): Promise<void> {
  const due = await services.store.db
    .selectFrom('taskSeries')
    .select(['id', 'orgId'])
    .where('stoppedAt', 'is', null)
    .where('nextDueAt', '<=', shiftInstant(services.now(), MADE_AHEAD_MS))
    .execute();
  for (const { id, orgId } of due) {
    await byTheClock(services, orgId, async (dispatch) => {
      if (dispatch.organisation.modules.tasks) return makeOccurrences(dispatch, id);
      // What falls due while the module is off was never asked of anybody, and is not made later.
      await dispatch.db.updateTable('taskSeries').set({ since: dispatch.now }).where('id', '=', id).execute();
    });
  }
}

function newlyOverdue(now: Instant): Expression<SqlBool> {
  return sql`"finishedAt" is null and "overdueTold" = 0 and "dueAt" < ${now}`;
}

export async function tellOfOverdueTasks(services: Services): Promise<void> {
  const due = await services.store.db
    .selectFrom('tasks')
    .select(['id', 'orgId'])
    .where(newlyOverdue(services.now()))
    .orderBy('dueAt')
    .limit(50 * MAX_TASKS_PER_WRITE)
    .execute();
  for (const [orgId, tasks] of Map.groupBy(due, (task) => task.orgId)) {
    for (let start = 0; start < tasks.length; start += MAX_TASKS_PER_WRITE) {
      const ids = tasks.slice(start, start + MAX_TASKS_PER_WRITE).map(({ id }) => id);
      await byTheClock(services, orgId, (dispatch) => tellOfOverdue(dispatch, ids));
    }
  }
}

async function tellOfOverdue(dispatch: Dispatch, taskIds: string[]): Promise<void> {
  const { db, now, organisation } = dispatch;
  const rows = await selectTasks(db).where('id', 'in', taskIds).where(newlyOverdue(now)).execute();
  for (const task of rows.map(toTask)) {
    await db.updateTable('tasks').set({ overdueTold: 1 }).where('id', '=', task.id).execute();
    if (!organisation.modules.tasks) continue;
    announceTask(dispatch, task);
    await tellOfTrouble(dispatch, 'task.overdue', task);
  }
}
