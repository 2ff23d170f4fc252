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
  const whoChose = async (table: 'mutedNotices' | 'mailedKinds'): Promise<Set<string>> => {
    const chosen = db
      .selectFrom(table)
      .select('memberId')
      .where('memberId', 'in', others)
      .where('kind', '=', notice.kind);
    return new Set((await chosen.execute()).map(({ memberId }) => memberId));
  };
  const [muted, mailed] = [await whoChose('mutedNotices'), await whoChose('mailedKinds')];
  const rows = others
    .filter((memberId) => !muted.has(memberId))
    .map((memberId) => ({
      ...notice,
      id: randomUUIDv7(),
      memberId,
      createdAt: now,
      readAt: null,
      mailAt: mailed.has(memberId) ? now : null,
    }));
  if (rows.length === 0) return;

  await db.insertInto('notices').values(rows).execute();
  for (const { id, orgId, memberId } of rows)
    announce({ type: 'notice.created', orgId, ids: [id], audience: { memberIds: [memberId] } });
}
