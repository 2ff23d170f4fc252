import type { Branch, BranchQuery } from '@gig/core/branches/schemas';
import { notFound } from '@gig/core/errors';
import type { Page } from '@gig/core/fields';
import { sql, type SelectQueryBuilder } from 'kysely';
import { readPageByName } from '../../platform/db/paging.ts';
import { unindexed } from '../../platform/db/planning.ts';
import type { Tables } from '../../platform/db/schema.ts';
import type { Reading } from '../../platform/http/context.ts';
import type { BranchRow } from './tables.ts';

type BranchWithManagers = BranchRow & { managerList: string | null };

function selectBranches({ db, caller }: Reading): SelectQueryBuilder<Tables, 'branches', BranchWithManagers> {
  const orgId = caller.organisation.id;
  // The few who can manage are listed once, so that no worker's row is opened.
  const managerList = sql<string | null>`(select string_agg("memberId", ',') from "memberBranches"
    where "branchId" = branches.id and ${unindexed('memberId')} in (
      select id from members where "orgId" = ${orgId} and role != 'worker' and status = 'active'))`;
  return db
    .selectFrom('branches')
    .selectAll()
    .select(managerList.as('managerList'))
    .where('orgId', '=', orgId);
}

function toBranch({ managerList, archived, ...row }: BranchWithManagers): Branch {
  return { ...row, managerIds: managerList?.split(',').sort() ?? [], archived: archived === 1 };
}

export async function listBranches(reading: Reading, query: BranchQuery): Promise<Page<Branch>> {
  const branches = query.archived
    ? selectBranches(reading)
    : selectBranches(reading).where('archived', '=', 0);
  const page = await readPageByName(branches, query, 'name');
  return { ...page, items: page.items.map(toBranch) };
}

export async function readOpenBranch(reading: Reading, branchId: string): Promise<Branch> {
  return toBranch(
    await selectBranches(reading)
      .where('id', '=', branchId)
      .where('archived', '=', 0)
      .executeTakeFirstOrThrow(notFound),
  );
}
