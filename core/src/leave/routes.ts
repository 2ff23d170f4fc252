import { itemsOf, pageOf } from '../fields.ts';
import { route } from '../route.ts';
import {
  adjustment,
  allowance,
  allowanceChange,
  balanceQuery,
  balances,
  newAdjustment,
} from './allowances.ts';
import {
  absence,
  branchChoice,
  calendarQuery,
  calendarRange,
  cover,
  dateChange,
  decisionResults,
  decisions,
  leaveDetail,
  leaveQuery,
  leaveRequest,
  newLeave,
  queueCounts,
  sickness,
  statusChange,
} from './schemas.ts';
import { holiday, holidayChanges, newHoliday, workSchedule, workWeekChange } from './workSchedule.ts';

const leave = { module: 'leave', events: ['leave.changed'] } as const;

export const leaveRoutes = {
  list: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-requests',
    summary: 'List the leave requests that the caller may see, by start date',
    query: leaveQuery,
    response: pageOf(leaveRequest),
  }),
  count: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-counts',
    summary: 'Count the requests that the caller may decide, by status',
    role: 'manager',
    query: branchChoice,
    response: queueCounts,
  }),
  read: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-requests/:id',
    summary: 'Read a request with its history',
    response: leaveDetail,
  }),
  cover: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-requests/:id/cover',
    summary: 'See who else is away during a request, and the thinnest day, at each of the person’s branches',
    role: 'manager',
    response: itemsOf(cover),
  }),
  add: route({
    ...leave,
    method: 'POST',
    path: '/orgs/:org/leave-requests',
    summary: 'Request leave, or as a manager record it for somebody',
    body: newLeave,
    response: leaveRequest,
    status: 201,
  }),
  changeStatus: route({
    ...leave,
    method: 'PATCH',
    path: '/orgs/:org/leave-requests/:id',
    summary: 'Approve, reject or cancel a pending request, or withdraw an approval with a comment',
    body: statusChange,
    response: leaveRequest,
  }),
  decideMany: route({
    ...leave,
    method: 'POST',
    path: '/orgs/:org/leave-decisions',
    summary:
      'Approve or reject many pending requests. Any that cannot be decided is skipped, with the reason',
    role: 'manager',
    body: decisions,
    response: decisionResults,
  }),
  changeDates: route({
    ...leave,
    method: 'PUT',
    path: '/orgs/:org/leave-requests/:id/dates',
    summary: 'Change the dates of approved leave',
    role: 'manager',
    body: dateChange,
    response: leaveRequest,
  }),
  recordSickness: route({
    ...leave,
    method: 'POST',
    path: '/orgs/:org/leave-requests/:id/sickness',
    summary: 'Turn all or part of approved leave into sick leave. The days around it stay approved',
    role: 'manager',
    body: sickness,
    response: leaveRequest,
    status: 201,
  }),
  calendar: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-calendar',
    summary:
      'List approved leave in a range. Of colleagues it gives only names and dates, with adjoining leave joined',
    query: calendarQuery,
    response: itemsOf(absence),
  }),
  calendarFile: route({
    module: 'leave',
    method: 'GET',
    path: '/orgs/:org/leave-calendar.ics',
    summary: 'Export approved leave as an iCalendar file of names and dates',
    query: calendarRange,
    produces: 'text/calendar; charset=utf-8',
  }),
};

export const allowanceRoutes = {
  balances: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-balances',
    summary: 'Read a person’s balance of each type of leave, with its adjustments',
    query: balanceQuery,
    response: balances,
  }),
  list: route({
    ...leave,
    method: 'GET',
    path: '/orgs/:org/leave-allowances',
    summary: 'List the yearly allowances',
    role: 'owner',
    response: itemsOf(allowance),
  }),
  set: route({
    ...leave,
    method: 'PUT',
    path: '/orgs/:org/leave-allowances',
    summary: 'Set or clear a yearly allowance, for everybody or one person',
    role: 'owner',
    body: allowanceChange,
    response: allowance,
  }),
  adjust: route({
    ...leave,
    method: 'POST',
    path: '/orgs/:org/leave-adjustments',
    summary: 'Add days to, or take days from, a person’s allowance for one year',
    role: 'owner',
    body: newAdjustment,
    response: adjustment,
    status: 201,
  }),
  removeAdjustment: route({
    ...leave,
    method: 'DELETE',
    path: '/orgs/:org/leave-adjustments/:id',
    summary: 'Remove an adjustment',
    role: 'owner',
  }),
};

// These belong to no module, as the attendance rate needs them with leave switched off.
const ownersSetting = { role: 'owner', events: ['org.changed'] } as const;

export const workCalendarRoutes = {
  read: route({
    method: 'GET',
    path: '/orgs/:org/work-calendar',
    summary: 'Read the work week, the holidays, and the own weeks of people whom the caller may see',
    response: workSchedule,
  }),
  setWeek: route({
    ...ownersSetting,
    method: 'PUT',
    path: '/orgs/:org/work-weeks',
    summary: 'Set the work week, for everybody or one person. Pending leave is recounted',
    body: workWeekChange,
  }),
  clearWeek: route({
    ...ownersSetting,
    method: 'DELETE',
    path: '/orgs/:org/work-weeks/:memberId',
    summary: 'Put a person back on the organisation’s work week',
  }),
  addHoliday: route({
    ...ownersSetting,
    method: 'POST',
    path: '/orgs/:org/holidays',
    summary: 'Add a holiday. Pending leave is recounted',
    body: newHoliday,
    response: holiday,
    status: 201,
  }),
  changeHoliday: route({
    ...ownersSetting,
    method: 'PUT',
    path: '/orgs/:org/holidays/:id',
    summary: 'Move or rename a holiday',
    body: holidayChanges,
    response: holiday,
  }),
  removeHoliday: route({
    ...ownersSetting,
    method: 'DELETE',
    path: '/orgs/:org/holidays/:id',
    summary: 'Remove a holiday',
  }),
};
