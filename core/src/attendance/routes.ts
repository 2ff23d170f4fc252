import { pageOf } from '../fields.ts';
import { route } from '../route.ts';
import {
  attendanceRecord,
  correction,
  dayQuery,
  daySummary,
  missedRecord,
  newCheckIn,
  punch,
  recordDetail,
  recordQuery,
} from './schemas.ts';

const shared = { module: 'attendance', events: ['attendance.changed'] } as const;

export const attendanceRoutes = {
  checkIn: route({
    ...shared,
    method: 'POST',
    path: '/orgs/:org/attendance/check-in',
    summary: 'Check in',
    queued: true,
    body: newCheckIn,
    response: attendanceRecord,
    status: 201,
  }),
  checkOut: route({
    ...shared,
    method: 'POST',
    path: '/orgs/:org/attendance/:id/check-out',
    summary: 'Check out of one’s own record. A check-out that cannot be applied is kept in its history',
    queued: true,
    body: punch,
    response: attendanceRecord,
  }),
  list: route({
    ...shared,
    method: 'GET',
    path: '/orgs/:org/attendance',
    summary: 'List the records that the caller may see, newest first',
    query: recordQuery,
    response: pageOf(attendanceRecord),
  }),
  summary: route({
    ...shared,
    method: 'GET',
    path: '/orgs/:org/attendance/summary',
    summary: 'Count one day’s records, and name the workers who have none',
    role: 'manager',
    events: ['attendance.changed', 'leave.changed'],
    query: dayQuery,
    response: daySummary,
  }),
  read: route({
    ...shared,
    method: 'GET',
    path: '/orgs/:org/attendance/:id',
    summary: 'Read a record with its history',
    response: recordDetail,
  }),
  add: route({
    ...shared,
    method: 'POST',
    path: '/orgs/:org/attendance',
    summary: 'Add a missed record for somebody, with a reason',
    role: 'manager',
    body: missedRecord,
    response: attendanceRecord,
    status: 201,
  }),
  correct: route({
    ...shared,
    method: 'PATCH',
    path: '/orgs/:org/attendance/:id',
    summary: 'Correct, void or restore a record, with a reason',
    role: 'manager',
    body: correction,
    response: attendanceRecord,
  }),
  review: route({
    ...shared,
    method: 'POST',
    path: '/orgs/:org/attendance/:id/review',
    summary: 'Accept a flagged record as it is. Its flags stay',
    role: 'manager',
    response: attendanceRecord,
  }),
};
