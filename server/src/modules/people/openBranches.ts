import { branchesServerMessages } from '@gig/core/branches/serverMessages';
import { invalidField } from '@gig/core/errors';
import type { Db, Tables } from '../../platform/db/schema.ts';

// The branches in which people and their work can be placed.

export function listOpenBranchRows(db: Db, orgId: string): Promise<Tables['branches'][]> {
  return db.selectFrom('branches').selectAll().where('orgId', '=', orgId).where('archived', '=', 0).execute();
}

/** Checks branch ids that came in a body, and blames `field` for one that is foreign or deleted. */
export async function requireOpenBranches(
  db: Db,
  orgId: string,
  branchIds: readonly string[],
  field: string,
): Promise<void> {
  if (branchIds.length === 0) return;
  const open = new Set((await listOpenBranchRows(db, orgId)).map(({ id }) => id));
  if (!branchIds.every((id) => open.has(id))) throw invalidField(field, branchesServerMessages.gone);
}
