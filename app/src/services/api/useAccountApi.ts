import type { Answer, Route } from '@gig/core/route';
import { useQuery } from '@tanstack/react-query';
import { useSession } from '../../stores/session';
import type { Loadable } from '.';
import { send } from './http';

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
