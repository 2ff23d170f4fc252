import { DAY_MS, MINUTE_MS } from '@gig/core/days';

/** The clock is read far more often than this, so a longer step is a jump, or an outage that looks just the same. */
const LONGEST_STEP_MS = 10 * MINUTE_MS;
/** A new time is believed once a server has run on it for this long. */
const TRIAL_MS = DAY_MS;

export interface Jump {
  /** Negative if the clock went back. */
  ms: number;
  heldMs: number;
}

export function isJump(stepMs: number): boolean {
  return Math.abs(stepMs) > LONGEST_STEP_MS;
}

function withJump(jumps: readonly Jump[], ms: number): readonly Jump[] {
  const last = jumps.at(-1);
  // A jump the other way takes the last one back, as when a wrong clock is put right.
  if (last && Math.sign(last.ms) !== Math.sign(ms)) return withJump(jumps.slice(0, -1), last.ms + ms);
  return isJump(ms) ? [...jumps, { ms, heldMs: 0 }] : jumps;
}

/** The jumps that are still in doubt, after the clock has moved by this much. */
export function afterStep(jumps: readonly Jump[], stepMs: number): readonly Jump[] {
  if (isJump(stepMs)) return withJump(jumps, stepMs);
  return jumps
    .map(({ ms, heldMs }) => ({ ms, heldMs: heldMs + stepMs }))
    .filter(({ heldMs }) => heldMs < TRIAL_MS);
}

export function totalMs(jumps: readonly Jump[]): number {
  return jumps.reduce((sum, { ms }) => sum + ms, 0);
}
