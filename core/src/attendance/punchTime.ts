import { MINUTE_MS } from '../days.ts';
import { invalidField } from '../errors.ts';
import { msBetween, plusMs, type Instant } from '../zone.ts';
import { attendanceMessages } from './messages.ts';
import type { Punch, StoredRecord, Warning } from './schemas.ts';

export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

export interface PunchTime {
  at: Instant;
  /** What the phone said, if its clock was off. */
  phoneAt: Instant | null;
  warnings: Warning[];
}

/** When a punch is taken to have been made, given the clock of whoever receives it. */
export function timeOfPunch(
  { at, sentAt, earlierSkewMs, resent }: Pick<Punch, 'at' | 'sentAt' | 'earlierSkewMs' | 'resent'>,
  now: Instant,
): PunchTime {
  // Today's clock says nothing about it. It still reads as late, since the server has only the phone's word for it.
  if (resent && msBetween(now, resent.at) <= CLOCK_TOLERANCE_MS) {
    const warnings: Warning[] = resent.clockSkew ? ['clock_skew'] : [];
    if (msBetween(resent.at, now) > CLOCK_TOLERANCE_MS) warnings.push('synced_late');
    return { at: resent.at, phoneAt: resent.clockSkew ? at : null, warnings };
  }
  const waitedMs = msBetween(at, sentAt);
  if (waitedMs < -CLOCK_TOLERANCE_MS) {
    throw invalidField('at', attendanceMessages.datedAfterSending);
  }
  const skewMs = msBetween(sentAt, now);
  const isSkewed = Math.abs(skewMs) > CLOCK_TOLERANCE_MS;
  // The clock may have changed since an older punch was made, so today's difference alone says nothing about it.
  const isSteady = !!earlierSkewMs && Math.abs(skewMs - earlierSkewMs) <= CLOCK_TOLERANCE_MS;
  const wasSkewed = isSkewed && (waitedMs <= CLOCK_TOLERANCE_MS || at > now || isSteady);
  const settledAt = wasSkewed ? plusMs(at, skewMs) : at;

  const warnings: Warning[] = isSkewed ? ['clock_skew'] : [];
  if (Math.max(waitedMs, msBetween(settledAt, now)) > CLOCK_TOLERANCE_MS) warnings.push('synced_late');
  return { at: settledAt, phoneAt: isSkewed ? at : null, warnings };
}

/** A clock that is as far off now as it was at the check-in was so at the check-out too. */
export function timeOfCheckOut({ inAt, inPhoneAt }: StoredRecord, punch: Punch, now: Instant): PunchTime {
  const earlierSkewMs = punch.earlierSkewMs ?? msBetween(inPhoneAt ?? inAt, inAt);
  return timeOfPunch({ ...punch, earlierSkewMs }, now);
}

/** How far the server's clock is ahead of the phone's, from what both said at one moment. A few minutes are let be. */
export function skewBetween(phoneAt: Instant, serverAt: Instant): number {
  const skewMs = msBetween(phoneAt, serverAt);
  return Math.abs(skewMs) > CLOCK_TOLERANCE_MS ? skewMs : 0;
}
