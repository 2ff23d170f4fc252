import * as z from 'zod';
import { DAY_MS, eachDay, plusDays, weekdayOf, type Day } from '../days.ts';
import { timeOnDay, weekdays } from '../fields.ts';
import { commonMessages } from '../messages.ts';
import { DAY_END, onTheClock } from '../typedClock.ts';
import { saying } from '../wording.ts';
import { dayIn, scheduledAt, plusMs, type ClockTime, type Instant } from '../zone.ts';
import { tasksMessages } from './messages.ts';

export const MAX_TIMES_A_DAY = 24;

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

export const schedule = z.object({
  weekdays,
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

/** Those due after `after`, up to and including `until`, earliest first. */
export function occurrencesBetween(
  { weekdays, times }: Schedule,
  zone: string,
  after: Instant,
  until: Instant,
): Occurrence[] {
  // A skipped time moves forward, and may land on another of the series' times or on the next day.
  const slots = eachDay(plusDays(dayIn(after, zone), -2), dayIn(until, zone))
    .filter((day) => weekdays.includes(weekdayOf(day)))
    .flatMap((day) => times.map((time) => slotOn(day, time)))
    .sort();
  return [...new Map(slots.map((slot) => [dueAtOf(slot, zone), slot]))]
    .map(([dueAt, slot]) => ({ slot, dueAt }))
    .filter(({ dueAt }) => dueAt > after && dueAt <= until)
    .sort((a, b) => (a.dueAt < b.dueAt ? -1 : 1));
}

/** The first `count`, which are fewer only if the clocks skip a whole day. */
export function nextOccurrences(repeat: Schedule, zone: string, after: Instant, count: number): Occurrence[] {
  // Most series repeat daily, and each day that is looked at costs.
  const soon = occurrencesBetween(repeat, zone, after, plusMs(after, DAY_MS));
  const weeks = Math.ceil(count / (repeat.weekdays.length * repeat.times.length));
  const until = plusMs(after, (7 * weeks + 1) * DAY_MS);
  return (soon.length >= count ? soon : occurrencesBetween(repeat, zone, after, until)).slice(0, count);
}

/** The one of the schedule's times that makes this round, if any does. */
export function timeOfSlot({ weekdays, times }: Schedule, slot: Slot): string | undefined {
  const day = slot.slice(0, 10);
  return times.find((written) => {
    const { time, isNextMorning } = splitTime(written);
    return time === slot.slice(11) && weekdays.includes(weekdayOf(plusDays(day, isNextMorning ? -1 : 0)));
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
