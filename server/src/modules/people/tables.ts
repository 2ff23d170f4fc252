import type { Day } from '@gig/core/days';
import type { HomeChange } from '@gig/core/people/homeBranch';
import type { Invite, Member, PlannedMove } from '@gig/core/people/schemas';
import type { RoleChange } from '@gig/core/reports/attendanceTally';
import type { Instant } from '@gig/core/zone';
import type { Generated } from 'kysely';
import type { Bit, JsonText } from '../../platform/db/columns.ts';

export type MemberRow = Pick<
  Member,
  'id' | 'orgId' | 'userId' | 'displayName' | 'role' | 'homeBranchId' | 'status' | 'payrollNumber'
>;

export type PlannedMoveRow = Omit<PlannedMove, 'branchIds'> & {
  orgId: string;
  memberId: string;
  branchIds: JsonText;
};

declare module '../../platform/db/schema.ts' {
  interface Tables {
    members: MemberRow & {
      email: string | null;
      phone: string | null;
      /** As the employer gave it. It may be earlier than their first employment here. */
      firstDay: Day | null;
      /** They are never expected before it. While it is null, their first employment starts on it. */
      addedOn: Day | null;
      /** 1 until they are first put in a branch. It stays 0 if they lose it. */
      unplaced: Generated<Bit>;
      /** The name no longer follows their account's. */
      namedByEmployer: Generated<Bit>;
      erased: Generated<Bit>;
    };
    /** Each stretch from joining or reactivation to deactivation, both days included. The code calls it an employment. */
    memberSpells: { orgId: string; memberId: string; fromDay: Day; toDay: Day | null };
    /** The first change of each day. */
    roleChanges: RoleChange & { orgId: string; memberId: string };
    /** The first change of each day. */
    homeChanges: HomeChange & { orgId: string; memberId: string };
    plannedMoves: PlannedMoveRow;
    /** Gives both `Member.branchIds` and `Branch.managerIds`. */
    memberBranches: { orgId: string; memberId: string; branchId: string };
    /** With `mailAt`, it waits to be mailed to the person whom it names. */
    invites: Invite & { mailAt: Instant | null };
    /** The history of issues too. A card that was used or revoked has no `tokenHash`. */
    signInCards: {
      id: string;
      orgId: string;
      memberId: string;
      tokenHash: string | null;
      issuedBy: string;
      issuedAt: Instant;
      expiresAt: Instant;
      usedAt: Instant | null;
    };
  }
}
