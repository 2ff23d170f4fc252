import { HOUR_MS } from '../days.ts';
import { msBetween, type Instant } from '../zone.ts';
import type { StoredRecord } from './schemas.ts';
import { joinWarnings } from './standing.ts';

const PAST_END_MS = 2 * HOUR_MS;
const LONGEST_WITH_NO_SHIFT_MS = 13 * HOUR_MS;

/** Whether a record that ends at `outAt` is so long that its check-out may have been forgotten. */
export function isLongShift(
  { inAt, dueUntil }: Pick<StoredRecord, 'inAt' | 'dueUntil'>,
  outAt: Instant,
): boolean {
  return dueUntil
    ? msBetween(dueUntil, outAt) >= PAST_END_MS
    : msBetween(inAt, outAt) > LONGEST_WITH_NO_SHIFT_MS;
}

/** Gives or takes the warning. A record that gains it is to review. */
export function judgeLength<Row extends StoredRecord>(record: Row): Row {
  const { outAt, warnings } = record;
  const isLong = !!outAt && isLongShift(record, outAt);
  if (isLong === warnings.includes('long_shift')) return record;
  return isLong
    ? { ...record, warnings: joinWarnings(warnings, ['long_shift']), needsReview: !record.voided }
    : { ...record, warnings: warnings.filter((warning) => warning !== 'long_shift') };
}
