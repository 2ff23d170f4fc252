import { Readable } from 'node:stream';
import { PHOTOS_PER_EXPORT_PART } from '@gig/core/photos/limits';
import { Zip, ZipPassThrough } from 'fflate';
import type { SelectQueryBuilder } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { FileSettings } from '../../platform/files.ts';
import type { Services } from '../../platform/services.ts';
import { readPhotoFile } from './files.ts';
import type { PhotoRow } from './tables.ts';

function photosOfUser(db: Db, userId: string): SelectQueryBuilder<Tables, 'photos', object> {
  return db
    .selectFrom('photos')
    .where('addedBy', 'in', db.selectFrom('members').select('id').where('userId', '=', userId));
}

/** In parts, as a phone holds a whole download in memory. */
export async function countExportParts(db: Db, userId: string): Promise<number> {
  return Math.ceil((await countOf(photosOfUser(db, userId))) / PHOTOS_PER_EXPORT_PART);
}

/** Holds one photo at a time. JPEG does not pack any smaller, so they are stored as they are. */
async function* writeZip(
  settings: FileSettings,
  photos: readonly Pick<PhotoRow, 'id' | 'file' | 'addedAt'>[],
): AsyncGenerator<Uint8Array> {
  const written: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written.push(bytes);
  });
  for (const photo of photos) {
    const picture = await readPhotoFile(settings, photo, 'full');
    if (!picture) continue;
    const entry = Object.assign(new ZipPassThrough(`${photo.id}.jpg`), { mtime: photo.addedAt });
    zip.add(entry);
    entry.push(picture, true);
    yield* written.splice(0);
  }
  zip.end();
  yield* written;
}

export async function exportPhotos(
  { store, settings }: Services,
  userId: string,
  part: number,
): Promise<Readable> {
  const photos = await photosOfUser(store.db, userId)
    .select(['id', 'file', 'addedAt'])
    .orderBy('addedBy')
    .orderBy('id')
    .limit(PHOTOS_PER_EXPORT_PART)
    .offset((part - 1) * PHOTOS_PER_EXPORT_PART)
    .execute();
  return Readable.from(writeZip(settings, photos), { objectMode: false });
}
