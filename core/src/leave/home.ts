import * as z from 'zod';

export const leaveHome = z.object({});
export type LeaveHome = z.output<typeof leaveHome>;
