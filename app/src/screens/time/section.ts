import type { Day } from '@gig/core/days';
import type { Section } from '../../navigation/section';
import { useWeek } from '../../services/time/queries';
import { timeHomeParts } from './homeParts';
import { RecordHours } from './records/RecordHours';
import { useWeekStart } from './weeks';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'time.main': { week?: string; list?: string } | undefined;
    'time.review': { status?: string; branchId?: string; from?: string; to?: string } | undefined;
    'time.person': { memberId: string; week?: string };
    'time.period': { day?: string } | undefined;
  }
}

declare module '../../components/Slot' {
  interface Slots {
    /** Under a person's own week, with a date of it. */
    'time.period': { day: Day };
  }
}

export const timeSection: Section = {
  name: 'time',
  icon: 'time-outline',
  activeIcon: 'time',
  tone: 'orange',
  module: 'time',
  screens: [
    { name: 'time.main', path: 'time', component: 'TimeScreen' },
    { name: 'time.period', path: 'time/period', component: 'OwnPeriodScreen' },
    { name: 'time.review', path: 'time/review', component: 'TimesheetsScreen', role: 'manager' },
    {
      name: 'time.person',
      path: 'time/review/:memberId',
      component: 'PersonWeekScreen',
      role: 'manager',
    },
  ],
  count: ({ time }) => time && time.weeksToApprove + time.weeksToMend.count,
  home: timeHomeParts,
  fills: { 'attendance.underRecord': RecordHours },
  useOfflineReads: () => useWeek(useWeekStart()),
};
