import { mondayOf, plusDays, type Day } from '@gig/core/days';
import { day } from '@gig/core/fields';
import { formatDay } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useToday } from '../../services/clock';

/** The Monday of the week that holds a typed or linked date. Anything else means this week. */
export function useWeekStart(date?: string): Day {
  const today = useToday();
  return mondayOf(day.safeParse(date).data ?? today);
}

export function formatWeek(weekStart: Day): string {
  const sunday = plusDays(weekStart, 6);
  const to = `${formatDay(sunday, 'dayAndMonth')} ${sunday.slice(0, 4)}`;
  return t('time.range', { from: formatDay(weekStart, 'dayAndMonth'), to });
}

/** The date that a new entry in this week most likely has. */
export function useLikelyDay(weekStart: Day): Day {
  const today = useToday();
  return mondayOf(today) === weekStart ? today : weekStart;
}
