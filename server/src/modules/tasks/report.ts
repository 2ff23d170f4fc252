import { plusDays } from '@gig/core/days';
import { inNameOrder } from '@gig/core/names';
import { overseesAll } from '@gig/core/permissions';
import { rateOf } from '@gig/core/reports/rates';
import { countedTaskStatuses, type TaskReport } from '@gig/core/reports/schemas';
import { unfinishedStatuses } from '@gig/core/tasks/schemas';
import { startOfDay } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import type { Cell } from '../../platform/csv.ts';
import {
  figureRows,
  TOTAL,
  percent,
  labelled,
  NO_BRANCH_NAME,
  type Figures,
} from '../../platform/figureRows.ts';
import type { ReportScope, ReportSection } from '../../platform/module.ts';
import { sumOf } from '../people/index.ts';
import { branchKey } from './indexes.ts';
import { visibleParts } from './visibility.ts';

/** Among cancelled tasks, the SQL twin of core's `isMissed`, in the columns that the index holds. */
const missed = sql<SqlBool>`"dueAt" < substr("sortKey", 1, length("dueAt"))`;

interface Group {
  /** Empty for tasks of no branch. */
  branchId: string;
  status: string;
  count: number;
  overdue: number;
}

async function countGroups({ db, caller, now, from, to, branchId }: ReportScope): Promise<Group[]> {
  const { id: orgId, timeZone } = caller.organisation;
  // Naming every branch lets the index skip what each of them finished before the range.
  const everyBranch = sql<SqlBool>`${branchKey} in (select id from branches where "orgId" = ${orgId} union all select '')`;
  const tasks = db
    .selectFrom('tasks')
    .select([
      branchKey.as('branchId'),
      'status',
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where status not in ('done', 'cancelled') and "dueAt" < ${now})`.as(
        'overdue',
      ),
    ])
    .where(overseesAll(caller) && !branchId ? everyBranch : sql<SqlBool>`true`)
    .where('createdAt', '<', startOfDay(plusDays(to, 1), timeZone))
    .groupBy([branchKey, 'status']);
  // A finished task's sort key starts with the time that it was finished.
  const finished = tasks.where('sortKey', '>=', startOfDay(from, timeZone));
  const queries = visibleParts(caller, { branchId }).flatMap((part) => [
    tasks.where(part).where('status', 'in', unfinishedStatuses),
    finished.where(part).where('status', '=', 'done'),
    finished.where(part).where('status', '=', 'cancelled').where(missed),
  ]);
  const groups: Group[] = [];
  for (const query of queries) groups.push(...(await query.execute()));
  return groups;
}

function countOf(groups: Group[], status: string): number {
  return sumOf(
    groups.filter((group) => group.status === status),
    'count',
  );
}

function totalsOf(groups: Group[]): Pick<TaskReport, 'done' | 'total' | 'overdue'> {
  return { done: countOf(groups, 'done'), total: sumOf(groups, 'count'), overdue: sumOf(groups, 'overdue') };
}

async function splitByBranch({ db, caller }: ReportScope, groups: Group[]): Promise<TaskReport['byBranch']> {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name'])
    .where('orgId', '=', caller.organisation.id)
    .orderBy('id')
    .execute();
  const groupsOf = Map.groupBy(groups, ({ branchId }) => branchId);
  return [...inNameOrder(branches, ({ name }) => name), { id: null, name: null }]
    .map(({ id, name }) => ({ branchId: id, name, ...totalsOf(groupsOf.get(id ?? '') ?? []) }))
    .filter(({ total }) => total > 0);
}

export async function readTaskFigures(scope: ReportScope): Promise<TaskReport> {
  const groups = await countGroups(scope);
  const totals = totalsOf(groups);
  const byStatus = countedTaskStatuses.map((status) => [
    status,
    countOf(groups, status === 'missed' ? 'cancelled' : status),
  ]);
  return {
    ...totals,
    completionRate: rateOf(totals.done, totals.total),
    byStatus: Object.fromEntries(byStatus) as TaskReport['byStatus'],
    byBranch: scope.caller.organisation.modules.branches ? await splitByBranch(scope, groups) : [],
  };
}

function toRows(tasks: TaskReport): Cell[][] {
  const counts = ({ done, total, overdue }: Pick<TaskReport, 'done' | 'total' | 'overdue'>): Figures => ({
    Done: done,
    Tasks: total,
    Overdue: overdue,
  });
  return [
    ...figureRows(TOTAL, {
      'Completion rate (%)': percent(tasks.completionRate),
      ...counts(tasks),
      ...labelled('Status', tasks.byStatus),
    }),
    ...tasks.byBranch.flatMap((row) => figureRows([row.branchId, row.name ?? NO_BRANCH_NAME], counts(row))),
  ];
}

export const taskReport: ReportSection = { name: 'tasks', read: readTaskFigures, toRows };
