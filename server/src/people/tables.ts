import type { Day } from '@gig/core/days';
import type { Invite, Member } from '@gig/core/people/schemas';

export type MemberRow = Omit<Member, 'branchIds' | 'pushToken'>;

export interface PeopleTables {
  members: MemberRow;
  /** Each stretch from joining or reactivation to deactivation, both days included. */
  memberSpells: { orgId: string; memberId: string; fromDay: Day; toDay: Day | null };
  /** Gives both `Member.branchIds` and `Branch.managerIds`. */
  memberBranches: { orgId: string; memberId: string; branchId: string };
  invites: Invite;
}
