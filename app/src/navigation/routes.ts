import type { Membership } from '@gig/core/accounts/schemas';
import type { Home } from '@gig/core/home/routes';
import type { ModuleName } from '@gig/core/orgs/schemas';
import type { Role } from '@gig/core/people/schemas';
import { hasRole } from '@gig/core/permissions';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { Tone } from '../theme/palette';
import type * as laterScreens from '../shell/laterScreens';

/**
 * Each screen's parameters, all of them text as they are kept in the URL. A section adds its own screens here,
 * each named `section.screen`.
 */
export interface ScreenParams {
  'home.main': undefined;
}

export type ScreenName = keyof ScreenParams;

export type SectionName =
  'home' | 'attendance' | 'tasks' | 'leave' | 'time' | 'reports' | 'people' | 'branches' | 'settings';

export interface Audience {
  module?: ModuleName;
  /** The least role that sees it. */
  role?: Role;
}

export interface ScreenEntry extends Audience {
  name: ScreenName;
  path: string;
  /** A name stands for one of the screens that a browser fetches after its first. */
  component: ComponentType | keyof typeof laterScreens;
}

/** One tab, or one row of the sidebar, with its stack of screens. The first screen is its root. */
export interface Section extends Audience {
  name: SectionName;
  icon: IconName;
  activeIcon: IconName;
  tone: Tone;
  screens: [ScreenEntry, ...ScreenEntry[]];
  /** The number on its tab. */
  count?: (home: Home) => number | undefined;
}

export function isShownTo(membership: Membership, { module, role }: Audience): boolean {
  return (!module || membership.organisation.modules[module]) && (!role || hasRole(membership, role));
}
