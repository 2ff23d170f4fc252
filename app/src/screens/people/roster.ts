import { NO_BRANCH } from '@gig/core/branches/schemas';
import { inNameOrder } from '@gig/core/names';
import { formatInviteCode } from '@gig/core/people/invites';
import type { Invite, Member, Role } from '@gig/core/people/schemas';
import { mayInvite } from '@gig/core/people/waysIn';
import type { Viewer } from '@gig/core/permissions';
import { foldText, searchWords } from '@gig/core/search';
import type { Instant } from '@gig/core/zone';
import { t } from '../../locales/i18n';
import type { Loadable } from '../../services/api';
import { now } from '../../services/clock';
import { useOpenInvites } from '../../services/people/invites';
import { useMembers } from '../../services/people/people';
import { usePersonLabels } from '../../services/people/personLabels';

/** A line of the People list: a member, or an open invite. */
export interface RosterEntry {
  id: string;
  name: string;
  role: Role;
  branchIds: string[];
  status: 'notJoined' | 'invited' | 'cardIssued' | Member['status'];
  member?: Member;
  invite?: Invite;
}

/** A new card has ended their old sign-in, so they are out again until they scan it. */
function statusOf(
  { status, account, cardUntil }: Member,
  isInvited: boolean,
  at: Instant,
): RosterEntry['status'] {
  const isOut = account === 'none' || (account === 'card' && !!cardUntil);
  if (status !== 'active' || !isOut) return status;
  if (cardUntil && cardUntil > at) return 'cardIssued';
  return isInvited ? 'invited' : 'notJoined';
}

/** Invites that name nobody come first, and leavers last. */
function buildRoster(
  members: Member[],
  invites: Invite[],
  labelOf: (member: Member) => string,
): RosterEntry[] {
  const [invitedIds, at] = [new Set(invites.map(({ memberId }) => memberId)), now()];
  const people = inNameOrder(members, ({ displayName }) => displayName).map((member) => ({
    ...member,
    name: labelOf(member),
    status: statusOf(member, invitedIds.has(member.id), at),
    member,
  }));
  const newcomers = invites
    .filter(({ memberId }) => !memberId)
    .map((invite) => ({
      ...invite,
      name: invite.name || t('people.invite.unnamed', { code: formatInviteCode(invite.code) }),
      branchIds: invite.branchId ? [invite.branchId] : [],
      status: 'invited' as const,
      invite,
    }));
  return [
    ...inNameOrder(newcomers, ({ name }) => name),
    ...people.filter(({ status }) => status !== 'deactivated'),
    ...people.filter(({ status }) => status === 'deactivated'),
  ];
}

export function useRoster(): Loadable<RosterEntry[]> {
  const members = useMembers();
  const { data: invites = [] } = useOpenInvites();
  const labelOf = usePersonLabels(members.data);
  return { ...members, data: members.data && buildRoster(members.data, invites, labelOf) };
}

/** Those who cannot sign in yet, and whom the viewer can give a way in. */
export function awaitedBy(viewer: Viewer, roster: readonly RosterEntry[]): RosterEntry[] {
  return roster.filter(({ member, status }) => member && status !== 'active' && mayInvite(viewer, member));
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
