import { notFound } from '@gig/core/errors';
import type { Photo, PhotoList } from '@gig/core/photos/schemas';
import { mayManageTask } from '@gig/core/tasks/rules';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { readMembers } from '../people/index.ts';
import { findSeriesRow, readVisibleTask, type SeriesRow } from '../tasks/index.ts';
import type { PhotoRow } from './tables.ts';

/** A photo has one of these. A round has both, and shows the photos of either. */
export type Holder = Pick<Photo, 'taskId' | 'seriesId'>;

export function toPhoto({ orgId, file, storedOnDay, ...photo }: PhotoRow): Photo {
  return photo;
}

export function findPhoto(db: Db, id: string): Promise<PhotoRow | undefined> {
  return db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();
}

export function holds({ taskId, seriesId }: Holder, photo: Holder): boolean {
  return photo.taskId ? photo.taskId === taskId : photo.seriesId === seriesId;
}

export async function listPhotoRows(db: Db, holder: Holder): Promise<PhotoRow[]> {
  const rows: PhotoRow[] = [];
  for (const column of ['seriesId', 'taskId'] as const) {
    const id = holder[column];
    if (!id) continue;
    const photos = db.selectFrom('photos').selectAll().where(column, '=', id);
    rows.push(...(await photos.orderBy('addedAt').orderBy('id').execute()));
  }
  return rows;
}

/** Also one that has been stopped, as its rounds still show its photos. */
export async function readManagedSeries({ db, caller }: Reading, seriesId: string): Promise<SeriesRow> {
  const series = await findSeriesRow(db, seriesId);
  if (series?.orgId !== caller.organisation.id || !mayManageTask(caller, series)) throw notFound();
  return series;
}

export async function visibleTaskHolder(reading: Reading, taskId: string): Promise<Holder> {
  return { taskId, seriesId: (await readVisibleTask(reading, taskId)).seriesId };
}

export async function managedSeriesHolder(reading: Reading, seriesId: string): Promise<Holder> {
  return { taskId: null, seriesId: (await readManagedSeries(reading, seriesId)).id };
}

export async function listPhotos({ db, caller }: Reading, holder: Holder): Promise<PhotoList> {
  const items = (await listPhotoRows(db, holder)).map(toPhoto);
  const authors = await readMembers(db, caller.organisation.id, [
    ...new Set(items.map(({ addedBy }) => addedBy)),
  ]);
  return { items, names: Object.fromEntries(authors.map(({ id, displayName }) => [id, displayName])) };
}
