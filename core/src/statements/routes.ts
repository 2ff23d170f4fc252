import { dayRange } from '../fields.ts';
import { route, XLSX_TYPE } from '../route.ts';
import { statementFileQuery, statementSummary } from './schemas.ts';

const forManagers = { method: 'GET', module: 'branches', role: 'manager' } as const;

export const statementRoutes = {
  summary: route({
    ...forManagers,
    id: 'readStatementSummary',
    path: '/orgs/:org/branches/:id/statement',
    summary: 'Read the totals of a branch’s statement, and the photos that it can show',
    events: ['task.updated', 'attendance.changed', 'schedule.changed'],
    query: dayRange,
    response: statementSummary,
  }),
  html: route({
    ...forManagers,
    id: 'exportStatementPage',
    path: '/orgs/:org/branches/:id/statement.html',
    summary: 'Export a branch’s statement for a client, as one page to print',
    query: statementFileQuery,
    produces: 'text/html; charset=utf-8',
  }),
  xlsx: route({
    ...forManagers,
    id: 'exportStatementXlsx',
    path: '/orgs/:org/branches/:id/statement.xlsx',
    summary: 'Export the same statement as a spreadsheet',
    query: statementFileQuery,
    produces: XLSX_TYPE,
  }),
};
