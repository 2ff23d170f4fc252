import { NO_BRANCH } from '@gig/core/branches/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Filter, type FilterValue } from '../../components/Filter';
import { useManagedBranches } from '../../services/branches/branches';

/** Draws nothing for somebody with no branch to choose. */
export function BranchFilter({
  offersNone,
  ...props
}: FilterValue & { offersNone?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const options = useManagedBranches().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;
  if (offersNone || props.value === NO_BRANCH)
    options.push({ value: NO_BRANCH, label: t('people.noBranch') });
  return (
    <Filter
      {...props}
      title={t('common.branch')}
      anyLabel={t('common.allBranches')}
      icon="business-outline"
      options={options}
    />
  );
}
