import { DAY_MS } from '@gig/core/days';
import type { NoticeKind } from '@gig/core/notices/kinds';
import {
  NOTICE_KEPT_DAYS,
  optionalKinds,
  type NoticePreferences,
  type NoticesRead,
  type PreferenceChanges,
} from '@gig/core/notices/schemas';
import { plusMs } from '@gig/core/zone';
import { sql } from 'kysely';
import { forgetRows } from '../../platform/db/forgetting.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { readPreferences } from './queries.ts';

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

export async function chooseMailedKinds({ db, caller }: Writing, kinds: NoticeKind[]): Promise<void> {
  const { id: memberId, orgId } = caller.member;
  await db.deleteFrom('mailedKinds').where('memberId', '=', memberId).execute();
  const rows = [...new Set(kinds)].map((kind) => ({ orgId, memberId, kind }));
  if (rows.length > 0) await db.insertInto('mailedKinds').values(rows).execute();
}

export function forgetOldNotices({ store, now }: Services): Promise<void> {
  return forgetRows(store, 'notices', 'id', sql`"createdAt" < ${plusMs(now(), -NOTICE_KEPT_DAYS * DAY_MS)}`);
}
