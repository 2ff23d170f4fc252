import type { Day } from '@gig/core/days';
import { compareWithPunches, type Comparison } from '@gig/core/time/comparison';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { byMemberId } from '../people/index.ts';
import {
  asTable,
  readPieces,
  readRecords,
  shifter,
  widen,
  type PayEntry,
  type PayRecord,
  type Window,
} from './windows.ts';

export type ComparedDay = Comparison<PayRecord, PayEntry> & { memberId: string };

/** A date in any zone, a night that belongs to the day before, and the records and entries that touch that day. */
const MARGIN_DAYS = 4;

function minuteOf(column: string, seconds = '00.000Z'): RawBuilder<string> {
  return sql`(substr(${sql.ref(column)}, 1, 17) || ${sql.lit(seconds)})`;
}

/** One piece, or the two pieces of a night, run from the check-in to the check-out. */
const isLoggedExactly = sql`exists (select 1 from "timeEntries" as piece
  where piece."memberId" = record."memberId" and piece.start = ${minuteOf('record.inAt')} and piece.held = 0
    and (piece."end" = ${minuteOf('record.outAt')} or exists (select 1 from "timeEntries" as rest
      where rest."memberId" = record."memberId" and rest.start = piece."end" and rest.held = 0
        and rest."end" = ${minuteOf('record.outAt')})))`;

const endOfItsRecord = sql`(select case when record.voided = 0 then record."outAt" end from attendance as record
  where record."memberId" = piece."memberId" and record."inAt" <= ${minuteOf('piece.start', '59.999Z')}
  order by record."inAt" desc limit 1)`;

/**
 * Nearly every day plainly agrees: each record is logged to the minute, and no entry lies outside a record. The
 * database leaves those out, which spares reading them. The rule decides on the rest.
 */
async function findDaysInDoubt(
  db: Db,
  windows: readonly Window[],
): Promise<{ memberId: string; day: Day }[]> {
  const { rows } = await sql<{ memberId: string; day: Day }>`
    with wanted as (select * from ${asTable(windows)})
    select record."memberId", record.day from wanted cross join attendance as record
      where record."memberId" = column1 and record."inAt" > column2 and record."inAt" < column3
        and record."outAt" is not null and record.voided = 0 and not ${isLoggedExactly}
    union
    select piece."memberId", piece.day from wanted cross join "timeEntries" as piece
      where piece."memberId" = column1 and piece.start > column2 and piece.start < column3
        and piece.minutes > 0 and coalesce(${endOfItsRecord}, '') < piece."end"`.execute(db);
  return rows;
}

/** The working days in and around these windows that may not agree. Any other day there matches. */
export async function compareDays(
  { db, caller }: Reading,
  windows: readonly Window[],
): Promise<ComparedDay[]> {
  if (windows.length === 0) return [];
  const inDoubt = await findDaysInDoubt(db, widen(windows, 3));
  const days = inDoubt.map(({ memberId, day }) => ({ memberId, from: day, to: day }));
  const around = widen(days, MARGIN_DAYS);
  const recordsOf = byMemberId(await readRecords(db, around));
  const piecesOf = byMemberId(await readPieces(db, around));

  const [dayBefore, dayAfter] = [shifter(-1), shifter(1)];
  return [...byMemberId(inDoubt)].flatMap(([memberId, theirs]) => {
    // Further out, only part of a day may have been read.
    const near = new Set(theirs.flatMap(({ day }) => [dayBefore(day), day, dayAfter(day)]));
    return compareWithPunches(
      recordsOf.get(memberId) ?? [],
      piecesOf.get(memberId) ?? [],
      caller.organisation.pay.travelMin,
    )
      .filter(({ day }) => near.has(day))
      .map((compared) => ({ ...compared, memberId }));
  });
}
