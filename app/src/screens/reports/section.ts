import type { Section } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'reports.main': { from?: string; to?: string; branch?: string } | undefined;
  }
}

export const reportsSection: Section = {
  name: 'reports',
  icon: 'bar-chart-outline',
  activeIcon: 'bar-chart',
  tone: 'pink',
  role: 'manager',
  screens: [{ name: 'reports.main', path: 'reports', component: 'ReportsScreen' }],
};
