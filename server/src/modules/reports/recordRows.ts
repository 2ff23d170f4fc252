import { compareText, inNameOrder } from '@gig/core/names';
import type { RecordsQuery } from '@gig/core/reports/schemas';
import { dayIn, timeIn } from '@gig/core/zone';
import { sql, type AliasedRawBuilder, type Expression, type SqlBool } from 'kysely';
import { toCsv, type Cell } from '../../platform/csv.ts';
import { unindexed } from '../../platform/db/planning.ts';
import type { Reading } from '../../platform/http/context.ts';
import { fromRow, withNames } from '../attendance/index.ts';
import { countedBranch, inRange, madeInScope } from '../people/index.ts';

type RecordsScope = Reading & RecordsQuery;

/** Some days of a file. One that `continues` it has no header. */
export type RecordsPiece = RecordsQuery & { continues: boolean };

const TIME_ENTRY_HEADER = [
  'Member id',
  'Name',
  'Date',
  'Start',
  'End',
  'Break (min)',
  'Minutes',
  'Branch',
  'Task',
  'Status',
  'Approver',
  'Time zone',
];

const ATTENDANCE_HEADER = [
  'Member id',
  'Name',
  'Date',
  'In',
  'Out date',
  'Out',
  'Branch',
  'In distance (m)',
  'In accuracy (m)',
  'Out distance (m)',
  'Out accuracy (m)',
  'Flags',
  'Warnings',
  'Edit reason',
  'Time zone',
  'Kiosk',
];

function wanted(table: string, scope: RecordsScope): Expression<SqlBool> {
  const { caller, memberId } = scope;
  const whose = memberId
    ? sql`"memberId" = ${memberId} and ${unindexed('orgId')} = ${caller.organisation.id}`
    : sql`"orgId" = ${caller.organisation.id}`;
  return sql`${whose} and ${inRange(scope)} and ${madeInScope(scope, table)}`;
}

/** The name of the branch at which a row counts, so that a file splits by branch as the screen does. */
function branchName(table: string): AliasedRawBuilder<string | null, 'branch'> {
  return sql<string | null>`(select name from branches where branches.id = ${countedBranch(table)})`.as(
    'branch',
  );
}

function byDayAndName<Row extends { day: string }>(rows: Row[], nameOf: (row: Row) => string): Row[] {
  return inNameOrder(rows, nameOf).sort((one, other) => compareText(one.day, other.day));
}

async function readTimeEntryRows(scope: RecordsScope): Promise<Cell[][]> {
  const { modules } = scope.caller.organisation;
  const entries = await scope.db
    .selectFrom('timeEntries as entry')
    .select(['memberId', 'day', 'start', 'end', 'breakMin', 'minutes', 'held', 'status', 'timeZone'])
    .select([
      sql<string>`(select "displayName" from members where members.id = entry."memberId")`.as('name'),
      sql<string | null>`(select "displayName" from members where members.id = entry."reviewedBy")`.as(
        'reviewer',
      ),
      branchName('entry'),
      sql<string | null>`(select title from tasks where tasks.id = entry."taskId")`.as('task'),
    ])
    .where(wanted('entry', scope))
    .orderBy('day')
    .orderBy('memberId')
    .orderBy('start')
    .execute();
  return byDayAndName(entries, ({ name }) => name).map(({ timeZone, ...entry }) => [
    entry.memberId,
    entry.name,
    entry.day,
    timeIn(entry.start, timeZone),
    entry.end && timeIn(entry.end, timeZone),
    entry.breakMin,
    // So that the column sums to the total on screen.
    entry.status === 'rejected' ? 0 : entry.minutes,
    modules.branches ? entry.branch : null,
    modules.tasks ? entry.task : null,
    entry.end === null ? 'running' : entry.held ? 'held' : entry.status,
    entry.status === 'approved' ? entry.reviewer : null,
    timeZone,
  ]);
}

async function readAttendanceRows(scope: RecordsScope): Promise<Cell[][]> {
  const { modules } = scope.caller.organisation;
  const rows = await withNames(scope.db.selectFrom('attendance'))
    .select(branchName('attendance'))
    .where(wanted('attendance', scope))
    .where('voided', '=', 0)
    .orderBy('day')
    .orderBy('memberId')
    .orderBy('inAt')
    .execute();
  const metres = (measure: number | null): Cell => measure && Math.round(measure);
  return byDayAndName(rows, ({ displayName }) => displayName).map((row) => {
    const record = fromRow(row, scope.now);
    const { outAt, timeZone } = record;
    return [
      record.memberId,
      record.displayName,
      // Not the day that it counts for, or a check-in after midnight would read a day early.
      dayIn(record.inAt, timeZone),
      timeIn(record.inAt, timeZone),
      outAt && dayIn(outAt, timeZone),
      outAt && timeIn(outAt, timeZone),
      modules.branches ? row.branch : null,
      ...[record.inDistanceM, record.inAccuracyM, record.outDistanceM, record.outAccuracyM].map(metres),
      record.flags.join(' '),
      record.warnings.join(' '),
      record.editReason,
      timeZone,
      (['in', 'out'] as const).filter((end) => record[`${end}KioskId`]).join(' '),
    ];
  });
}

export async function writeTimeEntriesCsv(reading: Reading, piece: RecordsPiece): Promise<string> {
  return toCsv(
    await readTimeEntryRows({ ...reading, ...piece }),
    piece.continues ? undefined : TIME_ENTRY_HEADER,
  );
}

export async function writeAttendanceCsv(reading: Reading, piece: RecordsPiece): Promise<string> {
  return toCsv(
    await readAttendanceRows({ ...reading, ...piece }),
    piece.continues ? undefined : ATTENDANCE_HEADER,
  );
}
