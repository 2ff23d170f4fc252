import * as z from 'zod';

export const clockRules = z
  .array(z.tuple([z.number(), z.number()]))
  .describe(
    'A zone’s offsets, oldest first: from when each holds, in minutes since 1970, and its minutes ahead of UTC.',
  );
export type ClockRules = z.output<typeof clockRules>;
