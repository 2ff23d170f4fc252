import { patternDayOf, patternShifts, toPatternId } from '@gig/core/calendar/patterns';
import { byStart, type PatternGap, type PlannedShift, type ShiftPattern } from '@gig/core/calendar/shifts';
import type { DayRange } from '@gig/core/fields';
import type { Bit } from '../../platform/db/columns.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { PatternRow, ShiftRow } from './tables.ts';

export interface ShiftSelection extends DayRange {
  memberIds?: readonly string[];
  branchId?: string;
  withDrafts?: boolean;
}

export function toShift({
  orgId,
  published,
  givenLate,
  ...row
}: ShiftRow & { givenLate?: Bit }): PlannedShift {
  return { ...row, published: published === 1 };
}

export function toPattern({ orgId, cycle, ...row }: PatternRow): ShiftPattern {
  return { ...row, cycle: JSON.parse(cycle) as ShiftPattern['cycle'] };
}

/** Without those of patterns. */
export async function listStoredShifts(
  db: Db,
  orgId: string,
  { from, to, memberIds, branchId, withDrafts }: ShiftSelection,
): Promise<PlannedShift[]> {
  if (memberIds?.length === 0) return [];
  let shifts = db
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('day', '>=', from)
    .where('day', '<=', to);
  if (memberIds) shifts = shifts.where('memberId', 'in', memberIds);
  if (branchId) shifts = shifts.where('branchId', '=', branchId);
  if (!withDrafts) shifts = shifts.where('published', '=', 1);
  return (await shifts.execute()).map(toShift);
}

/** The patterns that cover any of these dates, and their gaps on them. */
export async function listPatterns(
  db: Db,
  orgId: string,
  { from, to, memberIds, branchId }: ShiftSelection,
): Promise<{ patterns: ShiftPattern[]; gaps: PatternGap[] }> {
  let chosen = db
    .selectFrom('shiftPatterns')
    .where('orgId', '=', orgId)
    .where('fromDate', '<=', to)
    .where((eb) => eb('toDate', 'is', null).or('toDate', '>=', from));
  if (memberIds) chosen = chosen.where('memberId', 'in', memberIds);
  if (branchId) chosen = chosen.where('branchId', '=', branchId);
  const rows = memberIds?.length === 0 ? [] : await chosen.selectAll().execute();
  if (rows.length === 0) return { patterns: [], gaps: [] };
  const gaps = await db
    .selectFrom('patternGaps')
    .select(['patternId', 'day'])
    .where('orgId', '=', orgId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('patternId', 'in', chosen.select('id'))
    .execute();
  return { patterns: rows.map(toPattern), gaps };
}

/** The shifts that begin on these dates, earliest first, whoever may see them. */
export async function listShifts(db: Db, orgId: string, selection: ShiftSelection): Promise<PlannedShift[]> {
  const stored = await listStoredShifts(db, orgId, selection);
  const { patterns, gaps } = await listPatterns(db, orgId, selection);
  return [...stored, ...patternShifts(patterns, gaps, selection)].sort(byStart);
}

/** A draft too, whoever may see it. */
export async function findShift(db: Db, orgId: string, id: string): Promise<PlannedShift | undefined> {
  const stored = await db
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored) return toShift(stored);
  const [patternId, day] = [toPatternId(id), patternDayOf(id)];
  const gap = db
    .selectFrom('patternGaps')
    .select('day')
    .where('patternId', '=', patternId)
    .where('day', '=', day);
  const rows = await db
    .selectFrom('shiftPatterns')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('id', '=', patternId)
    .where(({ not, exists }) => not(exists(gap)))
    .execute();
  return patternShifts(rows.map(toPattern), [], { from: day, to: day })[0];
}
