import { shiftDay } from '@gig/core/days';
import { rateOf } from '@gig/core/reports/rates';
import { countedTaskStatuses, type TaskReport } from '@gig/core/reports/schemas';
import { startOfDay } from '@gig/core/zone';
import { sql } from 'kysely';
import { visibleTask } from '../tasks/visibility.ts';
import { sumOf, type ReportScope } from './scope.ts';

interface Group {
  branchId: string | null;
  status: string;
  count: number;
  overdue: number;
}

function countGroups({ db, caller, now, from, to, branchId }: ReportScope): Promise<Group[]> {
  const { id: orgId, timeZone } = caller.organisation;
  return db
    .selectFrom('tasks')
    .select([
      'branchId',
      'status',
      sql<number>`count(*)`.as('count'),
      sql<number>`count(*) filter (where "finishedAt" is null and "dueAt" < ${now})`.as('overdue'),
    ])
    .where('orgId', '=', orgId)
    .where(branchId ? sql<boolean>`"branchId" = ${branchId}` : visibleTask(caller))
    .where('status', '!=', 'cancelled')
    .where('createdAt', '<', startOfDay(shiftDay(to, 1), timeZone))
    .where((eb) => eb('finishedAt', 'is', null).or('finishedAt', '>=', startOfDay(from, timeZone)))
    .groupBy(['branchId', 'status'])
    .execute();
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
    .orderBy('name')
    .orderBy('id')
    .execute();
  const groupsOf = Map.groupBy(groups, ({ branchId }) => branchId);
  return [...branches, { id: null, name: null }]
    .map(({ id, name }) => ({ branchId: id, name, ...totalsOf(groupsOf.get(id) ?? []) }))
    .filter(({ total }) => total > 0);
}

export async function readTaskFigures(scope: ReportScope): Promise<TaskReport> {
  const groups = await countGroups(scope);
  const totals = totalsOf(groups);
  const byStatus = countedTaskStatuses.map((status) => [status, countOf(groups, status)]);
  return {
    ...totals,
    completionRate: rateOf(totals.done, totals.total),
    byStatus: Object.fromEntries(byStatus) as TaskReport['byStatus'],
    byBranch: scope.caller.organisation.modules.branches ? await splitByBranch(scope, groups) : [],
  };
}
