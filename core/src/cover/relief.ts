import { HOUR_MS } from '../days.ts';
import { msBetween, type Instant } from '../zone.ts';
import type { Post } from './posts.ts';

/** A shift that starts this near to another's end takes over from it. */
const HANDOVER_MS = HOUR_MS;
/** How long before and after a shift's end its person is told of their relief. */
const TOLD_BEFORE_MS = HOUR_MS / 2;
const TOLD_AFTER_MS = 4 * HOUR_MS;

export function isHandoverTime(end: Instant, now: Instant): boolean {
  const pastMs = msBetween(end, now);
  return pastMs >= -TOLD_BEFORE_MS && pastMs <= TOLD_AFTER_MS;
}

/** Of the shifts at its branch, those that take over from this one and that nobody has come for. */
export function awaitedRelief(own: Pick<Post, 'memberId' | 'end'>, shifts: readonly Post[]): Post[] {
  const standInFor = new Map(shifts.map((shift) => [shift.coversId, shift]));
  const lastStandIn = (shift: Post): Post => {
    const next = shift.records.length === 0 && standInFor.get(shift.shiftId);
    return next ? lastStandIn(next) : shift;
  };
  const next = shifts
    .filter(({ start, end }) => Math.abs(msBetween(own.end, start)) <= HANDOVER_MS && end > own.end)
    .map(lastStandIn);
  return [...new Set(next)].filter(
    ({ memberId, records }) => memberId !== own.memberId && records.length === 0,
  );
}
