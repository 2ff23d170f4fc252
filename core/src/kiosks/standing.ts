import { staleBefore } from '../attendance/standing.ts';
import type { Instant } from '../zone.ts';
import type { KioskBreak, KioskPunch, KioskStanding } from './schemas.ts';

export type KioskAction = KioskPunch['action'] | KioskBreak['action'];

export const NOT_IN: KioskStanding = { inAt: null, isOnBreak: false };

function asOf(standing: KioskStanding, now: Instant): KioskStanding {
  return standing.inAt && standing.inAt >= staleBefore(now) ? standing : NOT_IN;
}

function afterPress({ inAt }: KioskStanding, action: KioskAction, at: Instant): KioskStanding {
  if (action === 'in') return { inAt: inAt ?? at, isOnBreak: false };
  return inAt && action !== 'out' ? { inAt, isOnBreak: action === 'start' } : NOT_IN;
}

/** Where somebody stands at `now`, once the presses that the server had not heard of are counted. */
export function standingAfter(
  { inAt, isOnBreak }: KioskStanding,
  presses: readonly { action: KioskAction; at: Instant }[],
  now: Instant,
): KioskStanding {
  const last = presses.reduce<KioskStanding>(
    (standing, { action, at }) => afterPress(asOf(standing, at), action, at),
    { inAt, isOnBreak },
  );
  return asOf(last, now);
}

/** What they can do next, the likeliest first. */
export function actionsFor({ inAt, isOnBreak }: KioskStanding): KioskAction[] {
  if (!inAt) return ['in'];
  return isOnBreak ? ['end', 'out'] : ['out', 'start'];
}
