import { zoneOf } from '@gig/core/branches/zone';
import type { ShiftPlace } from '@gig/core/cover/schemas';
import type { DayRange } from '@gig/core/fields';
import { plusDays } from '@gig/core/days';
import { dayIn } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { TimedReading } from '../attendance/index.ts';

export interface Places {
  /** Those that are not deleted. */
  openIds: string[];
  nameOf(branchId: string | null): string | null;
  zoneOf(branchId: string | null): string;
  /** From yesterday, whose nights may still run, to so many days ahead, wherever a branch is. */
  daysAround(daysAhead: number): DayRange;
}

export async function readPlaces({ db, caller: { organisation }, now }: TimedReading): Promise<Places> {
  const branches = await db
    .selectFrom('branches')
    .select(['id', 'name', 'timeZone', 'archived'])
    .where('orgId', '=', organisation.id)
    .execute();
  const byId = new Map<string | null, (typeof branches)[number]>(
    branches.map((branch) => [branch.id, branch]),
  );
  const zones = new Set([null, ...branches].map((branch) => zoneOf(branch, organisation)));
  const todays = [...zones].map((zone) => dayIn(now, zone)).sort();
  return {
    openIds: branches.filter(({ archived }) => !archived).map(({ id }) => id),
    nameOf: (branchId) => byId.get(branchId)?.name ?? null,
    zoneOf: (branchId) => zoneOf(byId.get(branchId), organisation),
    daysAround: (daysAhead) => ({
      from: plusDays(todays[0] as string, -1),
      to: plusDays(todays.at(-1) as string, daysAhead),
    }),
  };
}

export function placeOf({
  branchId,
  day,
  timeZone,
  start,
  end,
}: Omit<ShiftPlace, 'branchName'>): Omit<ShiftPlace, 'branchName'> {
  return { branchId, day, timeZone, start, end };
}

export async function readNames(
  db: Db,
  memberIds: readonly (string | null)[],
): Promise<Map<string | null, string>> {
  const ids = [...new Set(memberIds)].filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const members = await db
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where('id', 'in', ids)
    .execute();
  return new Map(members.map(({ id, displayName }) => [id, displayName]));
}
