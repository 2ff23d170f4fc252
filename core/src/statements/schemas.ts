import * as z from 'zod';
import { dayRange, id, instant } from '../fields.ts';
import { saying } from '../wording.ts';
import { statementsMessages } from './messages.ts';

export const MAX_STATEMENT_PHOTOS = 24;
/** Of visits, of shifts and of rounds, each. A page of this many runs to hundreds of sheets. */
export const MAX_STATEMENT_LINES = 10_000;
export const PHOTOS_TO_CHOOSE_FROM = 120;
const ID_AND_COMMA_LENGTH = 37;

export const statementFileQuery = dayRange.safeExtend({
  photoIds: z
    .string()
    .max(
      MAX_STATEMENT_PHOTOS * ID_AND_COMMA_LENGTH,
      saying(statementsMessages.tooManyPhotos({ count: MAX_STATEMENT_PHOTOS })),
    )
    .default('')
    .describe('The photos to show, joined by commas')
    .transform((list) => [...new Set(list.split(',').filter(Boolean))])
    .pipe(z.array(id)),
});
export type StatementFileQuery = z.output<typeof statementFileQuery>;

export const statementPhoto = z.object({ id, taskId: id, title: z.string(), addedAt: instant });
export type StatementPhoto = z.output<typeof statementPhoto>;

/** Has a key only for a module that is on. */
export const statementSummary = z.object({
  attendance: z
    .object({
      plannedMinutes: z.int(),
      coveredMinutes: z.int(),
      gaps: z.int(),
      visits: z.int(),
      onSiteMinutes: z.int(),
    })
    .optional(),
  tasks: z
    .object({ roundsDone: z.int(), roundsMissed: z.int(), roundsOverdue: z.int(), problems: z.int() })
    .optional(),
  photos: z
    .array(statementPhoto)
    .optional()
    .describe('To choose from: those of problems, and then the latest'),
});
export type StatementSummary = z.output<typeof statementSummary>;
