import { createHash } from 'node:crypto';
import { zoneOf } from '@gig/core/branches/zone';
import { plannedMinutes, type PlannedShift } from '@gig/core/calendar/shifts';
import { plusDays, type Day } from '@gig/core/days';
import { mayPlanPerson } from '@gig/core/schedule/permissions';
import type { CopyCount, WeekCopy } from '@gig/core/schedule/schemas';
import { movedTo, overlaps } from '@gig/core/schedule/times';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import { listShifts, toShift } from '../calendar/index.ts';
import { listOpenBranchRows, readMembers } from '../people/index.ts';
import { announcePlans, distinct } from './changes.ts';
import { plannableShifts } from './drafts.ts';
import { withinReach } from './overlaps.ts';
import { insertShifts } from './rows.ts';

const SHIFTS_PER_PART = 40;

/** The same each time, so that a copy is known again after it has been moved or given away. */
function idOfCopy(shiftId: string, day: Day): string {
  const hex = createHash('sha256').update(`${shiftId} ${day}`).digest('hex');
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A shift of somebody whom the caller can no longer plan is copied as an open one. */
async function draftCopies({ db, caller }: Writing, shifts: PlannedShift[]): Promise<PlannedShift[]> {
  const { organisation } = caller;
  const people = await readMembers(db, organisation.id, distinct(shifts.map(({ memberId }) => memberId)));
  const available = people.filter((person) => person.status === 'active' && mayPlanPerson(caller, person));
  const branches = await listOpenBranchRows(db, organisation.id);
  return shifts.flatMap((shift) => {
    const branch = branches.find(({ id }) => id === shift.branchId);
    const [day, timeZone] = [plusDays(shift.day, 7), zoneOf(branch, organisation)];
    const memberId = available.find(({ id }) => id === shift.memberId)?.id ?? null;
    const when = { day, timeZone, ...movedTo(shift, day, timeZone) };
    const copy = { ...shift, ...when, id: idOfCopy(shift.id, day), memberId, published: false };
    return (shift.branchId && !branch) || plannedMinutes(copy) <= 0 ? [] : copy;
  });
}

async function copySome(writing: Writing, weekStart: Day, shiftIds: string[]): Promise<number> {
  const { db, caller } = writing;
  const rows = await db.selectFrom('shifts').selectAll().where('id', 'in', shiftIds).execute();
  const copies = await draftCopies(writing, rows.map(toShift));
  if (copies.length === 0) return 0;
  const copyIds = copies.map(({ id }) => id);
  const made = await db.selectFrom('shifts').select('id').where('id', 'in', copyIds).execute();
  const held = await listShifts(db, caller.organisation.id, {
    ...withinReach(weekStart, plusDays(weekStart, 6)),
    memberIds: distinct(copies.map(({ memberId }) => memberId)),
    withDrafts: true,
  });
  const added: PlannedShift[] = [];
  for (const copy of copies.filter(({ id }) => !made.some((row) => row.id === id))) {
    const clashes = (other: PlannedShift): boolean =>
      other.memberId === copy.memberId && overlaps(other, copy);
    if (!copy.memberId || ![...held, ...added].some(clashes)) added.push(copy);
  }
  await insertShifts(writing, added);
  await announcePlans(writing, added);
  return added.length;
}

/** A pattern repeats by itself, and cover was for that once, so neither is copied. */
export function copyWeek({ weekStart, branchId }: WeekCopy): NextPart<CopyCount> {
  const count = { added: 0, skipped: 0 };
  let left: string[] | undefined;
  return async (writing) => {
    if (!left) {
      const lastWeek = { from: plusDays(weekStart, -7), to: plusDays(weekStart, -1), branchId };
      const rows = await plannableShifts(writing, lastWeek)
        .select('id')
        .where(({ and }) => and({ patternId: null, coversId: null }))
        .orderBy('memberId')
        .execute();
      left = rows.map(({ id }) => id);
    }
    const part = left.splice(0, SHIFTS_PER_PART);
    const added = part.length > 0 ? await copySome(writing, weekStart, part) : 0;
    count.added += added;
    count.skipped += part.length - added;
    return left.length > 0 ? UNFINISHED : count;
  };
}
