import { accountRoutes } from '@gig/core/accounts/routes';
import type { SignedInByLink } from '@gig/core/accounts/schemas';
import { deletionRoutes } from '@gig/core/deletion/routes';
import type { Answer, Route } from '@gig/core/route';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useQueues } from '../../stores/queue';
import { useSession } from '../../stores/session';
import { refreshAccount } from '../session/session';
import type { Loadable } from '../api';
import { saveFile } from '../device/saveFile';
import { serverUrl } from '../device/serverUrl';
import { call, send } from '../api/http';
import { exchange } from '../api/transport';

const WATCH_MS = 1500;

/** As `useApi`, for a read with no input that belongs to no organisation. It is read afresh for each screen. */
export function useAccountApi<R extends Route>(route: R): Omit<Loadable<Answer<R>>, 'unseen'> {
  const userId = useSession((session) => session.account?.user.id);
  const { data, error, refetch } = useQuery({
    queryKey: [userId, route.path],
    queryFn: () => send({ route }) as Promise<Answer<R>>,
    staleTime: 0,
    meta: { events: [], offline: false },
  });
  return { data, error, retry: () => void refetch() };
}

/** False once the server has said that only its operator adds organisations. */
export function useMayFound(): boolean {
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

export async function exportOwnData(): Promise<void> {
  const { exportOwnData: route } = deletionRoutes;
  await saveFile('gig-workforce-my-data.json', route.produces, await call(route, {}));
}
