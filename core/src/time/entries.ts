import { DAY_MS, MINUTE_MS } from '../days.ts';
import { invalidField, Refusal } from '../errors.ts';
import { dayIn, msBetween, plusMs, type Instant } from '../zone.ts';
import { timeMessages } from './messages.ts';
import type { NewTimeEntry, TimeEntry, TimeEntryChanges, TimeStatus } from './schemas.ts';
import { findFault, splitByDay, type Neighbour } from './spans.ts';

// An entry is stored as a piece per day, and changed as a whole. A whole has the shape of a piece.

export type Ownership = Pick<TimeEntry, 'id' | 'orgId' | 'memberId' | 'timeZone'>;

export function draftEntry(ownership: Ownership, fields: NewTimeEntry): TimeEntry {
  const { start, end = null, breakMin = 0, taskId = null, branchId = null, note = '' } = fields;
  return {
    ...ownership,
    groupId: ownership.id,
    taskId,
    taskTitle: null,
    branchId,
    day: dayIn(start, ownership.timeZone),
    start,
    end,
    breakMin,
    minutes: 0,
    held: false,
    note,
    status: 'draft',
    reviewedBy: null,
    comment: '',
    recordId: null,
    travel: false,
    edited: false,
  };
}

/** A draft that is still its record's to change, and that gives way to any other entry. */
export function isUntouched({
  recordId,
  edited,
  status,
}: Pick<TimeEntry, 'recordId' | 'edited' | 'status'>): boolean {
  return !!recordId && !edited && status === 'draft';
}

/** Running and held timers take up no time yet. */
export function takesTime<Entry extends Pick<TimeEntry, 'end' | 'held'>>(
  entry: Entry,
): entry is Entry & { end: Instant } {
  return entry.end !== null && !entry.held;
}

export function sumMinutes(pieces: readonly Pick<TimeEntry, 'minutes'>[]): number {
  return pieces.reduce((sum, { minutes }) => sum + minutes, 0);
}

/** Puts the pieces of one entry together again. They must be in order. Time between them is a break. */
export function joinPieces([first, ...rest]: readonly TimeEntry[]): TimeEntry | undefined {
  return (
    first &&
    rest.reduce(
      (whole, piece) => ({
        ...whole,
        end: piece.end,
        breakMin:
          whole.breakMin + msBetween(whole.end ?? piece.start, piece.start) / MINUTE_MS + piece.breakMin,
        minutes: whole.minutes + piece.minutes,
        comment: whole.comment || piece.comment,
      }),
      first,
    )
  );
}

/** A changed entry is a draft again. It keeps the manager's comment, which says what to fix. */
export function withChanges(whole: TimeEntry, changes: TimeEntryChanges): TimeEntry {
  const {
    start = whole.start,
    end = whole.end,
    breakMin = whole.breakMin,
    taskId = whole.taskId,
    branchId = whole.branchId,
    note = whole.note,
  } = changes;
  const taskTitle = taskId === whole.taskId ? whole.taskTitle : null;
  return {
    ...whole,
    start,
    end,
    breakMin,
    taskId,
    taskTitle,
    branchId,
    note,
    status: 'draft',
    reviewedBy: null,
    edited: !!whole.recordId,
  };
}

function uncounted(whole: TimeEntry, held: boolean): TimeEntry[] {
  return [{ ...whole, day: dayIn(whole.start, whole.timeZone), minutes: 0, held }];
}

export interface Placing {
  /** The person's other entries around that time, less their untouched drafts. */
  neighbours: readonly Neighbour[];
  /** Stopping a timer never fails: it is dropped if under a minute, and held if it breaks a rule. */
  isStop: boolean;
  /** Names each piece after the first. */
  pieceId: (index: number) => string;
}

/** The pieces to store for an entry. Throws the rule that it breaks. */
export function placeEntry(whole: TimeEntry, { neighbours, isStop, pieceId }: Placing): TimeEntry[] {
  const { start, end, breakMin } = whole;
  if (end === null) return uncounted(whole, false);
  if (isStop && end <= start) return [];
  const span = { start, end, breakMin };
  const fault = findFault(span, neighbours);
  if (fault && isStop) return uncounted(whole, true);
  if (fault) throw fault;
  return splitByDay(span, whole.timeZone).map((piece, index) => ({
    ...whole,
    ...piece,
    id: index === 0 ? whole.id : pieceId(index),
    held: false,
  }));
}

/** A manager may still amend what is submitted, but nobody what is approved. */
export function findLock(pieces: readonly { status: TimeStatus }[], isOwn: boolean): Refusal | undefined {
  if (pieces.some(({ status }) => status === 'approved')) {
    return new Refusal('locked', timeMessages.lockedApproved);
  }
  if (isOwn && pieces.some(({ status }) => status === 'submitted')) {
    return new Refusal('locked', timeMessages.lockedSubmitted);
  }
  return undefined;
}

/** Today's shift may be logged before it ends, and a slip of the month or year may not. */
export function requireNotAhead({ start, end }: Pick<TimeEntry, 'start' | 'end'>, now: Instant): void {
  if (msBetween(now, end ?? start) <= DAY_MS) return;
  throw invalidField(end ? 'end' : 'start', timeMessages.tooFarAhead);
}

export function requireReason(reason: string | undefined, isOwn: boolean): void {
  if (!isOwn && !reason) throw invalidField('reason', timeMessages.giveReason);
}

/** The moment by which an entry is matched to a shift: its middle, or for a timer the end of its first minute. */
export function momentOfWork({ start, end }: Pick<NewTimeEntry, 'start' | 'end'>): Instant {
  return plusMs(start, end ? msBetween(start, end) / 2 : MINUTE_MS);
}
