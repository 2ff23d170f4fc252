import type { Module } from '../../platform/module.ts';
import { readDeletionDue } from './home.ts';
import { beginDueErasures, erasureJob } from './job.ts';
import { deletionSubject } from './noticeSubject.ts';
import { serveDeletion } from './routes.ts';

/** Exporting a person's data, and erasing a person or an organisation. */
export const deletionModule: Module = {
  routes: serveDeletion,
  jobs: [beginDueErasures],
  longJob: erasureJob,
  stamps: [['deletionRequests', 'requestedAt', 0]],
  home: async (reading) => ({ deletionDueAt: await readDeletionDue(reading) }),
  noticeSubject: deletionSubject,
};

export {
  beginErasingOrganisation,
  eraseMember,
  eraseOrganisation,
  erasePerson,
  scrubAfterErasures,
} from './erasure.ts';
export { completeErasures } from './job.ts';
export { selectActiveOwners } from './queries.ts';
export type { DeletionRequestRow } from './tables.ts';
