import { DAY_MS } from '@gig/core/days';
import { mergeEdit } from '@gig/core/edits';
import { Refusal } from '@gig/core/errors';
import type { PhotoSettings, PhotoSettingsChanges } from '@gig/core/photos/schemas';
import { photosServerMessages } from '@gig/core/photos/serverMessages';
import { plusMs } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Reading, Writing } from '../../platform/http/context.ts';
import { findPassedLimit, readLimit } from '../../platform/limits/limits.ts';
import { listSharers } from '../tasks/index.ts';
import type { PhotoRow, PhotoStoreRow } from './tables.ts';

// An organisation's photos as a whole. Every row comes and goes here, so that their total stays true.

export function findStore(db: Db, orgId: string): Promise<PhotoStoreRow | undefined> {
  return db.selectFrom('photoStores').selectAll().where('orgId', '=', orgId).executeTakeFirst();
}

export async function changeStore(db: Db, orgId: string, changes: Partial<PhotoStoreRow>): Promise<void> {
  await db.updateTable('photoStores').set(changes).where('orgId', '=', orgId).execute();
}

async function openStore({ db, caller, now }: Writing): Promise<PhotoStoreRow> {
  const orgId = caller.organisation.id;
  const found = await findStore(db, orgId);
  if (found) return found;
  const store = { orgId, bytes: 0, keepDays: null, day: 0, dayEndsAt: plusMs(now, DAY_MS) };
  await db.insertInto('photoStores').values(store).execute();
  return store;
}

async function countBytes(reading: Reading): Promise<number> {
  const orgIds = await listSharers(reading);
  const stores = await reading.db
    .selectFrom('photoStores')
    .select('bytes')
    .where('orgId', 'in', orgIds)
    .execute();
  return stores.reduce((sum, { bytes }) => sum + bytes, 0);
}

export async function requireRoomInStore(reading: Reading, bytes: number): Promise<void> {
  const total = (await countBytes(reading)) + bytes;
  const limit = await findPassedLimit(reading.db, reading.caller.organisation, 'photos', total / 1e6);
  if (limit) throw new Refusal('limit_reached', photosServerMessages.storeFull({ count: limit }));
}

export async function insertPhoto(writing: Writing, photo: Omit<PhotoRow, 'storedOnDay'>): Promise<PhotoRow> {
  const { db } = writing;
  const store = await openStore(writing);
  const row = { ...photo, storedOnDay: store.day };
  await db.insertInto('photos').values(row).execute();
  await changeStore(db, store.orgId, { bytes: store.bytes + photo.bytes });
  return row;
}

/** Of one organisation. A job deletes the files, since this write may yet fail. */
export async function dropPhotos(db: Db, photos: readonly PhotoRow[]): Promise<void> {
  const orgId = photos[0]?.orgId;
  if (!orgId) return;
  const ids = photos.map(({ id }) => id);
  const freed = photos.reduce((sum, { bytes }) => sum + bytes, 0);
  await db.deleteFrom('photos').where('id', 'in', ids).execute();
  await db
    .insertInto('droppedPhotos')
    .values(photos.map(({ file }) => ({ orgId, file })))
    .execute();
  await db
    .updateTable('photoStores')
    .set((store) => ({ bytes: store('bytes', '-', freed) }))
    .where('orgId', '=', orgId)
    .execute();
}

export async function readPhotoSettings(reading: Reading): Promise<PhotoSettings> {
  const { db } = reading;
  const { organisation } = reading.caller;
  return {
    keepDays: (await findStore(db, organisation.id))?.keepDays ?? null,
    usedMb: Math.ceil((await countBytes(reading)) / 1e5) / 10,
    limitMb: await readLimit(db, organisation, 'photos'),
  };
}

export async function changePhotoSettings(
  writing: Writing,
  edit: PhotoSettingsChanges,
): Promise<PhotoSettings> {
  const { db, now, announce } = writing;
  const store = await openStore(writing);
  const { keepDays = store.keepDays } = mergeEdit({ keepDays: store.keepDays }, edit);
  if (keepDays !== store.keepDays) {
    // Photos go at a day's end, so this leaves a whole day in which to put a slip right.
    await changeStore(db, store.orgId, { keepDays, dayEndsAt: plusMs(now, DAY_MS) });
    announce(orgChanged(store.orgId));
  }
  return readPhotoSettings(writing);
}
