import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import { mondayOf } from '@gig/core/days';
import { hasNoHours, isFinished, partsToLog, type Shift, type ShiftPart } from '@gig/core/time/shifts';
import { dayIn } from '@gig/core/zone';
import type { Loadable } from '../../services/api';
import { useOwnHistory } from '../../services/attendancePunches';
import { useZone } from '../../services/clock';
import { useRunningTimer, useWeek, type Week } from '../../services/time';
import { useMembership } from '../../stores/session';
import { useWeekStart } from './weeks';

/** What is still to log of one of the person's own shifts. */
export function usePartsToLog(shift: Shift): Loadable<ShiftPart[]> {
  const week = useWeek(useWeekStart(dayIn(shift.inAt, useZone())));
  const timer = useRunningTimer();
  return {
    ...week,
    data: week.data && timer !== undefined ? partsToLog(shift, week.data.around, timer) : undefined,
  };
}

/** The person's own shifts of a week that have no hours, oldest first. It works with no network too. */
export function useShiftsWithNoHours(week: Week | undefined): (AttendanceRecord & Shift)[] {
  const { modules } = useMembership().organisation;
  const { data: records = [] } = useOwnHistory();
  if (!modules.attendance || !week || week.isPartial) return [];
  return records
    .filter(isFinished)
    .filter((shift) => mondayOf(shift.day) === week.weekStart && hasNoHours(shift, week.around))
    .reverse();
}
