import type { Section } from '../../navigation/screens';
import { HomeScreen } from './HomeScreen';

export const homeSection: Section = {
  name: 'home',
  icon: 'home-outline',
  activeIcon: 'home',
  tone: 'accent',
  screens: [{ name: 'home.main', path: '', component: HomeScreen }],
};
