import type { Module } from '../../platform/module.ts';
import { tasksAt } from './belongings.ts';
import { readTasksHome } from './home.ts';
import { makeRepeatingTasks, lapseRounds, tellOfOverdueTasks } from './jobs.ts';
import { taskSubject } from './noticeSubject.ts';
import { tasksPersonalData } from './personalData.ts';
import { taskReport } from './report.ts';
import { serveTasks, longReads } from './routes.ts';
import { followShifts } from './shiftChanges.ts';

/** Tasks, and the series that repeat them. */
export const tasksModule: Module = {
  switchedBy: 'tasks',
  routes: serveTasks,
  longReads,
  jobs: [makeRepeatingTasks, lapseRounds, tellOfOverdueTasks],
  mainTables: ['tasks', 'taskSeries'],
  home: async (reading) => ({ tasks: await readTasksHome(reading) }),
  report: taskReport,
  noticeSubject: taskSubject,
  belongingsOf: tasksAt,
  afterDueChange: followShifts,
  personalData: tasksPersonalData,
};

export { readTaskToReportOn } from './lostSight.ts';
export { announceTask } from './notify.ts';
export { findSeriesRow } from './occurrences.ts';
export { findTask, readVisibleTask } from './queries.ts';
export { listProblems, listRounds, type Round } from './record.ts';
export { readTaskFigures } from './report.ts';
export { listSharers } from './roundLimit.ts';
export type { SeriesRow } from './tables.ts';
