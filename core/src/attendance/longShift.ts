import { HOUR_MS } from '../days.ts';
import { minutesOf } from '../minutes.ts';
import { msBetween, type Instant } from '../zone.ts';
import { breaksOf } from './breaks.ts';
import type { StoredRecord, Warning } from './schemas.ts';
import { joinWarnings } from './standing.ts';

const PAST_END_MS = 2 * HOUR_MS;
const LONGEST_WITH_NO_SHIFT_MS = 13 * HOUR_MS;
const LONGEST_BREAK_MIN = 90;

/** Whether a record that ends at `outAt` is so long that its check-out may have been forgotten. */
export function isLongShift(
  { inAt, dueUntil }: Pick<StoredRecord, 'inAt' | 'dueUntil'>,
  outAt: Instant,
): boolean {
  return dueUntil
    ? msBetween(dueUntil, outAt) >= PAST_END_MS
    : msBetween(inAt, outAt) > LONGEST_WITH_NO_SHIFT_MS;
}

/** A record that gains the warning is to review. */
function warnIf<Row extends StoredRecord>(record: Row, warning: Warning, holds: boolean): Row {
  const { warnings } = record;
  if (holds === warnings.includes(warning)) return record;
  return holds
    ? { ...record, warnings: joinWarnings(warnings, [warning]), needsReview: !record.voided }
    : { ...record, warnings: warnings.filter((other) => other !== warning) };
}

/** Looks for a press that was forgotten: the check-out, or the end of a break, which would run on unpaid. */
export function judgeLength<Row extends StoredRecord>(record: Row): Row {
  const judged = warnIf(record, 'long_shift', !!record.outAt && isLongShift(record, record.outAt));
  return warnIf(
    judged,
    'long_break',
    breaksOf(record).some((each) => minutesOf(each) > LONGEST_BREAK_MIN),
  );
}
