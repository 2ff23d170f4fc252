import { addPhoto, SMALL_JPEG } from '../photos.ts';
import { anyAccount, on, owners, row, sending, theirManager, thoseConcerned } from './rights.ts';

const NEW_ID = '019a0000-0000-7000-8000-00000000f070';

export async function furnishPhotos({ worker, manager }, { task, series }) {
  return { photo: await addPhoto(worker, task), seriesPhoto: await addPhoto(manager, series) };
}

const naming = (holder, kind) => (side) => ({ params: { id: side[holder].id, photoId: side[kind].id } });

export const photoRows = {
  'GET tasks/:id/photos': row('worker', thoseConcerned, on('task')),
  'PUT tasks/:id/photos/:photoId': row('worker', thoseConcerned, (side) => ({
    params: { id: side.task.id, photoId: NEW_ID },
    query: { noteId: side.note.id },
    raw: SMALL_JPEG,
  })),
  'GET tasks/:id/photos/:photoId': row('worker', thoseConcerned, naming('task', 'photo')),
  'DELETE tasks/:id/photos/:photoId': row('worker', thoseConcerned, naming('task', 'photo')),
  'GET task-series/:id/photos': row('manager', theirManager, on('series')),
  'PUT task-series/:id/photos/:photoId': row('manager', theirManager, (side) => ({
    params: { id: side.series.id, photoId: NEW_ID },
    raw: SMALL_JPEG,
  })),
  'GET task-series/:id/photos/:photoId': row('manager', theirManager, naming('series', 'seriesPhoto')),
  'DELETE task-series/:id/photos/:photoId': row('manager', theirManager, naming('series', 'seriesPhoto')),
  'GET photo-settings': row('owner', owners),
  'PATCH photo-settings': row(
    'owner',
    owners,
    sending(() => ({ keepDays: 365 })),
  ),
  'GET /me/export/photos': row('worker', anyAccount),
  'GET /me/export/photos.zip': row('worker', anyAccount, () => ({ query: { part: 1 } })),
};
