import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldProps } from '../../components/form/fields';
import { useBranches, useDeletedBranches, useManagedBranches } from '../../services/branches/branches';

/** The branches that keep a holiday. A firm with one branch is not asked. */
export function BranchesField<Typed extends FieldValues>({
  kept = [],
  ...field
}: Omit<FieldProps<Typed>, 'label'> & { kept?: readonly string[] }): ReactElement | null {
  const { t } = useTranslation();
  const open = useManagedBranches();
  const deleted = useDeletedBranches(kept.length > 0).filter(({ id }) => kept.includes(id));
  if (open.length < 2 && kept.length === 0) return null;
  return (
    <PickerField
      {...field}
      multiple
      label={t('calendar.holidays.branches')}
      noneLabel={t('calendar.holidays.allBranches')}
      options={[...open, ...deleted].map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

/** Gives nothing for a holiday that is everybody's. */
export function useBranchNames(): (branchIds: readonly string[]) => string {
  const { t } = useTranslation();
  const { data: branches = [] } = useBranches();
  return (branchIds) =>
    branchIds
      .map(
        (branchId) =>
          branches.find(({ id }) => id === branchId)?.name ?? t('calendar.holidays.deletedBranch'),
      )
      .join(', ');
}
