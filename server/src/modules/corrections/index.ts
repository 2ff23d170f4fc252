import { hasRole } from '@gig/core/permissions';
import type { Module } from '../../platform/module.ts';
import { requestSubject } from './noticeSubject.ts';
import { correctionsPersonalData } from './personalData.ts';
import { countToDecide } from './queries.ts';
import { longReads, serveCorrections } from './routes.ts';

/** What people ask to have put right in their attendance: a missed shift, or other times. */
export const correctionsModule: Module = {
  switchedBy: 'attendance',
  routes: serveCorrections,
  longReads,
  home: async (reading) =>
    hasRole(reading.caller, 'manager') ? { corrections: { toDecide: await countToDecide(reading) } } : {},
  noticeSubject: requestSubject,
  personalData: correctionsPersonalData,
};

export { visibleRequests } from './queries.ts';
