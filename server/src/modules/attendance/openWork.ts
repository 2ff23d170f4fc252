import { closeUnfinished } from '@gig/core/attendance/standing';
import type { Member } from '@gig/core/people/schemas';
import { sql } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import type { Transaction } from '../../platform/db/store.ts';
import type { OpenWork } from '../../platform/module.ts';
import { findStoredOpen, recordsOf, stillOpen } from './queries.ts';
import { announceRecord, updateRecord } from './rows.ts';

/** For somebody who can no longer check out. No time is made up, and a check-out still on their phone will fit. */
async function closeForReview(transaction: Transaction, person: Member): Promise<void> {
  const stored = await findStoredOpen(transaction.db, person.orgId, person.id);
  if (!stored) return;
  const record = closeUnfinished(stored);
  await updateRecord(transaction.db, stored, record);
  announceRecord(transaction, person, record);
}

export const openRecord: OpenWork = {
  isOpen: sql`exists (select 1 from attendance
    where attendance."memberId" = members.id and attendance.status = 'open')`,
  close: closeForReview,
  closesWithModule: true,

  async describe({ db, now }, memberId) {
    const record = await recordsOf(db, memberId).select('inAt').where(stillOpen(now)).executeTakeFirst();
    return { checkedInAt: record?.inAt ?? null };
  },

  async count({ db, caller, now }) {
    const records = db.selectFrom('attendance').where('orgId', '=', caller.organisation.id);
    return { checkedIn: await countOf(records.where(stillOpen(now))) };
  },
};
