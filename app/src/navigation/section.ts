import type { Membership } from '@gig/core/accounts/schemas';
import type { Home } from '@gig/core/home/routes';
import type { ModuleName } from '@gig/core/orgs/schemas';
import type { Role } from '@gig/core/people/schemas';
import { hasRole } from '@gig/core/permissions';
import { createContext, use, type ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { SlotFills } from '../components/Slot';
import { useMembership } from '../stores/session';
import type { Tone } from '../theme/palette';
import type { ScreenName, ScreenParams, SectionName } from './routes';

export interface Audience {
  module?: ModuleName;
  /** The least role that sees it. */
  role?: Role;
}

export interface ScreenEntry extends Audience {
  name: ScreenName;
  path: string;
  /**
   * The name of its file and component, such as `TasksScreen`, which a browser fetches after its first screen.
   * One that is imported and given here itself is in the first file.
   */
  component: `${string}Screen` | ComponentType;
}

type OpensWithoutParams = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

export interface PendingAction {
  title: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** What a module puts on Home. Its components read `useHome` themselves. */
export interface HomeParts {
  /** The least role that sees them, where that is above the section's. */
  role?: Role;
  /** Parts stand on Home in rising order. */
  order: number;
  /** Above all else: how things stand at the sites. */
  Overview?: ComponentType;
  /** The person's own day. Shown before Home has loaded too, so that checking in never waits for it. */
  Lead?: ComponentType;
  /** `KeyFigure`s for the counters at the end. */
  Figures?: ComponentType;
  /** Rows of the "Needs action" card. Those that count zero are left out. */
  pendingActions?: (home: Home) => PendingAction[];
  /** A `Section` under the leads. */
  List?: ComponentType;
}

/** One tab, or one row of the sidebar, and all else that its module adds to the app. */
export interface Section extends Audience {
  name: SectionName;
  icon: IconName;
  activeIcon: IconName;
  tone: Tone;
  /** Its stack, of which the first is the root. */
  screens: [ScreenEntry & { name: OpensWithoutParams }, ...ScreenEntry[]];
  /** The number on its tab. */
  count?: (home: Home) => number | undefined;
  home?: HomeParts;
  /** What it draws in the slots of Home. The slots of later screens are filled by its `laterFills.ts`. */
  fills?: SlotFills;
  /** Reads what everybody needs of it with no signal, whether or not they open the section. */
  useOfflineReads?: () => void;
}

/** Every section, shown or not. The shell provides it. */
export const AllSections = createContext<Section[]>([]);

export function isShownTo(membership: Membership, { module, role }: Audience): boolean {
  return (!module || membership.organisation.modules[module]) && (!role || hasRole(membership, role));
}

/** The sections that the person's role and modules allow. */
export function useShownSections(): Section[] {
  const membership = useMembership();
  return use(AllSections).filter((section) => isShownTo(membership, section));
}
