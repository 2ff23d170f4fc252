import type { RecordEvent, StoredRecord } from '@gig/core/attendance/schemas';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

/** A row still `open` 16 hours after its check-in counts as closed, with `no_checkout`. Read it through `fromRow`. */
export interface AttendanceRow extends Omit<
  StoredRecord,
  'breaks' | 'flags' | 'warnings' | 'voided' | 'needsReview' | 'unscheduled' | 'excused'
> {
  breaks: JsonText;
  flags: JsonText;
  warnings: JsonText;
  /** Repeats the `late` flag, so that reports count it from an index. */
  late: Bit;
  /** Repeats the whole minutes of a finished record's breaks, so that reports can sum them. */
  breakMin: number;
  voided: Bit;
  needsReview: Bit;
  unscheduled: Bit;
  excused: Bit;
}

interface AttendanceEventRow extends Pick<RecordEvent, 'id' | 'kind' | 'memberId' | 'at' | 'reason'> {
  orgId: string;
  recordId: string;
  position: number;
  before: JsonText | null;
  after: JsonText;
  reading: JsonText | null;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    attendance: AttendanceRow;
    attendanceEvents: AttendanceEventRow;
  }
}
