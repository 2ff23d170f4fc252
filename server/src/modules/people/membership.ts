import { randomUUIDv7 } from 'node:crypto';
import type { User } from '@gig/core/accounts/schemas';
import { Refusal } from '@gig/core/errors';
import type { Organisation } from '@gig/core/orgs/schemas';
import type { Member, Seats } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { dayIn, type Instant } from '@gig/core/zone';
import { countOf } from '../../platform/db/counting.ts';
import type { Db } from '../../platform/db/schema.ts';
import type { Transaction } from '../../platform/db/store.ts';
import { endSessionsOf } from '../accounts/index.ts';
import { readOrganisationRow } from '../orgs/index.ts';
import { recordEmployment } from './employment.ts';
import { keepingFormerHomes } from './homeChanges.ts';
import { placeInBranches } from './placement.ts';
import { readMember } from './queries.ts';
import type { MemberRow } from './tables.ts';
import { revokeCardsFor } from './waysIn.ts';

type ZonedOrganisation = Pick<Organisation, 'id' | 'timeZone'>;

export async function countSeats(db: Db, orgId: string, now: Instant): Promise<Seats> {
  const members = db.selectFrom('members').where('orgId', '=', orgId).where('status', '=', 'active');
  const invites = db
    .selectFrom('invites')
    .where('orgId', '=', orgId)
    .where('usedBy', 'is', null)
    .where('memberId', 'is', null)
    .where('expiresAt', '>', now);
  const { seatLimit } = await readOrganisationRow(db, orgId);
  return { used: (await countOf(members)) + (await countOf(invites)), limit: seatLimit };
}

export async function requireFreeSeat(db: Db, orgId: string, now: Instant): Promise<void> {
  const { used, limit } = await countSeats(db, orgId, now);
  if (used >= limit) throw new Refusal('seat_limit', peopleServerMessages.seatLimit);
}

/** One who has not joined yet could not take over. */
export async function requireAnotherOwner(
  db: Db,
  { orgId, id }: Pick<Member, 'orgId' | 'id'>,
): Promise<void> {
  await db
    .selectFrom('members')
    .select('id')
    .where('orgId', '=', orgId)
    .where('role', '=', 'owner')
    .where('status', '=', 'active')
    .where('userId', 'is not', null)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow(() => new Refusal('last_owner', peopleServerMessages.lastOwner));
}

/** Makes a person an active member. One who comes back keeps their id, and so their records. `name` is the employer's for them. */
export async function enrol(
  db: Db,
  organisation: ZonedOrganisation,
  user: User,
  {
    id = randomUUIDv7(),
    role,
    branchIds,
    name,
  }: Pick<Member, 'role' | 'branchIds'> & { id?: string; name?: string },
  now: Instant,
): Promise<Member> {
  const row: MemberRow = {
    id,
    orgId: organisation.id,
    userId: user.id,
    displayName: user.displayName,
    role,
    status: 'active',
    homeBranchId: null,
  };
  const naming = name ? ({ displayName: name, namedByEmployer: 1 } as const) : {};
  await db
    .insertInto('members')
    .values({ ...row, ...naming })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ role, status: 'active', ...naming }))
    .execute();
  const first = { orgId: row.orgId, fromDate: dayIn(now, organisation.timeZone), memberIds: [id] };
  await keepingFormerHomes(db, first, () => placeInBranches(db, { ...row, branchIds }));
  await recordEmployment(db, organisation, row, now);
  return readMember(db, id);
}

/** Gives somebody who was added before an account with an address. It takes the place of their card and its account. */
export async function attachAccount(
  transaction: Transaction,
  memberId: string,
  userId: string,
): Promise<Member> {
  const { db } = transaction;
  const { orgId, userId: cardUserId } = await readMember(db, memberId);
  await db.updateTable('members').set({ userId }).where('id', '=', memberId).execute();
  await revokeCardsFor(db, orgId, [memberId]);
  if (cardUserId) {
    await endSessionsOf(transaction, [cardUserId]);
    // A request that has lost its account would count as carried out.
    await db.deleteFrom('deletionRequests').where('userId', '=', cardUserId).execute();
    await db.deleteFrom('users').where('id', '=', cardUserId).execute();
  }
  return readMember(db, memberId);
}
