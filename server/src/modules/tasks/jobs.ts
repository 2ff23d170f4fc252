import { nextOccurrences } from '@gig/core/tasks/schedule';
import type { Task } from '@gig/core/tasks/schemas';
import { LAPSES_AFTER_MS, MADE_AHEAD_MS } from '@gig/core/tasks/series';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Caller } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import { futureFrom, undoFalseFuture } from './falseFuture.ts';
import { announceTask, tellOfTrouble, type Dispatch } from './notify.ts';
import { findSeriesRow, makeOccurrences, toSeries } from './occurrences.ts';
import { takePart, WEIGHT_PER_PART, weightOf } from './parts.ts';
import { selectTasks, toTask } from './queries.ts';
import type { SeriesRow } from './tables.ts';
import { takeTurns, type Chore } from './turns.ts';
import { readZone } from './places.ts';

function mayBeAhead({ lookedAt }: Pick<SeriesRow, 'lookedAt'>, now: Instant): boolean {
  return !lookedAt || lookedAt > futureFrom(now);
}

async function advanceSeries(dispatch: Dispatch, seriesId: string): Promise<boolean> {
  const { db, now, organisation } = dispatch;
  const row = await findSeriesRow(db, seriesId);
  if (!row) return false;
  if (mayBeAhead(row, now) && (await undoFalseFuture(dispatch, row))) return true;
  const series = db.updateTable('taskSeries').set({ lookedAt: now }).where('id', '=', seriesId);
  if (organisation.modules.tasks) {
    await series.execute();
    return makeOccurrences(dispatch, seriesId);
  }
  // What falls due while the module is off was never asked of anybody, and is not made later.
  const [next] = nextOccurrences(toSeries(row), await readZone(db, organisation, row.branchId), now, 1);
  await series.set({ since: now, nextDueAt: next?.dueAt ?? now }).execute();
  return false;
}

export async function makeRepeatingTasks(cautious: Services): Promise<void> {
  // After a jump of the clock, rounds must go on, and those made too early can be taken back.
  const services = { ...cautious, now: () => cautious.clock.latest() };
  const { db } = services.store;
  const now = services.now();
  const due = await db
    .selectFrom('taskSeries')
    .select(['id', 'orgId', 'nextDueAt', 'lookedAt'])
    .where('stoppedAt', 'is', null)
    .where((row) =>
      row.or([
        row('nextDueAt', '<=', plusMs(now, MADE_AHEAD_MS)),
        row('lookedAt', 'is', null),
        row('lookedAt', '>', futureFrom(now)),
      ]),
    )
    .orderBy('nextDueAt')
    .execute();
  const choresByOrg = new Map<string, Chore[]>();
  for (const [orgId, series] of Map.groupBy(due, (row) => row.orgId)) {
    const row = await db.selectFrom('organisations').selectAll().where('id', '=', orgId).executeTakeFirst();
    const isOn = row && toOrganisation(row).modules.tasks;
    const chores = series
      .filter((one) => isOn || one.nextDueAt <= now || mayBeAhead(one, now))
      .map(
        ({ id }): Chore =>
          (dispatch) =>
            advanceSeries(dispatch, id),
      );
    if (chores.length > 0) choresByOrg.set(orgId, chores);
  }
  await takeTurns(services, choresByOrg);
}

/** Gives the chore to each organisation that has such a task. */
async function whereverFound(services: Services, wanted: Expression<SqlBool>, chore: Chore): Promise<void> {
  const organisations = await services.store.db
    .selectFrom('organisations')
    .select('id')
    .where(sql<SqlBool>`exists (select 1 from tasks where "orgId" = organisations.id and ${wanted})`)
    .execute();
  await takeTurns(services, new Map(organisations.map(({ id }) => [id, [chore]])));
}

/** A ticked step is a beginning too. `lapsed` picks the index that holds rounds alone. */
function neverBegun(now: Instant): Expression<SqlBool> {
  return sql`status = 'open' and lapsed = 0 and "seriesId" is not null and "dueAt" <= ${plusMs(now, -LAPSES_AFTER_MS)}
    and checklist not like '%"doneAt":"%'`;
}

/** The version and the time of the last change stay, so that what a phone did in time still counts when it arrives. */
async function lapseSome(dispatch: Dispatch): Promise<boolean> {
  const { db, now, organisation, announce } = dispatch;
  const rows = await selectTasks(db)
    .where('orgId', '=', organisation.id)
    .where(neverBegun(now))
    .orderBy('dueAt')
    .limit(WEIGHT_PER_PART + 1)
    .execute();
  const { modulesOffSince } = await readOrganisationRow(db, organisation.id);
  const { tasks: offSince } = JSON.parse(modulesOffSince) as Caller['modulesOffSince'];
  const left = rows.map(toTask);
  const lapsed: Task[] = [];
  await takePart(left, async (task) => {
    const { id, dueAt } = task;
    // Dated when it was to lapse, so that a backlog counts in its own weeks and not in today's report.
    const lapsedAt = plusMs(dueAt ?? now, LAPSES_AFTER_MS);
    // One that fell due while the module was off ended then, and so was not missed.
    const finishedAt = offSince && offSince < lapsedAt ? offSince : lapsedAt;
    await db
      .updateTable('tasks')
      .set({ status: 'cancelled', lapsed: 1, finishedAt })
      .where('id', '=', id)
      .execute();
    lapsed.push(task);
    return weightOf(task);
  });
  for (const alike of Map.groupBy(lapsed, (task) => `${task.branchId} ${task.assigneeIds}`).values()) {
    const { branchId, assigneeIds } = alike[0] as Task;
    announce({
      type: 'task.updated',
      orgId: organisation.id,
      ids: alike.map(({ id }) => id),
      audience: { memberIds: assigneeIds, overseersOf: [branchId] },
    });
  }
  return left.length > 0;
}

export function lapseRounds(services: Services): Promise<void> {
  return whereverFound(services, neverBegun(services.now()), lapseSome);
}

function newlyOverdue(now: Instant): Expression<SqlBool> {
  return sql`"finishedAt" is null and "overdueTold" = 0 and "dueAt" < ${now}`;
}

async function tellOfSome(dispatch: Dispatch): Promise<boolean> {
  const { db, now, organisation } = dispatch;
  const rows = await selectTasks(db)
    .where('orgId', '=', organisation.id)
    .where(newlyOverdue(now))
    // The latest first: behind a backlog, the earliest are about to lapse.
    .orderBy('dueAt', 'desc')
    .limit(WEIGHT_PER_PART + 1)
    .execute();
  const left = rows.map(toTask);
  await takePart(left, async (task) => {
    await db.updateTable('tasks').set({ overdueTold: 1 }).where('id', '=', task.id).execute();
    if (organisation.modules.tasks) {
      announceTask(dispatch, task);
      await tellOfTrouble(dispatch, 'task.overdue', task);
    }
    return weightOf(task);
  });
  return left.length > 0;
}

export function tellOfOverdueTasks(services: Services): Promise<void> {
  return whereverFound(services, newlyOverdue(services.now()), tellOfSome);
}
