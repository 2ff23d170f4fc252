import { MINUTE_MS, plusDays, type Weekday } from '@gig/core/days';
import { formatDay } from '@gig/core/dayText';
import { decimalHours } from '@gig/core/hours';
import { t } from './i18n';

export { formatDay, formatDayRange, formatMoment } from '@gig/core/dayText';

const A_SUNDAY = '2026-01-04';

export function formatWeekday(weekday: Weekday): string {
  return formatDay(plusDays(A_SUNDAY, weekday), 'weekday');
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
