import { patternShifts } from '@gig/core/calendar/patterns';
import { byStart, type PlannedShift } from '@gig/core/calendar/shifts';
import { plusDays, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import type { TeamPattern } from '@gig/core/schedule/schemas';
import { turnCycle } from '@gig/core/schedule/times';
import { toPlan, type Plan } from './plan.ts';

export const PREVIEW_DAYS = 28;

export function previewRange(from: Day): DayRange {
  return { from, to: plusDays(from, PREVIEW_DAYS - 1) };
}

/** The plan as it would be with the team's pattern, and the shifts that this adds. */
export function withPattern(
  plan: Plan,
  team: TeamPattern,
  timeZone: string,
): { after: Plan; added: PlannedShift[] } {
  const { memberIds, fromDate, staggerDays, branchId = null } = team;
  const patterns = memberIds.map((memberId, place) => ({
    // Any id will do that is each person's own.
    id: memberId,
    memberId,
    branchId,
    timeZone,
    fromDate,
    toDate: null,
    cycle: turnCycle(team.cycle, -place * staggerDays),
  }));
  const added = patternShifts(patterns, [], { from: fromDate, to: plan.to });
  const isReplaced = ({ id, memberId, day }: PlannedShift): boolean =>
    !!team.replace && !plan.storedIds.has(id) && day >= fromDate && memberIds.includes(memberId ?? '');
  const shifts = [...plan.shifts.filter((shift) => !isReplaced(shift)), ...added].sort(byStart);
  return { after: toPlan({ ...plan, shifts }), added };
}
