import type { Day } from '@gig/core/days';
import type { Instant } from '@gig/core/zone';
import type { Bit } from '../db/columns.ts';

/** One day's piece of an entry. */
export interface TimeEntryRow {
  id: string;
  groupId: string;
  orgId: string;
  memberId: string;
  taskId: string | null;
  branchId: string | null;
  /** The piece's date in `timeZone`, the organisation's zone when the entry was made. */
  day: Day;
  timeZone: string;
  start: Instant;
  /** Null while the timer runs. */
  end: Instant | null;
  breakMin: number;
  /** Less the break. Zero while running or held, so a total only has to leave out rejected pieces. */
  minutes: number;
  /** A stopped timer that overlaps or is too long, kept uncounted for its owner to mend. */
  held: Bit;
  note: string;
  status: 'draft' | 'submitted' | 'approved' | 'rejected';
  reviewedBy: string | null;
}

export interface TimeTables {
  timeEntries: TimeEntryRow;
}
