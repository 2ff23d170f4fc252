import { plannedShift } from '../calendar/shifts.ts';
import { itemsOf, pageOf } from '../fields.ts';
import { route } from '../route.ts';
import {
  availableShift,
  newShiftRequest,
  shiftRequest,
  shiftRequestChange,
  shiftRequestQuery,
} from './requests.ts';
import { candidates, coverBoard, coverNeed, coverTarget, needQuery, newCover, relief } from './schemas.ts';

const planning = { module: 'attendance', events: ['schedule.changed'] } as const;
const withLeave = {
  module: 'attendance',
  events: ['schedule.changed', 'leave.changed', 'org.changed'],
} as const;

export const coverRoutes = {
  board: route({
    module: 'attendance',
    // A missed start changes no record, and its notice is the only sign.
    events: [...withLeave.events, 'attendance.changed', 'notice.created'],
    id: 'readCoverBoard',
    method: 'GET',
    path: '/orgs/:org/cover',
    summary: 'See who is due, in and missing at each branch now, and which shifts need cover',
    role: 'manager',
    response: coverBoard,
  }),
  needs: route({
    ...withLeave,
    id: 'listCoverNeeds',
    method: 'GET',
    path: '/orgs/:org/cover/needs',
    summary: 'List the shifts that a person’s approved leave leaves uncovered, up to 92 days from today',
    role: 'manager',
    query: needQuery,
    response: itemsOf(coverNeed),
  }),
  candidates: route({
    ...withLeave,
    id: 'findCover',
    method: 'GET',
    path: '/orgs/:org/cover/candidates',
    summary: 'Find people for a shift who are free, rested and not on leave',
    role: 'manager',
    query: coverTarget,
    response: candidates,
  }),
  give: route({
    ...planning,
    id: 'giveCover',
    method: 'POST',
    path: '/orgs/:org/cover',
    summary: 'Give somebody a shift that needs cover. A person who is absent keeps theirs too',
    role: 'manager',
    body: newCover,
    response: plannedShift,
    status: 201,
  }),
  relief: route({
    module: 'attendance',
    events: ['attendance.changed'],
    id: 'readRelief',
    method: 'GET',
    path: '/orgs/:org/shifts/:id/relief',
    summary: 'Around the end of one’s own shift, see who takes over and has not checked in',
    response: relief,
  }),
};

export const shiftRequestRoutes = {
  available: route({
    ...withLeave,
    id: 'listAvailableShifts',
    method: 'GET',
    path: '/orgs/:org/available-shifts',
    summary: 'List the open and offered shifts that the caller is free to ask for',
    response: itemsOf(availableShift),
  }),
  list: route({
    ...planning,
    id: 'listShiftRequests',
    method: 'GET',
    path: '/orgs/:org/shift-requests',
    summary:
      'List the requests for shifts that the caller may see: the pending soonest first, others latest first',
    query: shiftRequestQuery,
    response: pageOf(shiftRequest),
  }),
  add: route({
    ...planning,
    id: 'requestShift',
    method: 'POST',
    path: '/orgs/:org/shift-requests',
    summary: 'Ask for an open or offered shift, or offer one’s own to colleagues',
    body: newShiftRequest,
    response: shiftRequest,
    status: 201,
  }),
  changeStatus: route({
    ...planning,
    id: 'changeShiftRequestStatus',
    method: 'PATCH',
    path: '/orgs/:org/shift-requests/:id',
    summary: 'Approve, reject or withdraw a pending request for a shift',
    body: shiftRequestChange,
    response: shiftRequest,
  }),
};
