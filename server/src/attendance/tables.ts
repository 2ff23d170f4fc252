import type { Day } from '@gig/core/days';
import type { Instant } from '@gig/core/zone';
import type { Bit, JsonText } from '../db/columns.ts';

export interface AttendanceRow {
  id: string;
  orgId: string;
  memberId: string;
  branchId: string | null;
  /** The check-in's date in `timeZone`, the organisation's zone when the record was made. */
  day: Day;
  timeZone: string;
  inAt: Instant;
  inLat: number | null;
  inLng: number | null;
  inAccuracyM: number | null;
  inDistanceM: number | null;
  outAt: Instant | null;
  outLat: number | null;
  outLng: number | null;
  outAccuracyM: number | null;
  outDistanceM: number | null;
  flags: JsonText;
  warnings: JsonText;
  /** Repeats the `late` flag, so that reports count it from an index. */
  late: Bit;
  voided: Bit;
  editReason: string | null;
  /** A row still `open` 16 hours after its check-in counts as closed, with `no_checkout`. */
  status: 'open' | 'closed';
}

export interface AttendanceTables {
  attendance: AttendanceRow;
}
