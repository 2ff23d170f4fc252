import * as z from 'zod';

export const noticesHome = z.object({});
export type NoticesHome = z.output<typeof noticesHome>;
