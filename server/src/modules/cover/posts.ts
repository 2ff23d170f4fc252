import type { PlannedShift } from '@gig/core/calendar/shifts';
import { shortfallOf, type Moment } from '@gig/core/cover/posts';
import type { CoverNeed } from '@gig/core/cover/schemas';
import { eachDay } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { hasRole, oversees, overseesAll } from '@gig/core/permissions';
import type { Reading } from '../../platform/http/context.ts';
import { gatherShifts, listMaybeDueAt, toShift } from '../calendar/index.ts';
import { listOwnerIds, listVisibleIds } from '../people/index.ts';
import { listTemplates } from '../schedule/index.ts';
import type { Places } from './places.ts';

// What the board, the needs and finding cover all read.

export function momentOf({ caller, now }: Reading): Moment {
  return { now, graceMin: caller.organisation.lateGraceMin };
}

/** The published shifts that are open, or that stand in for another. No pattern makes either. */
export async function listOpenOrStandIn(
  { db, caller }: Reading,
  { from, to }: DayRange,
): Promise<PlannedShift[]> {
  const rows = await db
    .selectFrom('shifts')
    .selectAll()
    .where('orgId', '=', caller.organisation.id)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .where('published', '=', 1)
    .where((eb) => eb('memberId', 'is', null).or('coversId', 'is not', null))
    .execute();
  return rows.map(toShift);
}

/** The named shifts that have fewer published shifts than they need. */
export async function listShortfalls(
  reading: Reading,
  places: Places,
  range: DayRange,
): Promise<CoverNeed[]> {
  const { db, caller, now } = reading;
  const orgId = caller.organisation.id;
  const templates = (await listTemplates(db, orgId)).filter(
    ({ needed, branchId }) =>
      needed > 0 && oversees(caller, [branchId]) && (!branchId || places.openIds.includes(branchId)),
  );
  if (templates.length === 0) return [];
  const branchIds = [...new Set(templates.map(({ branchId }) => branchId))];
  const selection = { ...range, branchIds: branchIds.every((id) => id !== null) ? branchIds : undefined };
  const shiftsOn = Map.groupBy(await gatherShifts(db, orgId, selection), ({ day }) => day);
  return eachDay(range.from, range.to).flatMap((day) => {
    const shiftsAt = Map.groupBy(shiftsOn.get(day) ?? [], ({ branchId }) => branchId);
    return templates.flatMap((template): CoverNeed[] => {
      const { id: templateId, branchId, name } = template;
      const timeZone = places.zoneOf(branchId);
      const lack = shortfallOf(template, day, timeZone, shiftsAt.get(branchId) ?? []);
      if (!lack || lack.end <= now) return [];
      const place = { branchId, branchName: places.nameOf(branchId), day, timeZone };
      return [{ ...place, ...lack, cause: 'short', shiftId: null, templateId, name }];
    });
  });
}

export type IsShown = (post: { memberId: string | null; branchId: string | null }) => boolean;

/** Whoever may hold a post that the caller is shown. Nothing if that could be anybody. */
export async function listInSight(reading: Reading, range: DayRange): Promise<string[] | undefined> {
  const { db, caller } = reading;
  if (overseesAll(caller)) return undefined;
  const atOwnBranches = await listMaybeDueAt(db, caller.organisation.id, caller.member.branchIds, range);
  return [...new Set([...atOwnBranches, ...(await listVisibleIds(reading))])];
}

/** A manager is shown their own branches, and of work at no branch their own people's. Never an Owner's. */
export async function readSight(reading: Reading): Promise<IsShown> {
  const { db, caller } = reading;
  if (hasRole(caller, 'owner')) return () => true;
  const ownerIds = new Set(await listOwnerIds(db, caller.organisation.id));
  const ownIds = new Set(await listVisibleIds(reading));
  return ({ memberId, branchId }) =>
    oversees(caller, [branchId]) &&
    (!memberId || (branchId ? !ownerIds.has(memberId) : ownIds.has(memberId)));
}
