import * as z from 'zod';
import { HOUR_MS, MINUTE_MS, plusDays } from '../days.ts';
import { messageOfIssue } from '../errors.ts';
import { day, requiredText, text, timeOnDay } from '../fields.ts';
import { onTheClock } from '../typedClock.ts';
import type { Message } from '../wording.ts';
import { dayIn, instantAt, scheduledAt, timeIn, toInstant, type Instant } from '../zone.ts';
import { tasksMessages } from './messages.ts';
import { schedule, type Schedule } from './schedule.ts';
import { MAX_NOTE_LENGTH, newWork, stepDemands, workFields } from './schemas.ts';
import { EVERY_DAY } from './series.ts';
import { withoutTicks } from './steps.ts';

/** The due time of a task that was given only a date. */
const END_OF_DAY = '23:59';
const SHORTCUT_STEP_MS = 5 * MINUTE_MS;

export const cadences = ['weekly', 'everyWeeks', 'monthly'] as const;

const typed = workFields.extend({
  checklist: z
    .array(stepDemands.extend({ id: z.string(), text: z.string() }))
    .overwrite((steps) => withoutTicks(steps.filter(({ text }) => text.trim()))),
  dueDay: z.string(),
  dueTime: z.string(),
  repeats: z.boolean(),
  toOnShift: z.boolean(),
  windowMin: newWork.shape.windowMin,
  cadence: z.enum(cadences).default('weekly'),
  everyWeeks: z.string().optional(),
  monthDay: z.string().optional(),
  startsOn: z.string().optional(),
  weekdays: z.array(z.number()),
  times: z.array(z.string()).overwrite((times) => times.filter(Boolean)),
});
export type TypedTask = z.input<typeof typed>;
export type TypedSchedule = Pick<TypedTask, 'cadence' | keyof Schedule>;

export interface CheckedTask {
  work: Pick<z.output<typeof typed>, keyof typeof workFields.shape>;
  dueDay: string;
  dueTime: string;
  dueAt: Instant | null;
  /** Left out for a task that does not repeat. */
  repeat?: Schedule & { toOnShift: boolean };
}

/** In its stored order and spelling, so that an edit sends only what differs. Fields that are not shown do not count. */
export function readSchedule(values: TypedSchedule): z.ZodSafeParseResult<Schedule> {
  const { cadence, weekdays, times } = values;
  return schedule.safeParse({
    weekdays: cadence === 'monthly' && weekdays.length === 0 ? EVERY_DAY : weekdays,
    times: times.filter(Boolean),
    everyWeeks: cadence === 'everyWeeks' ? Number(values.everyWeeks) : 1,
    monthDay: cadence === 'monthly' ? Number(values.monthDay) : null,
    startsOn: values.startsOn || null,
  });
}

export function typedSchedule({ weekdays, times, everyWeeks, monthDay, startsOn }: Schedule): TypedSchedule {
  return {
    weekdays,
    times,
    cadence: monthDay ? 'monthly' : everyWeeks > 1 ? 'everyWeeks' : 'weekly',
    everyWeeks: String(Math.max(everyWeeks, 2)),
    monthDay: String(monthDay ?? 1),
    startsOn: startsOn ?? '',
  };
}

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
    let repeat: CheckedTask['repeat'];
    if (values.repeats) {
      const { data, error } = readSchedule(values);
      for (const issue of error?.issues ?? []) refuse(issue.path[0] as keyof Schedule, messageOfIssue(issue));
      repeat = data && { ...data, toOnShift: values.toOnShift };
    } else if (
      (values.dueDay || values.dueTime) &&
      passes('dueDay', day) &&
      (!values.dueTime || passes('dueTime', timeOnDay))
    ) {
      dueAt = readDueAt(values, zoneAt(values.branchId));
      if (!dueAt) refuse('dueTime', tasksMessages.skippedTime);
    }
    const { title, description, branchId, assigneeIds, priority, checklist, dueDay, dueTime } = values;
    const windowMin = repeat || dueAt ? values.windowMin : null;
    const work = { title, description, branchId, assigneeIds, priority, windowMin, checklist };
    return { work, dueDay, dueTime, dueAt, repeat };
  });
}

/** The reason for a move. With a `demand`, it may not be left empty. */
export function reasonForm(demand?: Message): z.ZodType<{ note: string }, { note: string }> {
  return z.object({ note: demand ? requiredText(MAX_NOTE_LENGTH, demand) : text(MAX_NOTE_LENGTH) });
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
