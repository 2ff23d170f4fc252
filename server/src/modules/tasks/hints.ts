import type { Day } from '@gig/core/days';
import type { AssigneeHints, HintQuery } from '@gig/core/tasks/schemas';
import type { Reading } from '../../platform/http/context.ts';
import { listCheckedIn } from '../attendance/index.ts';
import { approvedLeave } from '../leave/index.ts';
import { listVisibleIds } from '../people/index.ts';
import { hasSchedule, readOnShift } from './onShift.ts';

function listOnLeave(reading: Reading, day: Day): Promise<{ memberId: string }[]> {
  return approvedLeave(reading, { from: day, to: day }).select('memberId').execute();
}

export async function readAssigneeHints(
  reading: Reading,
  { branchId, day, at }: HintQuery,
): Promise<AssigneeHints> {
  const { db, caller, now } = reading;
  const { id: orgId, modules } = caller.organisation;
  const visibleIds = new Set(await listVisibleIds(reading));
  const isVisible = ({ memberId }: { memberId: string }): boolean => visibleIds.has(memberId);
  const idsOf = (rows: { memberId: string }[]): string[] =>
    rows.filter(isVisible).map(({ memberId }) => memberId);

  const loads = await db
    .selectFrom('taskAssignees')
    .select(({ fn }) => ['memberId', fn.countAll<number>().as('count')])
    .where(
      'taskId',
      'in',
      db.selectFrom('tasks').select('id').where('orgId', '=', orgId).where('finishedAt', 'is', null),
    )
    .groupBy('memberId')
    .execute();
  const checkedIn = modules.attendance ? await listCheckedIn(db, orgId, now) : undefined;
  const isScheduled = modules.attendance && (await hasSchedule(db, orgId));
  const onShift = isScheduled && at ? (await readOnShift(reading, branchId ?? null, [at]))(at) : [];
  return {
    unfinished: Object.fromEntries(loads.filter(isVisible).map(({ memberId, count }) => [memberId, count])),
    checkedInIds: checkedIn && idsOf(checkedIn.filter((record) => !branchId || record.branchId === branchId)),
    onLeaveIds: modules.leave && day ? idsOf(await listOnLeave(reading, day)) : undefined,
    onShiftIds: isScheduled ? onShift.filter((memberId) => visibleIds.has(memberId)) : undefined,
  };
}
