import { splitTime } from '@gig/core/tasks/schedule';
import { EVERY_DAY } from '@gig/core/tasks/series';
import { formatWeekday } from '../../../locales/format';
import { t } from '../../../locales/i18n';

export function daysLabel(weekdays: number[]): string {
  return weekdays.length === EVERY_DAY.length
    ? t('tasks.series.everyDay')
    : weekdays.map(formatWeekday).join(', ');
}

export function timesLabel(times: string[]): string {
  return times
    .map(splitTime)
    .map(({ time, isNextMorning }) => (isNextMorning ? t('tasks.series.nextMorning', { time }) : time))
    .join(', ');
}
