import * as z from 'zod';
import { day } from '../fields.ts';
import { timeEntry, timeTotals } from './schemas.ts';

export const weekCount = z.object({ count: z.int(), latest: day.nullable() });

export const timeHome = timeTotals.extend({
  weekStart: day,
  timer: timeEntry.nullable(),
  weeksToMend: weekCount.describe('The caller’s weeks with rejected hours or a held timer'),
  weeksToSubmit: weekCount.describe('The caller’s other past weeks with drafts'),
  countedWeeks: z
    .object({ toMend: z.array(day), toSubmit: z.array(day) })
    .optional()
    .describe('The first days of those weeks, newest first'),
  weeksToApprove: z.int(),
});
export type TimeHome = z.output<typeof timeHome>;
