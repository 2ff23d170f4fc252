import { accountRoutes } from '@gig/core/accounts/routes';
import type { SignedInByLink } from '@gig/core/accounts/schemas';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useQueues } from '../queue/useQueues';
import { useSession } from '../../stores/session';
import { useAccountApi } from '../api/useAccountApi';
import { refreshAccount } from '../session/session';
import { serverUrl } from '../device/serverUrl';
import { exchange } from '../api/transport';

const WATCH_MS = 1500;

/** Such an account has no address, password or name of its own, and opens one organisation. */
export function useIsByCard(): boolean {
  return useSession(({ account }) => account?.user.email === null);
}

/** False once the server has said that only its operator adds organisations. */
export function useMayCreateOrganisation(): boolean {
  return useAccountApi(accountRoutes.signInOptions).data?.mayFound !== false;
}

/** For a screen that no stream serves, and that gives way once the account changes. It rests while out of view. */
export function useAccountWatch(): void {
  useEffect(() => {
    let asking: Promise<unknown> | undefined;
    const timer = setInterval(() => {
      if (AppState.currentState !== 'background')
        asking ??= refreshAccount().finally(() => (asking = undefined));
    }, WATCH_MS);
    return () => clearInterval(timer);
  }, []);
}

/** Sent with no sign-in, so that a dead link does not end the one that the device has. */
export function verifyLink(token: string): Promise<SignedInByLink> {
  return exchange(serverUrl, null, {
    route: accountRoutes.verifyLink,
    body: { token },
  }) as Promise<SignedInByLink>;
}

/** Pending and failed writes, in all of the person's organisations. */
export function useUnsentCount(): number {
  const memberships = useSession((session) => session.account?.memberships);
  const queues = useQueues();
  const writes = memberships?.flatMap(({ member }) => queues[member.id] ?? []) ?? [];
  return writes.filter(({ state }) => state !== 'delivered').length;
}
