import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { standingStatuses } from '@gig/core/leave/rules';
import { partOffOn, toTimeOff, type PartOff } from '@gig/core/leave/timeOff';
import { toBit } from '../../platform/db/columns.ts';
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

/** Its person has or has asked for leave that day. Or it has begun, as sick leave is often recorded afterwards. */
async function mayCostLeave({ db, caller, now }: Writing, shift: PlannedShift): Promise<boolean> {
  const { memberId, day, published, start } = shift;
  if (!memberId || !published) return false;
  const leave = db
    .selectFrom('leaveRequests')
    .where('memberId', '=', memberId)
    .where('orgId', '=', caller.organisation.id)
    .where('status', 'in', standingStatuses)
    .where('endDate', '>=', day)
    .where('startDate', '<=', day);
  return start <= now || (await countOf(leave)) > 0;
}

/**
 * For a stored shift that has just changed hands. The leave of whoever had it goes on counting it, unless it only came
 * to them when it was too late to work it: a slip that is undone must cost nobody a day.
 */
export async function keepReplacedShift(
  writing: Writing,
  before: PlannedShift,
  after: PlannedShift,
): Promise<void> {
  const { db, caller } = writing;
  const { id, memberId, day } = before;
  const row = await db
    .selectFrom('shifts')
    .select('givenLate')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (memberId && !row.givenLate && (await mayCostLeave(writing, before)))
    await noteReplacedShift(db, caller.organisation.id, memberId, day);
  const givenLate = toBit(await mayCostLeave(writing, after));
  await db.updateTable('shifts').set({ givenLate }).where('id', '=', id).execute();
}
