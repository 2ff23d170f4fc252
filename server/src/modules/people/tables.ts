import type { Day } from '@gig/core/days';
import type { HomeChange } from '@gig/core/people/homeBranch';
import type { Invite, Member, PlannedMove } from '@gig/core/people/schemas';
import type { RoleChange } from '@gig/core/reports/attendanceTally';
import type { Generated } from 'kysely';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

export type MemberRow = Omit<Member, 'branchIds' | 'overseenByAll' | 'pushToken' | 'plannedMove'>;

export type PlannedMoveRow = Omit<PlannedMove, 'branchIds'> & {
  orgId: string;
  memberId: string;
  branchIds: JsonText;
};

declare module '../../platform/db/schema.ts' {
  interface Tables {
    /** `unplaced` is 1 until they are first put in a branch, and stays 0 if they lose it. */
    members: MemberRow & { unplaced: Generated<Bit> };
    /** Each stretch from joining or reactivation to deactivation, both days included. The code calls it an employment. */
    memberSpells: { orgId: string; memberId: string; fromDay: Day; toDay: Day | null };
    /** The first change of each day. */
    roleChanges: RoleChange & { orgId: string; memberId: string };
    /** The first change of each day. */
    homeChanges: HomeChange & { orgId: string; memberId: string };
    plannedMoves: PlannedMoveRow;
    /** Gives both `Member.branchIds` and `Branch.managerIds`. */
    memberBranches: { orgId: string; memberId: string; branchId: string };
    invites: Invite;
  }
}
