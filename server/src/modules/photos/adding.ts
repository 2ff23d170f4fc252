import { randomUUIDv7 } from 'node:crypto';
import { MINUTE_MS } from '@gig/core/days';
import { invalidField, notFound } from '@gig/core/errors';
import { requireRoomForPhoto } from '@gig/core/photos/rules';
import type { Photo } from '@gig/core/photos/schemas';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import { commonServerMessages } from '@gig/core/serverMessages';
import { isDiskNearlyFull, removeFiles, storeFile, type FileSettings } from '../../platform/files.ts';
import type { NextPart, Reading, Uploading } from '../../platform/http/context.ts';
import { RateLimited } from '../../platform/http/errors.ts';
import { fileOf, filesOf } from './files.ts';
import type { Pictures } from './pictures.ts';
import { findPhoto, holds, listPhotoRows, toPhoto } from './queries.ts';
import { insertPhoto, requireRoomInStore } from './store.ts';
import type { PhotoRow } from './tables.ts';
import type { Target } from './targets.ts';

const DISK_RETRY_MS = 10 * MINUTE_MS;

type Stored = Pick<PhotoRow, 'file' | 'width' | 'height' | 'bytes'>;

export interface Adding {
  id: string;
  /** Asked before the file is read, and again in the write. */
  findTarget(reading: Reading): Promise<Target>;
  settings: FileSettings;
  pictures: Pictures;
}

/** Gives the photo if it is there already. Otherwise it refuses one that has no room. */
async function admit(
  reading: Reading,
  { place }: Target,
  id: string,
  bytes: number,
): Promise<PhotoRow | undefined> {
  const { db, caller } = reading;
  const earlier = await findPhoto(db, id);
  if (earlier?.addedBy === caller.member.id && holds(place, earlier)) return earlier;
  if (earlier) throw invalidField('photoId', commonServerMessages.idTaken);
  requireRoomForPhoto(await listPhotoRows(db, place), place.kind);
  await requireRoomInStore(reading, bytes);
  return undefined;
}

async function receivePicture(uploading: Uploading, { id, settings, pictures }: Adding): Promise<Stored> {
  const { db, caller } = uploading;
  // A phone waits this out and sends the photo again.
  if (await isDiskNearlyFull(settings)) throw new RateLimited(photosServerMessages.diskFull, DISK_RETRY_MS);
  const file = `${caller.organisation.id}/${caller.member.id}/${randomUUIDv7()}`;
  return uploading.receive(async (sent) => {
    const { full, thumbnail, width, height } = await pictures.reencode(sent);
    const discard = (): Promise<void> => removeFiles(settings, filesOf({ file }));
    try {
      await storeFile(settings, fileOf({ file }, 'full'), full);
      await storeFile(settings, fileOf({ file }, 'thumbnail'), thumbnail);
    } catch (error) {
      await discard();
      throw error;
    }
    // The write may be refused, or find that a repeat came first.
    uploading.afterwards(async () => {
      if ((await findPhoto(db, id))?.file !== file) await discard();
    });
    return { file, width, height, bytes: full.length + thumbnail.length };
  });
}

/** The files are on disk before the row that names them, so no crash leaves a photo without its picture. */
export async function addPhoto(uploading: Uploading, adding: Adding): Promise<NextPart<Photo>> {
  const { id, findTarget } = adding;
  const isRepeat = await admit(uploading, await findTarget(uploading), id, 1);
  const stored = isRepeat ? undefined : await receivePicture(uploading, adding);

  return async (writing) => {
    const { caller, now, madeAt = now } = writing;
    const target = await findTarget(writing);
    const earlier = await admit(writing, target, id, stored?.bytes ?? 0);
    if (earlier) return toPhoto(earlier);
    // It was a repeat of one that has just been removed.
    if (!stored) throw notFound();
    const addedAt = madeAt < target.earliest ? target.earliest : madeAt;
    const row = await insertPhoto(writing, {
      id,
      orgId: caller.organisation.id,
      ...target.place,
      ...stored,
      addedBy: caller.member.id,
      addedAt: addedAt > now ? now : addedAt,
    });
    await target.announce(writing);
    return toPhoto(row);
  };
}
