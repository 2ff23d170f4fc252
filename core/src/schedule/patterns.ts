import { patternShifts } from '../calendar/patterns.ts';
import type { PatternGap, ShiftPattern } from '../calendar/shifts.ts';
import { DAY_MS, daysBetween, MINUTE_MS, plusDays, type Day } from '../days.ts';
import { dayIn, offsetMs, type Instant } from '../zone.ts';
import { clockMinutes, DAY_MIN, minuteOfDay } from './times.ts';

export const LAST_DAY = '2099-12-31';
/** Shifts this many dates apart can still meet, if their zones differ. */
export const REACH_DAYS = 2;
const YEAR_DAYS = 366;

/** The last date that is past for this pattern: today, once today's shift has begun. */
export function lastBegunDay(pattern: ShiftPattern, now: Instant): Day {
  const today = dayIn(now, pattern.timeZone);
  const [shift] = patternShifts([pattern], [], { from: today, to: today });
  return shift && shift.start <= now ? today : plusDays(today, -1);
}

function greatestDivisor(one: number, other: number): number {
  return other === 0 ? one : greatestDivisor(other, one % other);
}

/** Every distance in minutes that two zones' clocks have between them in the course of a year. */
function clockDistances(zone: string, otherZone: string, from: Day): number[] {
  if (zone === otherZone) return [0];
  const distances = Array.from({ length: YEAR_DAYS }, (_, days) => {
    const at = Date.parse(from) + days * DAY_MS;
    return (offsetMs(at, zone) - offsetMs(at, otherZone)) / MINUTE_MS;
  });
  return [...new Set(distances)];
}

/** Gives the shift of the date that is so many days after `origin`, in minutes on the clock since `origin` began. */
function spansFrom(
  { id, fromDate, toDate, cycle }: ShiftPattern,
  gaps: readonly PatternGap[],
  origin: Day,
): (days: number) => [start: number, end: number] | undefined {
  const [first, last] = [daysBetween(origin, fromDate), daysBetween(origin, toDate ?? LAST_DAY)];
  const skipped = new Set(
    gaps.filter((gap) => gap.patternId === id).map((gap) => daysBetween(origin, gap.day)),
  );
  const spans = cycle.map(
    (times) => times && { start: minuteOfDay(times.start), length: clockMinutes(times) },
  );
  return (days) => {
    const span = days >= first && days <= last && !skipped.has(days) && spans[(days - first) % cycle.length];
    if (!span) return undefined;
    const start = days * DAY_MIN + span.start;
    return [start, start + span.length];
  };
}

/**
 * The first date on which a shift of `held` overlaps one of `added`, however far ahead. Past the last gap, two cycles
 * come round together again after the least common multiple of their lengths, so no later date can differ.
 */
export function firstClash(
  added: ShiftPattern,
  held: ShiftPattern,
  gaps: readonly PatternGap[],
): Day | undefined {
  const origin = added.fromDate > held.fromDate ? added.fromDate : held.fromDate;
  const [addedOn, heldOn] = [spansFrom(added, gaps, origin), spansFrom(held, gaps, origin)];
  const [length, otherLength] = [added.cycle.length, held.cycle.length];
  const round = (length * otherLength) / greatestDivisor(length, otherLength);
  const distances = clockDistances(added.timeZone, held.timeZone, origin);

  // A gap can hide a clash only for one round, so each gap adds at most one more.
  const ownGaps = gaps.filter((gap) => gap.patternId === held.id && gap.day >= plusDays(origin, -REACH_DAYS));
  const lastGap = Math.max(0, ...ownGaps.map(({ day }) => daysBetween(origin, day)));
  const last = Math.min(lastGap, ownGaps.length * round) + round + REACH_DAYS;
  for (let days = -REACH_DAYS; days <= last; days += 1) {
    const theirs = heldOn(days);
    for (let near = days - REACH_DAYS; theirs && near <= days + REACH_DAYS; near += 1) {
      const ours = addedOn(near);
      if (ours && distances.some((ahead) => ours[0] - ahead < theirs[1] && theirs[0] < ours[1] - ahead))
        return plusDays(origin, days);
    }
  }
  return undefined;
}
