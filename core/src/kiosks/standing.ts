import { isLongShift } from '../attendance/longShift.ts';
import { staleBefore } from '../attendance/standing.ts';
import type { Instant } from '../zone.ts';
import type { KioskBreak, KioskPunch, KioskStanding } from './schemas.ts';

export type KioskAction = KioskPunch['action'] | KioskBreak['action'];

export const NOT_IN: KioskStanding = { inAt: null, dueUntil: null, isOnBreak: false };

function asOf(standing: KioskStanding, now: Instant): KioskStanding {
  return standing.inAt && standing.inAt >= staleBefore(now) ? standing : NOT_IN;
}

/** Whether they have been in for so long that they may have forgotten to check out. */
export function runsLong({ inAt, dueUntil }: KioskStanding, now: Instant): boolean {
  return !!inAt && isLongShift({ inAt, dueUntil }, now);
}

function afterPress(standing: KioskStanding, action: KioskAction, at: Instant): KioskStanding {
  if (action === 'in' && (!standing.inAt || runsLong(standing, at))) return { ...NOT_IN, inAt: at };
  return standing.inAt && action !== 'out' ? { ...standing, isOnBreak: action === 'start' } : NOT_IN;
}

/** Where somebody stands at `now`, once the presses that the server had not heard of are counted. */
export function standingAfter(
  { inAt, dueUntil, isOnBreak }: KioskStanding,
  presses: readonly { action: KioskAction; at: Instant }[],
  now: Instant,
): KioskStanding {
  const last = presses.reduce<KioskStanding>(
    (standing, { action, at }) => afterPress(asOf(standing, at), action, at),
    { inAt, dueUntil, isOnBreak },
  );
  return asOf(last, now);
}

/** What they can do next, the likeliest first. */
export function actionsFor(standing: KioskStanding, now: Instant): KioskAction[] {
  if (!standing.inAt) return ['in'];
  const usual: KioskAction[] = standing.isOnBreak ? ['end', 'out'] : ['out', 'start'];
  return runsLong(standing, now) ? [...usual, 'in'] : usual;
}
