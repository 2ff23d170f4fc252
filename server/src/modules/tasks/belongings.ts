import type { Reading } from '../../platform/http/context.ts';
import type { Belongings } from '../../platform/module.ts';

export function tasksAt({ db, caller }: Reading, branchId: string): Belongings {
  const here = { orgId: caller.organisation.id, branchId };
  return {
    tasks: db
      .selectFrom('tasks')
      .select('id')
      .where(({ and }) => and(here))
      .where('finishedAt', 'is', null),
    series: db
      .selectFrom('taskSeries')
      .select('id')
      .where(({ and }) => and(here))
      .where('stoppedAt', 'is', null),
  };
}
