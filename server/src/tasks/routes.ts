import { seriesRoutes, taskRoutes } from '@gig/core/tasks/routes';
import type { Api } from '../http/api.ts';
import { asWritten } from '../longReads/threads.ts';
import { changeMany, handOver } from './bulk.ts';
import { listHistory } from './history.ts';
import { readNamedTask, readVisibleTask } from './queries.ts';
import { reachesHistory } from './selection.ts';
import { addSeries, changeSeries, listSeries, stopSeries } from './series.ts';
import { addNote, addTask, editTask, tickStep } from './service.ts';

export function serveTasks(api: Api): void {
  api.read(taskRoutes.list, (reading, { query }) =>
    asWritten(
      reading,
      api.longReads.ifLarge('tasks', reading, query, { wide: reachesHistory(reading, query) }),
    ),
  );
  api.read(taskRoutes.count, (reading, { query }) =>
    asWritten(
      reading,
      api.longReads.ifLarge('taskCounts', reading, query, { wide: reachesHistory(reading, query) }),
    ),
  );
  api.read(taskRoutes.read, (reading, { params }) => readNamedTask(reading, params.id));
  api.read(taskRoutes.history, (reading, { params, query }) => listHistory(reading, params.id, query));
  api.read(taskRoutes.hints, (reading, { query }) =>
    asWritten(reading, api.longReads.ifLarge('assigneeHints', reading, query, { wide: true })),
  );
  api.write(taskRoutes.add, (writing, { body }) => addTask(writing, body));
  api.write(taskRoutes.change, async (writing, { params, body }) =>
    editTask(writing, await readVisibleTask(writing, params.id), body),
  );
  api.write(taskRoutes.addNote, async (writing, { params, body }) =>
    addNote(writing, await readVisibleTask(writing, params.id), body),
  );
  api.write(taskRoutes.tick, (writing, { params, body }) =>
    tickStep(writing, params.id, params.itemId, body.done),
  );
  api.write(taskRoutes.changeMany, (writing, { body }) => changeMany(writing, body));
  api.write(taskRoutes.handOver, (writing, { body }) => handOver(writing, body));

  api.read(seriesRoutes.list, (reading, { query }) => listSeries(reading, query));
  api.write(seriesRoutes.add, (writing, { body }) => addSeries(writing, body));
  api.write(seriesRoutes.change, (writing, { params, body }) => changeSeries(writing, params.id, body));
  api.write(seriesRoutes.stop, (writing, { params }) => stopSeries(writing, params.id));
}
