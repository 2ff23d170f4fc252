import * as z from 'zod';
import { shiftStates } from '../attendance/shiftStates.ts';
import { plannedShift } from '../calendar/shifts.ts';
import { itemsOf } from '../fields.ts';
import { route } from '../route.ts';

// Apart from planning, so that a worker's first screen loads none of that.

export const OWN_DAYS_AHEAD = 63;

export const shift = plannedShift.extend({
  displayName: z.string().nullable(),
  branchName: z.string().nullable(),
  state: z.enum(shiftStates),
});
export type Shift = z.output<typeof shift>;

/** It names no date, so a phone with no signal still finds the last answer tomorrow. */
export const ownShiftsRoute = route({
  id: 'listOwnShifts',
  method: 'GET',
  path: '/orgs/:org/schedule/mine',
  summary: 'List one’s own published shifts, from yesterday to nine weeks on',
  module: 'attendance',
  events: ['schedule.changed', 'attendance.changed', 'leave.changed'],
  response: itemsOf(shift),
});
