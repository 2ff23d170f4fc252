import type { Section } from '../../navigation/screens';
import { AttendanceScreen } from './AttendanceScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'attendance.main': undefined;
  }
}

export const attendanceSection: Section = {
  name: 'attendance',
  icon: 'location-outline',
  activeIcon: 'location',
  tone: 'violet',
  module: 'attendance',
  screens: [{ name: 'attendance.main', path: 'attendance', component: AttendanceScreen }],
};
