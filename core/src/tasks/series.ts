import * as z from 'zod';
import { DAY_MS } from '../days.ts';
import { mergeSets, seen } from '../edits.ts';
import { id, instant, pageQuery, weekdays } from '../fields.ts';
import { changedFields } from './rules.ts';
import { schedule } from './schedule.ts';
import { newWork, stepDemands, task, workFields, type Task, type TaskEdit } from './schemas.ts';
import { mergeSteps, withoutTicks, type Step } from './steps.ts';

/** An occurrence is made this long before it is due, so that phones have it when they lose signal. */
export const MADE_AHEAD_MS = DAY_MS;
/** A round that nobody has begun this long after it was due lapses, and counts as missed. */
export const LAPSES_AFTER_MS = DAY_MS;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const toOnShift = z
  .boolean()
  .describe(
    'Each round also goes to whoever has a shift at its branch when it is due, and follows cover and swaps.',
  );

export const series = task
  .pick({
    id: true,
    orgId: true,
    branchId: true,
    title: true,
    description: true,
    assigneeIds: true,
    priority: true,
    windowMin: true,
    createdBy: true,
  })
  .extend({
    ...schedule.shape,
    checklist: z.array(z.object({ id, text: z.string(), ...stepDemands.shape })),
    toOnShift,
    stoppedAt: instant.nullable(),
  });
export type Series = z.output<typeof series>;

export const newSeries = newWork.extend({
  ...schedule.shape,
  weekdays: weekdays.default(EVERY_DAY),
  everyWeeks: schedule.shape.everyWeeks.default(1),
  monthDay: schedule.shape.monthDay.default(null),
  startsOn: schedule.shape.startsOn.default(null),
  toOnShift: toOnShift.default(false),
});
export type NewSeries = z.output<typeof newSeries>;

export const seriesChanges = workFields
  .extend({ ...schedule.shape, toOnShift })
  .partial()
  .extend({ seen });
export type SeriesChanges = z.output<typeof seriesChanges>;

/** Times are not merged: two people who each move one round would get two. */
export const seriesMerges = { assigneeIds: mergeSets, checklist: mergeSteps };

export const seriesQuery = pageQuery.extend({ assigneeId: id.optional() });
export type SeriesQuery = z.output<typeof seriesQuery>;

/** A step of the round's own that is worded as one of the series' is that step, so that it is not there twice. */
function stepsOf({ checklist }: Task, seriesSteps: Step[]): Step[] {
  const steps = withoutTicks(checklist).map(
    (own) =>
      (!seriesSteps.some(({ id }) => id === own.id) && seriesSteps.find(({ text }) => text === own.text)) ||
      own,
  );
  return steps.filter(({ id }, place) => place === steps.findIndex((step) => step.id === id));
}

/** An edit of a series as it reaches one occurrence, which keeps whatever was changed on it alone. */
export function editForOccurrence(occurrence: Task, before: Series, edit: TaskEdit): TaskEdit {
  const { assigneeIds: people, checklist: steps } = edit;
  const own = changedFields(before, occurrence);
  const untouched = Object.entries(edit).filter(([field]) => !(field in own));
  return {
    ...Object.fromEntries(untouched),
    assigneeIds: people && mergeSets(before.assigneeIds, people, occurrence.assigneeIds),
    checklist:
      steps &&
      mergeSteps(before.checklist, stepsOf(occurrence, [...before.checklist, ...steps]), steps, 'theirs'),
  };
}
