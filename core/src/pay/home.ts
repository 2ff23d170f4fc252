import * as z from 'zod';
import { overtimeWarning } from './schemas.ts';

export const MAX_WARNINGS_ON_HOME = 5;

/** For a manager, once an overtime threshold is set. */
export const payHome = z.object({
  nearOvertimeCount: z.int(),
  nearOvertime: z.array(overtimeWarning).describe(`The nearest ${MAX_WARNINGS_ON_HOME}`),
});
export type PayHome = z.output<typeof payHome>;
