import type { Home } from '@gig/core/home/routes';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import type { Audience } from '../../navigation/routes';
import type { Tone } from '../../theme/palette';

export interface Chore {
  title: string;
  count: number;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** What a module puts on Home. Its components read `useHome` themselves. */
export interface HomeParts extends Audience {
  /** At the top. Shown before Home has loaded too, so that checking in never waits for it. */
  Lead?: ComponentType;
  /** `KeyFigure`s for the grid. */
  Figures?: ComponentType;
  /** Rows of the "Needs action" card. Those that count zero are left out. */
  chores?: (home: Home) => Chore[];
  /** A `Section` under the figures. */
  List?: ComponentType;
}
