import { pageOf, pageQuery } from '../fields.ts';
import { route } from '../route.ts';
import {
  assigneeHints,
  bulkChanges,
  bulkOutcome,
  handOver,
  handOverOutcome,
  hintQuery,
  namedTask,
  namedTaskEvent,
  newNote,
  newTask,
  task,
  taskChanges,
  taskCounts,
  taskEvent,
  taskFilter,
  taskQuery,
  tick,
  tickedTask,
} from './schemas.ts';
import { newSeries, series, seriesChanges, seriesQuery } from './series.ts';

const forAnyone = { module: 'tasks', events: ['task.updated'] } as const;
const forManagers = { ...forAnyone, role: 'manager' } as const;

export const taskRoutes = {
  list: route({
    ...forAnyone,
    method: 'GET',
    path: '/orgs/:org/tasks',
    summary:
      'List the tasks that the caller may see: unfinished ones by due time, finished ones newest first',
    query: taskQuery,
    response: pageOf(namedTask),
  }),
  count: route({
    ...forAnyone,
    method: 'GET',
    path: '/orgs/:org/task-counts',
    summary: 'Count the tasks of each status that a filter leaves',
    query: taskFilter,
    response: taskCounts,
  }),
  read: route({
    ...forAnyone,
    method: 'GET',
    path: '/orgs/:org/tasks/:id',
    summary: 'Read a task',
    response: namedTask,
  }),
  add: route({
    ...forManagers,
    method: 'POST',
    path: '/orgs/:org/tasks',
    summary: 'Create a task',
    queued: true,
    body: newTask,
    response: task,
    status: 201,
  }),
  change: route({
    ...forAnyone,
    method: 'PATCH',
    path: '/orgs/:org/tasks/:id',
    summary: 'Move or edit a task. Its version rises by one. With `seen`, an edit merges with other people’s',
    queued: true,
    body: taskChanges,
    response: task,
  }),
  addNote: route({
    ...forAnyone,
    method: 'POST',
    path: '/orgs/:org/tasks/:id/notes',
    summary: 'Add a note. The version stays',
    queued: true,
    body: newNote,
    response: taskEvent,
    status: 201,
  }),
  tick: route({
    ...forAnyone,
    method: 'PUT',
    path: '/orgs/:org/tasks/:id/checklist/:itemId',
    summary: 'Tick or untick a step. The version stays',
    queued: true,
    body: tick,
    response: tickedTask,
  }),
  history: route({
    ...forAnyone,
    method: 'GET',
    path: '/orgs/:org/tasks/:id/events',
    summary: 'List a task’s history, oldest first',
    query: pageQuery,
    response: pageOf(namedTaskEvent),
  }),
  changeMany: route({
    ...forManagers,
    method: 'POST',
    path: '/orgs/:org/tasks/bulk',
    summary:
      'Reassign, reprioritise or cancel many unfinished tasks. Those that cannot change are listed with the reason',
    body: bulkChanges,
    response: bulkOutcome,
  }),
  handOver: route({
    ...forManagers,
    method: 'POST',
    path: '/orgs/:org/tasks/hand-over',
    summary: 'Give a person’s unfinished tasks and series to others. Repeat while `hasMore`',
    body: handOver,
    response: handOverOutcome,
  }),
  hints: route({
    ...forManagers,
    method: 'GET',
    path: '/orgs/:org/assignee-hints',
    summary: 'Say who is busy, who is checked in at a branch now, and who is on leave on a day',
    events: ['task.updated', 'attendance.changed', 'leave.changed'],
    query: hintQuery,
    response: assigneeHints,
  }),
};

export const seriesRoutes = {
  list: route({
    ...forManagers,
    method: 'GET',
    path: '/orgs/:org/task-series',
    summary: 'List the repeating tasks that have not been stopped',
    query: seriesQuery,
    response: pageOf(series),
  }),
  add: route({
    ...forManagers,
    method: 'POST',
    path: '/orgs/:org/task-series',
    summary: 'Create a repeating task',
    body: newSeries,
    response: series,
    status: 201,
  }),
  change: route({
    ...forManagers,
    method: 'PATCH',
    path: '/orgs/:org/task-series/:id',
    summary: 'Edit a repeating task, and its open occurrences that are not yet due',
    body: seriesChanges,
    response: series,
  }),
  stop: route({
    ...forManagers,
    method: 'DELETE',
    path: '/orgs/:org/task-series/:id',
    summary: 'Stop a repeating task, and cancel its open occurrences that are not yet due',
  }),
};
