import type { AttendanceRecord, Flag, StoredRecord, Warning } from '@gig/core/attendance/schemas';
import { asOf } from '@gig/core/attendance/standing';
import type { Member } from '@gig/core/people/schemas';
import type { Instant } from '@gig/core/zone';
import { toBit } from '../db/columns.ts';
import { prepared } from '../db/prepared.ts';
import type { Db } from '../db/schema.ts';
import type { Transaction } from '../db/store.ts';
import { personAndOverseers } from '../events/announcements.ts';
import type { AttendanceRow } from './tables.ts';

type Decoded<Row> = Omit<Row, keyof AttendanceRow> & StoredRecord;

/** Turns the row itself into its record, as copying a thousand of them takes longer than reading them. */
export function decodeRow<Row extends AttendanceRow>(row: Row): Decoded<Row> {
  return Object.assign(row, {
    late: undefined,
    flags: JSON.parse(row.flags) as Flag[],
    warnings: JSON.parse(row.warnings) as Warning[],
    voided: row.voided === 1,
    needsReview: row.needsReview === 1,
  }) as unknown as Decoded<Row>;
}

/** A row's record as it stands at `now`, with the 16-hour rule applied. */
export function fromRow<Row extends AttendanceRow>(row: Row, now: Instant): Decoded<Row> {
  return asOf(decodeRow(row), now);
}

function toRow({
  displayName,
  branchName,
  ...record
}: StoredRecord & Partial<AttendanceRecord>): AttendanceRow {
  return {
    ...record,
    flags: JSON.stringify(record.flags),
    warnings: JSON.stringify(record.warnings),
    late: toBit(record.flags.includes('late')),
    voided: toBit(record.voided),
    needsReview: toBit(record.needsReview),
  };
}

const insertRow = prepared((db, row: AttendanceRow) => db.insertInto('attendance').values(row));

const updateRow = prepared((db, { id, ...changes }: Partial<AttendanceRow> & { id: string }) =>
  db.updateTable('attendance').set(changes).where('id', '=', id),
);

export async function insertRecord(db: Db, record: StoredRecord): Promise<void> {
  await insertRow(db, toRow(record));
}

/** Writes only the columns that differ from `stored`, so that the indexes on the others are left alone. */
export async function updateRecord(db: Db, stored: StoredRecord, record: StoredRecord): Promise<void> {
  const before = toRow(stored);
  const changes = Object.entries(toRow(record)).filter(
    ([name, value]) => before[name as keyof AttendanceRow] !== value,
  );
  if (changes.length > 0) await updateRow(db, { ...Object.fromEntries(changes), id: record.id });
}

export function announceRecord(
  { announce }: Transaction,
  person: Pick<Member, 'id' | 'branchIds'>,
  { id, orgId, branchId }: StoredRecord,
): void {
  announce({ type: 'attendance.changed', orgId, ids: [id], audience: personAndOverseers(person, branchId) });
}
