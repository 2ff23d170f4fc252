import * as z from 'zod';
import { id } from '../fields.ts';

export const MAX_WARNINGS_ON_HOME = 5;

export const overtimeWarning = z.object({
  memberId: id,
  displayName: z.string(),
  limit: z.enum(['weekly', 'daily']),
  limitMinutes: z.int(),
  workedMinutes: z
    .int()
    .describe('Towards that limit so far, approved or not, with the time on the clock now'),
  plannedMinutes: z.int().describe('Of published shifts that are still to come in the week'),
});
export type OvertimeWarning = z.output<typeof overtimeWarning>;

/** For a manager, once an overtime threshold is set. */
export const payHome = z.object({
  nearOvertimeCount: z.int(),
  nearOvertime: z.array(overtimeWarning).describe(`The nearest ${MAX_WARNINGS_ON_HOME}`),
});
export type PayHome = z.output<typeof payHome>;
