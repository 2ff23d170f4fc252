import { branchesServerMessages } from '@gig/core/branches/serverMessages';
import { zoneOf } from '@gig/core/branches/zone';
import type { PlannedShift } from '@gig/core/calendar/shifts';
import { forbidden, invalidField, notFound } from '@gig/core/errors';
import type { Member } from '@gig/core/people/schemas';
import { hasRole, oversees, overseesAll } from '@gig/core/permissions';
import { mayPlanAt, mayPlanPerson, maySeeShift } from '@gig/core/schedule/permissions';
import { scheduleServerMessages } from '@gig/core/schedule/serverMessages';
import type { Instant } from '@gig/core/zone';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Tables } from '../../platform/db/schema.ts';
import type { Caller, Reading } from '../../platform/http/context.ts';
import {
  amongOwnBranches,
  listOpenBranchRows,
  notOfOwners,
  overseenBranch,
  readMember,
  readMembers,
  visiblePerson,
} from '../people/index.ts';

type Plan = Pick<PlannedShift, 'memberId' | 'branchId' | 'published'>;
export type Place = Pick<PlannedShift, 'branchId' | 'timeZone'>;

/** The twin of `maySeeShift`, for a query of `shifts`. */
export function visibleShift(caller: Caller): Expression<SqlBool> {
  if (hasRole(caller, 'owner')) return sql`true`;
  const atOwnBranch = caller.organisation.modules.branches
    ? sql`(shifts."branchId" is null or ${amongOwnBranches(caller, 'shifts.branchId')})`
    : sql`true`;
  const held = visiblePerson(caller, 'shifts.memberId', 'shifts.branchId');
  const seen = sql<SqlBool>`(case when shifts."memberId" is null then ${atOwnBranch} else ${held} end)`;
  return hasRole(caller, 'manager') ? seen : sql`(shifts.published = 1 and ${seen})`;
}

/** The twin of `mayPlanAt`, for a query of `shifts`. */
export function plannableShift(caller: Caller): Expression<SqlBool> {
  const held = overseesAll(caller)
    ? notOfOwners(caller, 'shifts.memberId')
    : visiblePerson(caller, 'shifts.memberId', 'shifts.branchId');
  return sql`(${overseenBranch(caller, 'shifts.branchId')} and (shifts."memberId" is null or ${held}))`;
}

/** Gives the person who holds this shift or pattern, if the caller may change it. */
export async function requirePlannable({ db, caller }: Reading, plan: Plan): Promise<Member | null> {
  const holder = plan.memberId ? await readMember(db, plan.memberId) : null;
  if (!maySeeShift(caller, plan, holder)) throw notFound();
  if (!mayPlanAt(caller, plan.branchId, holder)) throw forbidden(scheduleServerMessages.notYourBranch);
  return holder;
}

/** The people who are to get shifts, in the order given. It blames `field` for one who cannot. */
export async function readPeopleToPlan(
  { db, caller }: Reading,
  memberIds: readonly string[],
  field: string,
): Promise<Member[]> {
  const found = await readMembers(db, caller.organisation.id, memberIds);
  return memberIds.map((memberId) => {
    const person = found.find(({ id }) => id === memberId);
    if (person?.status === 'active' && mayPlanPerson(caller, person)) return person;
    throw invalidField(field, scheduleServerMessages.notYourPeople);
  });
}

/** Lateness is judged by the shift, so a manager who has one cannot move it after the fact. */
export function requireNotOwnPast({ caller, now }: Reading, memberId: string | null, start: Instant): void {
  if (memberId === caller.member.id && start < now && !hasRole(caller, 'owner'))
    throw forbidden(scheduleServerMessages.ownShiftBegun);
}

function usualBranchId(caller: Caller, branches: Tables['branches'][], person: Member | null): string | null {
  if (!caller.organisation.modules.branches) return null;
  const theirs = person ? [person.homeBranchId, ...person.branchIds] : [];
  const only = branches.length === 1 ? [branches[0]?.id] : [];
  return [...theirs, ...only].find((id) => id && oversees(caller, [id])) ?? null;
}

/** Gives the way to find where a new shift is: at the branch that was named, or else at the person's own. */
export async function readPlaces({
  db,
  caller,
}: Reading): Promise<(namedId: string | null | undefined, person: Member | null) => Place> {
  const branches = await listOpenBranchRows(db, caller.organisation.id);
  return (namedId, person) => {
    const branchId = namedId ?? usualBranchId(caller, branches, person);
    const branch = branches.find(({ id }) => id === branchId);
    if (branchId && !branch) throw invalidField('branchId', branchesServerMessages.gone);
    if (!oversees(caller, [branchId])) throw forbidden(scheduleServerMessages.notYourBranch);
    return { branchId, timeZone: zoneOf(branch, caller.organisation) };
  };
}
