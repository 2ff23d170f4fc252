import type { Section } from '../../navigation/section';
import { useBranches } from '../../services/branches/branches';
import { branchesHomeParts } from './homeParts';

declare module '../../navigation/routes' {
  interface ScreenParams {
    /** `edit` is a branch's id, or `new`. */
    'branches.main': { edit?: string } | undefined;
    'branches.import': undefined;
  }
}

export const branchesSection: Section = {
  name: 'branches',
  icon: 'business-outline',
  activeIcon: 'business',
  tone: 'blue',
  module: 'branches',
  role: 'manager',
  screens: [
    { name: 'branches.main', path: 'branches', component: 'BranchesScreen' },
    { name: 'branches.import', path: 'branches/import', component: 'ImportScreen' },
  ],
  home: branchesHomeParts,
  useOfflineReads: useBranches,
};
