import * as z from 'zod';
import { HOUR_MS, MINUTE_MS, plusDays } from '../days.ts';
import { messageOfIssue } from '../errors.ts';
import { day, timeOnDay } from '../fields.ts';
import { onTheClock } from '../typedClock.ts';
import type { Message } from '../wording.ts';
import { dayIn, instantAt, scheduledAt, timeIn, toInstant, type Instant } from '../zone.ts';
import { tasksMessages } from './messages.ts';
import { schedule, type Schedule } from './schedule.ts';
import { workFields } from './schemas.ts';

/** The due time of a task that was given only a date. */
const END_OF_DAY = '23:59';
const SHORTCUT_STEP_MS = 5 * MINUTE_MS;

const typed = workFields.extend({
  checklist: z
    .array(z.object({ id: z.string(), text: z.string() }))
    .overwrite((steps) => steps.filter(({ text }) => text.trim())),
  dueDay: z.string(),
  dueTime: z.string(),
  repeats: z.boolean(),
  toOnShift: z.boolean(),
  weekdays: z.array(z.number()),
  times: z.array(z.string()).overwrite((times) => times.filter(Boolean)),
});
export type TypedTask = z.input<typeof typed>;
export type CheckedTask = z.output<typeof typed> & { dueAt: Instant | null };

/** Null while what is typed is no time. */
export function readDueAt(
  { dueDay, dueTime }: Pick<TypedTask, 'dueDay' | 'dueTime'>,
  zone: string,
): Instant | null {
  const [date, time] = [day.safeParse(dueDay).data, timeOnDay.safeParse(dueTime || END_OF_DAY).data];
  return date && time ? instantAt(...onTheClock(date, time), zone) : null;
}

/** The one editor of tasks and series. Times are typed on the clocks of their branch. */
export function taskForm(zoneAt: (branchId: string | null) => string): z.ZodType<CheckedTask, TypedTask> {
  return typed.transform((values, context) => {
    const refuse = (field: keyof TypedTask, message: Message): void =>
      context.addIssue({ code: 'custom', path: [field], ...message });
    const passes = (field: keyof TypedTask, rule: z.ZodType): boolean => {
      const issue = rule.safeParse(values[field]).error?.issues[0];
      if (issue) refuse(field, messageOfIssue(issue));
      return !issue;
    };

    passes('checklist', workFields.shape.checklist);
    let dueAt: Instant | null = null;
    let repeat: Schedule | undefined;
    if (values.repeats) {
      passes('weekdays', schedule.shape.weekdays);
      passes('times', schedule.shape.times);
      // In their stored order and spelling, so that an edit sends them only if they differ.
      repeat = schedule.safeParse(values).data;
    } else if (
      (values.dueDay || values.dueTime) &&
      passes('dueDay', day) &&
      (!values.dueTime || passes('dueTime', timeOnDay))
    ) {
      dueAt = readDueAt(values, zoneAt(values.branchId));
      if (!dueAt) refuse('dueTime', tasksMessages.skippedTime);
    }
    return { ...values, ...repeat, dueAt };
  });
}

export function typedDue(dueAt: Instant | null, zone: string): Pick<TypedTask, 'dueDay' | 'dueTime'> {
  return dueAt ? { dueDay: dayIn(dueAt, zone), dueTime: timeIn(dueAt, zone) } : { dueDay: '', dueTime: '' };
}

export function dueShortcuts(
  now: Instant,
  zone: string,
): Record<'none' | 'inAnHour' | 'today' | 'tomorrow', Instant | null> {
  const today = dayIn(now, zone);
  return {
    none: null,
    inAnHour: toInstant(Math.ceil((Date.parse(now) + HOUR_MS) / SHORTCUT_STEP_MS) * SHORTCUT_STEP_MS),
    today: scheduledAt(today, END_OF_DAY, zone),
    tomorrow: scheduledAt(plusDays(today, 1), '09:00', zone),
  };
}
