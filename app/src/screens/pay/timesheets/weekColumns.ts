import type { Day } from '@gig/core/days';
import type { TableColumn, TableProps } from '../../../components/table/columns';
import { formatHours } from '../../../locales/format';
import { t } from '../../../locales/i18n';
import { go } from '../../../navigation/go';
import { formatWeek } from '../../time';

interface PersonsWeek {
  memberId: string;
  displayName: string;
  weekStart: Day;
  minutes: number;
}

/** The columns that every list of weeks has. */
export function weekColumns(): Record<'person' | 'week' | 'hours', TableColumn<PersonsWeek>> {
  return {
    person: { key: 'person', title: t('pay.grid.person'), text: ({ displayName }) => displayName },
    week: {
      key: 'week',
      title: t('pay.weeks.week'),
      text: ({ weekStart }) => formatWeek(weekStart),
      sortText: ({ weekStart }) => weekStart,
    },
    hours: {
      key: 'hours',
      title: t('pay.weeks.hours'),
      figure: ({ minutes }) => minutes,
      text: ({ minutes }) => formatHours(minutes),
      total: formatHours,
      share: 1.4,
    },
  };
}

export const opensWeek: Pick<TableProps<PersonsWeek>, 'nameOf' | 'onOpen'> = {
  nameOf: ({ displayName, weekStart, minutes }) =>
    [displayName, formatWeek(weekStart), formatHours(minutes)].join(', '),
  onOpen: ({ memberId, weekStart }) => go('time.person', { memberId, week: weekStart }),
};
