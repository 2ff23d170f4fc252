/** A calendar date, `YYYY-MM-DD`. Its arithmetic runs in UTC, so no device's zone can shift it. */
export type Day = string;

/** ISO weekday: Monday is 1 and Sunday is 7. */
export type Weekday = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function plusDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: Math.max(0, daysBetween(from, to) + 1) }, (_, index) => plusDays(from, index));
}

export function weekdayOf(day: Day): Weekday {
  return new Date(day).getUTCDay() || 7;
}

export function mondayOf(day: Day): Day {
  return plusDays(day, 1 - weekdayOf(day));
}

export function firstOfMonth(day: Day, monthsLater = 0): Day {
  const date = new Date(day);
  return new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthsLater))
    .toISOString()
    .slice(0, 10);
}

export function lastOfMonth(day: Day): Day {
  return plusDays(firstOfMonth(day, 1), -1);
}
