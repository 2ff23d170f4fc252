import { clockRulesOf, zoneNamed } from '#clockRules';
import { deviceOffsetMs } from './clockRules/device.ts';
import { DAY_MS, MINUTE_MS, type Day } from './days.ts';

/** A moment in UTC, as `Date.toISOString` writes it. Instants compare and sort as text. */
export type Instant = string;

/** A time on a wall clock, `HH:mm`. */
export type ClockTime = string;

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function plusMs(at: Instant, ms: number): Instant {
  return toInstant(Date.parse(at) + ms);
}

export function msBetween(from: Instant, to: Instant): number {
  return Date.parse(to) - Date.parse(from);
}

/** How far the zone's clocks are ahead of UTC at that moment. */
export function offsetMs(epochMs: number, zone: string): number {
  const rules = clockRulesOf(zone);
  if (!rules) return deviceOffsetMs(epochMs, zone);
  let [first, last] = [0, rules.length - 1];
  while (first < last) {
    const middle = Math.ceil((first + last) / 2);
    if ((rules[middle]?.[0] ?? 0) * MINUTE_MS <= epochMs) first = middle;
    else last = middle - 1;
  }
  return (rules[first]?.[1] ?? 0) * MINUTE_MS;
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
  if (/^(etc\/)?(utc|gmt)$/i.test(name)) return 'UTC';
  // An abbreviation stands for several zones: EST would be read as Panama's.
  return /^[a-z].{3}/i.test(name) ? zoneNamed(name) : null;
}
