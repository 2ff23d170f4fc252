import type { Organisation } from '@gig/core/orgs/schemas';
import type { Member } from '@gig/core/people/schemas';
import { maySee } from '@gig/core/permissions';
import type { Db } from '../../platform/db/schema.ts';
import { listOverseers } from '../people/index.ts';

/**
 * Those who run the branch, and oversee both the person and the shift's holder. An Owner is one of them if they belong
 * to it, or if no such manager has joined.
 */
export async function listManagersToTell(
  db: Db,
  organisation: Organisation,
  person: Member,
  branchId: string | null,
  holder = person,
): Promise<string[]> {
  const overseers = (await listOverseers(db, organisation, [branchId])).filter(
    (member) =>
      member.id !== person.id &&
      [person, holder].every((each) => maySee({ member, organisation }, each, branchId)),
  );
  const own = overseers.filter(
    ({ role, branchIds }) => role === 'manager' || !branchId || branchIds.includes(branchId),
  );
  return (own.some(({ userId }) => userId) ? own : overseers).map(({ id }) => id);
}
