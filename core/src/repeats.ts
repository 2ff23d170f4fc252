import * as z from 'zod';
import { id } from './fields.ts';

/** How long the answer to a keyed write is kept. Its key is kept for ever. */
export const ANSWER_KEPT_HOURS = 24;

/** What a repeat gets once the first answer is gone. `id` is that answer's, if it had one. */
export const alreadyDone = z.object({ alreadyDone: z.literal(true), id: id.optional() });
export type AlreadyDone = z.output<typeof alreadyDone>;

export function isAlreadyDone(answer: unknown): answer is AlreadyDone {
  return typeof answer === 'object' && answer !== null && 'alreadyDone' in answer;
}
