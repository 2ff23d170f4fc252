import { DAY_MS } from '@gig/core/days';
import { msBetween, plusMs, type Instant } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import { removeFiles } from '../../platform/files.ts';
import type { Services } from '../../platform/services.ts';
import { filesOf } from './files.ts';
import { changeStore, dropPhotos, findStore } from './store.ts';
import type { PhotoRow } from './tables.ts';

const PHOTOS_PER_WRITE = 50;
/** A backlog must not hold up the other timed jobs. */
const WRITES_PER_RUN = 40;

/** For a query of `photos`: somebody may still work from it. */
export const isInUse = sql<SqlBool>`(exists (select 1 from tasks where id = photos."taskId" and "finishedAt" is null)
  or exists (select 1 from "taskSeries" where id = photos."seriesId" and "stoppedAt" is null))`;

/** Drops some of the photos that are past their time, or else begins the store's next day. True once it has. */
async function endDay(db: Db, orgId: string, now: Instant): Promise<boolean> {
  const store = await findStore(db, orgId);
  if (!store || store.dayEndsAt > now) return true;
  const { keepDays, day, dayEndsAt } = store;
  if (keepDays) {
    // With a day to spare, which covers a jump of the clock that is too small to notice.
    const expired: PhotoRow[] = await db
      .selectFrom('photos')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('storedOnDay', '<', day - keepDays)
      .where(sql<SqlBool>`not ${isInUse}`)
      .limit(PHOTOS_PER_WRITE)
      .execute();
    await dropPhotos(db, expired);
    if (expired.length === PHOTOS_PER_WRITE) return false;
  }
  // An end that is over a day late may be the clock's doing, and counts for nothing.
  const hasPassed = msBetween(dayEndsAt, now) < DAY_MS;
  await changeStore(db, orgId, { day: hasPassed ? day + 1 : day, dayEndsAt: plusMs(now, DAY_MS) });
  return true;
}

export async function expirePhotos({ store, now }: Services): Promise<void> {
  const due = await store.db
    .selectFrom('photoStores')
    .select('orgId')
    .where('dayEndsAt', '<=', now())
    .orderBy('dayEndsAt')
    .limit(WRITES_PER_RUN)
    .execute();
  // In turns, so that one organisation's backlog keeps no other's day from ending.
  const waiting = due.map(({ orgId }) => orgId);
  for (let writes = 0; writes < WRITES_PER_RUN; writes += 1) {
    const orgId = waiting.shift();
    if (!orgId) return;
    if (!(await store.write({ orgId }, ({ db }) => endDay(db, orgId, now())))) waiting.push(orgId);
  }
}

export async function deleteDroppedPhotos({ store, settings }: Services): Promise<void> {
  for (let writes = 0; writes < WRITES_PER_RUN; writes += 1) {
    const dropped = await store.db
      .selectFrom('droppedPhotos')
      .select('file')
      .limit(PHOTOS_PER_WRITE)
      .execute();
    if (dropped.length === 0) return;
    await removeFiles(settings, dropped.flatMap(filesOf));
    const files = dropped.map(({ file }) => file);
    await store.write({ name: 'photos' }, ({ db }) =>
      db.deleteFrom('droppedPhotos').where('file', 'in', files).execute(),
    );
  }
}
