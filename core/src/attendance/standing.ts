import { HOUR_MS, shiftDay, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import { shiftInstant, type Instant } from '../zone.ts';
import { flagNames, warningNames, type Flag, type StoredRecord, type Warning } from './schemas.ts';

export const MAX_OPEN_MS = 16 * HOUR_MS;
const REVIEW_DAYS = 31;

/** An open record whose check-in is before this counts as closed. */
export function staleBefore(now: Instant): Instant {
  return shiftInstant(now, -MAX_OPEN_MS);
}

export function withFlags(flags: readonly Flag[], changes: Partial<Record<Flag, boolean>>): Flag[] {
  return flagNames.filter((flag) => changes[flag] ?? flags.includes(flag));
}

export function joinWarnings(...lists: (readonly Warning[])[]): Warning[] {
  return warningNames.filter((warning) => lists.some((list) => list.includes(warning)));
}

/** Closes a record and leaves `outAt` empty: no hours are invented. */
export function closeUnfinished<Row extends StoredRecord>(record: Row): Row {
  const flags = withFlags(record.flags, { no_checkout: true });
  return { ...record, status: 'closed', flags, needsReview: true };
}

/** The record as it stands at `now`, whether or not anything has closed it in storage yet. */
export function asOf<Row extends StoredRecord>(record: Row, now: Instant): Row {
  return record.status === 'open' && record.inAt < staleBefore(now) ? closeUnfinished(record) : record;
}

type Marks = Pick<StoredRecord, 'flags' | 'warnings'>;

/** Syncing late is how working offline looks, so alone it marks nothing out. */
export function isFlagged({ flags, warnings }: Marks): boolean {
  return flags.length > 0 || warnings.some((warning) => warning !== 'synced_late');
}

/** Whether these marks put the record itself in doubt. Being late does not. */
export function raisesDoubt({ flags, warnings }: Marks): boolean {
  return isFlagged({ flags: withFlags(flags, { late: false, edited: false }), warnings });
}

/** A good, unmocked reading placed the person at a branch, and no other reading says otherwise. */
export function isVerified({ inDistanceM, voided, flags, warnings }: StoredRecord): boolean {
  const isDoubted =
    flags.includes('outside') || flags.includes('low_accuracy') || warnings.includes('mock_location');
  return inDistanceM !== null && !voided && !isDoubted;
}

/** The days whose records are still put before a manager for review. */
export function reviewRange(today: Day): DayRange {
  return { from: shiftDay(today, 1 - REVIEW_DAYS), to: shiftDay(today, 1) };
}

/** The days on which a record that is open during `day` can have begun. */
export function openRange(day: Day): DayRange {
  return { from: shiftDay(day, -1), to: day };
}
