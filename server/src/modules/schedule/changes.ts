import type { PlannedShift } from '@gig/core/calendar/shifts';
import { scopeOfPerson } from '@gig/core/permissions';
import type { Writing } from '../../platform/http/context.ts';
import type { DueChange } from '../../platform/module.ts';
import { readMembers } from '../people/index.ts';

/** A shift or a pattern, as it was or as it is. */
type Plan = Pick<PlannedShift, 'id' | 'memberId' | 'branchId'> & { published?: boolean };

export function distinct<Value>(values: readonly (Value | null | undefined)[]): Value[] {
  return [...new Set(values.filter((value) => value !== null && value !== undefined))];
}

/** Reaches those who see these, and so no worker for a draft. */
export async function announcePlans(
  { db, caller, announce }: Writing,
  plans: readonly Plan[],
): Promise<void> {
  const orgId = caller.organisation.id;
  const people = await readMembers(db, orgId, distinct(plans.map(({ memberId }) => memberId)));
  const groups = Map.groupBy(plans, (plan) => `${plan.memberId} ${plan.branchId} ${plan.published}`);
  for (const alike of groups.values()) {
    const { memberId, branchId, published = true } = alike[0] as Plan;
    const person = people.find(({ id }) => id === memberId);
    const audience = person
      ? { memberIds: published ? [person.id] : [], overseersOf: scopeOfPerson(person, branchId) }
      : { memberIds: [], overseersOf: [branchId], withColleagues: published };
    announce({ type: 'schedule.changed', orgId, ids: distinct(alike.map(({ id }) => id)), audience });
  }
}

export function whoAndWhere(plans: readonly Plan[]): Pick<DueChange, 'memberIds' | 'branchIds'> {
  return {
    memberIds: distinct(plans.map(({ memberId }) => memberId)),
    branchIds: distinct(plans.map(({ branchId }) => branchId)),
  };
}

/** Nothing, if all of them are drafts. */
export function dueChangeOf(shifts: readonly PlannedShift[]): DueChange | undefined {
  const published = shifts.filter((shift) => shift.published);
  const [from, ...later] = published.map(({ day }) => day).sort();
  return from ? { ...whoAndWhere(published), from, to: later.at(-1) ?? from } : undefined;
}
