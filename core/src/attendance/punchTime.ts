import { MINUTE_MS } from '../days.ts';
import { invalidField } from '../errors.ts';
import { msBetween, shiftInstant, type Instant } from '../zone.ts';
import type { Punch, Warning } from './schemas.ts';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface PunchTime {
  at: Instant;
  /** What the phone said, if its clock was off. */
  phoneAt: Instant | null;
  warnings: Warning[];
}

/** When a punch is taken to have been made, given the clock of whoever receives it. */
export function timeOfPunch({ at, sentAt }: Pick<Punch, 'at' | 'sentAt'>, now: Instant): PunchTime {
  const waitedMs = msBetween(at, sentAt);
  if (waitedMs < -CLOCK_TOLERANCE_MS) {
    throw invalidField('at', 'This is dated after it was sent. Check the phone’s clock.');
  }
  const skewMs = msBetween(sentAt, now);
  const isSkewed = Math.abs(skewMs) > CLOCK_TOLERANCE_MS;
  // The clock may have changed since an older punch was made, so today's difference says nothing about it.
  const settledAt = isSkewed && (waitedMs <= CLOCK_TOLERANCE_MS || at > now) ? shiftInstant(at, skewMs) : at;

  const warnings: Warning[] = isSkewed ? ['clock_skew'] : [];
  if (Math.max(waitedMs, msBetween(settledAt, now)) > CLOCK_TOLERANCE_MS) warnings.push('synced_late');
  return { at: settledAt, phoneAt: isSkewed ? at : null, warnings };
}
