import type { Section } from '../../navigation/screens';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'settings.main': undefined;
  }
}

export const settingsSection: Section = {
  name: 'settings',
  icon: 'settings-outline',
  activeIcon: 'settings',
  tone: 'neutral',
  screens: [{ name: 'settings.main', path: 'settings', component: SettingsScreen }],
};
