import { zoneOf } from '@gig/core/branches/zone';
import type { Organisation } from '@gig/core/orgs/schemas';
import type { NamedTask } from '@gig/core/tasks/schemas';
import type { Db } from '../../platform/db/schema.ts';

type Place = Pick<NamedTask, 'timeZone' | 'address'>;

/** Each branch's own zone and its address, where it has them. */
export async function readPlaces(db: Db, branchIds: (string | null)[]): Promise<Map<string | null, Place>> {
  const ids = [...new Set(branchIds)].filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const rows = await db
    .selectFrom('branches')
    .select(['id', 'timeZone', 'address'])
    .where('id', 'in', ids)
    .execute();
  return new Map(
    rows.map(({ id, timeZone, address }) => [
      id,
      { timeZone: timeZone ?? undefined, address: address || undefined },
    ]),
  );
}

/** The zone on whose clocks a series' times are read. */
export async function readZone(db: Db, organisation: Organisation, branchId: string | null): Promise<string> {
  const places = await readPlaces(db, organisation.modules.branches ? [branchId] : []);
  return zoneOf({ timeZone: places.get(branchId)?.timeZone }, organisation);
}
