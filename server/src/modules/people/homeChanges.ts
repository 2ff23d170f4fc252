import { plusDays, type Day } from '@gig/core/days';
import { homeOn, type HomeHistory } from '@gig/core/people/homeBranch';
import { dayIn } from '@gig/core/zone';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import type { DueChange } from '../../platform/module.ts';
import { readEmployments } from './employment.ts';

// These rows keep a move to another branch from rewriting the days before it.

async function readStoredHistories(
  db: Db,
  orgId: string,
  since: Day,
  memberIds: readonly string[] | undefined,
): Promise<Map<string, HomeHistory>> {
  if (memberIds?.length === 0) return new Map();
  let people = db.selectFrom('members').select(['id', 'homeBranchId']).where('orgId', '=', orgId);
  let changes = db
    .selectFrom('homeChanges')
    .select(['memberId', 'day', 'formerBranchId'])
    .where('orgId', '=', orgId)
    .where('day', '>', since)
    .orderBy('memberId')
    .orderBy('day');
  if (memberIds)
    [people, changes] = [people.where('id', 'in', memberIds), changes.where('memberId', 'in', memberIds)];
  const changesOf = Map.groupBy(await changes.execute(), ({ memberId }) => memberId);
  return new Map(
    (await people.execute()).map(({ id, homeBranchId }) => [
      id,
      { homeBranchId, homeChanges: changesOf.get(id) ?? [] },
    ]),
  );
}

/** By member id, for everybody or for those named. It knows the dates from `since` on, planned moves included. */
export async function readHomeHistories(
  db: Db,
  orgId: string,
  since: Day,
  memberIds?: readonly string[],
): Promise<Map<string, HomeHistory>> {
  const histories = await readStoredHistories(db, orgId, since, memberIds);
  const moves = await db
    .selectFrom('plannedMoves')
    .select(['memberId', 'fromDate', 'homeBranchId'])
    .where('orgId', '=', orgId)
    .execute();
  for (const { memberId, fromDate: day, homeBranchId } of moves) {
    const present = histories.get(memberId);
    if (!present) continue;
    const homeChanges = [...present.homeChanges, { day, formerBranchId: present.homeBranchId }];
    histories.set(memberId, { homeBranchId, homeChanges });
  }
  return histories;
}

/**
 * Makes a move hold from its first day and no earlier, for those named, or else for all whose home it changes.
 * Somebody's first branch holds for all earlier dates too, unless they had worked without one.
 */
export async function keepingFormerHomes(
  db: Db,
  { orgId, fromDate, memberIds }: { orgId: string; fromDate: Day; memberIds?: readonly string[] },
  move: () => Promise<unknown>,
): Promise<void> {
  const dayBefore = plusDays(fromDate, -1);
  const before = await readStoredHistories(db, orgId, dayBefore, memberIds);
  await move();
  const after = await readStoredHistories(db, orgId, dayBefore, memberIds);
  const moved = [...before].filter(
    ([id, { homeBranchId }]) => memberIds || homeBranchId !== after.get(id)?.homeBranchId,
  );
  if (moved.length === 0) return;
  const movedIds = moved.map(([id]) => id);
  const employmentsOf = await readEmployments(db, orgId, movedIds);
  const rows = moved.flatMap(([memberId, history]) => {
    const formerBranchId = homeOn(history, dayBefore);
    const isFirst = !formerBranchId && employmentsOf(memberId).every(({ fromDay }) => fromDay >= fromDate);
    const stays = formerBranchId === after.get(memberId)?.homeBranchId;
    return isFirst || stays ? [] : { orgId, memberId, day: fromDate, formerBranchId };
  });
  await db
    .deleteFrom('homeChanges')
    .where('orgId', '=', orgId)
    .where('memberId', 'in', movedIds)
    .where('day', '>=', fromDate)
    .execute();
  if (rows.length > 0) await db.insertInto('homeChanges').values(rows).execute();
}

/** Another home branch may keep other holidays. */
export function afterMove({ caller, now }: Reading, memberIds: readonly string[]): DueChange {
  return { memberIds, from: dayIn(now, caller.organisation.timeZone) };
}

/** The SQL twin of core's `homeOn`. */
export function homeBranchOn(memberColumn: string, day: Day | Expression<Day>): RawBuilder<string | null> {
  return sql`(select nullif(coalesce((select coalesce(later."formerBranchId", '') from "homeChanges" as later
      where later."orgId" = based."orgId" and later."memberId" = based.id and later.day > ${day}
      order by later.day limit 1), based."homeBranchId"), '')
    from members as based where based.id = ${sql.ref(memberColumn)})`;
}
