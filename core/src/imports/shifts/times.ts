import { DAY_MIN, minuteOfDay } from '../../schedule/times.ts';
import { foldText } from '../../search.ts';
import { readClockTime } from '../../typedClock.ts';
import type { ClockTime } from '../../zone.ts';

/** On the clock. An end that is not after the start is on the next date. */
export interface Times {
  start: ClockTime;
  end: ClockTime;
}

export interface WrittenTimes {
  /** Each is one way to read the cell, as its shifts. With more than one, somebody must be asked. */
  readings: Times[][];
  /** Whatever else the cell says, folded. */
  rest: string;
}

interface WrittenTime {
  minute: number;
  hasHalf: boolean;
  /** It says neither am nor pm, and a 12-hour clock could show it. */
  mayBeLater: boolean;
  isPadded: boolean;
}

const HALF_DAY = DAY_MIN / 2;
/** People who write "2-10" mostly mean the afternoon. */
const EARLIEST_PLAIN_START = 7 * 60;
const TIME = /\d{1,2}(?:[:.H]?\d\d(?::\d\d)?)?(?: ?(?:[AP]\.?M\b\.?|[AP]\b|H\b|HRS\b|UHR\b))?/.source;
const SPAN = new RegExp(
  String.raw`(^|[^\w:.-])(${TIME}) ?(?:-+>?|~|→|TO|TILL?|UNTIL|BIS|A) ?(${TIME})(?![\w:-]|\.\d)`,
  'g',
);
const JOINERS = /^(?:[\s,;/&+|()-]|AND\b)+|[\s,;/&+|()-]+$/g;

export function foldCell(text: string): string {
  return foldText(text)
    .replace(/\b(NOON|MIDDAY)\b/g, '12PM')
    .replace(/\bMIDNIGHT\b/g, '12AM');
}

export function readTime(text: string): WrittenTime | null {
  const time = readClockTime(text.replace(/ ?(H|HRS|UHR)$/, ''));
  if (!time) return null;
  const [minute, hasHalf] = [minuteOfDay(time), /[AP]/.test(text)];
  const mayBeLater = !hasHalf && minute >= 60 && minute < HALF_DAY + 60;
  return { minute, hasHalf, mayBeLater, isPadded: text.startsWith('0') };
}

function toClock(minute: number): ClockTime {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;
}

/** How long a 12-hour clock takes from one to the other. */
const halfDayGap = (from: number, to: number): number => (to - from + 2 * DAY_MIN) % HALF_DAY || HALF_DAY;

/** In "9-5pm" and "7pm-7", the time with no am or pm is the one that makes the shorter shift. */
function withBothHalves(start: WrittenTime, end: WrittenTime): WrittenTime[] {
  const gap = halfDayGap(start.minute, end.minute);
  if (start.mayBeLater && !start.isPadded && end.hasHalf)
    return [{ ...end, minute: (end.minute - gap + DAY_MIN) % DAY_MIN }, end];
  if (start.hasHalf && end.mayBeLater) return [start, { ...start, minute: (start.minute + gap) % DAY_MIN }];
  return [start, end];
}

/** Null if a later shift of the cell would start on the next date. */
function toShifts(minutes: readonly number[]): Times[] | null {
  const starts = minutes.filter((_, index) => index % 2 === 0);
  if (starts.some((start, index) => start >= DAY_MIN || start < (starts[index - 1] ?? 0))) return null;
  return starts.map((start, index) => ({ start: toClock(start), end: toClock(minutes[2 * index + 1] ?? 0) }));
}

/** "19-7" can only be a night. "9-5" may end at five in the afternoon, or in the morning. */
function readingsOf(times: readonly WrittenTime[]): Times[][] {
  const [first] = times as [WrittenTime];
  const asWritten = times.map(({ minute }) => minute);
  const goesBack = times.some(
    (time, index) => time.mayBeLater && first.mayBeLater && time.minute <= (asWritten[index - 1] ?? 0),
  );
  const isEarly =
    !first.isPadded && first.minute < EARLIEST_PLAIN_START && times.every((time) => time.mayBeLater);
  const onwardsFrom = (start: number): number[] =>
    times.slice(1).reduce(
      (minutes, { minute, mayBeLater }, index) => {
        const last = minutes[index] ?? 0;
        return [...minutes, mayBeLater ? last + halfDayGap(last, minute) : minute];
      },
      [start],
    );
  const others =
    goesBack || isEarly ? [first.minute, (first.minute + HALF_DAY) % DAY_MIN].map(onwardsFrom) : [];
  const readings = [...others, asWritten].map(toShifts).filter((shifts) => shifts !== null);
  return [...new Map(readings.map((shifts) => [writeTimes(shifts), shifts])).values()];
}

/** Takes "07:00-19:00", "19-7", "9am to 5:30pm", "0900-1730" and "7-11, 15-19". Null if the cell has no such times. */
export function readTimes(text: string): WrittenTimes | null {
  const times: (WrittenTime | null)[] = [];
  const rest = foldCell(text).replace(SPAN, (_, before: string, from: string, to: string) => {
    const [start, end] = [readTime(from), readTime(to)];
    times.push(...(start && end ? withBothHalves(start, end) : [null]));
    return before;
  });
  const readings = times.length > 0 && !times.includes(null) ? readingsOf(times as WrittenTime[]) : [];
  return readings.length > 0 ? { readings, rest: rest.replace(JOINERS, '') } : null;
}

export function writeTimes(shifts: readonly Times[]): string {
  return shifts.map(({ start, end }) => `${start}-${end}`).join(', ');
}
