import type { Module } from '../../platform/module.ts';
import { plansAt, plansOfLeaver } from './endings.ts';
import { scheduleSubject } from './notices.ts';
import { schedulePersonalData } from './personalData.ts';
import { longReads, serveSchedule } from './routes.ts';
import { followZones } from './zones.ts';

/** Planning: shifts, patterns and named shifts. The calendar stores them, and says who is due. */
export const scheduleModule: Module = {
  switchedBy: 'attendance',
  routes: serveSchedule,
  longReads,
  noticeSubject: scheduleSubject,
  openWork: plansOfLeaver,
  belongingsOf: plansAt,
  personalData: schedulePersonalData,
  afterZoneChange: followZones,
};

export { readPlaces } from './access.ts';
export { readPlans } from './grid.ts';
export { followPlanChanges, storeShiftChanges, sumUpChanges, type PlanChange } from './manyChanges.ts';
export { withinReach } from './overlaps.ts';
export { toShifts } from './queries.ts';
export { addShift, changeShift, MAX_ON_A_DATE } from './service.ts';
export { listTemplates, listVisibleTemplates } from './templates.ts';
