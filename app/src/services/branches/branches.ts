import { branchRoutes } from '@gig/core/branches/routes';
import type { Branch, BranchChanges, NewBranch } from '@gig/core/branches/schemas';
import { zoneOf } from '@gig/core/branches/zone';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { hasRole, oversees } from '@gig/core/permissions';
import { useMembership } from '../../stores/session';
import { perform, useApi, useApiList, type Loadable } from '../api';

export function useBranches(enabled = true): Loadable<Branch[]> {
  return useApiList(
    branchRoutes.list,
    { query: { limit: MAX_PAGE_SIZE } },
    { all: true, enabled, offline: true },
  );
}

/** The branches that the person manages. Empty while they load, and with the module off. */
export function useManagedBranches(): Branch[] {
  const membership = useMembership();
  const { data = [] } = useBranches();
  return membership.organisation.modules.branches ? data.filter(({ id }) => oversees(membership, [id])) : [];
}

/** Gives the zone that a branch's times are typed in. */
export function useZoneOfBranch(enabled = true): (branchId: string | null | undefined) => string {
  const { organisation } = useMembership();
  const { data = [] } = useBranches(enabled);
  return (branchId) =>
    zoneOf(organisation.modules.branches ? data.find(({ id }) => id === branchId) : undefined, organisation);
}

/** The deleted branches, for an Owner, who alone may see their figures. */
export function useDeletedBranches(isWanted: boolean): Branch[] {
  const membership = useMembership();
  const enabled = isWanted && membership.organisation.modules.branches && hasRole(membership, 'owner');
  const query = { limit: MAX_PAGE_SIZE, archived: 'include' } as const;
  const { data = [] } = useApiList(branchRoutes.list, { query }, { all: true, enabled });
  return enabled ? data.filter(({ archived }) => archived) : [];
}

/** The operator's Google Maps key for browsers. Null while it loads, and when there is none. */
export function useBrowserMapKey(): string | null {
  return useApi(branchRoutes.mapSettings, {}).data?.browserKey ?? null;
}

export function addBranch(body: NewBranch): Promise<Branch> {
  return perform(branchRoutes.add, { body });
}

export function changeBranch(id: string, body: BranchChanges): Promise<Branch> {
  return perform(branchRoutes.change, { params: { id }, body });
}

export function deleteBranch(id: string): Promise<Branch> {
  return perform(branchRoutes.archive, { params: { id } });
}
