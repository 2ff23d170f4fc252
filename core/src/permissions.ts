import type { Organisation } from './orgs/schemas.ts';
import type { Member, Role } from './people/schemas.ts';

/** Somebody looking at an organisation's data. */
export interface Viewer {
  member: Pick<Member, 'id' | 'role' | 'branchIds'>;
  organisation: Pick<Organisation, 'modules'>;
}

/** The branches whose managers oversee something. `null` is "no branch", which every manager oversees. */
export type BranchScope = readonly (string | null)[];

const rankOfRole: Record<Role, number> = { worker: 0, manager: 1, owner: 2 };

export function hasRole({ member }: Viewer, least: Role): boolean {
  return rankOfRole[member.role] >= rankOfRole[least];
}

export function overseesAll({ member, organisation }: Viewer): boolean {
  return member.role === 'owner' || (member.role === 'manager' && !organisation.modules.branches);
}

export function oversees(viewer: Viewer, scope: BranchScope): boolean {
  if (viewer.member.role === 'worker') return false;
  return (
    overseesAll(viewer) ||
    scope.some((branchId) => branchId === null || viewer.member.branchIds.includes(branchId))
  );
}

/** A worker's colleagues are the people whom a manager of their branches would oversee. */
export function asColleague<Someone extends Viewer>(viewer: Someone): Someone {
  return hasRole(viewer, 'manager') ? viewer : { ...viewer, member: { ...viewer.member, role: 'manager' } };
}

/** Leave, time and attendance follow the person's branches as well as the record's. */
export function scopeOfPerson(
  person: Pick<Member, 'branchIds'>,
  recordBranchId: string | null = null,
): BranchScope {
  if (person.branchIds.length === 0) return [null];
  return recordBranchId ? [...person.branchIds, recordBranchId] : person.branchIds;
}

export function maySee(
  viewer: Viewer,
  person: Pick<Member, 'id' | 'branchIds'>,
  recordBranchId: string | null = null,
): boolean {
  return person.id === viewer.member.id || oversees(viewer, scopeOfPerson(person, recordBranchId));
}

/** Approving and correcting: only an Owner may do it for themselves. */
export function mayDecideFor(
  viewer: Viewer,
  person: Pick<Member, 'id' | 'branchIds'>,
  recordBranchId: string | null = null,
): boolean {
  if (person.id === viewer.member.id) return viewer.member.role === 'owner';
  return oversees(viewer, scopeOfPerson(person, recordBranchId));
}

export function mayEditPerson(viewer: Viewer, person: Pick<Member, 'role' | 'branchIds'>): boolean {
  return (
    viewer.member.role === 'owner' || (person.role === 'worker' && oversees(viewer, scopeOfPerson(person)))
  );
}
