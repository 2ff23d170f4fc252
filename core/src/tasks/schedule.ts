import * as z from 'zod';
import { daysBetween, eachDay, lastOfMonth, mondayOf, plusDays, weekdayOf, type Day } from '../days.ts';
import { day, timeOnDay, weekdays } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { DAY_END, onTheClock } from '../typedClock.ts';
import { saying } from '../wording.ts';
import { dayIn, scheduledAt, type ClockTime, type Instant } from '../zone.ts';
import { tasksMessages } from './messages.ts';

export const MAX_TIMES_A_DAY = 24;
export const MAX_EVERY_WEEKS = 52;

/** Follows a time that is on the morning after each chosen weekday, as in a timetable: "02:00+1". */
const NEXT_MORNING = '+1';
const DAY_MINUTES = 24 * 60;

export interface RoundTime {
  time: ClockTime;
  isNextMorning: boolean;
}

export function splitTime(written: string): RoundTime {
  const isNextMorning = written.endsWith(NEXT_MORNING);
  return { time: isNextMorning ? written.slice(0, -NEXT_MORNING.length) : written, isNextMorning };
}

export function joinTime({ time, isNextMorning }: RoundTime): string {
  return isNextMorning ? time + NEXT_MORNING : time;
}

/** Counted from the start of the chosen weekday, so the next morning's are past 24 hours. */
export function minutesOf(written: string): number {
  const { time, isNextMorning } = splitTime(written);
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3)) + (isNextMorning ? DAY_MINUTES : 0);
}

function tidyTime(typed: string): string {
  const { time: typedTime, isNextMorning } = splitTime(typed.trim());
  const time = timeOnDay.safeParse(typedTime).data ?? typedTime;
  return joinTime(time === DAY_END ? { time: '00:00', isNextMorning: true } : { time, isNextMorning });
}

const roundTime = z
  .string()
  .overwrite(tidyTime)
  .regex(
    /^((0\d|1[01]):[0-5]\d(\+1)?|(1[2-9]|2[0-3]):[0-5]\d)$/,
    saying(commonMessages.chooseTime({ example: '09:00' })),
  )
  .describe('A local time. One before noon may be on the morning after each of the weekdays: "02:00+1".');

const chooseWeeks = saying(tasksMessages.chooseWeeks({ count: MAX_EVERY_WEEKS }));
const chooseMonthDay = saying(tasksMessages.chooseMonthDay);

export const schedule = z.object({
  weekdays,
  everyWeeks: z
    .int(chooseWeeks)
    .min(1, chooseWeeks)
    .max(MAX_EVERY_WEEKS, chooseWeeks)
    .describe('Counted from the week, Monday to Sunday, that holds `startsOn`.'),
  monthDay: z
    .int(chooseMonthDay)
    .min(1, chooseMonthDay)
    .max(31, chooseMonthDay)
    .nullable()
    .describe(
      'Monthly on this day, or on a shorter month’s last. `weekdays` and `everyWeeks` then do not count.',
    ),
  startsOn: day
    .nullable()
    .describe('No round is earlier. With `everyWeeks` and none given, it becomes the day of the next round.'),
  times: z
    .array(roundTime)
    .min(1, saying(tasksMessages.addTime))
    .max(MAX_TIMES_A_DAY, saying(tasksMessages.tooManyTimes({ count: MAX_TIMES_A_DAY })))
    .overwrite((times) => [...new Set(times)].sort((a, b) => minutesOf(a) - minutesOf(b))),
});
export type Schedule = z.output<typeof schedule>;

export function isMorning(time: string): boolean {
  return /^(0\d|1[01]):[0-5]\d$/.test(time);
}

/** Whether a time that is typed after `previous` carries the same night on, as 02:00 does after 22:00. */
export function continuesNight(previous: string | undefined, time: ClockTime): boolean {
  if (!previous || !isMorning(time)) return false;
  const gap = minutesOf(time) + DAY_MINUTES - minutesOf(tidyTime(previous));
  return gap <= DAY_MINUTES / 2;
}

/** A round's local date and time, which name it whatever the clocks or the zone do. */
export type Slot = string;

export interface Occurrence {
  slot: Slot;
  dueAt: Instant;
}

function slotOn(day: Day, written: string): Slot {
  const { time, isNextMorning } = splitTime(written);
  return onTheClock(day, time, isNextMorning).join(' ');
}

export function dueAtOf(slot: Slot, zone: string): Instant {
  return scheduledAt(slot.slice(0, 10), slot.slice(11), zone);
}

function runsOn({ weekdays, everyWeeks, monthDay, startsOn }: Schedule, day: Day): boolean {
  if (startsOn && day < startsOn) return false;
  if (monthDay) return Number(day.slice(8)) === Math.min(monthDay, Number(lastOfMonth(day).slice(8)));
  if (!weekdays.includes(weekdayOf(day))) return false;
  return !startsOn || Math.floor(daysBetween(mondayOf(startsOn), day) / 7) % everyWeeks === 0;
}

