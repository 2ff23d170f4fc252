import { NO_BRANCH } from '@gig/core/branches/schemas';
import type { Day } from '@gig/core/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Filter, type FilterValue } from '../../components/Filter';
import { useDeletedBranches, useManagedBranches } from '../../services/branches/branches';

/** Draws nothing for somebody with no branch to choose. */
export function BranchFilter({
  offersNone,
  since,
  ...props
}: FilterValue & {
  offersNone?: boolean;
  /** Also offers the deleted branches that were still there on this date. */
  since?: Day;
}): ReactElement | null {
  const { t } = useTranslation();
  const options = useManagedBranches().map(({ id, name }) => ({ value: id, label: name }));
  for (const { id, name, deletedOn } of useDeletedBranches(!!since)) {
    if (!deletedOn || !since || deletedOn >= since || id === props.value)
      options.push({ value: id, label: t('branches.deletedName', { name }) });
  }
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
