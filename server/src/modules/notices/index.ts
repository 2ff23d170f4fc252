import type { Module } from '../../platform/module.ts';
import { sendLeftBatches } from './batches.ts';
import { readNoticesHome } from './home.ts';
import { noticeMailJob } from './outbox.ts';
import { noticesPersonalData } from './personalData.ts';
import { serveNotices, longReads } from './routes.ts';
import { forgetOldNotices } from './service.ts';

/** What a member is told. Each module describes its own notices' subjects. */
export const noticesModule: Module = {
  routes: serveNotices,
  longReads,
  jobs: [sendLeftBatches, forgetOldNotices],
  longJob: noticeMailJob,
  stamps: [['notices', 'createdAt', 0]],
  home: async (reading, modules) => ({ notices: await readNoticesHome(reading, modules) }),
  personalData: noticesPersonalData,
};

export { sendToActive } from './batches.ts';
export { isSubject } from './queries.ts';
export { sendNotice } from './send.ts';
