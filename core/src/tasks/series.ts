import * as z from 'zod';
import { DAY_MS } from '../days.ts';
import { mergeSets, seen } from '../edits.ts';
import { id, instant, pageQuery, weekdays } from '../fields.ts';
import { schedule } from './schedule.ts';
import { newWork, task, workFields, type Task, type TaskEdit } from './schemas.ts';
import { mergeSteps } from './steps.ts';

/** An occurrence is made this long before it is due, so that phones have it when they lose signal. */
export const MADE_AHEAD_MS = DAY_MS;
/** A round that nobody has begun this long after it was due lapses, and counts as missed. */
export const LAPSES_AFTER_MS = DAY_MS;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export const series = task
  .pick({
    id: true,
    orgId: true,
    branchId: true,
    title: true,
    description: true,
    assigneeIds: true,
    priority: true,
    createdBy: true,
  })
  .extend({
    ...schedule.shape,
    checklist: z.array(z.object({ id, text: z.string() })),
    stoppedAt: instant.nullable(),
  });
export type Series = z.output<typeof series>;

export const newSeries = newWork.extend({
  ...schedule.shape,
  weekdays: weekdays.default(EVERY_DAY),
});
export type NewSeries = z.output<typeof newSeries>;

export const seriesChanges = workFields.extend(schedule.shape).partial().extend({ seen });
export type SeriesChanges = z.output<typeof seriesChanges>;

/** Times are not merged: two people who each move one round would get two. */
export const seriesMerges = { assigneeIds: mergeSets, checklist: mergeSteps };

export const seriesQuery = pageQuery.extend({ assigneeId: id.optional() });
export type SeriesQuery = z.output<typeof seriesQuery>;

/** An edit of a series as it reaches one occurrence, which keeps the stand-ins and the steps given to it alone. */
export function editForOccurrence(occurrence: Task, before: Series, edit: TaskEdit): TaskEdit {
  const { assigneeIds: people, checklist: steps } = edit;
  const wasOn = (memberId: string): boolean => before.assigneeIds.includes(memberId);
  const seriesSteps = [...before.checklist, ...(steps ?? [])];
  const ownSteps = occurrence.checklist.filter(
    (own) => !seriesSteps.some((step) => step.id === own.id || step.text === own.text),
  );
  return {
    ...edit,
    assigneeIds: people && [
      ...occurrence.assigneeIds.filter((memberId) => !wasOn(memberId) && !people.includes(memberId)),
      ...people.filter((memberId) => !wasOn(memberId) || occurrence.assigneeIds.includes(memberId)),
    ],
    checklist: steps && [...steps, ...ownSteps],
  };
}
