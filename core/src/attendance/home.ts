import * as z from 'zod';

export const attendanceHome = z.object({});
export type AttendanceHome = z.output<typeof attendanceHome>;
