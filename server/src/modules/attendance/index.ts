import type { Module } from '../../platform/module.ts';
import { closeStaleRecords } from './autoClose.ts';
import { readAttendanceHome } from './home.ts';
import { recordSubject } from './noticeSubject.ts';
import { openRecord } from './openWork.ts';
import { attendancePersonalData } from './personalData.ts';
import { placeRecordsAgain } from './placeAgain.ts';
import { attendanceReport } from './report/section.ts';
import { serveAttendance, longReads } from './routes.ts';

/** Check-ins and check-outs, and their corrections. */
export const attendanceModule: Module = {
  switchedBy: 'attendance',
  routes: serveAttendance,
  longReads,
  jobs: [closeStaleRecords],
  mainTables: ['attendance'],
  home: async (reading) => ({ attendance: await readAttendanceHome(reading) }),
  report: attendanceReport,
  noticeSubject: recordSubject,
  openWork: openRecord,
  afterDueChange: placeRecordsAgain,
  personalData: attendancePersonalData,
};

export { pressAtKiosk } from './atKiosk.ts';
export { addMissed, correct } from './corrections.ts';
export { findKeptCheckIn } from './keptPunches.ts';
export { findPunchBranch } from './punchBranches.ts';
export { listCheckedIn, listRecords, readStoredRecord, recordsOf, stillOpen, withNames } from './queries.ts';
export { sendOpenRecordsToReview } from './restored.ts';
export { fromRow } from './rows.ts';
export { listDutyStates, withStates, type DutyState, type TimedReading } from './states.ts';
