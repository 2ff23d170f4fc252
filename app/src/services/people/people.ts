import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { peopleRoutes } from '@gig/core/people/routes';
import type { Invite, Member, MemberChanges, NewInvite, OpenThings, Seats } from '@gig/core/people/schemas';
import { perform, useApi, useApiList, type Loadable } from '../api';
import { serverUrl } from '../device/serverUrl';

/** Everybody whom the person may see, leavers included. */
export function useMembers(enabled = true): Loadable<Member[]> {
  return useApiList(
    peopleRoutes.list,
    { query: { limit: MAX_PAGE_SIZE } },
    { all: true, enabled, offline: true },
  );
}

export function useOpenInvites(): Loadable<Invite[]> {
  return useApiList(peopleRoutes.listInvites, { query: { limit: MAX_PAGE_SIZE } }, { all: true });
}

export function useOpenThings(id: string): Loadable<OpenThings> {
  return useApi(peopleRoutes.openThings, { params: { id } });
}

export function useSeats(): Loadable<Seats> {
  return useApi(peopleRoutes.seats, {});
}

export function createInvite(body: NewInvite): Promise<Invite> {
  return perform(peopleRoutes.invite, { body });
}

export function revokeInvite(id: string): Promise<void> {
  return perform(peopleRoutes.revokeInvite, { params: { id } });
}

export function joinLink({ code }: Invite): string {
  return `${serverUrl}/join?code=${code}`;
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
