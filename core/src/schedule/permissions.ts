import type { PlannedShift } from '../calendar/shifts.ts';
import { hasRole, maySee, oversees, type Person, type Viewer } from '../permissions.ts';

/** Whether the viewer may give shifts to this person. A manager may put themselves on the schedule. */
export function mayPlanPerson(viewer: Viewer, person: Person): boolean {
  return hasRole(viewer, 'manager') && maySee(viewer, person);
}

/** Whether the viewer may change a shift or pattern at this branch, held by this person or by nobody. */
export function mayPlanAt(viewer: Viewer, branchId: string | null, holder: Person | null): boolean {
  return oversees(viewer, [branchId]) && (!holder || maySee(viewer, holder, branchId));
}

/** A draft is seen only by managers who oversee it. An open shift is also seen by those who could ask for it. */
export function maySeeShift(
  viewer: Viewer,
  { branchId, published }: Pick<PlannedShift, 'branchId' | 'published'>,
  holder: Person | null,
): boolean {
  if (!published && !hasRole(viewer, 'manager')) return false;
  if (holder) return maySee(viewer, holder, branchId);
  const { member, organisation } = viewer;
  const isOwnBranch = !branchId || !organisation.modules.branches || member.branchIds.includes(branchId);
  return isOwnBranch || hasRole(viewer, 'owner');
}
