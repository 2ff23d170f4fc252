import type { Section } from '../../navigation/section';
import { coverOnHome } from '../cover';
import { HomeScreen } from './HomeScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'home.main': undefined;
    'home.notices': undefined;
    'home.noticePreferences': undefined;
    'home.unsent': undefined;
  }
}

export const homeSection: Section = {
  name: 'home',
  icon: 'home-outline',
  activeIcon: 'home',
  tone: 'accent',
  screens: [
    { name: 'home.main', path: '', component: HomeScreen },
    { name: 'home.notices', path: 'notices', component: 'NoticesScreen' },
    {
      name: 'home.noticePreferences',
      path: 'notices/preferences',
      component: 'NoticePreferencesScreen',
    },
    { name: 'home.unsent', path: 'unsent', component: 'UnsentScreen' },
    ...coverOnHome.screens,
  ],
  home: coverOnHome.home,
  fills: coverOnHome.fills,
};
