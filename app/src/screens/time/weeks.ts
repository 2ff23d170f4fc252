import type { Day } from '@gig/core/days';
import { day } from '@gig/core/fields';
import { weekEndOf, weekStartOf } from '@gig/core/orgs/weeks';
import { formatDay } from '../../locales/format';
import { t } from '../../locales/i18n';
import { useToday } from '../../services/clock';
import { currentMembership, useMembership } from '../../stores/session';

/** The first day of the week that holds a typed or linked date. Anything else means this week. */
export function useWeekStart(date?: string): Day {
  const today = useToday();
  return weekStartOf(useMembership().organisation, day.safeParse(date).data ?? today);
}

export function formatWeek(weekStart: Day): string {
  const weekEnd = weekEndOf(currentMembership()?.organisation ?? {}, weekStart);
  const to = `${formatDay(weekEnd, 'dayAndMonth')} ${weekEnd.slice(0, 4)}`;
  return t('time.range', { from: formatDay(weekStart, 'dayAndMonth'), to });
}

/** The date that a new entry in this week most likely has. */
export function useLikelyDay(weekStart: Day): Day {
  const today = useToday();
  return useWeekStart() === weekStart ? today : weekStart;
}
