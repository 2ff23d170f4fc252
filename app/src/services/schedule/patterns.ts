import type { ShiftPattern } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { patternRoutes } from '@gig/core/schedule/routes';
import type { TeamPattern } from '@gig/core/schedule/schemas';
import { perform, useApiList, type Loadable } from '../api';
import { reread } from './reread';

/** Those that have not ended. */
export function usePatterns(): Loadable<ShiftPattern[]> {
  return useApiList(patternRoutes.list, { query: { limit: MAX_PAGE_SIZE } }, { all: true });
}

export async function addTeamPattern(body: TeamPattern): Promise<void> {
  await perform(patternRoutes.addForTeam, { body });
  await reread(patternRoutes.list);
}

export function stopPattern(id: string, fromDate: Day): Promise<unknown> {
  return perform(patternRoutes.stop, { params: { id }, body: { fromDate } });
}

export function removePattern(id: string): Promise<unknown> {
  return perform(patternRoutes.remove, { params: { id } });
}
