import { plusDays, type Day } from '@gig/core/days';
import { forbidden, invalidField } from '@gig/core/errors';
import { homeAmong } from '@gig/core/people/homeBranch';
import type { Member, PlannedMove } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { oversees } from '@gig/core/permissions';
import { dayIn } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import { orgChanged } from '../../platform/events/announcements.ts';
import type { Writing } from '../../platform/http/context.ts';
import type { Services } from '../../platform/services.ts';
import { keepingFormerHomes, readHomeHistories } from './homeChanges.ts';
import { listOpenBranchRows, requireOpenBranches } from './openBranches.ts';
import { placeInBranches } from './placement.ts';
import { toPlannedMove } from './queries.ts';

/** Keeps each write short, so that check-ins do not wait behind it. */
const MOVES_PER_WRITE = 10;

export async function cancelPlannedMove(db: Db, { orgId, id }: Pick<Member, 'orgId' | 'id'>): Promise<void> {
  await db.deleteFrom('plannedMoves').where('orgId', '=', orgId).where('memberId', '=', id).execute();
}

async function requireRightToMove({ db, caller }: Writing, before: Member, after: Member): Promise<void> {
  const added = after.branchIds.filter((branchId) => !before.branchIds.includes(branchId));
  const removed = before.branchIds.filter((branchId) => !after.branchIds.includes(branchId));
  await requireOpenBranches(db, after.orgId, added, 'branchIds');
  if (![...added, ...removed].every((branchId) => oversees(caller, [branchId]))) {
    throw forbidden(peopleServerMessages.moveOutsideBranches);
  }
  const [from, to] = [before.homeBranchId, homeAmong(after.branchIds, after.homeBranchId)];
  if (from !== to && from !== null && !oversees(caller, [from]))
    throw forbidden(peopleServerMessages.homeBranchNotYours);
}

/** An earlier first day takes the days since then from whichever branches had them. */
async function requireRightToPast(
  { db, caller }: Writing,
  { orgId, id }: Member,
  fromDate: Day,
  today: Day,
): Promise<void> {
  const changes = (await readHomeHistories(db, orgId, fromDate, [id])).get(id)?.homeChanges ?? [];
  if (changes.some(({ day, formerBranchId }) => day <= today && !oversees(caller, [formerBranchId])))
    throw invalidField('fromDate', peopleServerMessages.pastNotYours);
}

/** From a later day, it is only planned: nothing changes until then. Somebody has one planned move at most. */
export async function moveBranches(
  writing: Writing,
  before: Member,
  after: Member,
  chosenDay?: Day,
): Promise<void> {
  const { db, caller, now } = writing;
  const { orgId, id: memberId, branchIds } = after;
  const today = dayIn(now, caller.organisation.timeZone);
  const fromDate = chosenDay ?? today;
  await requireRightToMove(writing, before, after);
  if (fromDate > today) {
    await cancelPlannedMove(db, after);
    const homeBranchId = homeAmong(branchIds, after.homeBranchId);
    await db
      .insertInto('plannedMoves')
      .values({ orgId, memberId, fromDate, homeBranchId, branchIds: JSON.stringify(branchIds) })
      .execute();
    return;
  }
  if (fromDate < today) await requireRightToPast(writing, before, fromDate, today);
  await keepingFormerHomes(db, { orgId, fromDate, memberIds: [memberId] }, () => placeInBranches(db, after));
}

/** A branch that was deleted meanwhile is left out, and a move to none but such is dropped. */
async function carryOut(
  db: Db,
  orgId: string,
  id: string,
  { fromDate, ...planned }: PlannedMove,
): Promise<void> {
  await cancelPlannedMove(db, { orgId, id });
  const open = new Set((await listOpenBranchRows(db, orgId)).map((branch) => branch.id));
  const branchIds = planned.branchIds.filter((branchId) => open.has(branchId));
  if (branchIds.length === 0 && planned.branchIds.length > 0) return;
  await keepingFormerHomes(db, { orgId, fromDate, memberIds: [id] }, () =>
    placeInBranches(db, { ...planned, orgId, id, branchIds }),
  );
}

export async function carryOutPlannedMoves({ store, now }: Services): Promise<void> {
  const soon = await store.db
    .selectFrom('plannedMoves')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .select(({ fn }) => ['orgId', 'timeZone', fn.min('fromDate').as('first')])
    .where('fromDate', '<=', plusDays(dayIn(now(), 'UTC'), 1))
    .groupBy(['orgId', 'timeZone'])
    .execute();
  for (const { orgId, timeZone, first } of soon) {
    const today = dayIn(now(), timeZone);
    let isMoreDue = first <= today;
    while (isMoreDue) {
      isMoreDue = await store.write({ orgId }, async ({ db, announce }) => {
        const due = await db
          .selectFrom('plannedMoves')
          .selectAll()
          .where('orgId', '=', orgId)
          .where('fromDate', '<=', today)
          .limit(MOVES_PER_WRITE)
          .execute();
        for (const row of due) await carryOut(db, orgId, row.memberId, toPlannedMove(row));
        if (due.length < MOVES_PER_WRITE) announce(orgChanged(orgId));
        return due.length === MOVES_PER_WRITE;
      });
    }
  }
}
