import { MAX_PAGE_SIZE } from '@gig/core/fields';
import { seriesRoutes } from '@gig/core/tasks/seriesRoutes';
import type { NewSeries, Series, SeriesChanges } from '@gig/core/tasks/series';
import { perform, useApiList, type LoadableList } from '../api';

export function createSeries(body: NewSeries): Promise<Series> {
  return perform(seriesRoutes.add, { body });
}

export function changeSeries(id: string, body: SeriesChanges): Promise<unknown> {
  return perform(seriesRoutes.change, { params: { id }, body });
}

export function stopSeries(id: string): Promise<unknown> {
  return perform(seriesRoutes.stop, { params: { id } });
}

export function useSeries(assigneeId?: string): LoadableList<Series> {
  return useApiList(seriesRoutes.list, { query: { assigneeId, limit: MAX_PAGE_SIZE } }, { all: true });
}
