import type { Section } from '../../navigation/screens';
import { TimeScreen } from './TimeScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'time.main': undefined;
  }
}

export const timeSection: Section = {
  name: 'time',
  icon: 'time-outline',
  activeIcon: 'time',
  tone: 'orange',
  module: 'time',
  screens: [{ name: 'time.main', path: 'time', component: TimeScreen }],
};
