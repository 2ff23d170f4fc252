import { coverRoutes } from '@gig/core/cover/routes';
import type { CoverBoard, Relief } from '@gig/core/cover/schemas';
import { useApi, type Loadable } from '../api';

// Neither is kept for use offline: who is in is true only for a moment.

export function useCoverBoard(): Loadable<CoverBoard> {
  return useApi(coverRoutes.board, {});
}

export function useRelief(shiftId: string): Loadable<Relief> {
  return useApi(coverRoutes.relief, { params: { id: shiftId } }, { timed: true });
}
