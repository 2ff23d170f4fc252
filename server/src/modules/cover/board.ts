import { COUNTS_AFTER_START_MS } from '@gig/core/attendance/shiftStates';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { isHeld, standingOf, worstFirst, type Standing, type Visit } from '@gig/core/cover/board';
import type { Post } from '@gig/core/cover/posts';
import {
  MAX_NAMED,
  MAX_NEEDS,
  NEED_DAYS,
  type BranchCover,
  type CoverBoard,
  type CoverNeed,
} from '@gig/core/cover/schemas';
import type { DayRange } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import { oversees } from '@gig/core/permissions';
import { plusMs, type Instant } from '@gig/core/zone';
import { sql } from 'kysely';
import type { Reading } from '../../platform/http/context.ts';
import { listDutyStates, stillOpen } from '../attendance/index.ts';
import { listShiftsOnLeave, needsAmong, soonestFirst } from './needs.ts';
import { readNames, readPlaces, type Places } from './places.ts';
import { listInSight, listOpenOrStandIn, listShortfalls, momentOf, readSight } from './posts.ts';

function openPost(
  { branchId, start, end }: Pick<Post, 'branchId' | 'start' | 'end'>,
  shift?: PlannedShift,
): Post {
  const ids = { memberId: null, branchId, shiftId: shift?.id ?? null, coversId: shift?.coversId ?? null };
  return { ...ids, start, end, state: 'open', dueAt: start, dueUntil: end, records: [] };
}

/** A day of a work week is a post only if its branch has a start, and its person no leave. */
async function listPeoplesPosts(
  reading: Reading,
  range: DayRange,
  standIns: readonly PlannedShift[],
): Promise<Post[]> {
  const coveredBy = new Map<string | null, string | null>(standIns.map(({ id, coversId }) => [id, coversId]));
  const dayEnds = new Map<Instant, Instant>();
  const endOfDay = (start: Instant): Instant => {
    if (!dayEnds.has(start)) dayEnds.set(start, plusMs(start, COUNTS_AFTER_START_MS));
    return dayEnds.get(start) as Instant;
  };
  const posts: Post[] = [];
  for (const duty of await listDutyStates(reading, range, await listInSight(reading, range))) {
    const { shiftId, memberId, branchId, start, state, dueAt, records } = duty;
    if (!start || !dueAt || (!shiftId && state === 'on_leave')) continue;
    const end = duty.end ?? endOfDay(start);
    const [coversId, dueUntil] = [coveredBy.get(shiftId) ?? null, duty.dueUntil ?? end];
    posts.push({ shiftId, coversId, memberId, branchId, start, end, state, dueAt, dueUntil, records });
  }
  return posts;
}

function listVisits({ db, caller, now }: Reading): Promise<(Visit & { branchId: string | null })[]> {
  return db
    .selectFrom('attendance')
    .select(['id', 'memberId', 'branchId', 'dueUntil'])
    .where('orgId', '=', caller.organisation.id)
    .where(stillOpen(now))
    .execute();
}

