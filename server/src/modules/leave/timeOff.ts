import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { standingStatuses } from '@gig/core/leave/rules';
import { partOffOn, toTimeOff, type PartOff } from '@gig/core/leave/timeOff';
import { countOf } from '../../platform/db/counting.ts';
import type { OrgReading, Writing } from '../../platform/http/context.ts';
import { noteReplacedShift } from '../calendar/index.ts';
import { approvedLeave } from './queries.ts';

/** How much of each date people have off, by approved leave. None while the module is off. It does no access check. */
export async function readTimeOff(
  reading: OrgReading,
  range: DayRange,
  memberIds?: readonly string[],
): Promise<(memberId: string, day: Day) => PartOff | undefined> {
  if (!reading.caller.organisation.modules.leave || memberIds?.length === 0) return () => undefined;
  const all = approvedLeave(reading, range).select([
    'memberId',
    'startDate',
    'endDate',
    'halfDay',
    'halfDayPart',
  ]);
  const rows = await (memberIds ? all.where('memberId', 'in', memberIds) : all).execute();
  const leaveOf = Map.groupBy(
    rows.map((row) => ({ ...toTimeOff(row), memberId: row.memberId })),
    ({ memberId }) => memberId,
  );
  return (memberId, day) => {
    const leave = leaveOf.get(memberId);
    return leave && partOffOn(leave, day);
  };
}

/**
 * For a shift that is about to go from its person to another, or to nobody. Their leave goes on counting it, if they
 * have or have asked for some that day. So does a shift that has begun, as sick leave is often recorded afterwards.
 */
export async function keepReplacedShift({ db, caller, now }: Writing, shift: PlannedShift): Promise<void> {
  const { memberId, day, published, start } = shift;
  if (!memberId || !published) return;
  const orgId = caller.organisation.id;
  const leave = db
    .selectFrom('leaveRequests')
    .where('memberId', '=', memberId)
    .where('orgId', '=', orgId)
    .where('status', 'in', standingStatuses)
    .where('endDate', '>=', day)
    .where('startDate', '<=', day);
  if (start <= now || (await countOf(leave)) > 0) await noteReplacedShift(db, orgId, memberId, day);
}
