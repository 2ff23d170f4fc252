import type { Instant } from '@gig/core/zone';
import { modules } from './modules/list.ts';
import { Clock } from './platform/clock/clock.ts';
import type { Store } from './platform/db/store.ts';
import type { Services } from './platform/services.ts';
import type { Settings } from './platform/settings.ts';

export function servicesOf(
  settings: Settings,
  store: Store,
  now: () => Instant = () => new Date().toISOString(),
): Services {
  const stamps = modules.flatMap((module) => module.stamps ?? []);
  return { settings, store, modules, now, clock: new Clock(now, stamps) };
}
