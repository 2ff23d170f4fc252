import { route } from '../route.ts';
import { recordsQuery, report, reportQuery } from './schemas.ts';

const CSV = 'text/csv; charset=utf-8';

export const reportRoutes = {
  read: route({
    id: 'readReport',
    method: 'GET',
    path: '/orgs/:org/reports',
    summary: 'Read the figures of each module that is on',
    role: 'manager',
    events: ['task.updated', 'attendance.changed', 'schedule.changed', 'time.changed', 'leave.changed'],
    query: reportQuery,
    response: report,
  }),
  csv: route({
    id: 'exportReport',
    method: 'GET',
    path: '/orgs/:org/reports.csv',
    summary: 'Export the same figures as CSV',
    role: 'manager',
    query: reportQuery,
    produces: CSV,
  }),
  timeEntriesCsv: route({
    id: 'exportTimeEntries',
    method: 'GET',
    path: '/orgs/:org/time-entries.csv',
    summary: 'Export a row for each time entry, for payroll',
    module: 'time',
    role: 'manager',
    query: recordsQuery,
    produces: CSV,
  }),
  attendanceCsv: route({
    id: 'exportRecords',
    method: 'GET',
    path: '/orgs/:org/attendance.csv',
    summary: 'Export a row for each attendance record',
    module: 'attendance',
    role: 'manager',
    query: recordsQuery,
    produces: CSV,
  }),
};
