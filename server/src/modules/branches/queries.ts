import type { Branch, BranchQuery } from '@gig/core/branches/schemas';
import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import type { SelectQueryBuilder } from 'kysely';
import { countOf } from '../../platform/db/counting.ts';
import { readPageByName } from '../../platform/db/paging.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import { overseenBranch } from '../people/index.ts';
import type { BranchRow } from './tables.ts';

async function withManagers({ db, caller }: Reading, rows: BranchRow[]): Promise<Branch[]> {
  const managers = await db
    .selectFrom('members')
    .innerJoin('memberBranches', 'memberId', 'members.id')
    .select(['branchId', 'memberId'])
    .where('members.orgId', '=', caller.organisation.id)
    .where('role', '!=', 'worker')
    .where('status', '=', 'active')
    .execute();
  const managersOf = Map.groupBy(managers, ({ branchId }) => branchId);
  return rows.map(({ archived, ...row }) => ({
    ...row,
    managerIds: (managersOf.get(row.id) ?? []).map(({ memberId }) => memberId).sort(),
    archived: archived === 1,
  }));
}

function selectBranches(db: Db, orgId: string): SelectQueryBuilder<Tables, 'branches', BranchRow> {
  return db.selectFrom('branches').selectAll().where('orgId', '=', orgId);
}

export async function listBranches(reading: Reading, query: BranchQuery): Promise<Page<Branch>> {
  const branches = selectBranches(reading.db, reading.caller.organisation.id);
  const page = await readPageByName(
    query.archived ? branches : branches.where('archived', '=', 0),
    query,
    'name',
  );
  return { ...page, items: await withManagers(reading, page.items) };
}

export async function readOpenBranch(reading: Reading, branchId: string): Promise<Branch> {
  const row = await selectBranches(reading.db, reading.caller.organisation.id)
    .where('id', '=', branchId)
    .where('archived', '=', 0)
    .executeTakeFirstOrThrow(notFound);
  const [branch] = await withManagers(reading, [row]);
  return branch as Branch;
}

export function countOverseen({ db, caller }: Reading): Promise<number> {
  const open = db
    .selectFrom('branches')
    .where('orgId', '=', caller.organisation.id)
    .where('archived', '=', 0);
  return countOf(open.where(overseenBranch(caller, 'branches.id')));
}
