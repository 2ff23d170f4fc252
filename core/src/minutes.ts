import { MINUTE_MS } from './days.ts';
import { msBetween, type Instant } from './zone.ts';

/** Both ends are on whole minutes. */
export interface Stretch {
  start: Instant;
  end: Instant;
}

export function wholeMinute(at: Instant): Instant {
  return `${at.slice(0, -'00.000Z'.length)}00.000Z`;
}

export function minutesOf({ start, end }: Stretch): number {
  return msBetween(start, end) / MINUTE_MS;
}

/** Those that only touch do not. */
export function meet(one: Stretch, other: Stretch): boolean {
  return other.start < one.end && one.start < other.end;
}
