import type { Account, Membership } from '@gig/core/accounts/schemas';
import { receiveClockRules } from '@gig/core/clockRules/received';
import { createContext, use } from 'react';
import { create } from 'zustand';

export interface Session {
  /** False until what the device remembers has been read. */
  restored: boolean;
  token: string | null;
  /** Holds each organisation's module flags. Remembered, so that the app opens with no network. */
  account: Account | null;
  chosenOrgId: string | null;
}

export const useSession = create<Session>(() => ({
  restored: false,
  token: null,
  account: null,
  chosenOrgId: null,
}));

// The first to listen, so that the rules are in place before anything is drawn with the account.
useSession.subscribe(({ account }) => receiveClockRules(account?.clockRules ?? {}));

export function currentMembership(
  { account, chosenOrgId }: Session = useSession.getState(),
): Membership | undefined {
  const memberships = account?.memberships ?? [];
  return (
    memberships.find(({ organisation }) => organisation.id === chosenOrgId) ??
    memberships.find(({ member }) => member.status === 'active') ??
    memberships[0]
  );
}

export const MembershipContext = createContext<Membership | undefined>(undefined);

/** The signed-in member and their organisation. It is also the viewer that core's permissions take. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('This screen is only shown inside an organisation.');
  return membership;
}
