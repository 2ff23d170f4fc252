import * as z from 'zod';
import { MINUTE_MS } from '../days.ts';
import { day, id, instant } from '../fields.ts';
import { msBetween } from '../zone.ts';

/** A shift as it was planned. What became of it is attendance's to say. */
export const plannedShift = z.object({
  id,
  memberId: id.nullable().describe('Null for an open shift'),
  branchId: id.nullable(),
  day: day.describe('The date of `start` in `timeZone`'),
  timeZone: z.string(),
  start: instant,
  end: instant,
  breakMin: z.int().describe('Unpaid'),
  published: z.boolean(),
  templateId: id.nullable().describe('The named shift that it was made from'),
  patternId: id.nullable().describe('The pattern that it is, or was, one of'),
  coversId: id.nullable().describe('The shift of somebody absent that it stands in for'),
});
export type PlannedShift = z.output<typeof plannedShift>;

/** Times on the wall clock. An end that is not after the start is on the next date. */
export const shiftTimes = z.object({
  start: z.string(),
  end: z.string(),
  breakMin: z.int(),
  templateId: id.optional(),
});
export type ShiftTimes = z.output<typeof shiftTimes>;

export const shiftPattern = z.object({
  id,
  memberId: id,
  branchId: id.nullable(),
  timeZone: z.string(),
  fromDate: day.describe('The date of the cycle’s first day'),
  toDate: day.nullable().describe('Its last date. Null while it runs on'),
  cycle: z.array(shiftTimes.nullable()).describe('Null is a day off'),
});
export type ShiftPattern = z.output<typeof shiftPattern>;

/** A date on which a pattern makes no shift, as that one was changed or removed. */
export const patternGap = z.object({ patternId: id, day });
export type PatternGap = z.output<typeof patternGap>;

/** Less the break. */
export function plannedMinutes({
  start,
  end,
  breakMin,
}: Pick<PlannedShift, 'start' | 'end' | 'breakMin'>): number {
  return msBetween(start, end) / MINUTE_MS - breakMin;
}

export function byStart(one: PlannedShift, other: PlannedShift): number {
  if (one.start !== other.start) return one.start < other.start ? -1 : 1;
  return one.id < other.id ? -1 : 1;
}
