import { hasRole } from '@gig/core/permissions';
import { TASKS_ON_HOME, type TasksHome } from '@gig/core/tasks/home';
import { todayEndsAt } from '@gig/core/tasks/selection';
import { sql, type SqlBool } from 'kysely';
import { countForBadge } from '../../platform/db/counting.ts';
import type { Reading } from '../../platform/http/context.ts';
import { countTasks, nameTasks, selectTasks } from './queries.ts';
import { selectedParts } from './selection.ts';

type FirstFew = TasksHome['today'];

/** From the person's own index, so that it costs the same however much they have had, or have left undone. */
async function readOwnToday({ db, caller, now }: Reading): Promise<FirstFew> {
  // A sort key is the due time, or 9 with none, and then a digit for the priority.
  const lastKey = `${todayEndsAt(now, caller.organisation.timeZone)}3`;
  const own = db
    .selectFrom('taskAssignees')
    .where('memberId', '=', caller.member.id)
    .where('unfinishedKey', 'is not', null)
    .where(sql<SqlBool>`("unfinishedKey" <= ${lastKey} or length("unfinishedKey") = 2)`);
  const first = own.select('taskId').orderBy('unfinishedKey').orderBy('taskId').limit(TASKS_ON_HOME);
  const rows = await selectTasks(db).where('id', 'in', first).orderBy('sortKey').orderBy('id').execute();
  return {
    items: await nameTasks(db, rows),
    count: rows.length < TASKS_ON_HOME ? rows.length : await countForBadge(db, own),
  };
}

/** Asks each part for its own first few, as PostgreSQL would sort the whole of a backlog to merge them. */
async function readOverdue(reading: Reading): Promise<FirstFew> {
  const { db } = reading;
  const inOrder = selectTasks(db).orderBy('finishedAt').orderBy('sortKey').orderBy('id');
  const rows = [];
  for (const part of selectedParts(reading, { due: 'overdue' }, 'listed'))
    rows.push(...(await inOrder.where(part).limit(TASKS_ON_HOME).execute()));
  rows.sort((a, b) => (a.sortKey + a.id < b.sortKey + b.id ? -1 : 1));
  return {
    items: await nameTasks(db, rows.slice(0, TASKS_ON_HOME)),
    count: rows.length < TASKS_ON_HOME ? rows.length : await countTasks(reading, { due: 'overdue' }),
  };
}

export async function readTasksHome(reading: Reading): Promise<TasksHome> {
  const today = await readOwnToday(reading);
  if (!hasRole(reading.caller, 'manager')) return { today };
  return {
    today,
    overdue: await readOverdue(reading),
    blockedCount: await countTasks(reading, { status: 'blocked' }),
    problemCount: await countTasks(reading, { status: 'open', assigneeId: 'none', only: 'problems' }),
  };
}
