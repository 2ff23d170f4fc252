import { MAX_RECORD_MS } from '@gig/core/attendance/corrections';
import { SAME_RECORD_MS } from '@gig/core/attendance/joining';
import { isLate, judgeLateness } from '@gig/core/attendance/late';
import type { AttendanceRecord, StoredRecord } from '@gig/core/attendance/schemas';
import { MAX_OPEN_MS, staleBefore } from '@gig/core/attendance/standing';
import type { Member } from '@gig/core/people/schemas';
import { plusMs, type Instant } from '@gig/core/zone';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { recordsOf, withNames, type Records } from './queries.ts';
import { announceRecord, decodeRow, updateRecord } from './rows.ts';

// How a person's records bear on each other: which of them meet, and which came first for a shift.

/** The nearest record decides, unless records overlap. A few more cover that. */
const NEIGHBOURS = 5;

function othersOf(db: Db, { id, memberId }: Pick<StoredRecord, 'id' | 'memberId'>): Records {
  return recordsOf(db, memberId).where('id', '!=', id).where('voided', '=', 0);
}

const selectEarlier = prepared((db, record: Pick<StoredRecord, 'id' | 'memberId' | 'inAt'>) =>
  othersOf(db, record)
    .select(['inAt', 'outAt', 'shiftId', 'dueUntil'])
    .where('inAt', '<', record.inAt)
    .orderBy('inAt', 'desc')
    .limit(NEIGHBOURS),
);

export async function withLateness<Row extends StoredRecord>(db: Db, record: Row): Promise<Row> {
  if (!isLate(record, [])) return judgeLateness(record, []);
  const { id, memberId, inAt } = record;
  return judgeLateness(record, await selectEarlier(db, { id, memberId, inAt }));
}

/** A record that appears, moves or goes at `at` can change whether the next ones were first for their shift. */
export async function rejudgeAfter(transaction: Transaction, person: Member, at: Instant): Promise<void> {
  const { db } = transaction;
  const later = await recordsOf(db, person.id)
    .selectAll()
    .where('voided', '=', 0)
    .where((eb) => eb('shiftStart', 'is not', null).or('shiftId', 'is not', null))
    .where('inAt', '>', at)
    .where('inAt', '<', plusMs(at, 2 * MAX_RECORD_MS))
    .orderBy('inAt')
    .limit(NEIGHBOURS)
    .execute();
  for (const stored of later.map(decodeRow)) {
    const judged = await withLateness(db, stored);
    if (judged.flags.length === stored.flags.length) continue;
    await updateRecord(db, stored, judged);
    announceRecord(transaction, person, judged);
  }
}

/** The person's other records that a punch made at `at` could be for, newest first, as they are stored. */
export async function listAround(
  db: Db,
  record: Pick<StoredRecord, 'id' | 'memberId'>,
  at: Instant,
): Promise<AttendanceRecord[]> {
  const rows = await withNames(othersOf(db, record))
    .where('inAt', '>=', plusMs(at, -MAX_RECORD_MS))
    .where('inAt', '<=', plusMs(at, SAME_RECORD_MS))
    .where((eb) => eb.or([eb('outAt', 'is', null), eb('outAt', '>', at)]))
    .orderBy('inAt', 'desc')
    .limit(4 * NEIGHBOURS)
    .execute();
  return rows.map(decodeRow);
}

function othersStartingBefore(db: Db, record: StoredRecord, end: Instant): Records<{ id: string }> {
  return othersOf(db, record)
    .select('id')
    .where('inAt', '>=', plusMs(record.inAt, -MAX_RECORD_MS))
    .where('inAt', '<', end)
    .limit(1);
}

/** For a check-in that synced late. It, and any record with no check-out, may have run for all of its 16 hours. */
export async function mayMeetAnother(db: Db, record: StoredRecord): Promise<boolean> {
  const { inAt } = record;
  return !!(await othersStartingBefore(db, record, plusMs(inAt, MAX_OPEN_MS))
    .where((eb) =>
      eb.or([eb('outAt', '>', inAt), eb.and([eb('outAt', 'is', null), eb('inAt', '>=', staleBefore(inAt))])]),
    )
    .executeTakeFirst());
}

/** For a manager's times. An open record runs until now, and a closed one with no check-out is only a moment. */
export async function overlapsAnother(db: Db, record: StoredRecord, now: Instant): Promise<boolean> {
  const { inAt, outAt, status } = record;
  const end = outAt ?? plusMs(inAt, status === 'open' ? MAX_OPEN_MS : 1);
  return !!(await othersStartingBefore(db, record, end)
    .where((eb) =>
      eb.or([
        eb('inAt', '>=', inAt),
        eb('outAt', '>', inAt),
        eb.and([eb('status', '=', 'open'), eb('inAt', '>=', staleBefore(now))]),
      ]),
    )
    .executeTakeFirst());
}
