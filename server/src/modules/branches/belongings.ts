import type { Belonging } from '@gig/core/branches/serverMessages';
import type { Reading } from '../../platform/http/context.ts';
import type { Belongings, Modules } from '../../platform/module.ts';

/** Owners and the one deleting the branch do not count, as a manager cannot move them. */
function peopleAt({ db, caller, now }: Reading, branchId: string): Belongings {
  return {
    people: db
      .selectFrom('memberBranches')
      .innerJoin('members', 'members.id', 'memberId')
      .select('members.id')
      .where('branchId', '=', branchId)
      .where('status', '=', 'active')
      .where('role', '!=', 'owner')
      .where('memberId', '!=', caller.member.id),
    invites: db
      .selectFrom('invites')
      .select('id')
      .where('orgId', '=', caller.organisation.id)
      .where('branchId', '=', branchId)
      .where('usedBy', 'is', null)
      .where('expiresAt', '>', now),
  };
}

/** The kinds of thing that still belong to a branch, in any module, on or off. */
export async function findBelongings(
  reading: Reading,
  branchId: string,
  modules: Modules,
): Promise<Belonging[]> {
  const queries = [peopleAt, ...modules.flatMap(({ belongingsOf }) => belongingsOf ?? [])].flatMap((select) =>
    Object.entries(select(reading, branchId)),
  );
  const found: Belonging[] = [];
  for (const [name, query] of queries) {
    const any = reading.db.selectNoFrom(({ exists }) => exists(query).as('isThere'));
    if ((await any.executeTakeFirstOrThrow()).isThere) found.push(name as Belonging);
  }
  return found;
}
