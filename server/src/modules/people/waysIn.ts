import { roles, type Member, type Role } from '@gig/core/people/schemas';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { endSessionsOf } from '../accounts/index.ts';

// An open invite or card lets its holder in. These end the ones that no longer should.

/** Somebody who is shown out or demoted must not be able to walk back in with a code or a card that they made. */
export async function revokeWaysInGivenBy(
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
  const ofLostRoles = db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', 'in', lost);
  await db
    .updateTable('signInCards')
    .set({ tokenHash: null })
    .where('orgId', '=', orgId)
    .where('tokenHash', 'is not', null)
    .where('issuedBy', '=', id)
    .where('memberId', 'in', ofLostRoles)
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

/** Their unused cards. The rows stay, as the history. */
export async function revokeCardsFor(db: Db, orgId: string, memberIds: readonly string[]): Promise<void> {
  await db
    .updateTable('signInCards')
    .set({ tokenHash: null })
    .where('orgId', '=', orgId)
    .where('memberId', 'in', memberIds)
    .where('tokenHash', 'is not', null)
    .execute();
}

/**
 * Whoever gave somebody their way in may hold it themselves, and all their managers can read an invite's code. So only
 * an Owner's card outlasts a promotion.
 */
export async function carryWaysInToRole(transaction: Transaction, person: Member, role: Role): Promise<void> {
  const { db } = transaction;
  const { orgId, id, userId, account } = person;
  if (account !== 'none' && account !== 'card') return;
  if (role === 'worker') {
    await db
      .updateTable('invites')
      .set({ role })
      .where((invite) => invite.and({ orgId, memberId: id, usedBy: null }))
      .execute();
    return;
  }
  await revokeInvitesFor(db, orgId, [id]);
  const owners = db.selectFrom('members').select('id').where('orgId', '=', orgId).where('role', '=', 'owner');
  const lastCard = await db
    .selectFrom('signInCards')
    .select((card) => card('issuedBy', 'in', owners).as('isFromOwner'))
    .where('orgId', '=', orgId)
    .where('memberId', '=', id)
    .orderBy('issuedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (role === 'manager' && lastCard?.isFromOwner) return;
  await revokeCardsFor(db, orgId, [id]);
  if (userId) await endSessionsOf(transaction, [userId]);
}
