import type { PlannedShift } from '@gig/core/calendar/shifts';
import { shortfallOf, type Moment } from '@gig/core/cover/posts';
import type { CoverNeed } from '@gig/core/cover/schemas';
import { eachDay } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { hasRole, oversees } from '@gig/core/permissions';
import type { Reading } from '../../platform/http/context.ts';
import { listShifts, toShift } from '../calendar/index.ts';
import { listOwnerIds, visiblePerson } from '../people/index.ts';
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
  const shifts = Map.groupBy(
    await listShifts(db, orgId, range),
    ({ day, branchId }) => day + String(branchId),
  );
  return eachDay(range.from, range.to).flatMap((day) =>
    templates.flatMap((template): CoverNeed[] => {
      const { id: templateId, branchId, name } = template;
      const timeZone = places.zoneOf(branchId);
      const lack = shortfallOf(template, day, timeZone, shifts.get(day + String(branchId)) ?? []);
      if (!lack || lack.end <= now) return [];
      const place = { branchId, branchName: places.nameOf(branchId), day, timeZone };
      return [{ ...place, ...lack, cause: 'short', shiftId: null, templateId, name }];
    }),
  );
}

export type IsShown = (post: { memberId: string | null; branchId: string | null }) => boolean;

/** A manager is shown their own branches, and of work at no branch their own people's. Never an Owner's. */
export async function readSight({ db, caller }: Reading): Promise<IsShown> {
  if (hasRole(caller, 'owner')) return () => true;
  const orgId = caller.organisation.id;
  const ownerIds = new Set(await listOwnerIds(db, orgId));
  const people = await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where(visiblePerson(caller, 'members.id'))
    .execute();
  const ownIds = new Set(people.map(({ id }) => id));
  return ({ memberId, branchId }) =>
    oversees(caller, [branchId]) &&
    (!memberId || (branchId ? !ownerIds.has(memberId) : ownIds.has(memberId)));
}
