import { patternDayOf } from '@gig/core/calendar/patterns';
import type { PlannedShift, ShiftPattern } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import { toBit } from '../../platform/db/columns.ts';
import type { Writing } from '../../platform/http/context.ts';

export async function insertShifts({ db, caller }: Writing, shifts: readonly PlannedShift[]): Promise<void> {
  if (shifts.length === 0) return;
  const orgId = caller.organisation.id;
  await db
    .insertInto('shifts')
    .values(shifts.map((shift) => ({ ...shift, orgId, published: toBit(shift.published) })))
    .execute();
}

/** One that a pattern makes has no row, so it leaves a gap in the pattern. */
export async function deleteShift({ db, caller }: Writing, { id, patternId }: PlannedShift): Promise<void> {
  const { numDeletedRows } = await db.deleteFrom('shifts').where('id', '=', id).executeTakeFirstOrThrow();
  if (!patternId || numDeletedRows > 0) return;
  await db
    .insertInto('patternGaps')
    .values({ orgId: caller.organisation.id, patternId, day: patternDayOf(id) })
    .execute();
}

export async function updateShift(writing: Writing, shift: PlannedShift): Promise<void> {
  const { numUpdatedRows } = await writing.db
    .updateTable('shifts')
    .set({ ...shift, published: toBit(shift.published) })
    .where('id', '=', shift.id)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;
  await deleteShift(writing, shift);
  await insertShifts(writing, [shift]);
}

export async function insertPatterns(
  { db, caller }: Writing,
  patterns: readonly ShiftPattern[],
): Promise<void> {
  const orgId = caller.organisation.id;
  await db
    .insertInto('shiftPatterns')
    .values(patterns.map((pattern) => ({ ...pattern, orgId, cycle: JSON.stringify(pattern.cycle) })))
    .execute();
}

/** A pattern that would end before it began is deleted. Shifts that were changed on their own stay. */
export async function endPattern(
  { db }: Writing,
  { id, fromDate }: ShiftPattern,
  toDate: Day,
): Promise<void> {
  await db.deleteFrom('patternGaps').where('patternId', '=', id).where('day', '>', toDate).execute();
  if (toDate < fromDate) await db.deleteFrom('shiftPatterns').where('id', '=', id).execute();
  else await db.updateTable('shiftPatterns').set({ toDate }).where('id', '=', id).execute();
}
