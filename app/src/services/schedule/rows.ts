import type { PlannedShift } from '@gig/core/calendar/shifts';
import type { Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { inNameOrder } from '@gig/core/names';
import { foldText, searchWords } from '@gig/core/search';
import { groupBy, within, type Cover, type Plan, type PlanBranch, type PlanPerson } from './plan.ts';

/** A branch's heading, its open shifts, or one person there. */
export interface GridRow {
  id: string;
  kind: 'heading' | 'open' | 'person';
  branch: PlanBranch;
  person?: PlanPerson;
}

/** Where somebody stands with no shift: their home branch, or else another of theirs among these. */
export function homeAmong(branches: readonly PlanBranch[], person: PlanPerson): PlanBranch | undefined {
  return (
    branches.find(({ id }) => id === person.homeBranchId) ??
    branches.find(({ id }) => id === null || person.branchIds.includes(id))
  );
}

/** Each person has a row at their home branch, and at every other where they work in the range. */
export function rowsOf(plan: Plan, branches: readonly PlanBranch[], range: DayRange, search = ''): GridRow[] {
  const words = searchWords(search);
  const peopleAt = new Map(branches.map(({ id }) => [id, [] as PlanPerson[]]));
  for (const person of plan.people) {
    if (!words.every((word) => foldText(person.displayName).includes(word))) continue;
    const places = new Set(within(plan.shiftsOf(person.id), range).map(plan.placeOf));
    const home = person.mayPlan && homeAmong(branches, person);
    if (home) places.add(home.id);
    for (const place of places) peopleAt.get(place)?.push(person);
  }
  const isInUse = ({ id, templates }: PlanBranch): boolean =>
    id !== null || templates.length > 0 || within(plan.shifts, range).some((shift) => !plan.placeOf(shift));

  return branches.flatMap((branch): GridRow[] => {
    const people = peopleAt.get(branch.id) ?? [];
    if (people.length === 0 && (words.length > 0 || !isInUse(branch))) return [];
    return [
      { id: `${branch.id} heading`, kind: 'heading', branch },
      { id: `${branch.id} open`, kind: 'open', branch },
      ...people.map((person): GridRow => ({
        id: `${branch.id} ${person.id}`,
        kind: 'person',
        branch,
        person,
      })),
    ];
  });
}

/** A line of one day's list: a branch's heading, a named shift, the heading of the shifts with no name, or a shift. */
export interface DayItem {
  id: string;
  kind: 'heading' | 'cover' | 'others' | 'shift';
  branch: PlanBranch;
  cover?: Cover;
  shift?: PlannedShift;
}

/** Under each named shift stand its open shifts, and then its people by name. */
export function dayItemsOf(plan: Plan, branches: readonly PlanBranch[], day: Day): DayItem[] {
  return branches.flatMap((branch): DayItem[] => {
    const left = new Set(plan.shiftsAt(branch.id, day));
    const take = (shifts: readonly PlannedShift[]): DayItem[] =>
      inNameOrder(shifts, ({ memberId }) => plan.personOf(memberId)?.displayName ?? '')
        .filter((shift) => left.delete(shift))
        .map((shift) => ({ id: shift.id, kind: 'shift', branch, shift }));

    const items = plan
      .coverOf(branch, day)
      .filter(({ needed, shifts }) => needed + shifts.length > 0)
      .flatMap((cover): DayItem[] => [
        { id: cover.template.id, kind: 'cover', branch, cover },
        ...take(cover.shifts),
      ]);
    if (items.length > 0 && left.size > 0) items.push({ id: `${branch.id} others`, kind: 'others', branch });
    items.push(...[...groupBy([...left], ({ start }) => start).values()].flatMap(take));
    const hasHeading = items.length > 0 && (branch.id !== null || branches.length > 1);
    return hasHeading ? [{ id: `${branch.id} heading`, kind: 'heading', branch }, ...items] : items;
  });
}
