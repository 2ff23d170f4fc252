import type { PlannedShift } from '@gig/core/calendar/shifts';
import { covers } from '@gig/core/dateSpans';
import { eachDay, type Day } from '@gig/core/days';
import type { DayRange } from '@gig/core/fields';
import { neededOn, shiftsFor } from '@gig/core/schedule/grid';
import type { FilledPost, PlannedLeave, PlannedPerson, ShiftTemplate } from '@gig/core/schedule/schemas';
import {
  isWholeDayOff,
  overtimeMinutes,
  totalMinutes,
  warningsFor,
  type HoursRules,
  type Proposed,
  type ShiftWarning,
} from '@gig/core/schedule/warnings';

/** A branch as it is planned. With no id it holds what is at no branch, which is everything while the module is off. */
export interface PlanBranch {
  id: string | null;
  name: string;
  zone: string;
  templates: ShiftTemplate[];
}

export interface PlanPerson extends PlannedPerson {
  branchIds: string[];
}

export interface PlanFacts extends DayRange {
  people: PlanPerson[];
  /** Earliest first. */
  shifts: PlannedShift[];
  /** Of those that stand by themselves, which includes a pattern's shift once it was changed. */
  storedIds: ReadonlySet<string>;
  leave: PlannedLeave[];
  /** By Owners, whose shifts a manager does not see. */
  filled?: FilledPost[];
  rules: HoursRules;
  hasBranches: boolean;
}

/** How a named shift stands on one date. */
export interface Cover {
  template: ShiftTemplate;
  shifts: PlannedShift[];
  needed: number;
  /** Drafts count. Open shifts, people on leave and those who are stood in for do not. */
  planned: number;
  short: number;
}

export interface Plan extends PlanFacts {
  personOf(memberId: string | null): PlanPerson | undefined;
  /** The id of the `PlanBranch` that shows it. */
  placeOf(shift: Pick<PlannedShift, 'branchId'>): string | null;
  shiftsOf(memberId: string): PlannedShift[];
  shiftsAt(branchId: string | null, day: Day): PlannedShift[];
  /** What is approved comes first. */
  leaveOf(memberId: string): PlannedLeave[];
  leaveOn(memberId: string, day: Day): PlannedLeave | undefined;
  /** Its person has the whole day off. */
  isOnLeave(shift: PlannedShift): boolean;
  /** Somebody else stands in for its person. */
  isCovered(shift: PlannedShift): boolean;
  warningsOf(shift: Proposed & Pick<PlannedShift, 'memberId'>): ShiftWarning[];
  coverOf(branch: PlanBranch, day: Day): Cover[];
  /** At every branch. The overtime is that of the weeks which the range touches. */
  hoursOf(memberId: string, range: DayRange): { minutes: number; overtimeMin: number };
}

export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function within<Item extends { day: Day }>(items: readonly Item[], { from, to }: DayRange): Item[] {
  return items.filter(({ day }) => from <= day && day <= to);
}

/** It only sorts the shifts into piles. Warnings, cover and hours are worked out for the rows that are drawn. */
export function toPlan(facts: PlanFacts): Plan {
  const weekStarts = new Map(eachDay(facts.from, facts.to).map((day) => [day, facts.rules.weekStartOf(day)]));
  const rules = {
    ...facts.rules,
    weekStartOf: (day: Day) => weekStarts.get(day) ?? facts.rules.weekStartOf(day),
  };
  const placeOf: Plan['placeOf'] = ({ branchId }) => (facts.hasBranches ? branchId : null);
  const people = new Map(facts.people.map((person) => [person.id, person]));
  const ofPerson = groupBy(facts.shifts, ({ memberId }) => memberId);
  const ofPlace = groupBy(facts.shifts, (shift) => shift.day + placeOf(shift));
  const approvedFirst = [...facts.leave].sort((one, other) => one.status.localeCompare(other.status));
  const leaveOfPerson = groupBy(approvedFirst, ({ memberId }) => memberId);

  const shiftsOf: Plan['shiftsOf'] = (memberId) => ofPerson.get(memberId) ?? [];
  const shiftsAt: Plan['shiftsAt'] = (branchId, day) => ofPlace.get(day + branchId) ?? [];
  const leaveOf: Plan['leaveOf'] = (memberId) => leaveOfPerson.get(memberId) ?? [];

  const { filled = [] } = facts;
  const coveredIds = new Set([
    ...facts.shifts.map(({ memberId, coversId }) => memberId && coversId),
    ...filled.map(({ coversId }) => coversId),
  ]);
  const isCovered: Plan['isCovered'] = ({ id }) => coveredIds.has(id);

  const isOnLeave: Plan['isOnLeave'] = ({ memberId, day }) =>
    !!memberId && isWholeDayOff(leaveOf(memberId), day);

  return {
    ...facts,
    rules,
    leaveOf,
    placeOf,
    shiftsOf,
    shiftsAt,
    isOnLeave,
    isCovered,
    personOf: (memberId) => people.get(memberId ?? ''),
    leaveOn: (memberId, day) => leaveOf(memberId).find((leave) => covers(leave, day)),
    warningsOf: ({ memberId, ...shift }) =>
      memberId ? warningsFor(shift, { shifts: shiftsOf(memberId), leave: leaveOf(memberId) }, rules) : [],
    coverOf: ({ id, zone, templates }, day) =>
      templates.map((template) => {
        const needed = neededOn(template, day);
        const shifts = shiftsFor(template, day, zone, shiftsAt(id, day));
        const planned =
          shifts.filter((shift) => shift.memberId && !isOnLeave(shift) && !isCovered(shift)).length +
          shiftsFor(template, day, zone, filled).length;
        return { template, shifts, needed, planned, short: Math.max(0, needed - planned) };
      }),
    hoursOf(memberId, range) {
      const [first, last] = [rules.weekStartOf(range.from), rules.weekStartOf(range.to)];
      const worked = shiftsOf(memberId).filter((shift) => !isOnLeave(shift));
      const weeks = [...groupBy(worked, ({ day }) => rules.weekStartOf(day))];
      return {
        minutes: totalMinutes(within(worked, range)),
        overtimeMin: weeks
          .filter(([start]) => first <= start && start <= last)
          .reduce((sum, [, week]) => sum + overtimeMinutes(week, rules.overtime), 0),
      };
    },
  };
}
