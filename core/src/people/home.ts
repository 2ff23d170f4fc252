import * as z from 'zod';

/** What an Owner still has to set up. */
export const setupHome = z.object({
  needsBranch: z.boolean(),
  needsCrew: z.boolean(),
  unplaced: z.int().describe('How many active people no manager oversees, as they have no branch.'),
});
export type SetupHome = z.output<typeof setupHome>;