function occurrencesOn(days: Day[], { times }: Schedule, zone: string, after: Instant): Occurrence[] {
  // A skipped time moves forward, and may land on another of the series' times or on the next day.
  const slots = days.flatMap((day) => times.map((time) => slotOn(day, time))).sort();
  return [...new Map(slots.map((slot) => [dueAtOf(slot, zone), slot]))]
    .map(([dueAt, slot]) => ({ slot, dueAt }))
    .filter(({ dueAt }) => dueAt > after)
    .sort((a, b) => (a.dueAt < b.dueAt ? -1 : 1));
}

/** The first day whose rounds may still be due after this: the next morning's, moved on by a clock change. */
function firstDayFor(after: Instant, zone: string): Day {
  return plusDays(dayIn(after, zone), -2);
}

/** Those due after `after`, up to and including `until`, earliest first. */
export function occurrencesBetween(
  repeat: Schedule,
  zone: string,
  after: Instant,
  until: Instant,
): Occurrence[] {
  const days = eachDay(firstDayFor(after, zone), dayIn(until, zone)).filter((day) => runsOn(repeat, day));
  return occurrencesOn(days, repeat, zone, after).filter(({ dueAt }) => dueAt <= until);
}

export function nextOccurrences(repeat: Schedule, zone: string, after: Instant, count: number): Occurrence[] {
  const [first, today] = [firstDayFor(after, zone), dayIn(after, zone)];
  const days: Day[] = [];
  // The rounds of days up to today may be over, and a later day's may come before the morning after an earlier one.
  let wanted = Math.ceil(count / repeat.times.length) + 1;
  const start = repeat.startsOn && repeat.startsOn > first ? repeat.startsOn : first;
  const last = plusDays(start > today ? start : today, (wanted + 1) * MAX_EVERY_WEEKS * 7);
  for (let day = start; wanted > 0 && day <= last; day = plusDays(day, 1)) {
    if (!runsOn(repeat, day)) continue;
    days.push(day);
    if (day > today) wanted -= 1;
  }
  return occurrencesOn(days, repeat, zone, after).slice(0, count);
}

/** Weeks are counted from a first day. If none was chosen, it is the day of the next round. */
export function withFirstDay<Repeat extends Schedule>(repeat: Repeat, zone: string, now: Instant): Repeat {
  if (repeat.startsOn || repeat.monthDay || repeat.everyWeeks === 1) return repeat;
  const week = eachDay(firstDayFor(now, zone), plusDays(dayIn(now, zone), 7));
  const isAhead = (day: Day): boolean =>
    runsOn(repeat, day) && occurrencesOn([day], repeat, zone, now).length > 0;
  return { ...repeat, startsOn: week.find(isAhead) ?? null };
}

/** The one of the schedule's times that makes this round, if any does. */
export function timeOfSlot(repeat: Schedule, slot: Slot): string | undefined {
  const day = slot.slice(0, 10);
  return repeat.times.find((written) => {
    const { time, isNextMorning } = splitTime(written);
    return time === slot.slice(11) && runsOn(repeat, plusDays(day, isNextMorning ? -1 : 0));
  });
}

/** The times of `some` whose hour on the clock `others` lack. */
function timesOnlyIn(some: Schedule, others: Schedule): string[] {
  const kept = others.times.map((written) => splitTime(written).time);
  return some.times.filter((written) => !kept.includes(splitTime(written).time));
}

/** 23:30 to 00:30 is an hour later, whether or not it is marked as the next morning. 09:00 to 22:00 is not the day before. */
function minutesMoved(from: string, to: string): number {
  const minutes = minutesOf(to) - minutesOf(from);
  return Math.abs(minutes) > 0.75 * DAY_MINUTES ? minutes - Math.sign(minutes) * DAY_MINUTES : minutes;
}

/** As many of `times` as there are `others`: those that lie nearest to one, in their order. */
function nearestTo(others: string[], times: string[]): string[] {
  const distance = (time: string): number =>
    Math.min(...others.map((other) => Math.abs(minutesMoved(time, other))));
  const nearest = [...times].sort((a, b) => distance(a) - distance(b)).slice(0, others.length);
  return times.filter((time) => nearest.includes(time));
}

/**
 * What a round is called once the schedule has changed, or undefined if it has no place in it. A time that goes while
 * another comes was moved, and its rounds move with it.
 */
export function slotAfterEdit(before: Schedule, after: Schedule, slot: Slot): Slot | undefined {
  if (timeOfSlot(after, slot)) return slot;
  const [gone, come] = [timesOnlyIn(before, after), timesOnlyIn(after, before)];
  const from = timeOfSlot(before, slot);
  const to = from && nearestTo(gone, come)[nearestTo(come, gone).indexOf(from)];
  if (!to) return undefined;
  const minutes = minutesOf(slot.slice(11)) + minutesMoved(from, to);
  const moved = `${plusDays(slot.slice(0, 10), Math.floor(minutes / DAY_MINUTES))} ${splitTime(to).time}`;
  return timeOfSlot(after, moved) ? moved : undefined;
}
