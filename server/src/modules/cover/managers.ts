import type { Organisation } from '@gig/core/orgs/schemas';
import type { Member } from '@gig/core/people/schemas';
import { maySee } from '@gig/core/permissions';
import type { Db } from '../../platform/db/schema.ts';
import { listOverseers } from '../people/index.ts';

/** Those who run the branch. An Owner is one of them if they belong to it, or if it has no other manager. */
export async function listManagersToTell(
  db: Db,
  organisation: Organisation,
  person: Member,
  branchId: string | null,
): Promise<string[]> {
  const overseers = (await listOverseers(db, organisation, [branchId])).filter(
    (member) => member.id !== person.id && maySee({ member, organisation }, person, branchId),
  );
  const own = overseers.filter(
    ({ role, branchIds }) => role === 'manager' || !branchId || branchIds.includes(branchId),
  );
  return (own.length > 0 ? own : overseers).map(({ id }) => id);
}
