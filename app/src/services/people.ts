import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { peopleRoutes } from '@gig/core/people/routes';
import type { Member } from '@gig/core/people/schemas';
import { useApiList, type Loadable } from './api';

/** Everybody whom the person may see, leavers included. */
export function useMembers(): Loadable<Member[]> {
  return useApiList(peopleRoutes.list, { query: { limit: MAX_PAGE_SIZE } }, { all: true, offline: true });
}
