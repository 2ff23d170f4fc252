import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { peopleRoutes } from '@gig/core/people/routes';
import type { Invite, NewInvite, Seats } from '@gig/core/people/schemas';
import { perform, useApi, useApiList, type Loadable } from '../api';
import { serverUrl } from '../device/serverUrl';

export function useOpenInvites(): Loadable<Invite[]> {
  return useApiList(peopleRoutes.listInvites, { query: { limit: MAX_PAGE_SIZE } }, { all: true });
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
