import { accountRoutes } from '@gig/core/accounts/routes';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import type { Member } from '@gig/core/people/schemas';
import {
  CARD_PATH,
  MAX_AT_ONCE,
  wayInRoutes,
  type CardIssue,
  type SignInCard,
} from '@gig/core/people/waysIn';
import { perform, useApiList, type Loadable } from '../api';
import { refresh } from '../api/cache';
import { call } from '../api/http';
import { useAccountApi } from '../api/useAccountApi';
import { serverUrl } from '../device/serverUrl';

export function useSendsMail(): boolean {
  return !!useAccountApi(accountRoutes.signInOptions).data?.sendsMail;
}

export function useCardHistory(id: string): Loadable<CardIssue[]> {
  return useApiList(wayInRoutes.listCards, { params: { id }, query: { limit: MAX_PAGE_SIZE } });
}

function inBatches(people: readonly Member[]): { memberIds: string[] }[] {
  return Array.from({ length: Math.ceil(people.length / MAX_AT_ONCE) }, (_, batch) => ({
    memberIds: people.slice(batch * MAX_AT_ONCE, (batch + 1) * MAX_AT_ONCE).map(({ id }) => id),
  }));
}

export async function mailInvites(people: readonly Member[]): Promise<void> {
  for (const body of inBatches(people)) await perform(wayInRoutes.mailInvites, { body });
}

/** With no key: the server keeps no copy of a card, so after a lost answer only a new one helps. */
export async function issueCards(people: readonly Member[]): Promise<SignInCard[]> {
  const cards: SignInCard[] = [];
  try {
    for (const body of inBatches(people)) cards.push(...(await call(wayInRoutes.issueCards, { body })).items);
    return cards;
  } finally {
    refresh(['org.changed']);
  }
}

/** `forApp` makes its page offer to open the phone app, where it would sign the browser in at once. */
export function cardLink({ token }: SignInCard, forApp: boolean): string {
  return `${serverUrl}/${CARD_PATH}${forApp ? '?from=app' : ''}#token=${token}`;
}
