import type { ShiftOutcome } from '../attendance/shiftStates.ts';
import { placeTimes } from '../calendar/patterns.ts';
import type { PlannedShift } from '../calendar/shifts.ts';
import { MINUTE_MS, type Day } from '../days.ts';
import { neededOn, shiftsFor } from '../schedule/grid.ts';
import type { ShiftTemplate } from '../schedule/schemas.ts';
import { msBetween, type Instant } from '../zone.ts';
import type { CoverNeed } from './schemas.ts';

/** A place that somebody is to fill: a shift, a day of a work week, or what a named shift lacks. */
export interface Post extends ShiftOutcome, Pick<PlannedShift, 'memberId' | 'branchId' | 'start' | 'end'> {
  shiftId: string | null;
  coversId: string | null;
}

export interface Moment {
  now: Instant;
  graceMin: number;
}

type Span = Pick<PlannedShift, 'start' | 'end'>;
export type Gap = Span & Pick<CoverNeed, 'cause'>;

export function isPastGrace(since: Instant, { now, graceMin }: Moment): boolean {
  return msBetween(since, now) > graceMin * MINUTE_MS;
}

/** When its person checked out, if that was too long before the end. It may be for a break. */
export function leftAt({ state, records, dueUntil }: ShiftOutcome, graceMin: number): Instant | undefined {
  const outAt = records[records.length - 1]?.outAt;
  return state === 'worked' && outAt && isPastGrace(outAt, { now: dueUntil, graceMin }) ? outAt : undefined;
}

/**
 * The first part of a shift that is not over and that nobody is set to work. `covers` are the shifts that stand in for
 * it. Whether those are filled is their own matter.
 */
export function gapIn(shift: Span & ShiftOutcome, covers: readonly Span[], moment: Moment): Gap | undefined {
  const { start, end, state, dueAt, dueUntil } = shift;
  const left = leftAt(shift, moment.graceMin);
  const gaps: (Gap | false)[] =
    state === 'open' || state === 'on_leave'
      ? [{ cause: state, start, end }]
      : [
          dueAt > start && { cause: 'on_leave', start, end: dueAt },
          state === 'missing' && { cause: 'missing', start: dueAt, end: dueUntil },
          !!left && { cause: 'left', start: left, end: dueUntil },
          dueUntil < end && { cause: 'on_leave', start: dueUntil, end },
        ];
  return gaps
    .flatMap((gap) => (gap ? afterCovers(gap, covers) : []))
    .find((gap) => gap.end > moment.now && gap.end > gap.start);
}

/** A stand-in may come after the gap begins. One who cannot stay to its end leaves the rest to fill. */
function afterCovers(gap: Gap, covers: readonly Span[]): Gap {
  const start = covers
    .filter((cover) => cover.start < gap.end)
    .reduce((latest, { end }) => (end > latest ? end : latest), gap.start);
  return { ...gap, start };
}

/** How many shifts a named shift lacks on a date. A shift and its stand-in's count as one. */
export function shortfallOf(
  template: ShiftTemplate,
  day: Day,
  zone: string,
  shifts: readonly PlannedShift[],
): (Span & { people: number }) | undefined {
  const needed = neededOn(template, day);
  if (needed === 0) return undefined;
  const planned = shiftsFor(template, day, zone, shifts);
  const standIns = planned.filter(({ coversId }) => coversId);
  const ids = new Set<string | null>(standIns.length > 0 ? planned.map(({ id }) => id) : []);
  const count = planned.length - standIns.filter(({ coversId }) => ids.has(coversId)).length;
  return count < needed ? { ...placeTimes(template, day, zone), people: needed - count } : undefined;
}

const STEP_MS = 5 * MINUTE_MS;

/** A stand-in is due when they can be there, so that somebody else's absence does not make them late. */
export function standInStart(gap: Span, now: Instant, arrivesInMin: number): Instant {
  if (gap.start > now) return gap.start;
  return new Date(Math.ceil((Date.parse(now) + arrivesInMin * MINUTE_MS) / STEP_MS) * STEP_MS).toISOString();
}
