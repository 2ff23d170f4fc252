import { DAY_MS } from '@gig/core/days';
import {
  NOTICE_KEPT_DAYS,
  optionalKinds,
  type NoticePreferences,
  type NoticesRead,
  type PreferenceChanges,
} from '@gig/core/notices/schemas';
import { plusMs } from '@gig/core/zone';
import type { Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { readPreferences } from './queries.ts';

/** Keeps each write short, as check-ins wait for the same writer. */
const FORGOTTEN_PER_WRITE = 100;
const WRITES_PER_RUN = 50;

export async function markRead(
  { db, caller, now }: Writing,
  { ids = [], through }: NoticesRead,
): Promise<void> {
  if (!through && ids.length === 0) return;
  await db
    .updateTable('notices')
    .set({ readAt: now })
    .where('memberId', '=', caller.member.id)
    .where('readAt', 'is', null)
    .where((is) => (through ? is('createdAt', '<=', through) : is('id', 'in', ids)))
    .execute();
}

export async function changePreferences(
  { db, caller }: Writing,
  changes: PreferenceChanges,
): Promise<NoticePreferences> {
  const { id: memberId, orgId } = caller.member;
  const preferences = { ...(await readPreferences(db, memberId)), ...changes };
  const muted = optionalKinds.filter((kind) => !preferences[kind]).map((kind) => ({ orgId, memberId, kind }));
  await db.deleteFrom('mutedNotices').where('memberId', '=', memberId).execute();
  if (muted.length > 0) await db.insertInto('mutedNotices').values(muted).execute();
  return preferences;
}

export async function forgetOldNotices({ store, now }: Services): Promise<void> {
  for (let writes = 0; writes < WRITES_PER_RUN; writes += 1) {
    const { numDeletedRows } = await store.write({ name: 'notices' }, ({ db }) => {
      const old = db
        .selectFrom('notices')
        .select('id')
        .where('createdAt', '<', plusMs(now(), -NOTICE_KEPT_DAYS * DAY_MS))
        .limit(FORGOTTEN_PER_WRITE);
      return db.deleteFrom('notices').where('id', 'in', old).executeTakeFirstOrThrow();
    });
    if (numDeletedRows < FORGOTTEN_PER_WRITE) return;
  }
}
