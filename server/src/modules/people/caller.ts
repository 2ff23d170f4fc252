import { notFound } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import type { Instant } from '@gig/core/zone';
import type { Selectable } from 'kysely';
import { prepared } from '../../platform/db/prepared.ts';
import type { Db, Tables } from '../../platform/db/schema.ts';
import { accessRemoved } from '../../platform/http/access.ts';
import type { Identity } from '../../platform/http/callers.ts';
import type { Caller } from '../../platform/http/context.ts';
import { findSession } from '../accounts/index.ts';
import { readOrganisationRow, toOrganisation } from '../orgs/index.ts';
import { placement, readMembers, toMember } from './queries.ts';

const selectMembership = prepared((db, values: { tokenHash: string; orgId: string; now: Instant }) =>
  db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .innerJoin('organisations', 'organisations.id', 'members.orgId')
    .selectAll('organisations')
    .select(['members.id as memberId', 'members.userId', 'displayName', 'role', 'status', 'payrollNumber'])
    .select(placement)
    .where('tokenHash', '=', values.tokenHash)
    .where('expiresAt', '>', values.now)
    .where('members.orgId', '=', values.orgId),
);

export function toCaller(member: Member, row: Selectable<Tables['organisations']>): Caller {
  const modulesOffSince = JSON.parse(row.modulesOffSince) as Caller['modulesOffSince'];
  return { member, organisation: toOrganisation(row), modulesOffSince };
}

/** Read afresh for each request, so that removed access ends at the next one. */
export async function identifyCaller(
  db: Db,
  tokenHash: string,
  orgId: string,
  now: Instant,
): Promise<Caller> {
  const [found] = await selectMembership(db, { tokenHash, orgId, now });
  if (!found) {
    // It refuses somebody who is not signed in at all.
    await findSession(db, tokenHash, now);
    throw notFound();
  }
  const { memberId: id, userId, displayName, role, status, payrollNumber, ...rest } = found;
  const { homeBranchId, branchList, overseenByAll, ...row } = rest;
  const placed = { homeBranchId, branchList, overseenByAll };
  if (status !== 'active') throw accessRemoved();
  return toCaller(toMember({ id, orgId, userId, displayName, role, status, payrollNumber, ...placed }), row);
}

/** An active member as a caller, for work that is done for them with no request. */
export async function findCaller(db: Db, orgId: string, memberId: string): Promise<Caller | undefined> {
  const [member] = await readMembers(db, orgId, [memberId]);
  return member?.status === 'active' ? toCaller(member, await readOrganisationRow(db, orgId)) : undefined;
}

function findAuthor(
  db: Db,
  tokenHash: string,
  orgId: string,
): Promise<Pick<Member, 'id' | 'orgId'> | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userId', 'sessions.userId')
    .select(['members.id', 'members.orgId'])
    .where('tokenHash', '=', tokenHash)
    .where('members.orgId', '=', orgId)
    .executeTakeFirst();
}

export const identity: Identity = { findSession, identifyCaller, findAuthor };
