import type { AttendanceRecord, RecordKind, RecordQuery, StoredRecord } from '@gig/core/attendance/schemas';
import { staleBefore } from '@gig/core/attendance/standing';
import { plusDays } from '@gig/core/days';
import { notFound } from '@gig/core/errors';
import type { DayRange, Page } from '@gig/core/fields';
import { hasRole } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { readPage } from '../../platform/db/paging.ts';
import { aroundDays } from '../../platform/db/planning.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { madeForBranch, visiblePerson } from '../people/index.ts';
import { decodeRow, fromRow } from './rows.ts';
import type { AttendanceRow } from './tables.ts';

export type Records<Selected = object> = SelectQueryBuilder<Tables, 'attendance', Selected>;
type Names = Pick<AttendanceRecord, 'displayName' | 'branchName'>;

const storedOpen = sql<SqlBool>`attendance.status = 'open'`;
const storedForReview = sql<SqlBool>`attendance."needsReview" = 1`;

/** The SQL twins of core's `asOf`. */
export function stillOpen(now: Instant): Expression<SqlBool> {
  return sql`(${storedOpen} and attendance."inAt" >= ${staleBefore(now)})`;
}

export function staleOpen(now: Instant): Expression<SqlBool> {
  return sql`(${storedOpen} and attendance."inAt" < ${staleBefore(now)})`;
}

export function openOnDays(now: Instant, { from, to }: DayRange): Expression<SqlBool> {
  return sql`${stillOpen(now)} and attendance.day between ${from} and ${to}`;
}

/** Leaves out the caller's own, which only an Owner may decide on. */
function decidable({ caller }: Reading): Expression<SqlBool> {
  return hasRole(caller, 'owner') ? sql`true` : sql`attendance."memberId" != ${caller.member.id}`;
}

export function ofKind(reading: Reading, kind: RecordKind): Expression<SqlBool> {
  const { now } = reading;
  switch (kind) {
    case 'open':
      return stillOpen(now);
    case 'late':
      return sql`late = 1`;
    case 'flagged':
      return sql`(voided = 0 and (flags != '[]' or warnings not in ('[]', '["synced_late"]') or ${staleOpen(now)}))`;
    case 'review':
      return sql`((${storedForReview} or ${staleOpen(now)}) and ${decidable(reading)})`;
  }
}

export function visibleRecords({ db, caller }: Reading, branchId?: string): Records {
  const records = db
    .selectFrom('attendance')
    .where('attendance.orgId', '=', caller.organisation.id)
    .where(visiblePerson(caller, 'attendance.memberId', 'attendance.branchId'));
  return branchId ? records.where(madeForBranch('attendance', branchId)) : records;
}

const names = [
  sql<string>`(select "displayName" from members where members.id = attendance."memberId")`.as('displayName'),
  sql<string | null>`(select name from branches where branches.id = attendance."branchId")`.as('branchName'),
] as const;

export function withNames(records: Records): Records<AttendanceRow & Names> {
  return records.selectAll('attendance').select(names);
}

/** The caller must have checked that the member is of their organisation, and that they may see the rows. */
export function recordsOf(db: Db, memberId: string): Records {
  return db.selectFrom('attendance').where('attendance.memberId', '=', memberId);
}

export async function listRecords(reading: Reading, query: RecordQuery): Promise<Page<AttendanceRecord>> {
  const { caller, now } = reading;
  const memberId = query.memberId ?? (hasRole(caller, 'manager') ? undefined : caller.member.id);
  let records = visibleRecords(reading, query.branchId)
    .where('day', '>=', query.from)
    .where('day', '<=', query.to);
  // A record of a long shift may begin on the date after its day.
  const dates = { from: query.from, to: plusDays(query.to, 1) };
  if (memberId) records = records.where('memberId', '=', memberId).where(aroundDays('inAt', dates));
  if (!query.voided) records = records.where('voided', '=', 0);
  if (query.only) records = records.where(ofKind(reading, query.only));
  const by = memberId ? ['inAt', 'id'] : ['day', 'inAt', 'id'];
  const page = await readPage(withNames(records), query, { by, direction: 'desc' });
  return { ...page, items: page.items.map((row) => fromRow(row, now)) };
}

/** As it is stored, which `asOf` brings up to date. */
export async function readStoredRecord(reading: Reading, recordId: string): Promise<AttendanceRecord> {
  return decodeRow(
    await withNames(visibleRecords(reading)).where('id', '=', recordId).executeTakeFirstOrThrow(notFound),
  );
}

const selectOwn = prepared((db, { memberId, id }: { memberId: string; id: string }) =>
  withNames(recordsOf(db, memberId)).where('id', '=', id),
);

/** As `readStoredRecord`, for one of the caller's own. */
export async function findOwnRecord(
  { db, caller }: Reading,
  id: string,
): Promise<AttendanceRecord | undefined> {
  const [row] = await selectOwn(db, { memberId: caller.member.id, id });
  return row && decodeRow(row);
}

const selectOpen = prepared((db, { orgId, memberId }: { orgId: string; memberId: string }) =>
  recordsOf(db, memberId).selectAll().where('orgId', '=', orgId).where(storedOpen),
);

/** The person's one record that is stored as open. It may be stale. */
export async function findStoredOpen(
  db: Db,
  orgId: string,
  memberId: string,
): Promise<StoredRecord | undefined> {
  const [row] = await selectOpen(db, { orgId, memberId });
  return row && decodeRow(row);
}

/** Everybody in the organisation who is checked in now. It does no access check. */
export function listCheckedIn(
  db: Db,
  orgId: string,
  now: Instant,
): Promise<{ memberId: string; branchId: string | null }[]> {
  return db
    .selectFrom('attendance')
    .select(['memberId', 'branchId'])
    .where('orgId', '=', orgId)
    .where(stillOpen(now))
    .execute();
}
