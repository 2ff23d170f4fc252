import type { PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import { daysBetween, plusDays, type Day } from '@gig/core/days';
import { lastBegunDay } from '@gig/core/schedule/patterns';
import { movedTo, turnCycle } from '@gig/core/schedule/times';
import { dayIn } from '@gig/core/zone';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { Writing } from '../../platform/http/context.ts';
import type { Modules, MoreToDo } from '../../platform/module.ts';
import { followDueChange, toPattern, toShift } from '../calendar/index.ts';
import { announcePlans, whoAndWhere } from './changes.ts';
import { findOverlap } from './overlaps.ts';
import { newPatternId } from './patterns.ts';
import { endPattern, insertPatterns, updateShift } from './rows.ts';

// When a zone changes, shifts to come keep their times on the clock. Those that have begun stay as they were.

const PATTERNS_PER_PART = 5;
const SHIFTS_PER_PART = 10;

/** The twin of `zoneOf`. */
function presentZone({ caller }: Writing, table: string): RawBuilder<string> {
  return sql`coalesce((select place."timeZone" from branches as place where place.id = ${sql.ref(`${table}.branchId`)}),
    ${caller.organisation.timeZone})`;
}

/** It ends, and another carries its cycle on in the new zone. */
async function movePattern(writing: Writing, pattern: ShiftPattern, timeZone: string): Promise<void> {
  const toDate = lastBegunDay(pattern, writing.now);
  if (pattern.toDate && pattern.toDate <= toDate) return;
  const fromDate = toDate < pattern.fromDate ? pattern.fromDate : plusDays(toDate, 1);
  const cycle = turnCycle(pattern.cycle, daysBetween(pattern.fromDate, fromDate));
  const next = { ...pattern, id: newPatternId(), timeZone, fromDate, cycle };
  await insertPatterns(writing, [next]);
  await writing.db
    .updateTable('patternGaps')
    .set({ patternId: next.id })
    .where('patternId', '=', pattern.id)
    .where('day', '>=', fromDate)
    .execute();
  await endPattern(writing, pattern, toDate);
}

async function moveShift(writing: Writing, shift: PlannedShift, timeZone: string): Promise<void> {
  const moved = { ...shift, timeZone, ...movedTo(shift, shift.day, timeZone) };
  const other = await findOverlap(writing, moved);
  // One that is still in the old zone is about to move with it.
  const fits =
    moved.start < moved.end &&
    (!other || (other.timeZone === shift.timeZone && other.branchId === shift.branchId));
  await updateShift(writing, fits ? moved : { ...shift, timeZone, day: dayIn(shift.start, timeZone) });
}

type Table = 'shiftPatterns' | 'shifts';

/** Its rows that are not over, and are in another zone than their branch now has. */
function inFormerZone(writing: Writing, table: Table, from: Day): Expression<SqlBool> {
  const isAhead =
    table === 'shifts'
      ? sql`day >= ${from} and start > ${writing.now}`
      : sql`("toDate" is null or "toDate" >= ${from})`;
  return sql`"orgId" = ${writing.caller.organisation.id} and ${isAhead} and "timeZone" != ${presentZone(writing, table)}`;
}

async function movePatterns(writing: Writing, ids: string[], from: Day): Promise<ShiftPattern[]> {
  const rows = await writing.db
    .selectFrom('shiftPatterns')
    .selectAll()
    .select(presentZone(writing, 'shiftPatterns').as('zone'))
    .where('id', 'in', ids)
    .where(inFormerZone(writing, 'shiftPatterns', from))
    .execute();
  for (const { zone, ...row } of rows) await movePattern(writing, toPattern(row), zone);
  return rows.map(({ zone: _, ...row }) => toPattern(row));
}

async function moveShifts(writing: Writing, ids: string[], from: Day): Promise<PlannedShift[]> {
  const rows = await writing.db
    .selectFrom('shifts')
    .selectAll()
    .select(presentZone(writing, 'shifts').as('zone'))
    .where('id', 'in', ids)
    .where(inFormerZone(writing, 'shifts', from))
    .execute();
  for (const { zone, ...row } of rows) await moveShift(writing, toShift(row), zone);
  return rows.map(({ zone: _, ...row }) => toShift(row));
}

export async function followZones(first: Writing, modules: Modules): Promise<MoreToDo | void> {
  const from = plusDays(dayIn(first.now, 'UTC'), -1);
  const idsOf = async (table: Table): Promise<string[]> => {
    const rows = first.db
      .selectFrom(table)
      .select('id')
      .where(inFormerZone(first, table, from));
    return (await rows.orderBy('memberId').execute()).map(({ id }) => id);
  };
  const [patternIds, shiftIds] = [await idsOf('shiftPatterns'), await idsOf('shifts')];
  const ifAnyLeft = (): MoreToDo | undefined => (patternIds.length + shiftIds.length > 0 ? next : undefined);

  async function next(writing: Writing): Promise<MoreToDo | void> {
    const moved =
      patternIds.length > 0
        ? await movePatterns(writing, patternIds.splice(0, PATTERNS_PER_PART), from)
        : await moveShifts(writing, shiftIds.splice(0, SHIFTS_PER_PART), from);
    await announcePlans(writing, moved);
    await followDueChange(writing, modules, { ...whoAndWhere(moved), from });
    return ifAnyLeft();
  }
  return ifAnyLeft();
}
