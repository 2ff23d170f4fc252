import * as z from 'zod';
import { seen } from '../edits.ts';
import { id, instant } from '../fields.ts';
import { saying } from '../wording.ts';
import { MAX_KEEP_DAYS, MIN_KEEP_DAYS } from './limits.ts';
import { photosMessages } from './messages.ts';

export const photo = z.object({
  id,
  taskId: id.nullable().describe('Null for a photo of a series’ instructions, which all its rounds show'),
  seriesId: id.nullable(),
  kind: z.enum(['task', 'step', 'note', 'instructions']),
  stepId: id.nullable().describe('It stays when the step is taken off the checklist'),
  noteId: id.nullable(),
  width: z.int(),
  height: z.int(),
  bytes: z.int().describe('As stored, with its thumbnail'),
  addedBy: id,
  addedAt: instant.describe('When the person added it, which may be before it reached the server'),
});
export type Photo = z.output<typeof photo>;

export const photoList = z.object({
  items: z.array(photo).describe('All of them, oldest first'),
  names: z.record(z.string(), z.string()).describe('Of those who added them, by id'),
});
export type PhotoList = z.output<typeof photoList>;

/** With none of these, a photo belongs to the task itself. */
export const photoPlace = z
  .object({
    stepId: id.optional().describe('If the task no longer has this step, the photo goes on the task'),
    noteId: id.optional().describe('One of the caller’s own notes'),
    instructions: z.enum(['true', 'false']).optional().describe('For a manager'),
  })
  .refine(
    ({ stepId, noteId, instructions }) =>
      [stepId, noteId, instructions === 'true'].filter(Boolean).length <= 1,
    { path: ['stepId'], ...saying(photosMessages.onePlace) },
  );
export type PhotoPlace = z.output<typeof photoPlace>;

export const photoQuery = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.output<typeof photoQuery>['size'];

const KEEP_RANGE = saying(photosMessages.keepRange({ min: MIN_KEEP_DAYS, max: MAX_KEEP_DAYS }));

export const keepDays = z.int(KEEP_RANGE).min(MIN_KEEP_DAYS, KEEP_RANGE).max(MAX_KEEP_DAYS, KEEP_RANGE);

export const photoSettings = z.object({
  keepDays: z
    .int()
    .nullable()
    .describe('Older photos are deleted once their task is finished. Null keeps them for ever'),
  usedMb: z.number().describe('Free organisations with an Owner in common count together'),
  limitMb: z.int(),
});
export type PhotoSettings = z.output<typeof photoSettings>;

export const photoSettingsChanges = z.object({ keepDays: keepDays.nullable().optional(), seen });
export type PhotoSettingsChanges = z.output<typeof photoSettingsChanges>;
