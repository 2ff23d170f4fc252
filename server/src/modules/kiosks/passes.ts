import { createHmac, timingSafeEqual } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import type { Instant } from '@gig/core/zone';
import type { KioskRow } from './tables.ts';

// A pass is the server's signed word that one kiosk listed somebody, or saw their PIN, at one moment. It waits in the
// queue with the punch, where a PIN must not. Nothing is stored for it, so it outlives a restore.

/** How far from a pass's moment the punch may be made. The first leaves room for a clock that is a little off. */
const REACH_MS = { checked: 10 * MINUTE_MS, listed: 30 * DAY_MS };

export type PassKind = keyof typeof REACH_MS;

function sign({ passKey }: KioskRow, memberId: string, kind: PassKind, ms: number): string {
  const signature = createHmac('sha256', passKey).update(`${memberId} ${kind} ${ms}`).digest('base64url');
  return `${kind}.${ms}.${signature.slice(0, 22)}`;
}

export function makePass(kiosk: KioskRow, memberId: string, kind: PassKind, now: Instant): string {
  return sign(kiosk, memberId, kind, Date.parse(now));
}

/** What the pass proves of a punch that was made at `at`, if anything. */
export function readPass(kiosk: KioskRow, memberId: string, pass: string, at: Instant): PassKind | undefined {
  const [kind, ms] = pass.split('.');
  if (kind !== 'checked' && kind !== 'listed') return undefined;
  const [sent, signed] = [Buffer.from(pass), Buffer.from(sign(kiosk, memberId, kind, Number(ms)))];
  const isGenuine = sent.length === signed.length && timingSafeEqual(sent, signed);
  return isGenuine && Math.abs(Date.parse(at) - Number(ms)) <= REACH_MS[kind] ? kind : undefined;
}
