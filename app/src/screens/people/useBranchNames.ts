import { useTranslation } from 'react-i18next';
import { useBranches } from '../../services/branches/branches';
import { useMembership } from '../../stores/session';

/** Names a person's branches. It says nothing where the organisation uses none. */
export function useBranchNames(): (branchIds: readonly string[]) => string | undefined {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const { data: branches = [] } = useBranches();
  return (branchIds) => {
    if (!modules.branches || branches.length === 0) return undefined;
    const names = branches.filter(({ id }) => branchIds.includes(id)).map(({ name }) => name);
    return names.join(', ') || t('people.noBranch');
  };
}
