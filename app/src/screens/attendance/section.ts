import type { Section } from '../../navigation/routes';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'attendance.main': { view?: string; day?: string; branchId?: string; only?: string } | undefined;
    'attendance.review': undefined;
    'attendance.record': { id: string };
  }
}

export const attendanceSection: Section = {
  name: 'attendance',
  icon: 'location-outline',
  activeIcon: 'location',
  tone: 'violet',
  module: 'attendance',
  screens: [
    { name: 'attendance.main', path: 'attendance', component: 'AttendanceScreen' },
    {
      name: 'attendance.review',
      path: 'attendance/review',
      component: 'ReviewScreen',
      role: 'manager',
    },
    { name: 'attendance.record', path: 'attendance/records/:id', component: 'RecordScreen' },
  ],
  count: (home) => home.attendance?.team?.toReview,
};
