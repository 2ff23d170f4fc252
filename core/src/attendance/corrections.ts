import { HOUR_MS } from '../days.ts';
import { invalidField } from '../errors.ts';
import { dayIn, msBetween, type Instant } from '../zone.ts';
import { CLOCK_TOLERANCE_MS } from './punchTime.ts';
import type { Correction, RecordTimes, StoredRecord } from './schemas.ts';
import { asOf, withFlags } from './standing.ts';

export const MAX_RECORD_MS = 24 * HOUR_MS;

function checkTimes({ inAt, outAt }: RecordTimes, changes: Correction, now: Instant): void {
  for (const field of ['inAt', 'outAt'] as const) {
    const at = changes[field];
    if (at && msBetween(now, at) > CLOCK_TOLERANCE_MS)
      throw invalidField(field, 'This time has not come yet.');
  }
  if (!outAt) return;
  const blamed = changes.outAt ? 'outAt' : 'inAt';
  if (outAt <= inAt) throw invalidField(blamed, 'The check-out must be after the check-in.');
  if (msBetween(inAt, outAt) > MAX_RECORD_MS) throw invalidField(blamed, 'A record lasts at most 24 hours.');
}

/** GPS readings, and the flags that they earned, are never edited. Lateness is judged after. */
export function correctRecord<Row extends StoredRecord>(record: Row, changes: Correction, now: Instant): Row {
  const { inAt = record.inAt, outAt = record.outAt, voided = record.voided, reason } = changes;
  if (changes.inAt || changes.outAt) checkTimes({ inAt, outAt }, changes, now);
  const corrected = { ...record, inAt, outAt, voided, day: dayIn(inAt, record.timeZone), editReason: reason };
  const status = outAt || voided ? 'closed' : asOf(corrected, now).status;
  const flags = withFlags(record.flags, {
    edited: true,
    no_checkout: status === 'closed' && !outAt && !voided,
  });
  return { ...corrected, status, flags, needsReview: false };
}
