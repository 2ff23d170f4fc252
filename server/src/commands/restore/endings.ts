import type { Access, MemberStanding, Request } from './access.ts';

// What has ended since a backup, judged by a database that a restore replaces. That may be a later state of the same
// database, but also an older one, a new and empty one, or one that lost rows by the very fault that is being fixed.

export interface Endings {
  erasedUserIds: string[];
  erasedOrgIds: string[];
  /** Those who had no e-mail account at the backup. */
  erasedMembers: MemberStanding[];
  deactivated: MemberStanding[];
  /** People and organisations that are gone, with no erasure to account for them. They come back. */
  unexplained: number;
}

export function absentFrom(
  later: ReadonlyMap<string, unknown>,
  earlier: ReadonlyMap<string, unknown>,
): string[] {
  return [...earlier.keys()].filter((id) => !later.has(id));
}

export function isSameInstallation(backup: Access, replaced: Access): boolean {
  return (['users', 'organisations', 'requests'] as const).some(
    (table) => absentFrom(replaced[table], backup[table]).length < backup[table].size,
  );
}

/** A member's row goes only with their organisation. */
export function lacksMembers(backup: Access, replaced: Access): boolean {
  return [...backup.members.values()].some(
    ({ id, orgId }) => replaced.organisations.has(orgId) && !replaced.members.has(id),
  );
}

export function isCarriedOut(request: Request | undefined): boolean {
  return !!request && !request.userId && !request.orgId;
}

/** Being gone proves an erasure only in a later state that has carried out enough requests to account for it. */
function findErased(
  backup: Access,
  replaced: Access,
  isLater: boolean,
  scope: Request['scope'],
): [string[], number] {
  const table = scope === 'me' ? 'users' : 'organisations';
  // A card's account also goes when its member joins with an address, so their own row tells.
  const gone = absentFrom(replaced[table], backup[table]).filter((id) => !backup.cardAccounts.has(id));
  const carriedOut = [...replaced.requests.values()].filter(
    (request) =>
      request.scope === scope && isCarriedOut(request) && !isCarriedOut(backup.requests.get(request.id)),
  );
  if (isLater && gone.length <= carriedOut.length) return [gone, 0];

  const proven = new Set(
    carriedOut.map(({ id }) => backup.requests.get(id)?.[scope === 'me' ? 'userId' : 'orgId']),
  );
  for (const { id, userId } of backup.members.values()) {
    const member = replaced.members.get(id);
    if (member?.erased && member.status === 'deactivated') proven.add(userId);
  }
  const erased = gone.filter((id) => proven.has(id));
  return [erased, isLater ? gone.length - erased.length : 0];
}

/** `isLater` says that `replaced` has seen all that the backup holds. */
export function findEndings(backup: Access, replaced: Access, isLater: boolean): Endings {
  const [erasedUserIds, unexplainedUsers] = findErased(backup, replaced, isLater, 'me');
  const [erasedOrgIds, unexplainedOrgs] = findErased(backup, replaced, isLater, 'organisation');
  const deactivated = [...replaced.members.values()].filter(({ id, status, toDay }) => {
    const earlier = backup.members.get(id);
    const leftAfterJoining = isLater || (toDay ?? '') >= (earlier?.fromDay ?? '');
    return status === 'deactivated' && earlier?.status === 'active' && leftAfterJoining;
  });
  const erasedMembers = [...backup.members.values()].filter(
    ({ id, orgId, erased, hasEmailAccount }) =>
      !erased && !hasEmailAccount && replaced.organisations.has(orgId) && replaced.members.get(id)?.erased,
  );
  return {
    erasedUserIds,
    erasedOrgIds,
    erasedMembers,
    deactivated,
    unexplained: unexplainedUsers + unexplainedOrgs,
  };
}
