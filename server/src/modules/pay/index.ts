import type { Module } from '../../platform/module.ts';
import { followApproval, followRecord } from './lateChanges.ts';
import { readPayHome } from './nearOvertime.ts';
import { payPersonalData } from './personalData.ts';
import { longReads, servePay } from './routes.ts';
import { finishClosings } from './storing.ts';

/** Pay periods: their figures, their exceptions, and closing them. */
export const payModule: Module = {
  switchedBy: 'time',
  routes: servePay,
  longReads,
  jobs: [finishClosings],
  home: async (reading) => ({ pay: await readPayHome(reading) }),
  afterRecordChange: followRecord,
  afterApprovalChange: followApproval,
  personalData: payPersonalData,
};
