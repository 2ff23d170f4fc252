import type { Section } from '../../navigation/routes';

declare module '../../navigation/routes' {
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
