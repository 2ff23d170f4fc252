import * as z from 'zod';
import { absence } from './schemas.ts';

export const leaveHome = z.object({
  pending: z.int().describe('The caller’s own requests that wait for a decision.'),
  next: absence
    .pick({ startDate: true, endDate: true, status: true })
    .nullable()
    .describe('The caller’s first pending request, or else their next approved leave.'),
  team: z
    .object({
      toDecide: z.int(),
      awayToday: z.int(),
      away: z.array(absence).describe('The first few of `awayToday`.'),
    })
    .optional()
    .describe('For managers and Owners.'),
});
export type LeaveHome = z.output<typeof leaveHome>;
