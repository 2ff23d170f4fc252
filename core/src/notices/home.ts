import * as z from 'zod';

/** Counting stops here, as the bell says "99+" from then on. */
export const MAX_UNREAD_COUNTED = 100;

export const noticesHome = z.object({ unread: z.int() });
export type NoticesHome = z.output<typeof noticesHome>;
