import type { PlannedShift, ShiftPattern, ShiftTimes } from '../calendar/shifts.ts';
import { placeTimes } from '../calendar/patterns.ts';
import { daysBetween, HOUR_MS, MINUTE_MS, plusDays, type Day } from '../days.ts';
import { invalidField } from '../errors.ts';
import { dayIn, msBetween, scheduledAt, timeIn, type ClockTime } from '../zone.ts';
import { scheduleMessages } from './messages.ts';

export const MAX_CYCLE_DAYS = 56;
export const DAY_MIN = 24 * 60;
const MAX_SHIFT_HOURS = 24;

export type Span = Pick<PlannedShift, 'start' | 'end'>;
type ClockSpan = Pick<ShiftTimes, 'start' | 'end'>;

export function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** With its break. The same start and end is a whole day. */
export function clockMinutes({ start, end }: ClockSpan): number {
  return (minuteOfDay(end) - minuteOfDay(start) + DAY_MIN) % DAY_MIN || DAY_MIN;
}

export function runsIntoNext(one: ClockSpan, onNextDay: ClockSpan): boolean {
  return one.end <= one.start && one.end > onNextDay.start;
}

export function overlaps(one: Span, other: Span): boolean {
  return one.start < other.end && other.start < one.end;
}

export function clockSpanOf({ start, end, timeZone }: Span & { timeZone: string }): ClockSpan {
  return { start: timeIn(start, timeZone), end: timeIn(end, timeZone) };
}

/** The same times on the clock, on another date or in another zone. */
export function movedTo(shift: Span & { timeZone: string }, day: Day, zone = shift.timeZone): Span {
  const { start, end } = clockSpanOf(shift);
  const nights = daysBetween(dayIn(shift.start, shift.timeZone), dayIn(shift.end, shift.timeZone));
  return { start: scheduledAt(day, start, zone), end: scheduledAt(plusDays(day, nights), end, zone) };
}

export function requireFitTimes(shift: Span & Pick<PlannedShift, 'breakMin' | 'timeZone'>): void {
  const { start, end, breakMin, timeZone } = shift;
  const lengthMs = msBetween(start, end);
  if (lengthMs <= 0) throw invalidField('end', scheduleMessages.endBeforeStart);
  // A whole day on the clock is 25 hours when the clocks go back.
  const time = timeIn(start, timeZone);
  const wholeDay = placeTimes({ start: time, end: time }, dayIn(start, timeZone), timeZone);
  if (lengthMs > MAX_SHIFT_HOURS * HOUR_MS && end > wholeDay.end)
    throw invalidField('end', scheduleMessages.tooLong({ count: MAX_SHIFT_HOURS }));
  if (breakMin * MINUTE_MS >= lengthMs) throw invalidField('breakMin', scheduleMessages.breakTooLong);
}

/** The cycle as it runs from its day `days`, counted from 0. A negative number puts it behind. */
export function turnCycle(cycle: ShiftPattern['cycle'], days: number): ShiftPattern['cycle'] {
  const first = days % cycle.length;
  return [...cycle.slice(first), ...cycle.slice(0, first)];
}
