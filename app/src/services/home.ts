import { homeRoutes, type Home } from '@gig/core/home/routes';
import { useApi, type Loadable } from './api';

export function useHome(): Loadable<Home> {
  return useApi(homeRoutes.read, {}, { offline: true, timed: true });
}
