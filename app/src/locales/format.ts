import { MINUTE_MS, plusDays, type Day, type Weekday } from '@gig/core/days';
import { decimalHours } from '@gig/core/hours';
import { dayIn, timeIn, type Instant } from '@gig/core/zone';
import { format } from 'date-fns/format';
import { t } from './i18n';

const A_SUNDAY = '2026-01-04';

const dayPatterns = {
  short: 'EEE d MMM',
  long: 'EEEE d MMMM',
  dayAndMonth: 'd MMM',
  withYear: 'EEE d MMM yyyy',
  weekday: 'EEE',
  month: 'MMMM yyyy',
};

export function formatDay(day: Day, style: keyof typeof dayPatterns = 'short'): string {
  // Noon exists on every date, in whatever zone the device is.
  return format(new Date(`${day}T12:00:00`), dayPatterns[style]);
}

export function formatWeekday(weekday: Weekday): string {
  return formatDay(plusDays(A_SUNDAY, weekday), 'weekday');
}

export function formatDayRange(from: Day, to: Day): string {
  const style = from.slice(0, 4) === to.slice(0, 4) ? 'short' : 'withYear';
  return from === to ? formatDay(from) : `${formatDay(from, style)} – ${formatDay(to, style)}`;
}

/** A date and time on the clocks of `zone`, never the device's. */
export function formatMoment(at: Instant, zone: string): string {
  return `${formatDay(dayIn(at, zone))}, ${timeIn(at, zone)}`;
}

/** Logged time, as it is paid: "7.50 h". */
export function formatHours(minutes: number): string {
  return t('common.hours', { hours: decimalHours(minutes) });
}

/** Time that is passing: "2 h 5 min". */
export function formatElapsed(ms: number): string {
  const whole = Math.max(0, Math.floor(ms / MINUTE_MS));
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  return hours > 0 ? t('common.hoursAndMinutes', { hours, minutes }) : t('common.minutes', { minutes });
}

export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
