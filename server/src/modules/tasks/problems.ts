import { branchesServerMessages } from '@gig/core/branches/serverMessages';
import { DAY_MS } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import { LATE_REPORT_DAYS } from '@gig/core/tasks/lostSight';
import { startProblem } from '@gig/core/tasks/problems';
import type { NewProblem, Task } from '@gig/core/tasks/schemas';
import { plusMs, type Instant } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import { announceTask, dispatchOf, listManagers, tell } from './notify.ts';
import { insertTask } from './rows.ts';
import { actOn } from './service.ts';

async function findCheckedInAt({ db, caller }: Writing, at: Instant): Promise<string | null> {
  const record = await db
    .selectFrom('attendance')
    .select(['branchId', 'outAt'])
    .where('memberId', '=', caller.member.id)
    .where('inAt', '>', plusMs(at, -DAY_MS))
    .where('inAt', '<=', at)
    .where('voided', '=', 0)
    .orderBy('inAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return record && (record.outAt ?? at) >= at ? record.branchId : null;
}

/** A branch that was deleted while the report waited in a queue gives way to the next best, so the report is not lost. */
async function findBranch(
  writing: Writing,
  named: string | undefined,
  at: Instant,
): Promise<string | undefined> {
  const { db, caller } = writing;
  const ids = [named, await findCheckedInAt(writing, at), caller.member.homeBranchId].flatMap(
    (id) => id ?? [],
  );
  if (ids.length === 0) return undefined;
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'archived'])
    .where('orgId', '=', caller.organisation.id)
    .where('id', 'in', ids)
    .execute();
  if (named && !branches.some(({ id }) => id === named))
    throw invalidField('branchId', branchesServerMessages.gone);
  if (!caller.organisation.modules.branches) return undefined;
  return ids.find((id) => branches.some((branch) => branch.id === id && !branch.archived));
}

export async function reportProblem(writing: Writing, problem: NewProblem): Promise<Task> {
  const act = actOn(writing, plusMs(writing.now, -LATE_REPORT_DAYS * DAY_MS));
  const branchId = await findBranch(writing, problem.branchId, act.at);
  const task = startProblem(writing.caller.organisation.id, { ...problem, branchId }, act);
  await insertTask(writing.db, task);
  announceTask(writing, task);
  const dispatch = dispatchOf(writing);
  await tell(dispatch, 'task.reported', task, await listManagers(dispatch, task));
  return task;
}
