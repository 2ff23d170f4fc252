import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { Day } from '@gig/core/days';
import type { Section } from '../../navigation/section';
import { useOwnHistory, type OwnAttendance } from '../../services/attendance/punches';
import { attendanceHomeParts } from './homeParts';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'attendance.main':
      | { view?: string; day?: string; branchId?: string; only?: string; ask?: string; request?: string }
      | undefined;
    'attendance.requests': { request?: string } | undefined;
    'attendance.review': undefined;
    'attendance.record': { id: string };
    'attendance.schedule': { shift?: string } | undefined;
  }
}

declare module '../../components/Slot' {
  interface Slots {
    /** Under a record, and under the button that checks in. It is on Home too. */
    'attendance.underRecord': { record: AttendanceRecord | undefined };
    /** At the foot of Home's card for checking in. */
    'attendance.today': { own: OwnAttendance };
    /** The sheet that decides an attendance request, for any screen to open. */
    'attendance.request': { id: string; onClose: () => void };
    /** The sheet that gives a record its missing check-out, likewise. */
    'attendance.addCheckOut': { id: string; onClose: () => void };
    /** Under the counts of the team's log. */
    'attendance.teamDay': { day: Day; branchId?: string };
    /** Between the card for checking in and the person's own records. */
    'attendance.overHistory': Record<never, never>;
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
    { name: 'attendance.schedule', path: 'attendance/schedule', component: 'OwnScheduleScreen' },
    {
      name: 'attendance.review',
      path: 'attendance/review',
      component: 'ReviewScreen',
      role: 'manager',
    },
    {
      name: 'attendance.requests',
      path: 'attendance/requests',
      component: 'RequestsScreen',
      role: 'manager',
    },
    { name: 'attendance.record', path: 'attendance/records/:id', component: 'RecordScreen' },
  ],
  count: ({ attendance, corrections }) => (attendance?.team?.toReview ?? 0) + (corrections?.toDecide ?? 0),
  home: attendanceHomeParts,
  useOfflineReads: useOwnHistory,
};
