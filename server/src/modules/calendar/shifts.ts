import { patternDayOf, patternShifts, toPatternId } from '@gig/core/calendar/patterns';
import { byStart, type PatternGap, type PlannedShift, type ShiftPattern } from '@gig/core/calendar/shifts';
import type { DayRange } from '@gig/core/fields';
import type { Db } from '../../platform/db/schema.ts';
import type { PatternRow, ShiftRow } from './tables.ts';

export interface ShiftSelection extends DayRange {
  memberIds?: readonly string[];
  branchIds?: readonly string[];
  withDrafts?: boolean;
}

// These name each field, as copying "the rest" of thousands of rows takes longer than reading them.

export function toShift(row: ShiftRow): PlannedShift {
  const { id, memberId, branchId, day, timeZone, start, end, breakMin, templateId, patternId, coversId } =
    row;
  const published = row.published === 1;
  return {
    id,
    memberId,
    branchId,
    day,
    timeZone,
    start,
    end,
    breakMin,
    published,
    templateId,
    patternId,
    coversId,
  };
}

/** A team shares a cycle, which is parsed once. */
function toPatterns(rows: readonly PatternRow[]): ShiftPattern[] {
  const cycles = new Map<string, ShiftPattern['cycle']>();
  return rows.map(({ id, memberId, branchId, timeZone, fromDate, toDate, cycle: text }) => {
    const cycle = cycles.get(text) ?? (JSON.parse(text) as ShiftPattern['cycle']);
    cycles.set(text, cycle);
    return { id, memberId, branchId, timeZone, fromDate, toDate, cycle };
  });
}

export function toPattern(row: PatternRow): ShiftPattern {
  return toPatterns([row])[0] as ShiftPattern;
}

/** Without those of patterns. */
export async function listStoredShifts(
  db: Db,
  orgId: string,
  { from, to, memberIds, branchIds, withDrafts }: ShiftSelection,
): Promise<PlannedShift[]> {
  if (memberIds?.length === 0 || branchIds?.length === 0) return [];
  let shifts = db
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('day', '>=', from)
    .where('day', '<=', to);
  if (memberIds) shifts = shifts.where('memberId', 'in', memberIds);
  if (branchIds) shifts = shifts.where('branchId', 'in', branchIds);
  if (!withDrafts) shifts = shifts.where('published', '=', 1);
  return (await shifts.execute()).map(toShift);
}

/** The patterns that cover any of these dates, and their gaps on them. */
export async function listPatterns(
  db: Db,
  orgId: string,
  { from, to, memberIds, branchIds }: ShiftSelection,
): Promise<{ patterns: ShiftPattern[]; gaps: PatternGap[] }> {
  let chosen = db
    .selectFrom('shiftPatterns')
    .where('orgId', '=', orgId)
    .where('fromDate', '<=', to)
    .where((eb) => eb('toDate', 'is', null).or('toDate', '>=', from));
  if (memberIds) chosen = chosen.where('memberId', 'in', memberIds);
  if (branchIds) chosen = chosen.where('branchId', 'in', branchIds);
  const rows = memberIds?.length === 0 || branchIds?.length === 0 ? [] : await chosen.selectAll().execute();
  if (rows.length === 0) return { patterns: [], gaps: [] };
  const gaps = await db
    .selectFrom('patternGaps')
    .select(['patternId', 'day'])
    .where('orgId', '=', orgId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('patternId', 'in', chosen.select('id'))
    .execute();
  return { patterns: toPatterns(rows), gaps };
}

/** The shifts that begin on these dates, in no order, whoever may see them. */
export async function gatherShifts(
  db: Db,
  orgId: string,
  selection: ShiftSelection,
): Promise<PlannedShift[]> {
  const stored = await listStoredShifts(db, orgId, selection);
  const { patterns, gaps } = await listPatterns(db, orgId, selection);
  return stored.concat(patternShifts(patterns, gaps, selection));
}

/** The same, earliest first. */
export async function listShifts(db: Db, orgId: string, selection: ShiftSelection): Promise<PlannedShift[]> {
  return (await gatherShifts(db, orgId, selection)).sort(byStart);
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
  return patternShifts(toPatterns(rows), [], { from: day, to: day })[0];
}
