import type { Section } from '../../navigation/section';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'settings.main': undefined;
    'settings.modules': undefined;
    'settings.workCalendar': undefined;
    'settings.importHolidays': undefined;
    'settings.deletions': undefined;
    'settings.kiosks': undefined;
    'settings.kioskPins': { branchId?: string } | undefined;
  }
}

export const settingsSection: Section = {
  name: 'settings',
  icon: 'settings-outline',
  activeIcon: 'settings',
  tone: 'neutral',
  screens: [
    { name: 'settings.main', path: 'settings', component: 'SettingsScreen' },
    { name: 'settings.modules', path: 'settings/modules', component: 'ModulesScreen', role: 'owner' },
    {
      name: 'settings.workCalendar',
      path: 'settings/work-week',
      component: 'WorkCalendarScreen',
      role: 'owner',
    },
    {
      name: 'settings.importHolidays',
      path: 'settings/import-holidays',
      component: 'ImportScreen',
      role: 'owner',
    },
    { name: 'settings.deletions', path: 'settings/deletion', component: 'DeletionsScreen' },
    { name: 'settings.kiosks', path: 'settings/kiosks', component: 'KiosksScreen', role: 'manager' },
    { name: 'settings.kioskPins', path: 'settings/kiosks/pins', component: 'PinsScreen', role: 'manager' },
  ],
};
