import { MAX_RECORD_MS } from '@gig/core/attendance/corrections';
import type { Break } from '@gig/core/attendance/schemas';
import { DAY_MS, MINUTE_MS } from '@gig/core/days';
import { findReach, type DraftSettings, type DraftSource, type Ledger } from '@gig/core/time/drafts';
import type { Skip } from '@gig/core/time/schemas';
import type { Stretch } from '@gig/core/time/spans';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql, type SqlBool } from 'kysely';
import type { JsonText } from '../../platform/db/columns.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db } from '../../platform/db/schema.ts';
import { recordsOf } from '../attendance/index.ts';
import { LONGER_THAN_A_PIECE_MS, toEntry } from './queries.ts';

/** Far more than days of real work hold. Past it nothing is drafted, so that no check-out takes long. */
const MAX_ROWS = 200;

interface Window extends Stretch {
  memberId: string;
  /** Nothing that began before this reaches the start. */
  earliest: Instant;
}

const skipsOfRecord =
  sql<JsonText | null>`(select skips from "draftedRecords" where "recordId" = attendance.id)`.as('skips');

export function readSkips(skips: JsonText | null): Skip[] | null {
  return JSON.parse(skips ?? 'null') as Skip[] | null;
}

const selectRecords = prepared((db, { memberId, earliest, start, end }: Window) =>
  recordsOf(db, memberId)
    .select([
      'id',
      'orgId',
      'memberId',
      'branchId',
      'timeZone',
      'inAt',
      'outAt',
      'voided',
      'breaks',
      skipsOfRecord,
    ])
    .where('inAt', '>=', earliest)
    .where('inAt', '<=', end)
    .where('outAt', '>=', start)
    .limit(sql.lit(MAX_ROWS + 1)),
);

const selectEntries = prepared((db, { memberId, earliest, start, end }: Window) =>
  db
    .selectFrom('timeEntries')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('start', '>=', earliest)
    .where('start', '<=', end)
    .where('end', '>=', start)
    .limit(sql.lit(MAX_ROWS + 1)),
);

function widened({ start, end }: Stretch, ms: number): Stretch {
  return { start: plusMs(start, -ms), end: plusMs(end, ms) };
}

async function readWithin(db: Db, memberId: string, { start, end }: Stretch): Promise<Ledger> {
  const earliest = plusMs(start, -Math.max(MAX_RECORD_MS, LONGER_THAN_A_PIECE_MS));
  const window = { memberId, earliest, start, end };
  const records = (await selectRecords(db, window)).map((row): DraftSource => ({
    ...row,
    voided: row.voided === 1,
    breaks: JSON.parse(row.breaks) as Break[],
    skips: readSkips(row.skips),
  }));
  const entries = (await selectEntries(db, window)).map((row) => toEntry({ ...row, taskTitle: null }));
  return { records, entries };
}

/** Begins with the stretch alone, which is all that most days hold, and widens until nothing more is joined to it. */
async function readReach(
  db: Db,
  memberId: string,
  changed: Stretch,
  settings: DraftSettings,
): Promise<Ledger | undefined> {
  // A record's seconds are cut off, which can bring it a minute nearer.
  const gapMs = (settings.travelMin + 1) * MINUTE_MS;
  for (let window = widened(changed, gapMs); ;) {
    const ledger = await readWithin(db, memberId, window);
    if (ledger.records.length > MAX_ROWS || ledger.entries.length > MAX_ROWS) return undefined;
    const [reach = changed] = findReach(ledger, [changed], settings);
    const needed = widened(reach, gapMs);
    if (window.start <= needed.start && needed.end <= window.end) return ledger;
    window = widened(needed, DAY_MS / 2);
  }
}

function distinct<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** All that the drafts around these changes depend on, whoever may see it. Undefined if that is too much. */
export async function readLedger(
  db: Db,
  memberId: string,
  changed: readonly Stretch[],
  settings: DraftSettings,
): Promise<Ledger | undefined> {
  const parts: Ledger[] = [];
  for (const stretch of changed) {
    const part = await readReach(db, memberId, stretch, settings);
    if (!part) return undefined;
    parts.push(part);
  }
  return {
    records: distinct(parts.flatMap(({ records }) => records)),
    entries: distinct(parts.flatMap(({ entries }) => entries)),
  };
}

const selectPrevious = prepared((db, { memberId, inAt }: Pick<DraftSource, 'memberId' | 'inAt'>) =>
  recordsOf(db, memberId)
    .select('branchId')
    .where('inAt', '<', inAt)
    .where(sql<SqlBool>`voided = 0 and "outAt" is not null`)
    .orderBy('inAt', 'desc')
    .limit(sql.lit(1)),
);

export async function followsOtherBranch(
  db: Db,
  { memberId, inAt, branchId }: Omit<DraftSource, 'skips'>,
): Promise<boolean> {
  const [previous] = await selectPrevious(db, { memberId, inAt });
  return !!previous && previous.branchId !== branchId;
}
