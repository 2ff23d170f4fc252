import { tellApart } from '@gig/core/people/namesakes';
import type { Member } from '@gig/core/people/schemas';
import { t } from '../../locales/i18n';
import { useBranches } from '../branches/branches';

const PLACES = ['first', 'second', 'third'] as const;

function wordPlace(place: number): string {
  return t(`people.joined.${PLACES[place - 1] ?? 'later'}`, { place });
}

/**
 * Gives a person's name, and where another has it too, what sets them apart: "Sam Lee (Dockside)". Pass all whom the
 * viewer may see, so that each has the same label in every list. It says nothing that those lists do not hold.
 */
export function usePersonLabels(members: readonly Member[] | undefined): (member: Member) => string {
  const { data: branches } = useBranches(!!members?.length);
  const facts: ((member: Member) => string)[] = [
    ({ status }) => (status === 'active' ? '' : t('people.deactivated')),
    ({ homeBranchId }) => branches?.find(({ id }) => id === homeBranchId)?.name ?? '',
    ({ role }) => t(`common.roles.${role}`),
  ];
  const distinctions = tellApart(members ?? [], facts, wordPlace);
  return ({ id, displayName }) =>
    distinctions.has(id) ? `${displayName} (${distinctions.get(id)?.join(', ')})` : displayName;
}
