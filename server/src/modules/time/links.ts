import { staleBefore } from '@gig/core/attendance/standing';
import { zoneOf } from '@gig/core/branches/zone';
import { invalidField } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { maySeeTask } from '@gig/core/tasks/rules';
import type { Task } from '@gig/core/tasks/schemas';
import { momentOfWork } from '@gig/core/time/entries';
import type { NewTimeEntry, TimeEntry } from '@gig/core/time/schemas';
import { timeServerMessages } from '@gig/core/time/serverMessages';
import type { Instant } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import { recordsOf } from '../attendance/index.ts';
import { findTask } from '../tasks/index.ts';

type Links = Pick<TimeEntry, 'taskId' | 'branchId'>;

async function readLoggableTask(writing: Writing, taskId: string): Promise<Task | undefined> {
  const { caller, madeAt } = writing;
  const task = await findTask(writing, taskId);
  if (task && maySeeTask(caller, task)) return task;
  // The task went to somebody else while the write waited in a queue. The hours are kept without it.
  if (task && madeAt && madeAt <= task.updatedAt) return undefined;
  throw invalidField('taskId', timeServerMessages.notYourTask);
}

/** It refuses a branch that the organisation lacks. A deleted one will do, as hours are logged after they are worked. */
export async function readZone(
  { db, caller: { organisation } }: Writing,
  branchId: string | null,
): Promise<string> {
  if (!branchId) return organisation.timeZone;
  const branch = await db
    .selectFrom('branches')
    .select('timeZone')
    .where('id', '=', branchId)
    .where('orgId', '=', organisation.id)
    .executeTakeFirstOrThrow(() => invalidField('branchId', timeServerMessages.unknownBranch));
  return zoneOf(organisation.modules.branches ? branch : null, organisation);
}

/** Where the person was checked in at that moment. */
async function findRecordBranch(
  { db, caller }: Writing,
  person: Member,
  at: Instant,
): Promise<string | null> {
  if (!caller.organisation.modules.attendance) return null;
  const record = await recordsOf(db, person.id)
    .select(['branchId', 'inAt', 'outAt'])
    .where('inAt', '<=', at)
    .where('voided', '=', 0)
    .orderBy('inAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const isUnderWay = record && (record.outAt ? at < record.outAt : record.inAt >= staleBefore(at));
  return isUnderWay ? record.branchId : null;
}

/** Checks the task and branch that a body names. A new task brings its branch, unless the body names another. */
export async function changedLinks(writing: Writing, wanted: Partial<Links>, current: Links): Promise<Links> {
  const isNewTask = wanted.taskId !== undefined && wanted.taskId !== current.taskId;
  const task = isNewTask && wanted.taskId ? await readLoggableTask(writing, wanted.taskId) : undefined;
  const { branchId = task?.branchId ?? current.branchId } = wanted;
  if (wanted.branchId) await readZone(writing, wanted.branchId);
  return { taskId: isNewTask ? (task?.id ?? null) : current.taskId, branchId };
}

/** With no branch named, an entry takes its task's, its shift's, or the person's only one. */
export async function newLinks(writing: Writing, person: Member, entry: NewTimeEntry): Promise<Links> {
  const links = await changedLinks(writing, entry, { taskId: null, branchId: null });
  if (links.branchId || entry.branchId === null || !writing.caller.organisation.modules.branches)
    return links;
  const [first = null, ...others] = person.branchIds;
  const onlyBranch = others.length === 0 ? first : null;
  return { ...links, branchId: (await findRecordBranch(writing, person, momentOfWork(entry))) ?? onlyBranch };
}
