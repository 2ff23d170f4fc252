import type { Organisation } from './orgs/schemas.ts';
import type { Member, Role } from './people/schemas.ts';

/** Somebody looking at an organisation's data. */
export interface Viewer {
  member: Pick<Member, 'id' | 'role' | 'branchIds'>;
  organisation: Pick<Organisation, 'modules'>;
  /** They are shown no more than who is away and when. */
  isColleague?: boolean;
}

/** What decides who oversees somebody. */
export type Person = Pick<Member, 'id' | 'role' | 'branchIds' | 'overseenByAll'>;

/** The branches whose managers oversee something. `null` stands for every manager. */
export type BranchScope = readonly (string | null)[];

/** No manager oversees an Owner, whose branches say only who their colleagues are. */
export type Scope = BranchScope | { ownerIn: BranchScope };

const rankOfRole: Record<Role, number> = { worker: 0, manager: 1, owner: 2 };

export function hasRole({ member }: Viewer, least: Role): boolean {
  return rankOfRole[member.role] >= rankOfRole[least];
}

/** Branches set them no limit. It does not give a manager an Owner's records. */
export function overseesAll({ member, organisation }: Viewer): boolean {
  return member.role === 'owner' || (member.role === 'manager' && !organisation.modules.branches);
}

export function oversees(viewer: Viewer, scope: Scope): boolean {
  if (viewer.member.role === 'worker') return false;
  if ('ownerIn' in scope)
    return viewer.isColleague ? oversees(viewer, scope.ownerIn) : hasRole(viewer, 'owner');
  return (
    overseesAll(viewer) ||
    scope.some((branchId) => branchId === null || viewer.member.branchIds.includes(branchId))
  );
}

/** Colleagues are the people whom a manager of one's branches would oversee, and the Owners of those branches or of none. */
export function asColleague<Someone extends Viewer>(viewer: Someone): Someone {
  if (hasRole(viewer, 'owner')) return viewer;
  return { ...viewer, member: { ...viewer.member, role: 'manager' }, isColleague: true };
}

/** Leave, time and attendance follow the person's branches as well as the records'. */
export function scopeOfPerson(person: Person, ...recordBranchIds: (string | null)[]): Scope {
  const { role, branchIds, overseenByAll } = person;
  if (role === 'owner') return { ownerIn: branchIds.length > 0 ? branchIds : [null] };
  if (overseenByAll) return [null];
  return [...new Set([...branchIds, ...recordBranchIds.filter((branchId) => branchId !== null)])];
}

export function maySee(viewer: Viewer, person: Person, recordBranchId: string | null = null): boolean {
  return person.id === viewer.member.id || oversees(viewer, scopeOfPerson(person, recordBranchId));
}

/** Approving and correcting: only an Owner may do it for themselves. */
export function mayDecideFor(viewer: Viewer, person: Person, recordBranchId: string | null = null): boolean {
  if (person.id === viewer.member.id) return viewer.member.role === 'owner';
  return oversees(viewer, scopeOfPerson(person, recordBranchId));
}

export function mayEditPerson(viewer: Viewer, person: Person): boolean {
  return (
    viewer.member.role === 'owner' || (person.role === 'worker' && oversees(viewer, scopeOfPerson(person)))
  );
}
