import { HOUR_MS, plusDays, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import { dayIn, msBetween, plusMs, type Instant } from '../zone.ts';
import { flagNames, warningNames, type Flag, type StoredRecord, type Warning } from './schemas.ts';

export const MAX_OPEN_MS = 16 * HOUR_MS;
const JUST_ENDED_MS = 4 * HOUR_MS;

/** An open record whose check-in is before this counts as closed. */
export function staleBefore(now: Instant): Instant {
  return plusMs(now, -MAX_OPEN_MS);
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

/** Whether it is the shift to show as the person's present one: running, today's, or a night that has just ended. */
export function isPresent({ status, outAt, day, timeZone }: StoredRecord, now: Instant): boolean {
  if (!outAt) return status === 'open';
  return day === dayIn(now, timeZone) || msBetween(outAt, now) < JUST_ENDED_MS;
}

/** Only its end is known, as a kiosk received no check-in or a clock was set back. Its hours are owed all the same. */
export function lacksStart({ inAt, outAt }: Pick<StoredRecord, 'inAt' | 'outAt'>): boolean {
  return inAt === outAt;
}

export type Marks = Pick<StoredRecord, 'flags' | 'warnings'>;

/** Syncing late is how working offline looks, so alone it marks nothing out. */
export function isFlagged({ flags, warnings }: Marks): boolean {
  return flags.length > 0 || warnings.some((warning) => warning !== 'synced_late');
}

/** Whether these marks put the record itself in doubt. Being late does not. */
export function raisesDoubt({ flags, warnings }: Marks): boolean {
  return isFlagged({ flags: withFlags(flags, { late: false, edited: false }), warnings });
}

/** A reading placed the person at a branch, the server heard of each punch as it was made, and nothing else is amiss. */
export function isVerified({ inDistanceM, voided, flags, warnings }: StoredRecord): boolean {
  return inDistanceM !== null && !voided && flags.length === 0 && warnings.length === 0;
}

/** The days that a record which is open during `day` can count for. One made tonight may be for tomorrow. */
export function openRange(day: Day, today: Day): DayRange {
  return { from: plusDays(day, -1), to: day === today ? plusDays(day, 1) : day };
}
