import { hasRole, oversees } from '@gig/core/permissions';
import type { FilledPost, PlanRange, ShiftGroup } from '@gig/core/schedule/schemas';
import { isWholeDayOff } from '@gig/core/schedule/warnings';
import type { Reading } from '../../platform/http/context.ts';
import { listShifts } from '../calendar/index.ts';
import { approvedLeave } from '../leave/index.ts';
import { listOwnerIds } from '../people/index.ts';

/** A manager sees no Owner's shift, yet must not take its post for a short one. `groups` are the shifts that they see. */
export async function listFilledPosts(
  reading: Reading,
  range: PlanRange,
  groups: readonly ShiftGroup[],
): Promise<FilledPost[]> {
  const { db, caller } = reading;
  if (hasRole(caller, 'owner')) return [];
  const { id: orgId, modules } = caller.organisation;
  const memberIds = await listOwnerIds(db, orgId);
  const shifts = await listShifts(db, orgId, { ...range, memberIds });
  if (shifts.length === 0) return [];

  const requests = approvedLeave(reading, range)
    .select(['memberId', 'startDate', 'endDate', 'halfDay', 'halfDayPart'])
    .where('memberId', 'in', memberIds);
  const leaveOf = Map.groupBy(
    (modules.leave ? await requests.execute() : []).map((row) => ({
      ...row,
      halfDay: row.halfDay === 1,
      status: 'approved' as const,
    })),
    ({ memberId }): string | null => memberId,
  );
  const all = [...shifts, ...groups.flatMap((group) => group.shifts)];
  const coveredIds = new Set(all.map(({ memberId, coversId }) => memberId && coversId));
  return shifts
    .filter(({ branchId }) => oversees(caller, [branchId]))
    .filter(
      ({ id, memberId, day }) => !coveredIds.has(id) && !isWholeDayOff(leaveOf.get(memberId) ?? [], day),
    )
    .map(({ branchId, day, start, end, templateId, coversId }) => ({
      branchId,
      day,
      start,
      end,
      templateId,
      coversId,
    }));
}
