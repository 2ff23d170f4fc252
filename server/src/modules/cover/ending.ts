import type { Lapse, ShiftRequestStatus } from '@gig/core/cover/requests';
import type { Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/db/store.ts';
import { sendNotice } from '../notices/index.ts';
import type { ShiftRequestRow } from './tables.ts';

export type Stamped = Transaction & { now: Instant };

interface Ending {
  status: Exclude<ShiftRequestStatus, 'pending'>;
  lapse?: Lapse;
  /** Left out when nobody decided it. */
  endedBy?: string;
  comment?: string;
}

/** An offer changes what colleagues may ask for, so they hear of it too. */
export function announceRequest(
  { announce }: Transaction,
  { id, orgId, kind, memberId, branchId }: ShiftRequestRow,
): void {
  const audience = { memberIds: [memberId], overseersOf: [branchId], withColleagues: kind === 'offer' };
  announce({ type: 'schedule.changed', orgId, ids: [id], audience });
}

/** The one way in which a pending request ends. Its person is told, unless that was their own doing. */
export async function endRequests(
  transaction: Stamped,
  requests: readonly ShiftRequestRow[],
  { status, lapse, endedBy, comment }: Ending,
): Promise<void> {
  if (requests.length === 0) return;
  await transaction.db
    .updateTable('shiftRequests')
    .set({
      status,
      lapse,
      endedBy,
      comment: comment || null,
      endedAt: transaction.now,
      version: sql`version + 1`,
    })
    .where(
      'id',
      'in',
      requests.map(({ id }) => id),
    )
    .execute();
  for (const request of requests) {
    announceRequest(transaction, request);
    if (status === 'cancelled' || lapse === 'left') continue;
    const { id: subjectId, orgId, memberId } = request;
    const kind = lapse === 'taken' ? 'cover.taken' : (`cover.${status}` as const);
    await sendNotice(transaction, { orgId, kind, subjectId, actorId: endedBy ?? null, to: [memberId] });
  }
}
