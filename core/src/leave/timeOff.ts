import * as z from 'zod';
import type { PlannedShift } from '../calendar/shifts.ts';
import { covers, type DateSpan } from '../dateSpans.ts';
import type { Day } from '../days.ts';
import { day } from '../fields.ts';
import { msBetween, plusMs, type Instant } from '../zone.ts';
import type { HalfDayPart } from './schemas.ts';

/** What other modules need to know of approved leave. `either` is a half day that names no part. */
export const timeOff = z.object({
  startDate: day,
  endDate: day,
  part: z.enum(['whole', 'first', 'second', 'either']),
});
export type TimeOff = z.output<typeof timeOff>;
export type PartOff = TimeOff['part'];

export function toTimeOff(
  leave: DateSpan & { halfDay: boolean | number; halfDayPart?: HalfDayPart | null },
): TimeOff {
  const { startDate, endDate, halfDay, halfDayPart } = leave;
  return { startDate, endDate, part: halfDay ? (halfDayPart ?? 'either') : 'whole' };
}

/** How much of a date somebody has off. Its two halves make a whole. */
export function partOffOn(leave: readonly TimeOff[], date: Day): PartOff | undefined {
  let part: PartOff | undefined;
  for (const each of leave) if (covers(each, date)) part = part ? 'whole' : each.part;
  return part;
}

/** When somebody has to be in by, and may leave from. A half that names no part is held against them at neither end. */
export function dueSpan(
  { start, end }: Pick<PlannedShift, 'start' | 'end'>,
  off: PartOff | undefined,
): { dueAt: Instant; dueUntil: Instant } {
  if (!off || off === 'whole') return { dueAt: start, dueUntil: end };
  const middle = plusMs(start, msBetween(start, end) / 2);
  return { dueAt: off === 'second' ? start : middle, dueUntil: off === 'first' ? end : middle };
}
