import type { LeaveRequest } from '@gig/core/leave/schemas';
import type { Section } from '../../navigation/section';
import { leaveHomeParts } from './homeParts';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'leave.main': { request?: string; tab?: string; branch?: string } | undefined;
    'leave.mine': { request?: string } | undefined;
    'leave.calendar': { request?: string; month?: string; branch?: string } | undefined;
    'leave.allowances': { person?: string } | undefined;
    'leave.workCalendar': undefined;
  }
}

declare module '../../components/Slot' {
  interface Slots {
    /** In a request, with what its approver should know of the days away. */
    'leave.cover': { request: LeaveRequest };
  }
}

export const leaveSection: Section = {
  name: 'leave',
  icon: 'airplane-outline',
  activeIcon: 'airplane',
  tone: 'blue',
  module: 'leave',
  count: ({ leave }) => leave?.team?.toDecide,
  screens: [
    { name: 'leave.main', path: 'leave', component: 'LeaveScreen' },
    { name: 'leave.mine', path: 'leave/mine', component: 'MyLeaveScreen' },
    { name: 'leave.calendar', path: 'leave/calendar', component: 'CalendarScreen' },
    {
      name: 'leave.allowances',
      path: 'leave/allowances',
      component: 'AllowancesScreen',
      role: 'owner',
    },
    {
      name: 'leave.workCalendar',
      path: 'leave/work-week',
      component: 'WorkCalendarScreen',
      role: 'owner',
    },
  ],
  home: leaveHomeParts,
};
