import { itemsOf } from '../fields.ts';
import { route } from '../route.ts';
import { overtimeWarning } from './home.ts';
import {
  bulkApproval,
  bulkDrafting,
  closing,
  payPeriods,
  payroll,
  payrollQuery,
  payStart,
  personalPay,
  personalPayQuery,
  settling,
  waiver,
} from './schemas.ts';

const reading = {
  module: 'time',
  method: 'GET',
  events: ['time.changed', 'attendance.changed', 'leave.changed', 'org.changed'],
} as const;
const fixing = { module: 'time', method: 'POST', role: 'manager', events: ['time.changed'] } as const;
const ending = { module: 'time', method: 'POST', role: 'owner', events: ['org.changed'] } as const;

export const payRoutes = {
  read: route({
    ...reading,
    id: 'readPayroll',
    path: '/orgs/:org/payroll',
    summary: 'Read the approved hours and the exceptions of the people whom the caller oversees',
    role: 'manager',
    query: payrollQuery,
    response: payroll,
  }),
  periods: route({
    ...reading,
    id: 'listPayPeriods',
    path: '/orgs/:org/payroll/periods',
    summary: 'List the pay periods',
    events: ['org.changed'],
    response: payPeriods,
  }),
  person: route({
    ...reading,
    id: 'readPersonalPay',
    path: '/orgs/:org/payroll/person',
    summary: 'Read one person’s period: the caller’s, or that of somebody whom they oversee',
    query: personalPayQuery,
    response: personalPay,
  }),
  nearOvertime: route({
    ...reading,
    id: 'listNearOvertime',
    path: '/orgs/:org/payroll/near-overtime',
    summary: 'List who is about to cross into overtime, nearest first',
    role: 'manager',
    events: ['time.changed', 'attendance.changed', 'schedule.changed', 'org.changed'],
    response: itemsOf(overtimeWarning),
  }),
  approve: route({
    ...fixing,
    id: 'approveWeeks',
    path: '/orgs/:org/payroll/approve',
    summary: 'Submit and approve the named weeks, or every finished one whose hours match its punches',
    body: bulkApproval,
    response: settling,
  }),
  draft: route({
    ...fixing,
    id: 'draftMissingHours',
    path: '/orgs/:org/payroll/draft',
    summary: 'Draft the hours of records that have none',
    body: bulkDrafting,
    response: settling,
  }),
  waive: route({
    ...fixing,
    id: 'waiveExceptions',
    path: '/orgs/:org/payroll/waive',
    summary: 'Leave records unpaid, or accept hours that differ from their punches, with a reason',
    body: waiver,
    response: settling,
  }),
  close: route({
    ...ending,
    id: 'closePayPeriod',
    path: '/orgs/:org/payroll/close',
    summary: 'Fix a period’s figures for good. Closing it again changes nothing',
    body: closing,
    response: payroll,
  }),
  start: route({
    ...ending,
    id: 'startPayroll',
    path: '/orgs/:org/payroll/start',
    summary:
      'Take all that is approved before a period as paid elsewhere. What is approved later adjusts that period',
    body: payStart,
    response: payPeriods,
  }),
};
