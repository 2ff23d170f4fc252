import { route } from '../route.ts';
import { MAX_FILE_MB } from './kinds.ts';
import { importProgress, importQuery, importResult } from './schemas.ts';

const fromFile = {
  method: 'POST',
  role: 'manager',
  consumes: { type: 'application/octet-stream', maxBytes: MAX_FILE_MB * 1e6 },
  query: importQuery,
  response: importResult,
} as const;

export const importRoutes = {
  people: route({
    ...fromFile,
    id: 'importPeople',
    path: '/orgs/:org/imports/people',
    summary: 'Add and update people from CSV, .xlsx or pasted cells: all rows or none',
    events: ['org.changed'],
  }),
  branches: route({
    ...fromFile,
    id: 'importBranches',
    path: '/orgs/:org/imports/branches',
    summary: 'Add and update branches from CSV, .xlsx or pasted cells: all rows or none',
    module: 'branches',
    events: ['org.changed'],
  }),
  holidays: route({
    ...fromFile,
    id: 'importHolidays',
    path: '/orgs/:org/imports/holidays',
    summary: 'Add and update holidays from CSV, .xlsx, .ics or pasted cells: all rows or none',
    role: 'owner',
    events: ['org.changed'],
  }),
  shifts: route({
    ...fromFile,
    id: 'importShifts',
    path: '/orgs/:org/imports/shifts',
    summary: 'Add and update shifts from a rota or a list, in CSV, .xlsx or pasted cells: all rows or none',
    module: 'attendance',
    events: ['schedule.changed'],
  }),
  progress: route({
    id: 'readImportProgress',
    method: 'GET',
    path: '/orgs/:org/imports/progress',
    summary: 'Read how far the organisation’s import has come',
    role: 'manager',
    response: importProgress,
  }),
};
