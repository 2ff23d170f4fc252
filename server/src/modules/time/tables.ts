import type { Day } from '@gig/core/days';
import type { TimeEvent, TimeStatus } from '@gig/core/time/schemas';
import type { Instant } from '@gig/core/zone';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

/** One day's piece of an entry. */
export interface TimeEntryRow {
  id: string;
  groupId: string;
  orgId: string;
  memberId: string;
  taskId: string | null;
  branchId: string | null;
  /** The piece's date in `timeZone`, its branch's zone when the entry was made. */
  day: Day;
  /** The first day of its week, so that weeks are listed from an index. */
  weekStart: Day;
  timeZone: string;
  start: Instant;
  /** Null while the timer runs. */
  end: Instant | null;
  breakMin: number;
  /** Less the break. Zero while running or held, so a total only has to leave out rejected pieces. */
  minutes: number;
  /** A stopped timer that overlaps or is too long, kept uncounted for its owner to fix. */
  held: Bit;
  note: string;
  status: TimeStatus;
  reviewedBy: string | null;
  comment: string;
  /** The record that it was drafted from. */
  recordId: string | null;
  travel: Bit;
  edited: Bit;
}

/** A record that drafts its hours. One from before the upgrade, or from while drafting was off, has no row. */
export interface DraftedRecordRow {
  recordId: string;
  orgId: string;
  skips: JsonText;
}

export interface TimeEventRow extends Omit<TimeEvent, 'actorName' | 'before' | 'after'> {
  orgId: string;
  /** The branch that all its entries share, whose managers may read it too. */
  branchId: string | null;
  /** Its zero-padded number within the person's week, which orders events of the same instant. */
  position: string;
  before: JsonText | null;
  after: JsonText | null;
}

declare module '../../platform/db/schema.ts' {
  interface Tables {
    timeEntries: TimeEntryRow;
    timeEvents: TimeEventRow;
    draftedRecords: DraftedRecordRow;
  }
}
