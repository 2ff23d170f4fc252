import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import {
  hasNoHours,
  isFinished,
  partsToLog,
  type FinishedRecord,
  type PartToLog,
} from '@gig/core/time/partsToLog';
import { dayIn } from '@gig/core/zone';
import type { Loadable } from '../../../services/api';
import { useOwnHistory } from '../../../services/attendance/punches';
import { useZone } from '../../../services/clock';
import { useRunningTimer, useWeek, type Week } from '../../../services/time/queries';
import { useMembership } from '../../../stores/session';
import { useWeekStart } from '../weeks';

/** What is still to log of one of the person's own records. */
export function usePartsToLog(record: FinishedRecord): Loadable<PartToLog[]> {
  const week = useWeek(useWeekStart(dayIn(record.inAt, useZone())));
  const timer = useRunningTimer();
  return {
    ...week,
    data: week.data && timer !== undefined ? partsToLog(record, week.data.around, timer) : undefined,
  };
}

/** The person's own records of a week that have no hours, oldest first. It works with no network too. */
export function useRecordsWithNoHours(week: Week | undefined): (AttendanceRecord & FinishedRecord)[] {
  const { modules } = useMembership().organisation;
  const { data: records = [] } = useOwnHistory();
  if (!modules.attendance || !week || week.isPartial) return [];
  return records
    .filter(isFinished)
    .filter(
      (record) =>
        record.day >= week.weekStart && record.day <= week.weekEnd && hasNoHours(record, week.around),
    )
    .reverse();
}
