import { seriesRoutes, taskRoutes } from '@gig/core/tasks/routes';
import type { Api } from '../../platform/http/api.ts';
import { changeMany, handOver } from './bulk.ts';
import { readTaskToReportOn } from './lostSight.ts';
import { readNamedTask, readVisibleTask } from './queries.ts';
import { addSeries, changeSeries, stopSeries } from './series.ts';
import { addNote, addTask, editTask, tickStep } from './service.ts';

export function serveTasks(api: Api): void {
  api.read(taskRoutes.list, (reading, { query }) => api.longReads.byCost('tasks', reading, query));
  api.read(taskRoutes.count, (reading, { query }) => api.longReads.byCost('taskCounts', reading, query));
  api.read(taskRoutes.read, (reading, { params }) => readNamedTask(reading, params.id));
  api.read(taskRoutes.history, (reading, { params, query }) =>
    api.longReads.byCost('taskHistory', reading, { ...query, id: params.id }),
  );
  api.read(taskRoutes.hints, (reading, { query }) => api.longReads.byCost('assigneeHints', reading, query));
  api.write(taskRoutes.add, (writing, { body }) => addTask(writing, body));
  api.write(taskRoutes.change, async (writing, { params, body }) =>
    editTask(writing, await readVisibleTask(writing, params.id), body),
  );
  api.write(taskRoutes.addNote, async (writing, { params, body }) =>
    addNote(writing, await readTaskToReportOn(writing, params.id), body),
  );
  api.write(taskRoutes.tick, (writing, { params, body }) =>
    tickStep(writing, params.id, params.itemId, body.done),
  );
  api.writeInParts(taskRoutes.changeMany, ({ body }) => changeMany(body));
  api.writeInParts(taskRoutes.handOver, ({ body }) => handOver(body));

  api.read(seriesRoutes.list, (reading, { query }) => api.longReads.byCost('series', reading, query));
  api.write(seriesRoutes.add, (writing, { body }) => addSeries(writing, body, api.usage));
  api.writeInParts(seriesRoutes.change, ({ params, body }) => changeSeries(params.id, body, api.usage));
  api.writeInParts(seriesRoutes.stop, ({ params }) => stopSeries(params.id));
}
