import type { LogLine, LogQuery } from '@gig/core/attendance/log';
import { attendanceRoutes } from '@gig/core/attendance/routes';
import { REVIEW_RANGE, sightOf } from '@gig/core/attendance/review';
import type {
  AttendanceRecord,
  Correction,
  DayQuery,
  DaySummary,
  MissedRecord,
  RecordDetail,
  RecordQuery,
} from '@gig/core/attendance/schemas';
import { Refusal } from '@gig/core/errors';
import { MAX_PAGE_SIZE, type DayRange } from '@gig/core/fields';
import { hasRole } from '@gig/core/permissions';
import { useMembership } from '../../stores/session';
import { perform, useApi, useApiList, type Loadable, type LoadableList } from '../api';
import { useOwnHistory } from './punches';

type RecordFilter = DayRange & Pick<RecordQuery, 'memberId' | 'branchId'>;

/** Every record in the range that is not void, newest first. It reads nothing with the module off. */
export function useAttendanceRecords(filter: RecordFilter): Loadable<AttendanceRecord[]> {
  return useApiList(attendanceRoutes.list, { query: { ...filter, limit: MAX_PAGE_SIZE } }, { all: true });
}

/** A page at a time, void records included. */
export function useDayLog(query: Pick<LogQuery, 'day' | 'branchId' | 'only'>): LoadableList<LogLine> {
  return useApiList(attendanceRoutes.log, { query });
}

export function useRecordsToReview(): LoadableList<AttendanceRecord> {
  return useApiList(attendanceRoutes.list, { query: { ...REVIEW_RANGE, only: 'review' } });
}

export function useDaySummary(query: DayQuery): Loadable<DaySummary> {
  return useApi(attendanceRoutes.summary, { query });
}

/** Until it has come, the device's copy stands in for somebody who can only ask for a correction, which works offline. */
export function useRecordDetail(id: string): Loadable<RecordDetail> {
  const detail = useApi(attendanceRoutes.read, { params: { id } });
  const own = useOwnHistory(false).data?.find((record) => record.id === id);
  const isOwner = hasRole(useMembership(), 'owner');
  if (detail.data || !own || isOwner || detail.error instanceof Refusal) return detail;
  return { ...detail, data: { ...own, history: [], mayCorrect: false } };
}

export function addMissedRecord(body: MissedRecord): Promise<AttendanceRecord> {
  return perform(attendanceRoutes.add, { body });
}

/** `shown` is the record as the manager saw it, which is all that their decision covers. */
export function saveCorrection(shown: RecordDetail, changes: Correction): Promise<AttendanceRecord> {
  const seen = { ...sightOf(shown, shown.history.length), ...changes.seen };
  return perform(attendanceRoutes.correct, { params: { id: shown.id }, body: { ...changes, seen } });
}

export function markReviewed(shown: RecordDetail): Promise<AttendanceRecord> {
  const seen = sightOf(shown, shown.history.length);
  return perform(attendanceRoutes.review, { params: { id: shown.id }, body: { seen } });
}
