import { randomUUIDv7 } from 'node:crypto';
import type { NoticeKind } from '@gig/core/notices/kinds';
import type { Instant } from '@gig/core/zone';
import type { Transaction } from '../../platform/db/store.ts';

export interface NewNotice {
  orgId: string;
  kind: NoticeKind;
  subjectId: string;
  /** Who did it, and so is not told. Null for something that the clock did. */
  actorId: string | null;
  /** Members who may see the subject. */
  to: readonly string[];
}

export async function sendNotice(
  { db, announce, now }: Transaction & { now: Instant },
  { to, ...notice }: NewNotice,
): Promise<void> {
  const others = [...new Set(to)].filter((memberId) => memberId !== notice.actorId);
  if (others.length === 0) return;
  const muted = await db
    .selectFrom('mutedNotices')
    .select('memberId')
    .where('memberId', 'in', others)
    .where('kind', '=', notice.kind)
    .execute();
  const mutedIds = new Set(muted.map(({ memberId }) => memberId));
  const rows = others
    .filter((memberId) => !mutedIds.has(memberId))
    .map((memberId) => ({ ...notice, id: randomUUIDv7(), memberId, createdAt: now, readAt: null }));
  if (rows.length === 0) return;

  await db.insertInto('notices').values(rows).execute();
  for (const { id, orgId, memberId } of rows)
    announce({ type: 'notice.created', orgId, ids: [id], audience: { memberIds: [memberId] } });
}