/** A branch has been empty only since its last check-out. */
async function readLastCheckOuts(
  { db, caller }: Reading,
  { from }: DayRange,
  branchIds: readonly (string | null)[],
): Promise<Map<string | null, Instant | null>> {
  if (branchIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('attendance')
    .select(({ fn }) => ['branchId', fn.max('outAt').as('outAt')])
    .where('orgId', '=', caller.organisation.id)
    .where('day', '>=', from)
    .where(({ eb, fn }) =>
      eb(
        fn.coalesce('branchId', sql.lit('')),
        'in',
        branchIds.map((id) => id ?? ''),
      ),
    )
    .where('voided', '=', 0)
    .groupBy('branchId')
    .execute();
  return new Map(rows.map(({ branchId, outAt }) => [branchId, outAt]));
}

async function describe(reading: Reading, places: Places, standings: Standing[]): Promise<BranchCover[]> {
  const shown = standings.flatMap(({ absent, overstaying }) => [
    ...absent.slice(0, MAX_NAMED),
    ...overstaying.slice(0, MAX_NAMED),
  ]);
  const names = await readNames(
    reading.db,
    shown.map(({ memberId }) => memberId),
  );
  const named = <Someone extends { memberId: string }>(
    people: Someone[],
  ): (Someone & { displayName: string })[] =>
    people
      .slice(0, MAX_NAMED)
      .map((person) => ({ ...person, displayName: names.get(person.memberId) ?? '' }));
  const emptyIds = standings.filter(({ emptySince }) => emptySince).map(({ branchId }) => branchId);
  const lastOut = await readLastCheckOuts(reading, places.daysAround(0), emptyIds);
  return standings.map(({ absent, overstaying, emptySince, ...standing }) => {
    const outAt = lastOut.get(standing.branchId);
    return {
      ...standing,
      name: places.nameOf(standing.branchId),
      timeZone: places.zoneOf(standing.branchId),
      emptySince: emptySince && outAt && outAt > emptySince ? outAt : emptySince,
      absentCount: absent.length,
      absent: named(absent),
      overstayCount: overstaying.length,
      overstaying: named(overstaying),
    };
  });
}

export async function readBoard(reading: Reading): Promise<CoverBoard> {
  const { caller, now } = reading;
  const [places, isShown] = [await readPlaces(reading), await readSight(reading)];
  const [near, ahead] = [places.daysAround(1), places.daysAround(NEED_DAYS - 1)];
  const openOrStandIn = await listOpenOrStandIn(reading, places.daysAround(NEED_DAYS));
  const open = openOrStandIn.filter(({ memberId, day }) => !memberId && day <= ahead.to);
  const shortfalls = await listShortfalls(reading, places, ahead);

  const isNear = ({ day }: Pick<CoverNeed, 'day'>): boolean => day <= near.to;
  const posts = [
    ...(await listPeoplesPosts(reading, near, openOrStandIn)),
    ...open.filter(isNear).map((shift) => openPost(shift, shift)),
    ...shortfalls.filter(isNear).flatMap((lack) => Array.from({ length: lack.people }, () => openPost(lack))),
  ];
  const hasBranches = caller.organisation.modules.branches;
  const placeOf = ({ branchId }: { branchId: string | null }): string | null =>
    hasBranches ? branchId : null;
  // Of an Owner's post a manager learns only that it is filled, or that a stand-in is coming. Neither names anybody.
  const isFilled = (post: Post): boolean =>
    !!post.branchId &&
    oversees(caller, [post.branchId]) &&
    (isHeld(post) || (!!post.coversId && post.start > now));
  const postsAt = Map.groupBy(
    posts.filter((post) => isShown(post) || isFilled(post)),
    placeOf,
  );
  const visitsAt = Map.groupBy((await listVisits(reading)).filter(isShown), placeOf);
  const ownIds = hasBranches ? places.openIds.filter((id) => oversees(caller, [id])) : [];
  const standings = [...new Set([...ownIds, ...postsAt.keys()])].map((branchId) =>
    standingOf(
      { branchId, posts: postsAt.get(branchId) ?? [], visits: visitsAt.get(branchId) ?? [] },
      momentOf(reading),
    ),
  );
  const branches = inNameOrder(await describe(reading, places, standings), ({ name }) => name ?? '').sort(
    worstFirst,
  );

  const uncovered = [...open, ...(await listShiftsOnLeave(reading, ahead))].filter(isShown);
  const needs = [...(await needsAmong(reading, places, uncovered, openOrStandIn)), ...shortfalls]
    // Those who are missing stand under their branch.
    .filter(({ cause }) => cause !== 'missing' && cause !== 'left')
    .sort(soonestFirst);
  return { at: now, branches, needCount: needs.length, needs: needs.slice(0, MAX_NEEDS) };
}
