import * as z from 'zod';
import { COUNTS_AFTER_START_MS } from '../attendance/shiftStates.ts';
import { instant } from '../fields.ts';
import { plusMs, type Instant } from '../zone.ts';
import { shiftPlace } from './schemas.ts';

export const COMING_DAYS = 31;
export const MAX_COMING = 14;

export const comingDuty = shiftPlace.extend({
  end: instant.nullable().describe('Null for a day of a work week, which has only its branch’s start'),
});
export type ComingDuty = z.output<typeof comingDuty>;

export const coverHome = z.object({
  /** When the caller is due, less their leave. It looks far enough ahead to serve for days with no signal. */
  coming: z.array(comingDuty),
  /** For managers: requests for shifts. */
  toDecide: z.int().optional(),
});
export type CoverHome = z.output<typeof coverHome>;

/** A day of a work week has no end, so it lasts while a check-in counts for it. */
export function stillToCome(duties: readonly ComingDuty[], now: Instant): ComingDuty[] {
  return duties.filter(({ start, end }) => (end ?? plusMs(start, COUNTS_AFTER_START_MS)) > now);
}
