import type { Site } from '@gig/core/attendance/schemas';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../db/schema.ts';
import type { Reading } from '../http/context.ts';

function selectSites({ db, caller }: Reading): SelectQueryBuilder<Tables, 'branches', Site> {
  return db
    .selectFrom('branches')
    .select(['id', 'name', 'lat', 'lng', 'radiusM', 'shiftStart'])
    .where('orgId', '=', caller.organisation.id);
}

/** A little under the true length of a degree of latitude, so that the band below errs on the wide side. */
const METRES_PER_DEGREE = 110_000;

/** The caller's own branches, and any other near enough in latitude for its fence to hold the reading. */
export async function listSitesAround(reading: Reading, lat: number, accuracyM: number): Promise<Site[]> {
  const { member, organisation } = reading.caller;
  if (!organisation.modules.branches) return [];
  const isNear = sql<boolean>`abs(lat - ${lat}) * ${sql.lit(METRES_PER_DEGREE)} - "radiusM" <= ${accuracyM}`;
  return selectSites(reading)
    .where('archived', '=', 0)
    .where((eb) => (member.branchIds.length > 0 ? eb.or([isNear, eb('id', 'in', member.branchIds)]) : isNear))
    .execute();
}

/** The caller's own come first. */
export async function listSites(reading: Reading, limit: number): Promise<Site[]> {
  const { member, organisation } = reading.caller;
  if (!organisation.modules.branches) return [];
  const isOwn = sql`id in (select "branchId" from "memberBranches" where "memberId" = ${member.id})`;
  return selectSites(reading)
    .where('archived', '=', 0)
    .orderBy(isOwn, 'desc')
    .orderBy('name')
    .limit(limit)
    .execute();
}

/** A deleted branch too, as a record may outlive its branch. With the module off there is no geofence. */
export async function findSite(
  reading: Reading,
  branchId: string | null | undefined,
): Promise<Site | undefined> {
  if (!branchId || !reading.caller.organisation.modules.branches) return undefined;
  return selectSites(reading).where('id', '=', branchId).executeTakeFirst();
}
