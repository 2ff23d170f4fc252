import { NO_BRANCH } from '@gig/core/branches/schemas';
import { inNameOrder } from '@gig/core/names';
import { formatInviteCode } from '@gig/core/people/invites';
import type { Invite, Member, Role } from '@gig/core/people/schemas';
import { foldText, searchWords } from '@gig/core/search';
import { t } from '../../locales/i18n';

/** A line of the People list: a member, or an open invite. */
export interface RosterEntry {
  id: string;
  name: string;
  role: Role;
  branchIds: string[];
  status: 'invited' | Member['status'];
  member?: Member;
  invite?: Invite;
}

const statusOrder: RosterEntry['status'][] = ['invited', 'active', 'deactivated'];

export function buildRoster(
  members: Member[],
  invites: Invite[],
  labelOf: (member: Member) => string,
): RosterEntry[] {
  const entries: RosterEntry[] = [
    ...members.map((member) => ({ ...member, name: labelOf(member), member })),
    ...invites.map((invite) => ({
      ...invite,
      name: invite.name || t('people.invite.unnamed', { code: formatInviteCode(invite.code) }),
      branchIds: invite.branchId ? [invite.branchId] : [],
      status: 'invited' as const,
      invite,
    })),
  ];
  const ordered = inNameOrder(entries, ({ member, name }) => member?.displayName ?? name);
  return statusOrder.flatMap((status) => ordered.filter((entry) => entry.status === status));
}

/** Only Owners oversee them. */
export function needsBranch({ role, status, branchIds }: RosterEntry): boolean {
  return branchIds.length === 0 && role !== 'owner' && status !== 'deactivated';
}

export function filterRoster(
  roster: RosterEntry[],
  { branch, role, search }: { branch?: string; role?: string; search: string },
): RosterEntry[] {
  const words = searchWords(search);
  return roster.filter(
    (entry) =>
      (!branch || (branch === NO_BRANCH ? needsBranch(entry) : entry.branchIds.includes(branch))) &&
      (!role || entry.role === role) &&
      words.every((word) => foldText(entry.name).includes(word)),
  );
}
