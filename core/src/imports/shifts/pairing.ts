import { placeTimes } from '../../calendar/patterns.ts';
import type { PlannedShift } from '../../calendar/shifts.ts';
import { overlaps, type Span } from '../../schedule/times.ts';
import type { Site, Wish } from './wishes.ts';

export interface Pair {
  wish: Wish;
  /** The shift that the wish finds there. With a wish for no shift, it is to go. */
  held?: PlannedShift;
  /** Where and when the wish puts the shift. Left out for one that is to go. */
  wanted?: Site & Span;
}

export interface Reach {
  /** The caller may change it, and it stands in for nobody. */
  isChangeable(shift: PlannedShift): boolean;
  /** The branches that the file has shifts or days off at. It says nothing of the others. */
  branchIds: ReadonlySet<string | null>;
}

/** Thousands of shifts share a few dates and times, and placing them on the clock is the costly part. */
export function spanPlacer(): (wish: Wish, held?: PlannedShift) => Site & Span {
  const spans = new Map<string, Span>();
  return (wish, held) => {
    const { day, times = null } = wish;
    // A file that names no branch leaves a shift where it is.
    const { branchId, timeZone } =
      held && (!wish.isBranchNamed || held.branchId === wish.branchId) ? held : wish;
    const clock = times ?? { start: '00:00', end: '00:00' };
    const key = day + clock.start + clock.end + timeZone;
    const span = spans.get(key) ?? placeTimes(clock, day, timeZone);
    spans.set(key, span);
    return { branchId, timeZone, ...span };
  };
}

export function isSameSpot(one: Site & Span, other: Site & Span): boolean {
  return one.start === other.start && one.end === other.end && one.branchId === other.branchId;
}

/**
 * Matches what the file says of one person's date with the shifts that they have on it: first those that are the same,
 * then those that overlap, and then any at the file's branches. What is left over at those branches is to go.
 */
export function pairUp(
  wishes: readonly Wish[],
  shifts: readonly PlannedShift[],
  reach: Reach,
  placeOf: ReturnType<typeof spanPlacer>,
): Pair[] {
  const left = new Set(shifts);
  const isInReach = (held: PlannedShift): boolean =>
    reach.isChangeable(held) && (!held.branchId || reach.branchIds.has(held.branchId));
  const tests: ((held: PlannedShift, wanted: Site & Span) => boolean)[] = [
    isSameSpot,
    (held, wanted) => reach.isChangeable(held) && overlaps(held, wanted),
    isInReach,
  ];
  const pairs = wishes.filter(({ times }) => times).map((wish): Pair => ({ wish }));
  for (const test of tests)
    for (const pair of pairs.filter(({ held }) => !held)) {
      pair.held = [...left].find((held) => test(held, placeOf(pair.wish, held)));
      if (pair.held) left.delete(pair.held);
    }
  // An empty cell may be one that nobody has filled in yet, so it leaves a pattern alone.
  const spoken = wishes.find(({ isBlank }) => !isBlank);
  const gone = [...left].filter((held) => isInReach(held) && (spoken || !held.patternId));
  return [
    ...pairs.map(({ wish, held }) => ({ wish, held, wanted: placeOf(wish, held) })),
    ...gone.map((held) => ({ wish: spoken ?? (wishes[0] as Wish), held })),
  ];
}
