import * as z from 'zod';
import { rota } from './placing.ts';
import { attendanceRecord, punchBranch } from './schemas.ts';

export const attendanceHome = z.object({
  /** The caller's open record and latest few. With `sites` and `rota`, it is all that a punch needs with no network. */
  recent: z.array(attendanceRecord),
  sites: z.array(punchBranch),
  /** From yesterday, for a week. An answer stored by an earlier release has none. */
  rota: rota.optional(),
  daysThisWeek: z.int(),
  /** The server's clock, from which a phone learns how far off its own is. An answer stored by an earlier release has none. */
  now: z.iso.datetime().optional(),
  /** For managers. */
  team: z.object({ checkedIn: z.int(), latest: z.array(attendanceRecord), toReview: z.int() }).optional(),
});
export type AttendanceHome = z.output<typeof attendanceHome>;
