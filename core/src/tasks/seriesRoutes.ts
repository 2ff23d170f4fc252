import { pageOf } from '../fields.ts';
import { route } from '../route.ts';
import { forManagers } from './routes.ts';
import { newSeries, series, seriesChanges, seriesQuery } from './series.ts';

export const seriesRoutes = {
  list: route({
    ...forManagers,
    id: 'listSeries',
    method: 'GET',
    path: '/orgs/:org/task-series',
    summary: 'List the repeating tasks that have not been stopped',
    query: seriesQuery,
    response: pageOf(series),
  }),
  add: route({
    ...forManagers,
    id: 'addSeries',
    method: 'POST',
    path: '/orgs/:org/task-series',
    summary: 'Create a repeating task',
    body: newSeries,
    response: series,
    status: 201,
  }),
  change: route({
    ...forManagers,
    id: 'changeSeries',
    method: 'PATCH',
    path: '/orgs/:org/task-series/:id',
    summary: 'Edit a repeating task, and its open occurrences that are not yet due',
    body: seriesChanges,
    response: series,
  }),
  stop: route({
    ...forManagers,
    id: 'stopSeries',
    method: 'DELETE',
    path: '/orgs/:org/task-series/:id',
    summary: 'Stop a repeating task, and cancel its open occurrences that are not yet due',
  }),
};
