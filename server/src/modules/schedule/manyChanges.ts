import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Instant } from '@gig/core/zone';
import { dueChangesInTurn } from '../../platform/dueChanges.ts';
import { UNFINISHED, type NextPart, type Writing } from '../../platform/http/context.ts';
import type { DueChange, Modules } from '../../platform/module.ts';
import { announcePlans, distinct, dueChangeOf } from './changes.ts';
import { newsOfChange, tell, type Told } from './notices.ts';
import { deleteShift, insertShifts } from './rows.ts';

// Many shifts at once, which whoever brings them has checked. They are all stored before anybody is told.

interface Change {
  before?: PlannedShift;
  after?: PlannedShift;
}

/** What changed for one person, or among open shifts, in little enough to be stored. */
export interface PlanChange {
  plans: Pick<PlannedShift, 'id' | 'memberId' | 'branchId' | 'published'>[];
  due?: DueChange;
  told: Told[];
}

/** Up to so many changes are told one by one, with their times. */
const TOLD_APART = 3;
const PEOPLE_PER_PART = 5;
const PEOPLE_PER_DUE_CHANGE = 100;

const shiftsOf = (changes: readonly Change[]): PlannedShift[] =>
  changes.flatMap(({ before, after }) => [before ?? [], after ?? []].flat());

export async function storeShiftChanges(writing: Writing, changes: readonly Change[]): Promise<void> {
  const { db } = writing;
  const former = changes.flatMap(({ before }) => before ?? []);
  const ids = former.map(({ id }) => id);
  const deleted =
    ids.length > 0
      ? await db.deleteFrom('shifts').where('id', 'in', ids).returning(['id', 'givenLate']).execute()
      : [];
  for (const shift of former)
    if (!deleted.some(({ id }) => id === shift.id)) await deleteShift(writing, shift);
  await insertShifts(
    writing,
    changes.flatMap(({ after }) => after ?? []),
  );
  const late = deleted.filter(({ givenLate }) => givenLate).map(({ id }) => id);
  if (late.length > 0) await db.updateTable('shifts').set({ givenLate: 1 }).where('id', 'in', late).execute();
}

/** One notice for a new rota or for many changes. Nobody is told of what is over. */
function newsOf(memberId: string, changes: readonly Change[], now: Instant): Told[] {
  const coming = changes.filter((change) => shiftsOf([change]).some(({ end }) => end > now));
  const each = coming.flatMap(({ before, after }) => newsOfChange(before, after));
  const isNew = each.every(({ kind }) => kind === 'schedule.added');
  if (each.length <= (isNew ? 1 : TOLD_APART)) return each;
  const days = each.map(({ news }) => news.fromDate).sort();
  const news = { memberId, fromDate: days[0] ?? '', toDate: days.at(-1) };
  return [{ kind: isNew ? 'schedule.published' : 'schedule.changed', news }];
}

export function sumUpChanges(changes: readonly Change[], now: Instant): PlanChange[] {
  const byPerson = Map.groupBy(changes, ({ before, after }) => (after ?? before)?.memberId);
  return [...byPerson].map(([memberId, theirs]) => {
    const shifts = shiftsOf(theirs);
    const kinds = new Map(shifts.map((shift) => [`${shift.branchId} ${shift.published}`, shift]));
    return {
      plans: [...kinds.values()].map(({ id, memberId, branchId, published }) => ({
        id,
        memberId,
        branchId,
        published,
      })),
      due: dueChangeOf(shifts),
      told: memberId ? newsOf(memberId, theirs, now) : [],
    };
  });
}

function joinDueChanges(changes: readonly DueChange[]): DueChange {
  const days = changes.flatMap(({ from, to = from }) => [from, to]).sort();
  return {
    memberIds: distinct(changes.flatMap(({ memberIds = [] }) => memberIds)),
    branchIds: distinct(changes.flatMap(({ branchIds = [] }) => branchIds)),
    from: days[0] ?? '',
    to: days.at(-1),
  };
}

/** Lets the other modules follow, and then tells the people. */
export function followPlanChanges(changes: readonly PlanChange[], modules: Modules): NextPart<void> {
  const dues = changes.flatMap(({ due }) => due ?? []);
  const joined: DueChange[] = [];
  while (dues.length > 0) joined.push(joinDueChanges(dues.splice(0, PEOPLE_PER_DUE_CHANGE)));
  const followDue = dueChangesInTurn(modules, joined);
  const left = [...changes];
  return async (writing) => {
    if ((await followDue(writing)) === UNFINISHED) return UNFINISHED;
    const some = left.splice(0, PEOPLE_PER_PART);
    for (const { kind, news } of some.flatMap(({ told }) => told)) await tell(writing, kind, news);
    await announcePlans(
      writing,
      some.flatMap(({ plans }) => plans),
    );
    return left.length > 0 ? UNFINISHED : undefined;
  };
}
