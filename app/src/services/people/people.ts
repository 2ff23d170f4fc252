import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { peopleRoutes } from '@gig/core/people/routes';
import type { Member, MemberChanges, NewMember, OpenThings } from '@gig/core/people/schemas';
import { perform, useApi, useApiList, type Loadable } from '../api';

/** Everybody whom the person may see, leavers included. */
export function useMembers(enabled = true): Loadable<Member[]> {
  return useApiList(
    peopleRoutes.list,
    { query: { limit: MAX_PAGE_SIZE } },
    { all: true, enabled, offline: true },
  );
}

export function useOpenThings(id: string): Loadable<OpenThings> {
  return useApi(peopleRoutes.openThings, { params: { id } });
}

export function addMember(body: NewMember): Promise<Member> {
  return perform(peopleRoutes.add, { body });
}

export function changeMember(id: string, body: MemberChanges): Promise<Member> {
  return perform(peopleRoutes.change, { params: { id }, body });
}

/** The successor comes first, so a failure in between leaves two Owners and never none. */
export async function handOverOwnership(
  owner: Member,
  successor: Member,
  branchIds?: string[],
): Promise<void> {
  await changeMember(successor.id, { role: 'owner' });
  await changeMember(owner.id, { role: 'manager', branchIds });
}
