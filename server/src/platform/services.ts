import type { Instant } from '@gig/core/zone';
import { Clock } from './clock/clock.ts';
import type { Store } from './db/store.ts';
import type { Settings } from './settings.ts';

/** What the whole server shares. */
export interface Services {
  settings: Settings;
  store: Store;
  /** What the machine's clock says. Tests hand in one that they can set. */
  now: () => Instant;
  clock: Clock;
}

export function servicesOf(
  settings: Settings,
  store: Store,
  now: () => Instant = () => new Date().toISOString(),
): Services {
  return { settings, store, now, clock: new Clock(now) };
}
