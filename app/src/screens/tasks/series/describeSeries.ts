import { splitTime, type Schedule } from '@gig/core/tasks/schedule';
import { EVERY_DAY } from '@gig/core/tasks/series';
import { formatWeekday } from '../../../locales/format';
import { t } from '../../../locales/i18n';

export function daysLabel(weekdays: number[]): string {
  return weekdays.length === EVERY_DAY.length
    ? t('tasks.series.everyDay')
    : weekdays.map(formatWeekday).join(', ');
}

export function cadenceLabel({ weekdays, everyWeeks, monthDay }: Schedule): string {
  if (monthDay)
    return monthDay === 31 ? t('tasks.series.monthEnd') : t('tasks.series.monthly', { day: monthDay });
  const days = daysLabel(weekdays);
  return everyWeeks > 1 ? t('tasks.series.everyWeeks', { days, count: everyWeeks }) : days;
}

export function timesLabel(times: string[]): string {
  return times
    .map(splitTime)
    .map(({ time, isNextMorning }) => (isNextMorning ? t('tasks.series.nextMorning', { time }) : time))
    .join(', ');
}
