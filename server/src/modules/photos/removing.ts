import { forbidden } from '@gig/core/errors';
import { mayRemovePhoto } from '@gig/core/photos/rules';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import type { Writing } from '../../platform/http/context.ts';
import { announceTask, readTaskToReportOn } from '../tasks/index.ts';
import { findPhoto, holds, readManagedSeries } from './queries.ts';
import { dropPhotos } from './store.ts';
import { announceSeries } from './targets.ts';

export async function removeFromTask(writing: Writing, taskId: string, photoId: string): Promise<void> {
  const task = await readTaskToReportOn(writing, taskId);
  const photo = await findPhoto(writing.db, photoId);
  if (!photo || !holds({ taskId, seriesId: task.seriesId }, photo)) return;
  if (!mayRemovePhoto(writing.caller, task, photo))
    throw forbidden(photo.seriesId ? photosServerMessages.ofSeries : photosServerMessages.managerRemoves);
  await dropPhotos(writing.db, [photo]);
  announceTask(writing, task);
}

export async function removeFromSeries(writing: Writing, seriesId: string, photoId: string): Promise<void> {
  const series = await readManagedSeries(writing, seriesId);
  const photo = await findPhoto(writing.db, photoId);
  if (photo?.seriesId !== seriesId) return;
  await dropPhotos(writing.db, [photo]);
  await announceSeries(writing, series);
}
