import type { Module } from '../../platform/module.ts';
import { followChangedRecord } from './drafting.ts';
import { readTimeHome } from './home.ts';
import { runningTimer } from './openWork.ts';
import { timePersonalData } from './personalData.ts';
import { timeReport } from './report.ts';
import { serveTime, longReads } from './routes.ts';
import { storedWeeks } from './storedWeeks.ts';

/** Hours, timers, and the approval of weeks. */
export const timeModule: Module = {
  switchedBy: 'time',
  routes: serveTime,
  longReads,
  mainTables: ['timeEntries'],
  home: async (reading) => ({ time: await readTimeHome(reading) }),
  report: timeReport,
  openWork: runningTimer,
  storedWeeks,
  afterRecordChange: followChangedRecord,
  personalData: timePersonalData,
};

export { draftRecords, hasNeverHadHours } from './drafting.ts';
export { recordExcuse, type Excuse } from './history.ts';
export { approveWeeks } from './review.ts';
