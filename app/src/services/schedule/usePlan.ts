import { zoneOf } from '@gig/core/branches/zone';
import { daysBetween, plusDays, type Day } from '@gig/core/days';
import { weekEndOf, weekStartOf } from '@gig/core/orgs/weeks';
import { shiftsOf, storedShiftsOf } from '@gig/core/schedule/grid';
import { shiftRoutes } from '@gig/core/schedule/routes';
import { MAX_GRID_DAYS, type PlanRange } from '@gig/core/schedule/schemas';
import { hoursRulesOf } from '@gig/core/schedule/warnings';
import { t } from '../../locales/i18n';
import { useMembership } from '../../stores/session';
import { useApi, type Loadable } from '../api';
import { useBranches, useManagedBranches } from '../branches/branches';
import { useMembers } from '../people/people';
import { usePersonLabels } from '../people/personLabels';
import { toPlan, type Plan, type PlanBranch } from './plan';
import { useWithJustSaved } from './shifts';
import { useTemplates } from './templates';

/** The branches that the person plans, with their named shifts. The last stands for no branch. */
export function usePlanBranches(): Loadable<PlanBranch[]> {
  const { organisation } = useMembership();
  const hasBranches = organisation.modules.branches;
  const all = useBranches();
  const managed = useManagedBranches();
  const templates = useTemplates();
  if (hasBranches && !all.data) return { ...all, data: undefined };
  const name = t(managed.length > 0 ? 'people.noBranch' : 'schedule.everybody');
  const nowhere = { id: null, name, timeZone: null };
  return {
    ...templates,
    data:
      templates.data &&
      [...managed, nowhere].map((branch) => ({
        id: branch.id,
        name: branch.name,
        zone: zoneOf(branch, organisation),
        templates: (templates.data ?? []).filter(({ branchId }) => branchId === branch.id),
      })),
  };
}

/** The plan of a range. It reads whole weeks, for overtime, and a day on either side, for rest. */
export function usePlan({ from, to, branchId }: PlanRange, enabled = true): Loadable<Plan> {
  const { organisation } = useMembership();
  const rules = hoursRulesOf(organisation);
  const weeks = { from: weekStartOf(organisation, from), to: weekEndOf(organisation, to) };
  // A month in which the week's first day changes can be a day too long.
  const days = Math.min(daysBetween(weeks.from, weeks.to) + 3, MAX_GRID_DAYS);
  const query = { from: plusDays(weeks.from, -1), to: plusDays(weeks.from, days - 2), branchId };
  const read = useApi(shiftRoutes.grid, { query }, { enabled });
  const grid = enabled ? read.data : undefined;
  const shifts = useWithJustSaved(grid && shiftsOf(grid));

  const { data: members } = useMembers();
  const labelOf = usePersonLabels(members);
  const memberOf = new Map(members?.map((member) => [member.id, member]));
  const people = grid?.people.map((person) => {
    const member = memberOf.get(person.id);
    return {
      ...person,
      displayName: member ? labelOf(member) : person.displayName,
      branchIds: member?.branchIds ?? [],
    };
  });
  const hasBranches = organisation.modules.branches;
  const storedIds = new Set(grid && storedShiftsOf(grid).map(({ id }) => id));
  const data =
    grid &&
    shifts &&
    people &&
    toPlan({
      ...weeks,
      people,
      shifts,
      storedIds,
      leave: grid.leave,
      filled: grid.filled,
      rules,
      hasBranches,
    });
  return { ...read, data };
}

/** The plan at hand if it holds this date, and otherwise that of the date's week once it has come. */
export function usePlanAround(plan: Plan, day: Day): Plan | undefined {
  const isAtHand = plan.from <= day && day <= plan.to;
  const other = usePlan({ from: day, to: day }, !isAtHand);
  return isAtHand ? plan : other.data;
}
