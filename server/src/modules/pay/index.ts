import type { Module } from '../../platform/module.ts';
import { byMemberId } from '../people/index.ts';
import { storeAdjustments } from './adjustments.ts';
import { checkAgain, checkPunches, checkRecordAgain } from './checking.ts';
import { draftCorrectedRecord } from './correctedRecords.ts';
import { readPayHome } from './nearOvertime.ts';
import { payPersonalData } from './personalData.ts';
import { longReads, servePay } from './routes.ts';
import { finishClosings } from './storing.ts';

/** Pay periods: their figures, their exceptions, and closing them. */
export const payModule: Module = {
  switchedBy: 'time',
  routes: servePay,
  longReads,
  jobs: [finishClosings, checkPunches],
  home: async (reading) => ({ pay: await readPayHome(reading) }),
  async afterRecordChange(writing, change) {
    await draftCorrectedRecord(writing, change);
    await checkRecordAgain(writing, change);
  },
  afterEntryChange: checkAgain,
  async afterApprovalChange(writing, pieces) {
    await storeAdjustments(writing, pieces);
    // Hours that wait again have to match again.
    const withdrawn = pieces.filter(({ status }) => status !== 'approved');
    for (const theirs of byMemberId(withdrawn).values()) await checkAgain(writing, theirs);
  },
  personalData: payPersonalData,
};
