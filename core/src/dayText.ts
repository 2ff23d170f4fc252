import { format } from 'date-fns/format';
import type { Day } from './days.ts';
import { dayIn, timeIn, type Instant } from './zone.ts';

const dayPatterns = {
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
  dayAndMonth: 'd MMM',
  withYear: 'EEE d MMM yyyy',
  weekday: 'EEE',
  weekdayInFull: 'EEEE',
  month: 'MMMM yyyy',
};

export function formatDay(day: Day, style: keyof typeof dayPatterns = 'short'): string {
  // Noon exists on every date, in whatever zone the device is.
  return format(new Date(`${day}T12:00:00`), dayPatterns[style]);
}

export function formatDayRange(from: Day, to: Day): string {
  const style = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'withYear';
  return from === to ? formatDay(from) : `${formatDay(from, style)} – ${formatDay(to, style)}`;
}

/** A date and time on the clocks of `zone`, never the device's. */
export function formatMoment(at: Instant, zone: string): string {
  return `${formatDay(dayIn(at, zone))}, ${timeIn(at, zone)}`;
}
