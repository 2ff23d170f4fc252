import type { PageQuery } from '@gig/core/fields';
import { taskRoutes } from '@gig/core/tasks/routes';
import { seriesRoutes } from '@gig/core/tasks/seriesRoutes';
import type { Api } from '../../platform/http/api.ts';
import { asShortPage, asJson } from '../../platform/longReads/readers.ts';
import { changeMany, handOver } from './bulk.ts';
import { readAssigneeHints } from './hints.ts';
import { listHistory } from './history.ts';
import { readTaskToReportOn } from './lostSight.ts';
import { reportProblem } from './problems.ts';
import { countByStatus, listTasks, readNamedTask, readVisibleTask } from './queries.ts';
import { addSeries, changeSeries, listSeries, stopSeries } from './series.ts';
import { addNote, addTask, editTask, tickStep } from './service.ts';

export const longReads = {
  tasks: asShortPage(listTasks),
  taskCounts: asJson(countByStatus),
  taskHistory: asShortPage((reading, { id, ...page }: PageQuery & { id: string }) =>
    listHistory(reading, id, page),
  ),
  assigneeHints: asJson(readAssigneeHints),
  series: asShortPage(listSeries),
};

export function serveTasks(api: Api): void {
  api.read(taskRoutes.list, (reading, { query }) => api.longReads.byCost(longReads.tasks, reading, query));
  api.read(taskRoutes.count, (reading, { query }) =>
    api.longReads.byCost(longReads.taskCounts, reading, query),
  );
  api.read(taskRoutes.read, (reading, { params }) => readNamedTask(reading, params.id));
  api.read(taskRoutes.history, (reading, { params, query }) =>
    api.longReads.byCost(longReads.taskHistory, reading, { ...query, id: params.id }),
  );
  api.read(taskRoutes.hints, (reading, { query }) =>
    api.longReads.byCost(longReads.assigneeHints, reading, query),
  );
  api.write(taskRoutes.add, (writing, { body }) => addTask(writing, body));
  api.write(taskRoutes.reportProblem, (writing, { body }) => reportProblem(writing, body));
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

  api.read(seriesRoutes.list, (reading, { query }) => api.longReads.byCost(longReads.series, reading, query));
  api.write(seriesRoutes.add, (writing, { body }) => addSeries(writing, body, api.usage));
  api.writeInParts(seriesRoutes.change, ({ params, body }) => changeSeries(params.id, body, api.usage));
  api.writeInParts(seriesRoutes.stop, ({ params }) => stopSeries(params.id));
}
