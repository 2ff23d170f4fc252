import * as z from 'zod';
import { DAY_MS, eachDay, shiftDay, weekdayOf } from '../days.ts';
import { clockTime, id, instant, pageQuery, weekdays } from '../fields.ts';
import { dayIn, scheduledAt, shiftInstant, type Instant } from '../zone.ts';
import { newWork, task, workFields, type Task, type TaskEdit } from './schemas.ts';

/** An occurrence is made this long before it is due, so that phones have it when they lose signal. */
export const MADE_AHEAD_MS = DAY_MS;
export const MAX_TIMES_A_DAY = 24;
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export const schedule = z.object({
  weekdays,
  times: z
    .array(clockTime)
    .min(1, 'Add at least one time.')
    .max(MAX_TIMES_A_DAY, `Use at most ${MAX_TIMES_A_DAY} times a day.`)
    .overwrite((times) => [...new Set(times)].sort()),
});
export type Schedule = z.output<typeof schedule>;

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

export const seriesChanges = workFields.extend(schedule.shape).partial();
export type SeriesChanges = z.output<typeof seriesChanges>;

export const seriesQuery = pageQuery.extend({ assigneeId: id.optional() });
export type SeriesQuery = z.output<typeof seriesQuery>;

export interface Occurrence {
  /** Its local date and time, which name it whatever the clocks or the zone do. */
  slot: string;
  dueAt: Instant;
}

/** Those due after `after`, up to and including `until`, earliest first. */
export function occurrencesBetween(
  { weekdays, times }: Schedule,
  zone: string,
  after: Instant,
  until: Instant,
): Occurrence[] {
  // A skipped time moves forward, and may land on another of the series' times or on the next day.
  const slotByDueAt = new Map<Instant, string>();
  for (const day of eachDay(shiftDay(dayIn(after, zone), -1), dayIn(until, zone))) {
    if (!weekdays.includes(weekdayOf(day))) continue;
    for (const time of times) slotByDueAt.set(scheduledAt(day, time, zone), `${day} ${time}`);
  }
  return [...slotByDueAt]
    .map(([dueAt, slot]) => ({ slot, dueAt }))
    .filter(({ dueAt }) => dueAt > after && dueAt <= until)
    .sort((a, b) => (a.dueAt < b.dueAt ? -1 : 1));
}

export function nextDueAfter(repeat: Schedule, zone: string, after: Instant): Instant {
  const aWeekOn = shiftInstant(after, 8 * DAY_MS);
  return occurrencesBetween(repeat, zone, after, aWeekOn)[0]?.dueAt ?? aWeekOn;
}

export function hasSlot({ weekdays, times }: Schedule, slot: string): boolean {
  return weekdays.includes(weekdayOf(slot.slice(0, 10))) && times.includes(slot.slice(11));
}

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

/** Only what differs, so that saving never puts back days or times that somebody else changed. */
export function scheduleEditBetween(before: Schedule, { weekdays, times }: Schedule): Partial<Schedule> {
  return {
    ...(String(weekdays) !== String(before.weekdays) && { weekdays }),
    ...(String(times) !== String(before.times) && { times }),
  };
}
