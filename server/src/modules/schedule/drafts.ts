import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { DraftCount, PlanRange } from '@gig/core/schedule/schemas';
import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../platform/db/schema.ts';
import { UNFINISHED, type NextPart, type Reading, type Writing } from '../../platform/http/context.ts';
import type { Modules } from '../../platform/module.ts';
import { followDueChange, toShift } from '../calendar/index.ts';
import { plannableShift } from './access.ts';
import { announcePlans, distinct, dueChangeOf } from './changes.ts';
import { tell } from './notices.ts';

const PEOPLE_PER_PART = 3;
const OPEN_SHIFTS_PER_PART = 100;

/** The stored shifts of these dates that the caller may change. */
export function plannableShifts(
  { db, caller }: Reading,
  { from, to, branchId }: PlanRange,
): SelectQueryBuilder<Tables, 'shifts', object> {
  const shifts = db
    .selectFrom('shifts')
    .where('orgId', '=', caller.organisation.id)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where(plannableShift(caller));
  return branchId ? shifts.where('branchId', '=', branchId) : shifts;
}

/** All of one person's drafts are in one part, so that they are told once and see no half of a plan. */
function throughDrafts(
  range: PlanRange,
  handle: (writing: Writing, drafts: PlannedShift[]) => Promise<void>,
): NextPart<DraftCount> {
  const count = { shifts: 0, people: 0 };
  let memberIds: string[] | undefined;
  return async (writing) => {
    const drafts = plannableShifts(writing, range).where('published', '=', 0);
    memberIds ??= distinct((await drafts.select('memberId').distinct().execute()).map((row) => row.memberId));
    const people = memberIds.splice(0, PEOPLE_PER_PART);
    const part =
      people.length > 0
        ? drafts.where('memberId', 'in', people)
        : drafts.where('memberId', 'is', null).limit(OPEN_SHIFTS_PER_PART);
    const found = (await part.selectAll().execute()).map(toShift);
    if (found.length > 0) await handle(writing, found);
    count.shifts += found.length;
    count.people += distinct(found.map(({ memberId }) => memberId)).length;
    return people.length > 0 || found.length === OPEN_SHIFTS_PER_PART ? UNFINISHED : count;
  };
}

export function publishDrafts(modules: Modules, range: PlanRange): NextPart<DraftCount> {
  return throughDrafts(range, async (writing, drafts) => {
    const ids = drafts.map(({ id }) => id);
    await writing.db.updateTable('shifts').set({ published: 1 }).where('id', 'in', ids).execute();
    const shifts = drafts.map((draft) => ({ ...draft, published: true }));
    for (const [memberId, theirs] of Map.groupBy(shifts, (shift) => shift.memberId)) {
      const days = dueChangeOf(theirs);
      if (memberId && days)
        await tell(writing, 'schedule.published', { memberId, fromDate: days.from, toDate: days.to });
    }
    await announcePlans(writing, shifts);
    const change = dueChangeOf(shifts);
    if (change) await followDueChange(writing, modules, change);
  });
}

export function discardDrafts(range: PlanRange): NextPart<DraftCount> {
  return throughDrafts(range, async (writing, drafts) => {
    const ids = drafts.map(({ id }) => id);
    await writing.db.deleteFrom('shifts').where('id', 'in', ids).execute();
    await announcePlans(writing, drafts);
  });
}
