import type { Module } from '../../platform/module.ts';
import { readLeaveHome } from './home.ts';
import { leaveSubject } from './noticeSubject.ts';
import { pendingLeave } from './openWork.ts';
import { leavePersonalData } from './personalData.ts';
import { recountAfterChange } from './recounting.ts';
import { leaveReport } from './report.ts';
import { serveLeave, longReads } from './routes.ts';
import { finishRecounts } from './unfinishedRecounts.ts';

/** Requests, allowances and the team calendar. */
export const leaveModule: Module = {
  switchedBy: 'leave',
  routes: serveLeave,
  longReads,
  jobs: [finishRecounts],
  mainTables: ['leaveRequests'],
  home: async (reading) => ({ leave: await readLeaveHome(reading) }),
  report: leaveReport,
  noticeSubject: leaveSubject,
  openWork: pendingLeave,
  personalData: leavePersonalData,
  afterDueChange: recountAfterChange,
};

export { readDaysUsed } from './daysUsed.ts';
export { approvedLeave, visibleRequests } from './queries.ts';
export { keepReplacedShift, readTimeOff } from './timeOff.ts';
