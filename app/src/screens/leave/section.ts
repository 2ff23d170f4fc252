import type { Section } from '../../navigation/screens';
import { LeaveScreen } from './LeaveScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'leave.main': undefined;
  }
}

export const leaveSection: Section = {
  name: 'leave',
  icon: 'airplane-outline',
  activeIcon: 'airplane',
  tone: 'blue',
  module: 'leave',
  screens: [{ name: 'leave.main', path: 'leave', component: LeaveScreen }],
};
