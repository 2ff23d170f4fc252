import type { Day } from '@gig/core/days';
import type { Invite, Member } from '@gig/core/people/schemas';
import type { RoleChange } from '@gig/core/reports/attendanceTally';
import type { Generated } from 'kysely';
import type { Bit } from '../../platform/db/columns.ts';

export type MemberRow = Omit<Member, 'branchIds' | 'overseenByAll' | 'pushToken'>;

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** `unplaced` is 1 until they are first put in a branch, and stays 0 if they lose it. */
    members: MemberRow & { unplaced: Generated<Bit> };
    /** Each stretch from joining or reactivation to deactivation, both days included. The code calls it an employment. */
    memberSpells: { orgId: string; memberId: string; fromDay: Day; toDay: Day | null };
    /** The first change of each day. */
    roleChanges: RoleChange & { orgId: string; memberId: string };
    /** Gives both `Member.branchIds` and `Branch.managerIds`. */
    memberBranches: { orgId: string; memberId: string; branchId: string };
    invites: Invite;
  }
}
