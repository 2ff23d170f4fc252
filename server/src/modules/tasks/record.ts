import { plusDays } from '@gig/core/days';
import { outcomeOf, type Outcome } from '@gig/core/tasks/proof';
import { taskStatuses, type Task } from '@gig/core/tasks/schemas';
import { startOfDay, type Instant } from '@gig/core/zone';
import type { ReportScope } from '../../platform/module.ts';
import { readZone } from './places.ts';
import { selectTasks, toTask } from './queries.ts';
import { visibleWhole } from './visibility.ts';

// The work of a range of days on its branch's clocks, one task at a time, among those that the caller may see.

export interface Round extends Pick<Task, 'id' | 'title' | 'windowMin' | 'finishedAt' | 'passed'> {
  seriesId: string;
  dueAt: Instant;
  outcome: Outcome;
}

async function spanOf({ db, caller, branchId, from, to }: ReportScope): Promise<[Instant, Instant]> {
  const zone = await readZone(db, caller.organisation, branchId ?? null);
  return [startOfDay(from, zone), startOfDay(plusDays(to, 1), zone)];
}

/** Those that fall due in the range, earliest first. As in the report, one that was called off in time is left out. */
export async function listRounds(scope: ReportScope): Promise<Round[]> {
  const { db, caller, branchId, now } = scope;
  const [start, end] = await spanOf(scope);
  const rows = await db
    .selectFrom('tasks')
    .select(['id', 'seriesId', 'title', 'status', 'dueAt', 'windowMin', 'finishedAt', 'passed'])
    .where(visibleWhole(caller, { branchId }))
    // Naming every status lets the index find each one's due times.
    .where('status', 'in', taskStatuses)
    .where('dueAt', '>=', start)
    .where('dueAt', '<', end)
    .where('seriesId', 'is not', null)
    .$narrowType<{ seriesId: string; dueAt: Instant }>()
    .orderBy('dueAt')
    .orderBy('id')
    .execute();
  return rows.flatMap(({ status, ...row }) => {
    const outcome = outcomeOf({ ...row, status }, now);
    return outcome ? { ...row, passed: row.passed === 1, outcome } : [];
  });
}

/** Those that were reported in the range, earliest first. */
export async function listProblems(scope: ReportScope): Promise<Task[]> {
  const { db, caller, branchId } = scope;
  const [start, end] = await spanOf(scope);
  const rows = await selectTasks(db)
    .where(visibleWhole(caller, { branchId }))
    .where('reportedBy', 'is not', null)
    .where('createdAt', '>=', start)
    .where('createdAt', '<', end)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(toTask);
}
