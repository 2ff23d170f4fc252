import type { Fix, PunchBranch } from '@gig/core/attendance/schemas';
import { inNameOrder } from '@gig/core/names';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';

/** A little under the true length of a degree of latitude, so that the band below errs on the wide side. */
const METRES_PER_DEGREE = 110_000;

function selectPunchBranches(db: Db, orgId: string): SelectQueryBuilder<Tables, 'branches', PunchBranch> {
  return db
    .selectFrom('branches')
    .select(['id', 'name', 'lat', 'lng', 'radiusM', 'shiftStart', 'timeZone'])
    .where('orgId', '=', orgId);
}

function isBranchOf(memberId: string): Expression<SqlBool> {
  return sql`id in (select "branchId" from "memberBranches" where "memberId" = ${memberId})`;
}

const selectAround = prepared(
  (
    db,
    {
      orgId,
      memberId,
      dueId,
      lat,
      accuracyM,
    }: Record<'orgId' | 'memberId' | 'dueId', string> & Record<'lat' | 'accuracyM', number>,
  ) => {
    const isNear = sql<SqlBool>`abs(lat - ${lat}) * ${sql.lit(METRES_PER_DEGREE)} - "radiusM" <= ${accuracyM}`;
    return selectPunchBranches(db, orgId)
      .where('archived', '=', 0)
      .where((eb) => eb.or([isNear, isBranchOf(memberId), eb('id', '=', dueId)]));
  },
);

const selectOne = prepared((db, { orgId, id }: { orgId: string; id: string }) =>
  selectPunchBranches(db, orgId).where('id', '=', id),
);

/** The caller's own branches, that of their shift, and any other near enough in latitude for its fence to hold the reading. */
export async function listBranchesAround(
  { db, caller }: Reading,
  { lat, accuracyM }: Fix,
  dueId: string | null | undefined,
): Promise<PunchBranch[]> {
  const { member, organisation } = caller;
  if (!organisation.modules.branches) return [];
  return selectAround(db, {
    orgId: organisation.id,
    memberId: member.id,
    dueId: dueId ?? '',
    lat,
    accuracyM: accuracyM ?? 0,
  });
}

/** The caller's own come first. */
export async function listPunchBranches({ db, caller }: Reading, limit: number): Promise<PunchBranch[]> {
  const { member, organisation } = caller;
  if (!organisation.modules.branches) return [];
  const chosen = await selectPunchBranches(db, organisation.id)
    .where('archived', '=', 0)
    .orderBy(isBranchOf(member.id), 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  const isOwn = ({ id }: PunchBranch): number => Number(member.branchIds.includes(id));
  return inNameOrder(chosen, ({ name }) => name).sort((one, other) => isOwn(other) - isOwn(one));
}

/** A deleted branch too, as a record may outlive its branch. With the module off there is no geofence. */
export async function findPunchBranch(
  { db, caller: { organisation } }: Reading,
  branchId: string | null | undefined,
): Promise<PunchBranch | undefined> {
  if (!branchId || !organisation.modules.branches) return undefined;
  const [branch] = await selectOne(db, { orgId: organisation.id, id: branchId });
  return branch;
}
