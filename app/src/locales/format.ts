import { MINUTE_MS, plusDays, type Weekday } from '@gig/core/days';
import { formatDay } from '@gig/core/dayText';
import { t } from './i18n';

export { formatDay, formatDayRange, formatMoment } from '@gig/core/dayText';

const A_SUNDAY = '2026-01-04';

export function formatWeekday(weekday: Weekday): string {
  return formatDay(plusDays(A_SUNDAY, weekday), 'weekday');
}

/** A length of time: "8 h 5 min", "8 h" or "45 min". */
export function formatHours(length: number): string {
  if (length < 0) return `−${formatHours(-length)}`;
  const [hours, minutes] = [Math.floor(length / 60), length % 60];
  if (minutes === 0) return t('common.hours', { hours });
  return hours > 0 ? t('common.hoursAndMinutes', { hours, minutes }) : t('common.minutes', { minutes });
}

/** Time that is passing, which begins at "0 min". */
export function formatElapsed(ms: number): string {
  const minutes = Math.max(0, Math.floor(ms / MINUTE_MS));
  return minutes > 0 ? formatHours(minutes) : t('common.minutes', { minutes });
}

export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
