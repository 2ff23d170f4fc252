import { zoneOf } from '@gig/core/branches/zone';
import type { Organisation } from '@gig/core/orgs/schemas';
import type { Db } from '../../platform/db/schema.ts';

/** Of those of the branches that have a zone of their own. */
export async function readOwnZones(
  db: Db,
  branchIds: (string | null)[],
): Promise<Map<string | null, string>> {
  const ids = [...new Set(branchIds)].filter((id) => id !== null);
  if (ids.length === 0) return new Map();
  const rows = await db.selectFrom('branches').select(['id', 'timeZone']).where('id', 'in', ids).execute();
  return new Map(rows.flatMap(({ id, timeZone }) => (timeZone ? [[id, timeZone]] : [])));
}

/** The zone on whose clocks a series' times are read. */
export async function readZone(db: Db, organisation: Organisation, branchId: string | null): Promise<string> {
  const zones = await readOwnZones(db, organisation.modules.branches ? [branchId] : []);
  return zoneOf({ timeZone: zones.get(branchId) }, organisation);
}
