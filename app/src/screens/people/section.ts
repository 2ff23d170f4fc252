import type { Member } from '@gig/core/people/schemas';
import type { Section } from '../../navigation/section';
import { setupHomeParts } from './homeParts';

declare module '../../navigation/routes' {
  interface ScreenParams {
    'people.main': { branch?: string; role?: string; invite?: 'new'; open?: 'add' } | undefined;
    'people.welcome': undefined;
    'people.import': undefined;
  }
}

declare module '../../components/Slot' {
  interface Slots {
    /** In the question before somebody is deactivated. */
    'people.deactivation': { member: Member };
  }
}

export const peopleSection: Section = {
  name: 'people',
  icon: 'people-outline',
  activeIcon: 'people',
  tone: 'yellow',
  role: 'manager',
  screens: [
    { name: 'people.main', path: 'people', component: 'PeopleScreen' },
    { name: 'people.welcome', path: 'people/not-joined', component: 'WelcomePeopleScreen' },
    { name: 'people.import', path: 'people/import', component: 'ImportScreen' },
  ],
  home: setupHomeParts,
};
