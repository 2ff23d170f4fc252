import * as z from 'zod';
import type { Day } from '../days.ts';
import { invalidField } from '../errors.ts';
import { day, id, timeOnDay, typedMinutes } from '../fields.ts';
import { onTheClock } from '../typedClock.ts';
import { dayIn, instantAt, timeIn, type ClockTime, type Instant } from '../zone.ts';
import { timeMessages } from './messages.ts';
import { breakMin, note, reason } from './schemas.ts';
import type { WorkSpan } from './spans.ts';

export const typedTimes = z.object({
  date: day,
  start: timeOnDay,
  end: timeOnDay,
  endsNextDay: z.boolean(),
  breakMin: z
    .string()
    .transform((typed) => typed.trim() || '0')
    .pipe(typedMinutes(breakMin)),
});

export const entryForm = typedTimes.extend({ taskId: id.nullable(), branchId: id.nullable(), note, reason });
export type EntryForm = z.input<typeof entryForm>;

export function toTypedTimes({ start, end, breakMin }: WorkSpan, zone: string): z.input<typeof typedTimes> {
  const date = dayIn(start, zone);
  return {
    date,
    start: timeIn(start, zone),
    end: timeIn(end, zone),
    endsNextDay: dayIn(end, zone) > date,
    breakMin: breakMin > 0 ? String(breakMin) : '',
  };
}

function readTime(field: 'start' | 'end', date: Day, time: ClockTime, zone: string): Instant {
  const at = instantAt(date, time, zone);
  if (!at) throw invalidField(field, timeMessages.skippedTime);
  return at;
}

/**
 * The span that the form describes. A time that still reads as in `original` keeps its instant, so that the second
 * of a repeated hour does not turn into the first when something else is edited.
 */
export function toSpan(typed: z.output<typeof typedTimes>, zone: string, original?: WorkSpan): WorkSpan {
  const was = original && toTypedTimes(original, zone);
  const kept = was?.date === typed.date ? original : undefined;
  const start =
    kept && was?.start === typed.start
      ? kept.start
      : readTime('start', ...onTheClock(typed.date, typed.start), zone);
  const end =
    kept && was?.end === typed.end && was.endsNextDay === typed.endsNextDay
      ? kept.end
      : readTime('end', ...onTheClock(typed.date, typed.end, typed.endsNextDay), zone);
  if (end < start && !typed.endsNextDay) {
    throw invalidField('end', timeMessages.endBeforeStartTyped);
  }
  return { start, end, breakMin: typed.breakMin };
}
