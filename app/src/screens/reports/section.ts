import type { Section } from '../../navigation/section';

declare module '../../navigation/routes' {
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
