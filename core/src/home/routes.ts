import * as z from 'zod';
import { attendanceHome } from '../attendance/home.ts';
import { correctionsHome } from '../corrections/schemas.ts';
import { coverHome } from '../cover/home.ts';
import { eventTypes } from '../events.ts';
import { instant } from '../fields.ts';
import { leaveHome } from '../leave/home.ts';
import { noticesHome } from '../notices/home.ts';
import { payHome } from '../pay/home.ts';
import { setupHome } from '../people/home.ts';
import { route } from '../route.ts';
import { tasksHome } from '../tasks/home.ts';
import { timeHome } from '../time/home.ts';
import { firstStep } from './firstSteps.ts';

/** Has a key only for a module that is on. */
export const home = z.object({
  attendance: attendanceHome.optional(),
  cover: coverHome.optional(),
  tasks: tasksHome.optional(),
  time: timeHome.optional(),
  pay: payHome.optional(),
  leave: leaveHome.optional(),
  corrections: correctionsHome.optional(),
  branchCount: z.int().optional().describe('For managers: the branches that they oversee.'),
  notices: noticesHome,
  setup: setupHome.optional(),
  firstSteps: z.array(firstStep).optional().describe('For the Owners of a new organisation, in order.'),
  deletionDueAt: instant
    .optional()
    .describe('When the organisation is to be deleted, if an Owner has asked for that.'),
});
export type Home = z.output<typeof home>;

export const homeRoutes = {
  read: route({
    id: 'readHome',
    method: 'GET',
    path: '/orgs/:org/home',
    summary: 'Read all that the caller’s Home shows',
    events: eventTypes,
    response: home,
  }),
};
