import * as z from 'zod';

export const timeHome = z.object({});
export type TimeHome = z.output<typeof timeHome>;
