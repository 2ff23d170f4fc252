import type { Module } from '../../platform/module.ts';
import { readCoverHome } from './home.ts';
import { lapseBegunRequests, pendingShiftRequests, reviewAfterChange } from './lapsing.ts';
import { tellOfMissedStarts, wakeWatch } from './missedStarts.ts';
import { coverSubject } from './noticeSubject.ts';
import { coverPersonalData } from './personalData.ts';
import { longReads, serveCover } from './routes.ts';

/** The day as it unfolds: empty posts, missed starts, stand-ins, and shifts that change hands. */
export const coverModule: Module = {
  switchedBy: 'attendance',
  routes: serveCover,
  longReads,
  jobs: [tellOfMissedStarts, lapseBegunRequests],
  stamps: [['startWatches', 'lookAt', 0]],
  home: async (reading) => ({ cover: await readCoverHome(reading) }),
  noticeSubject: coverSubject,
  openWork: pendingShiftRequests,
  personalData: coverPersonalData,

  async afterDueChange(writing, change) {
    await wakeWatch(writing);
    return reviewAfterChange(writing, change);
  },
};
