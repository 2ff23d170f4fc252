import type { Instant } from '@gig/core/zone';
import { Clock } from './clock/clock.ts';
import type { Store } from './db/store.ts';
import type { Modules } from './module.ts';
import type { Settings } from './settings.ts';

/** What the whole server shares. */
export interface Services {
  settings: Settings;
  store: Store;
  modules: Modules;
  /** What the machine's clock says. Tests hand in one that they can set. */
  now: () => Instant;
  clock: Clock;
}
