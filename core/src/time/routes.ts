import * as z from 'zod';
import { id, itemsOf, pageOf } from '../fields.ts';
import { route } from '../route.ts';
import {
  decision,
  newTimeEntry,
  submission,
  timeEntry,
  timeEntryChanges,
  timeEntryQuery,
  timeEntryRemoval,
  timeEvent,
  timeEventQuery,
  timesheet,
  timesheetPerson,
  timesheetQuery,
  timeTotals,
} from './schemas.ts';

const inTime = { module: 'time', events: ['time.changed'] } as const;
const pieces = itemsOf(timeEntry);

export const timeRoutes = {
  list: route({
    ...inTime,
    method: 'GET',
    path: '/orgs/:org/time-entries',
    summary: 'List the pieces of entries, earliest first',
    query: timeEntryQuery,
    response: pageOf(timeEntry),
  }),
  add: route({
    ...inTime,
    method: 'POST',
    path: '/orgs/:org/time-entries',
    summary: 'Log hours, split at each midnight. With no end, start a timer',
    queued: true,
    body: newTimeEntry,
    response: pieces,
    status: 201,
  }),
  change: route({
    ...inTime,
    method: 'PATCH',
    path: '/orgs/:org/time-entries/:id',
    summary:
      'Change the pieces of an entry that are not locked. An end stops a timer, and one under a minute leaves no piece',
    queued: true,
    body: timeEntryChanges,
    response: pieces,
  }),
  remove: route({
    ...inTime,
    method: 'DELETE',
    path: '/orgs/:org/time-entries/:id',
    summary: 'Delete the pieces of an entry that are not locked, and answer with any that are',
    queued: true,
    body: timeEntryRemoval,
    response: pieces,
  }),
  taskTotals: route({
    ...inTime,
    method: 'GET',
    path: '/orgs/:org/time-totals',
    summary: 'Sum the hours logged against a task, of those that the caller may see',
    query: z.object({ taskId: id }),
    response: timeTotals,
  }),
  submit: route({
    ...inTime,
    method: 'POST',
    path: '/orgs/:org/timesheets/submit',
    summary: 'Submit a week’s draft and rejected entries',
    queued: true,
    body: submission,
    response: pieces,
  }),
  review: route({
    ...inTime,
    method: 'POST',
    path: '/orgs/:org/timesheets/review',
    summary: 'Approve or reject the named entries, or withdraw their approval',
    role: 'manager',
    body: decision,
    response: pieces,
  }),
  timesheets: route({
    ...inTime,
    method: 'GET',
    path: '/orgs/:org/timesheets',
    summary: 'List the weeks that the caller decides on: submitted ones oldest first, others newest first',
    role: 'manager',
    query: timesheetQuery,
    response: pageOf(timesheet),
  }),
  person: route({
    module: 'time',
    method: 'GET',
    path: '/orgs/:org/timesheets/people/:id',
    summary: 'Name somebody whose hours the caller sees, also one who only covered at their branch',
    role: 'manager',
    response: timesheetPerson,
  }),
  history: route({
    ...inTime,
    method: 'GET',
    path: '/orgs/:org/timesheets/history',
    summary: 'List what was done to a person’s week, newest first',
    query: timeEventQuery,
    response: pageOf(timeEvent),
  }),
};
