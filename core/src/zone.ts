import { DAY_MS, MINUTE_MS, type Day } from './days.ts';

/** A moment in UTC, as `Date.toISOString` writes it. Instants compare and sort as text. */
export type Instant = string;

/** A time on a wall clock, `HH:mm`. */
export type ClockTime = string;

// Clocks only change on a quarter hour, so one offset serves each.
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_REMEMBERED_OFFSETS = 50_000;
const offsets = new Map<string, number>();
const clocks = new Map<string, Intl.DateTimeFormat>();

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function shiftInstant(at: Instant, ms: number): Instant {
  return toInstant(Date.parse(at) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

function readOffsetMs(epochMs: number, timeZone: string): number {
  const n = 'numeric';
  const fields = { year: n, month: n, day: n, hour: n, minute: n, hourCycle: 'h23' } as const;
  const clock = clocks.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...fields, timeZone });
  clocks.set(timeZone, clock);
  const parts = clock.formatToParts(new Date(epochMs));
  const part = (name: string): number => Number(parts.find(({ type }) => type === name)?.value);
  // Some engines write midnight as hour 24.
  const wall = Date.UTC(part('year'), part('month') - 1, part('day'), part('hour') % 24, part('minute'));
  return wall - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

function offsetMs(epochMs: number, zone: string): number {
  const key = `${zone} ${Math.floor(epochMs / OFFSET_STEP_MS)}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset = readOffsetMs(epochMs, zone);
    if (offsets.size >= MAX_REMEMBERED_OFFSETS) offsets.clear();
    offsets.set(key, offset);
  }
  return offset;
}

function wallClock(at: Instant, zone: string): string {
  const epochMs = Date.parse(at);
  return toInstant(epochMs + offsetMs(epochMs, zone));
}

export function dayIn(at: Instant, zone: string): Day {
  return wallClock(at, zone).slice(0, 10);
}

export function timeIn(at: Instant, zone: string): ClockTime {
  return wallClock(at, zone).slice(11, 16);
}

/** When the zone's clocks show this time: the first of a repeated time, and null for one that they skipped. */
export function instantAt(day: Day, time: ClockTime, zone: string): Instant | null {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const match = [wall - DAY_MS, wall + DAY_MS]
    .map((nearby) => wall - offsetMs(nearby, zone))
    .find((candidate) => candidate + offsetMs(candidate, zone) === wall);
  return match === undefined ? null : toInstant(match);
}

/** As `instantAt`, for schedules: a skipped time moves forward by the length of the gap. */
export function scheduledAt(day: Day, time: ClockTime, zone: string): Instant {
  const wall = Date.parse(`${day}T${time}:00Z`);
  return instantAt(day, time, zone) ?? toInstant(wall - offsetMs(wall - DAY_MS, zone));
}

export function startOfDay(day: Day, zone: string): Instant {
  return scheduledAt(day, '00:00', zone);
}

/** The zone's name in its usual letter case, or null if there is no such zone. */
export function knownZone(typed: string): string | null {
  const name = typed.trim().replace(/\s+/g, '_');
  // Intl takes offsets and abbreviations too, and would read BST as Bangladesh and EST as Panama.
  if (!/^([a-z].{3}|utc$|gmt$)/i.test(name)) return null;
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // Intl may answer with an older alias (Asia/Calcutta for Asia/Kolkata); a well-spelt name is kept.
    const isWellSpelt = /^([A-Z][a-z][\w-]*\/)+[A-Z][a-z][\w-]*$/.test(name);
    return isWellSpelt && resolved.toLowerCase() !== name.toLowerCase() ? name : resolved;
  } catch {
    return null;
  }
}
