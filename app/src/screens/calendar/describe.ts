import type { Weekday } from '@gig/core/days';
import { formatWeekday } from '../../locales/format';
import { t } from '../../locales/i18n';

export function describeWeek(weekdays: readonly Weekday[] | null | undefined): string {
  if (!weekdays) return t('calendar.weeks.shared');
  return weekdays.length > 0 ? weekdays.map(formatWeekday).join(', ') : t('calendar.weeks.noDays');
}
