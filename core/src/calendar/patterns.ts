import { daysBetween, eachDay, plusDays, type Day } from '../days.ts';
import type { DayRange } from '../fields.ts';
import { scheduledAt } from '../zone.ts';
import type { PatternGap, PlannedShift, ShiftPattern, ShiftTimes } from './shifts.ts';

// A pattern's shifts are never stored, so dates that nobody looks at cost nothing. Each still has a lasting id: the
// pattern's, with the number of its date in the last four digits.

type Span = Pick<PlannedShift, 'start' | 'end'>;

const DAY_ZERO = '1999-01-01';
const STEM_LENGTH = 32;

/** Makes a new UUID fit to be a pattern's id. Given the id of one of its shifts, it gives the pattern's. */
export function toPatternId(uuid: string): string {
  return `${uuid.slice(0, STEM_LENGTH)}0000`;
}

function toDigits(dayNumber: number): string {
  return dayNumber.toString(16).padStart(4, '0');
}

export function patternShiftId(patternId: string, day: Day): string {
  return patternId.slice(0, STEM_LENGTH) + toDigits(daysBetween(DAY_ZERO, day));
}

/** The date that a pattern made this shift for. */
export function patternDayOf(shiftId: string): Day {
  return plusDays(DAY_ZERO, parseInt(shiftId.slice(STEM_LENGTH), 16));
}

export function patternCovers(
  { fromDate, toDate }: Pick<ShiftPattern, 'fromDate' | 'toDate'>,
  day: Day,
): boolean {
  return fromDate <= day && (toDate === null || day <= toDate);
}

/** The clock's times hold, so a night in which the clocks change is an hour shorter or longer. */
export function placeTimes({ start, end }: Pick<ShiftTimes, 'start' | 'end'>, day: Day, zone: string): Span {
  return {
    start: scheduledAt(day, start, zone),
    end: scheduledAt(end > start ? day : plusDays(day, 1), end, zone),
  };
}

/** The shifts that these patterns make in a range. */
export function patternShifts(
  patterns: readonly ShiftPattern[],
  gaps: readonly PatternGap[],
  { from, to }: DayRange,
): PlannedShift[] {
  if (patterns.length === 0) return [];
  const firstNumber = daysBetween(DAY_ZERO, from);
  const dates = eachDay(from, to).map((day, index) => ({ day, digits: toDigits(firstNumber + index) }));
  const skipped = new Set(gaps.map(({ patternId, day }) => patternShiftId(patternId, day)));
  const withGaps = new Set(gaps.map(({ patternId }) => patternId));
  // A team shares a few times, and placing one on the clock is the costly part. Each list is by date.
  const placed = new Map<string, Span[]>();
  const spansOf = (key: string): Span[] => placed.get(key) ?? (placed.set(key, []).get(key) as Span[]);
  const daysSince = new Map<Day, number>();
  const shifts: PlannedShift[] = [];
  for (const pattern of patterns) {
    const { id: patternId, memberId, branchId, timeZone, cycle } = pattern;
    const daysBefore = daysSince.get(pattern.fromDate) ?? daysBetween(pattern.fromDate, from);
    daysSince.set(pattern.fromDate, daysBefore);
    const [stem, hasGaps] = [patternId.slice(0, STEM_LENGTH), withGaps.has(patternId)];
    // Days of a cycle mostly have the times of the one before.
    let last: { times: ShiftTimes; spans: Span[] } | undefined;
    dates.forEach(({ day, digits }, index) => {
      const times = patternCovers(pattern, day) && cycle[(daysBefore + index) % cycle.length];
      if (!times) return;
      const id = stem + digits;
      if (hasGaps && skipped.has(id)) return;
      if (last?.times.start !== times.start || last.times.end !== times.end)
        last = { times, spans: spansOf(times.start + times.end + timeZone) };
      const span = (last.spans[index] ??= placeTimes(times, day, timeZone));
      // An hour that the clocks skip can be all of a short shift.
      if (span.end <= span.start) return;
      const { breakMin, templateId = null } = times;
      shifts.push({
        id,
        memberId,
        branchId,
        day,
        timeZone,
        start: span.start,
        end: span.end,
        breakMin,
        published: true,
        templateId,
        patternId,
        coversId: null,
      });
    });
  }
  return shifts;
}
