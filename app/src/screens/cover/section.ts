import type { CoverTarget } from '@gig/core/cover/schemas';
import type { Section } from '../../navigation/section';
import { coverHomeParts } from './homeParts';
import { NowAndNext } from './NowAndNext';
import { ReliefWarning } from './ReliefWarning';

declare module '../../navigation/routes' {
  interface ScreenParams {
    /** A target opens Find cover over the board. */
    'home.cover': CoverTarget | undefined;
    'home.shiftRequests': { tab?: string } | undefined;
  }
}

/** Cover has no tab. Home's section takes these in. */
export const coverOnHome: Pick<Section, 'screens' | 'home' | 'fills'> = {
  screens: [
    { name: 'home.cover', path: 'cover', component: 'CoverScreen', module: 'attendance', role: 'manager' },
    {
      name: 'home.shiftRequests',
      path: 'shift-requests',
      component: 'ShiftRequestsScreen',
      module: 'attendance',
    },
  ],
  home: coverHomeParts,
  fills: { 'attendance.today': NowAndNext, 'attendance.underRecord': ReliefWarning },
};
