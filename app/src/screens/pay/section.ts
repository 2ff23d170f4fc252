import type { Section } from '../../navigation/section';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'pay.main': { day?: string; branch?: string } | undefined;
  }
}

export const paySection: Section = {
  name: 'pay',
  icon: 'wallet-outline',
  activeIcon: 'wallet',
  tone: 'green',
  module: 'time',
  role: 'owner',
  screens: [{ name: 'pay.main', path: 'pay', component: 'PayScreen' }],
};
