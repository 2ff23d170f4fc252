import type { PlannedShift } from '@gig/core/calendar/shifts';
import { coverRoutes } from '@gig/core/cover/routes';
import type { Candidates, CoverNeed, CoverTarget, NeedQuery, NewCover } from '@gig/core/cover/schemas';
import { perform, useApi, type Loadable } from '../api';

export function useCoverNeeds(query: NeedQuery): CoverNeed[] {
  return useApi(coverRoutes.needs, { query }).data?.items ?? [];
}

export function useCandidates(query: CoverTarget): Loadable<Candidates> {
  return useApi(coverRoutes.candidates, { query });
}

export function giveCover(body: NewCover): Promise<PlannedShift> {
  return perform(coverRoutes.give, { body });
}
