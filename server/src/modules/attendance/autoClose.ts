import type { StoredRecord } from '@gig/core/attendance/schemas';
import { asOf } from '@gig/core/attendance/standing';
import type { Member } from '@gig/core/people/schemas';
import type { Instant } from '@gig/core/zone';
import type { Transaction } from '../../platform/db/store.ts';
import type { Services } from '../../platform/services.ts';
import { readMembers } from '../people/index.ts';
import { findStoredOpen, staleOpen } from './queries.ts';
import { announceRecord, updateRecord } from './rows.ts';

/** Keeps each write short, so that check-ins do not wait behind it. */
const PEOPLE_PER_WRITE = 15;

/** Stores the closing of the person's open record if it is stale. Otherwise it returns that record. */
export async function settleOpenRecord(
  transaction: Transaction,
  person: Member,
  now: Instant,
): Promise<StoredRecord | undefined> {
  const stored = await findStoredOpen(transaction.db, person.orgId, person.id);
  if (!stored) return undefined;
  const record = asOf(stored, now);
  if (record.status === 'open') return record;
  await updateRecord(transaction.db, stored, record);
  announceRecord(transaction, person, record);
  return undefined;
}

/** Every read and write applies the 16-hour rule by itself. This stores it, and tells the screens that are open. */
export async function closeStaleRecords({ store, now }: Services): Promise<void> {
  const stale = await store.db
    .selectFrom('attendance')
    .select(['orgId', 'memberId'])
    .where(staleOpen(now()))
    .execute();
  for (const [orgId, rows] of Map.groupBy(stale, (row) => row.orgId)) {
    while (rows.length > 0) {
      const memberIds = rows.splice(0, PEOPLE_PER_WRITE).map((row) => row.memberId);
      await store.write({ orgId }, async (transaction) => {
        for (const person of await readMembers(transaction.db, orgId, memberIds))
          await settleOpenRecord(transaction, person, now());
      });
    }
  }
}
