import * as z from 'zod';

/** What a new organisation's Owner still has to do. */
export const setupHome = z.object({ needsBranch: z.boolean(), needsCrew: z.boolean() });
export type SetupHome = z.output<typeof setupHome>;
