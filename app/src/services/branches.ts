import { branchRoutes } from '@gig/core/branches/routes';
import type { Branch } from '@gig/core/branches/schemas';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { oversees } from '@gig/core/permissions';
import { useMembership } from '../stores/session';
import { useApiList, type Loadable } from './api';

export function useBranches(): Loadable<Branch[]> {
  return useApiList(branchRoutes.list, { query: { limit: MAX_PAGE_SIZE } }, { all: true, offline: true });
}

/** The branches that the person manages. Empty while they load, and with the module off. */
export function useManagedBranches(): Branch[] {
  const membership = useMembership();
  const { data = [] } = useBranches();
  return membership.organisation.modules.branches ? data.filter(({ id }) => oversees(membership, [id])) : [];
}
