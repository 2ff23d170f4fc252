import { forbidden, Refusal } from '@gig/core/errors';
import type { ModuleName } from '@gig/core/orgs/schemas';
import { hasRole } from '@gig/core/permissions';
import type { Route } from '@gig/core/route';
import { commonServerMessages } from '@gig/core/serverMessages';
import type { Instant } from '@gig/core/zone';
import type { Caller } from './context.ts';

export function accessRemoved(): Refusal {
  return new Refusal('access_removed', commonServerMessages.accessRemoved);
}

/** Given `queuedAt`, a write that was made before the module was switched off still passes. */
export function requireModule(
  caller: Pick<Caller, 'modulesOffSince'>,
  module: ModuleName,
  queuedAt?: Instant,
): void {
  const offSince = caller.modulesOffSince[module];
  if (offSince && !(queuedAt && queuedAt <= offSince)) {
    throw new Refusal('module_off', commonServerMessages.moduleOff);
  }
}

export function requireRouteAccess(caller: Caller, route: Route, madeAt: Instant | undefined): void {
  if (route.module) requireModule(caller, route.module, route.queued && madeAt);
  if (route.role && !hasRole(caller, route.role)) throw forbidden();
}
