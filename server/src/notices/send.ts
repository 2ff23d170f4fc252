import { randomUUIDv7 } from 'node:crypto';
import type { NoticeKind } from '@gig/core/notices/kinds';
import type { Instant } from '@gig/core/zone';
import type { Transaction } from '../db/store.ts';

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
  for (const memberId of new Set(to)) {
    if (memberId === notice.actorId) continue;
    const id = randomUUIDv7();
    await db
      .insertInto('notices')
      .values({ ...notice, id, memberId, createdAt: now, readAt: null })
      .execute();
    announce({ type: 'notice.created', orgId: notice.orgId, ids: [id], audience: { memberIds: [memberId] } });
  }
}
