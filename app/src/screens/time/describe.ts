import type { RecordedTimes } from '@gig/core/time/schemas';
import { dayIn, timeIn } from '@gig/core/zone';
import { formatDay, formatMoment } from '../../locales/format';
import { t } from '../../locales/i18n';

/** "09:00 – 17:30". An end on a later date is named with it, unless it is the midnight that closes the day. */
export function formatTimes({ start, end, timeZone }: Omit<RecordedTimes, 'breakMin'>): string {
  const from = timeIn(start, timeZone);
  if (end === null) return t('time.entry.since', { time: from });
  const lastMoment = new Date(Date.parse(end) - 1).toISOString();
  const isOneDay = dayIn(lastMoment, timeZone) <= dayIn(start, timeZone);
  return t('time.range', { from, to: isOneDay ? timeIn(end, timeZone) : formatMoment(end, timeZone) });
}

export function formatBreak(minutes: number): string {
  return minutes > 0 ? t('time.entry.break', { minutes }) : '';
}

export function formatEntry(times: RecordedTimes): string {
  const date = formatDay(dayIn(times.start, times.timeZone));
  return [date, formatTimes(times), formatBreak(times.breakMin)].filter(Boolean).join(', ');
}
