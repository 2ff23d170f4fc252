import type { Day } from '@gig/core/days';
import { invalidField } from '@gig/core/errors';
import type { Organisation } from '@gig/core/orgs/schemas';
import { grantableRoles } from '@gig/core/people/invites';
import type { Member, Role } from '@gig/core/people/schemas';
import { peopleServerMessages } from '@gig/core/people/serverMessages';
import { hasRole } from '@gig/core/permissions';
import type { RoleChange } from '@gig/core/reports/attendanceTally';
import { dayIn, type Instant } from '@gig/core/zone';
import type { Db } from '../../platform/db/schema.ts';
import type { Writing } from '../../platform/http/context.ts';
import { carryWaysInToRole, revokeWaysInGivenBy } from './waysIn.ts';

// Attendance is expected of workers alone. These rows keep a promotion from rewriting the days before it.

/** The new role holds for the whole of that day. */
export async function recordRoleChange(
  db: Db,
  { timeZone }: Pick<Organisation, 'timeZone'>,
  { id: memberId, orgId, role: formerRole }: Member,
  role: Role,
  now: Instant,
): Promise<void> {
  if (role === formerRole) return;
  await db
    .insertInto('roleChanges')
    .values({ orgId, memberId, day: dayIn(now, timeZone), formerRole })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function changeRole(writing: Writing, before: Member, role: Role): Promise<void> {
  const { db, caller, now } = writing;
  if (role === before.role) return;
  if (role === 'owner' && before.account === 'card')
    throw invalidField('role', peopleServerMessages.ownerNeedsEmail);
  await carryWaysInToRole(writing, before, role);
  const maker = { ...caller, member: { ...before, role } };
  await revokeWaysInGivenBy(db, before, hasRole(maker, 'manager') ? grantableRoles(maker) : []);
  await recordRoleChange(db, caller.organisation, before, role, now);
  await db.updateTable('members').set({ role }).where('id', '=', before.id).execute();
}

/** Earliest first. */
export function listRoleChanges(
  db: Db,
  orgId: string,
  after: Day,
): Promise<(RoleChange & { memberId: string })[]> {
  return db
    .selectFrom('roleChanges')
    .select(['memberId', 'day', 'formerRole'])
    .where('orgId', '=', orgId)
    .where('day', '>', after)
    .orderBy('day')
    .execute();
}
