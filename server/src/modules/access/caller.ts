import { forbidden, notFound, Refusal } from '@gig/core/errors';
import type { ModuleName } from '@gig/core/orgs/schemas';
import { hasRole } from '@gig/core/permissions';
import type { Route } from '@gig/core/route';
import type { Instant } from '@gig/core/zone';
import { findSession } from '../accounts/sessions.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Caller } from '../../platform/http/context.ts';
import { toOrganisation } from '../orgs/queries.ts';
import { placement, toMember } from '../people/queries.ts';

const selectMembership = prepared((db, values: { tokenHash: string; orgId: string; now: Instant }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .selectAll('organisations')
    .select(['members.id as memberId', 'members.userId', 'displayName', 'role', 'status'])
    .select(placement)
    .where('tokenHash', '=', values.tokenHash)
    .where('expiresAt', '>', values.now)
    .where('members.orgId', '=', values.orgId),
);

/** Read afresh for each request, so that removed access ends at the next one. */
export async function identifyCaller(
  db: Db,
  tokenHash: string,
  orgId: string,
  now: Instant,
): Promise<Caller> {
  const [found] = await selectMembership(db, { tokenHash, orgId, now });
  if (!found) {
    // It refuses somebody who is not signed in at all.
    await findSession(db, tokenHash, now);
    throw notFound();
  }
  const { memberId: id, userId, displayName, role, status, ...rest } = found;
  const { homeBranchId, branchList, overseenByAll, ...row } = rest;
  const placed = { homeBranchId, branchList, overseenByAll };
  if (status !== 'active') throw accessRemoved();
  return {
    member: toMember({ id, orgId, userId, displayName, role, status, ...placed }),
    organisation: toOrganisation(row),
    modulesOffSince: JSON.parse(row.modulesOffSince) as Caller['modulesOffSince'],
  };
}

export function accessRemoved(): Refusal {
  return new Refusal('access_removed', 'Access removed');
}

/** Given `queuedAt`, a write that was made before the module was switched off still passes. */
export function requireModule(caller: Caller, module: ModuleName, queuedAt?: Instant): void {
  const offSince = caller.modulesOffSince[module];
  if (offSince && !(queuedAt && queuedAt <= offSince)) {
    throw new Refusal('module_off', 'This part of the app is switched off for your organisation.');
  }
}

export function requireRouteAccess(caller: Caller, route: Route, madeAt: Instant | undefined): void {
  if (route.module) requireModule(caller, route.module, route.queued && madeAt);
  if (route.role && !hasRole(caller, route.role)) throw forbidden();
}
