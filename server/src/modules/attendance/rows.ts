import { minutesOfBreaks } from '@gig/core/attendance/breaks';
import type { AttendanceRecord, Break, Flag, StoredRecord, Warning } from '@gig/core/attendance/schemas';
import { asOf } from '@gig/core/attendance/standing';
import type { Person } from '@gig/core/permissions';
import type { Instant } from '@gig/core/zone';
import { LRUCache } from 'lru-cache';
import { toBit } from '../../platform/db/columns.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { personAndOverseers } from '../../platform/events/announcements.ts';
import type { AttendanceRow } from './tables.ts';

type EncodedColumn =
  | 'late'
  | 'breakMin'
  | 'breaks'
  | 'flags'
  | 'warnings'
  | 'voided'
  | 'needsReview'
  | 'unscheduled'
  | 'excused';
type Decoded<Row> = Omit<Row, keyof AttendanceRow> & StoredRecord;

export function decodeRow<Row extends AttendanceRow>(row: Row): Decoded<Row> {
  const asStored: Omit<Row, keyof AttendanceRow> & Omit<AttendanceRow, EncodedColumn> = row;
  return {
    ...asStored,
    late: undefined,
    breakMin: undefined,
    breaks: JSON.parse(row.breaks) as Break[],
    flags: JSON.parse(row.flags) as Flag[],
    warnings: JSON.parse(row.warnings) as Warning[],
    voided: row.voided === 1,
    needsReview: row.needsReview === 1,
    unscheduled: row.unscheduled === 1,
    excused: row.excused === 1,
  };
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
    breaks: JSON.stringify(record.breaks),
    breakMin: minutesOfBreaks(record),
    flags: JSON.stringify(record.flags),
    warnings: JSON.stringify(record.warnings),
    late: toBit(record.flags.includes('late')),
    voided: toBit(record.voided),
    needsReview: toBit(record.needsReview),
    unscheduled: toBit(record.unscheduled),
    excused: toBit(record.excused),
  };
}

const insertRow = prepared((db, row: AttendanceRow) => db.insertInto('attendance').values(row));

export async function insertRecord(db: Db, record: StoredRecord): Promise<void> {
  await insertRow(db, toRow(record));
}

type Update = (db: Db, values: Partial<AttendanceRow> & { id: string }) => Promise<unknown>;

/** By the columns that each sets. Nearly every check-out sets the same ones. */
const updates = new LRUCache<string, Update>({
  max: 50,
  memoMethod: () =>
    prepared((db, { id, ...changes }) => db.updateTable('attendance').set(changes).where('id', '=', id)),
});

/** Writes only the columns that differ from `stored`. */
export async function updateRecord(db: Db, stored: StoredRecord, record: StoredRecord): Promise<void> {
  const [before, after] = [toRow(stored), toRow(record)];
  const names = (Object.keys(after) as (keyof AttendanceRow)[]).filter(
    (name) => before[name] !== after[name],
  );
  if (names.length === 0) return;
  const changes = Object.fromEntries(names.map((name) => [name, after[name]]));
  await updates.memo(names.join())(db, { ...changes, id: record.id });
}

export function announceRecord(
  { announce }: Transaction,
  person: Person,
  { id, orgId, branchId }: StoredRecord,
): void {
  announce({ type: 'attendance.changed', orgId, ids: [id], audience: personAndOverseers(person, branchId) });
}
