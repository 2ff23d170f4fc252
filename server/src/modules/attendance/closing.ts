import { closeUnfinished } from '@gig/core/attendance/standing';
import type { Member } from '@gig/core/people/schemas';
import type { Transaction } from '../../platform/db/store.ts';
import { findStoredOpen } from './queries.ts';
import { announceRecord, updateRecord } from './rows.ts';

/** For somebody who can no longer check out. No time is made up, and a check-out still on their phone will fit. */
export async function closeForReview(transaction: Transaction, person: Member): Promise<void> {
  const stored = await findStoredOpen(transaction.db, person.orgId, person.id);
  if (!stored) return;
  const record = closeUnfinished(stored);
  await updateRecord(transaction.db, stored, record);
  announceRecord(transaction, person, record);
}
