import type { Instant } from '@gig/core/zone';
import type { Store } from './db/store.ts';
import type { Settings } from './settings.ts';

/** What the whole server shares. Tests hand it a clock that they can set. */
export interface Services {
  settings: Settings;
  store: Store;
  now: () => Instant;
}
