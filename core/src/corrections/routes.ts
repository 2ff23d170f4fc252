import { pageOf } from '../fields.ts';
import { route } from '../route.ts';
import {
  attendanceRequest,
  attendanceRequestDecision,
  attendanceRequestDetail,
  attendanceRequestQuery,
  newAttendanceRequest,
} from './schemas.ts';

const shared = { module: 'attendance', events: ['attendance.changed'] } as const;

export const correctionRoutes = {
  ask: route({
    ...shared,
    id: 'addAttendanceRequest',
    method: 'POST',
    path: '/orgs/:org/attendance-requests',
    summary: 'Ask for a missed shift, or for other times on one’s own record',
    queued: true,
    body: newAttendanceRequest,
    response: attendanceRequest,
    status: 201,
  }),
  list: route({
    ...shared,
    id: 'listAttendanceRequests',
    method: 'GET',
    path: '/orgs/:org/attendance-requests',
    summary:
      'List the attendance requests that the caller may see: pending ones oldest first, otherwise newest first',
    query: attendanceRequestQuery,
    response: pageOf(attendanceRequest),
  }),
  read: route({
    ...shared,
    id: 'readAttendanceRequest',
    method: 'GET',
    path: '/orgs/:org/attendance-requests/:id',
    summary: 'Read an attendance request beside its record and the schedule',
    response: attendanceRequestDetail,
  }),
  decide: route({
    ...shared,
    id: 'decideAttendanceRequest',
    method: 'PATCH',
    path: '/orgs/:org/attendance-requests/:id',
    summary: 'Approve an attendance request, which makes the correction; reject it; or cancel one’s own',
    body: attendanceRequestDecision,
    response: attendanceRequest,
  }),
};
