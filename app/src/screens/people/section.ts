import type { Section } from '../../navigation/screens';

declare module '../../navigation/screens' {
  interface ScreenParams {
    'people.main': { branch?: string; role?: string; invite?: 'new' } | undefined;
  }
}

export const peopleSection: Section = {
  name: 'people',
  icon: 'people-outline',
  activeIcon: 'people',
  tone: 'yellow',
  role: 'manager',
  screens: [{ name: 'people.main', path: 'people', component: 'PeopleScreen' }],
};
