import { roles, type Member, type Role } from '@gig/core/people/schemas';
import type { Db } from '../../platform/db/schema.ts';

// An open invite lets its holder in. These end the ones that no longer should.

/** Somebody who is shown out or demoted must not be able to walk back in with a code that they made. */
export async function revokeInvitesMadeBy(
  db: Db,
  { orgId, id }: Pick<Member, 'orgId' | 'id'>,
  stillGrantable: readonly Role[] = [],
): Promise<void> {
  const lost = roles.filter((role) => !stillGrantable.includes(role));
  if (lost.length === 0) return;
  await db
    .deleteFrom('invites')
    .where('orgId', '=', orgId)
    .where('createdBy', '=', id)
    .where('role', 'in', lost)
    .where('usedBy', 'is', null)
    .execute();
}

/** The open invites that name these people. */
export async function revokeInvitesFor(db: Db, orgId: string, memberIds: readonly string[]): Promise<void> {
  if (memberIds.length === 0) return;
  await db
    .deleteFrom('invites')
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .where('usedBy', 'is', null)
    .execute();
}
