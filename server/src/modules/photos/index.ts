import { DAY_MS } from '@gig/core/days';
import type { Module } from '../../platform/module.ts';
import { deleteDroppedPhotos, expirePhotos } from './jobs.ts';
import { photosPersonalData } from './personalData.ts';
import { servePhotos } from './routes.ts';

/** Photos on tasks, and on the instructions of series. */
export const photosModule: Module = {
  switchedBy: 'tasks',
  routes: servePhotos,
  jobs: [expirePhotos, deleteDroppedPhotos],
  stamps: [['photoStores', 'dayEndsAt', DAY_MS]],
  personalData: photosPersonalData,
};

export { filesOf, readPhotoFile } from './files.ts';
export { toPhoto } from './queries.ts';
export type { PhotoRow } from './tables.ts';
