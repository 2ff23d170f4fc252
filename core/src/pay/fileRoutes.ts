import { route, XLSX_TYPE } from '../route.ts';
import { payCsvQuery, payFileChanges, payFileQuery, payFileSettings } from './fileSchemas.ts';

const forOwners = { module: 'time', role: 'owner' } as const;
const ofSettings = {
  ...forOwners,
  path: '/orgs/:org/payroll/file-settings',
  events: ['time.changed'],
  response: payFileSettings,
} as const;

export const payFileRoutes = {
  xlsx: route({
    ...forOwners,
    id: 'exportPayrollXlsx',
    method: 'GET',
    path: '/orgs/:org/payroll.xlsx',
    summary: 'Export a period’s approved hours: a sheet by person, and one by day and branch',
    query: payFileQuery,
    produces: XLSX_TYPE,
  }),
  csv: route({
    ...forOwners,
    id: 'exportPayrollCsv',
    method: 'GET',
    path: '/orgs/:org/payroll.csv',
    summary: 'Export either of those sheets as CSV, or the hours as Gusto or ADP lays them out',
    query: payCsvQuery,
    produces: 'text/csv; charset=utf-8',
  }),
  settings: route({
    ...ofSettings,
    id: 'readPayFileSettings',
    method: 'GET',
    summary: 'Read the saved columns and format of the pay file',
  }),
  changeSettings: route({
    ...ofSettings,
    id: 'changePayFileSettings',
    method: 'PATCH',
    summary: 'Choose, order and rename the pay file’s columns, and choose its format',
    body: payFileChanges,
  }),
};
