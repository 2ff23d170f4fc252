import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { DAY_MS, MINUTE_MS, type Day } from './days.ts';

/** A moment in UTC, as `Date.toISOString` writes it. Instants compare and sort as text. */
export type Instant = string;

/** A time on a wall clock, `HH:mm`. */
export type ClockTime = string;

// Clocks only change on a quarter hour, so one offset serves each.
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_REMEMBERED_OFFSETS = 50_000;
const offsets = new Map<string, number>();

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function shiftInstant(at: Instant, ms: number): Instant {
  return toInstant(Date.parse(at) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

// Only the offset is taken from date-fns-tz: its wall-clock results depend on the host's zone near clock changes.
function offsetMs(epochMs: number, zone: string): number {
  const key = `${zone} ${Math.floor(epochMs / OFFSET_STEP_MS)}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset = -Date.parse(`1970-01-01T00:00:00${formatInTimeZone(epochMs, zone, 'xxx')}`) || 0;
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
  if (!/^[a-z]/i.test(name)) return null;
  try {
    const resolved = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
    // Intl may answer with an older alias (Asia/Calcutta for Asia/Kolkata); a well-spelt name is kept.
    const isWellSpelt = /^([A-Z][a-z][\w-]*\/)+[A-Z][a-z][\w-]*$/.test(name);
    return isWellSpelt && resolved.toLowerCase() !== name.toLowerCase() ? name : resolved;
  } catch {
    return null;
  }
}
