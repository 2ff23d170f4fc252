import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldProps } from '../../components/form/fields';
import type { PlanBranch } from '../../services/schedule/plan';

/** Draws nothing where there is no branch to choose. "No branch" is offered only to what has none now. */
export function BranchField<Typed extends FieldValues>({
  branches,
  ...field
}: Omit<FieldProps<Typed>, 'label'> & { branches: readonly PlanBranch[] }): ReactElement | null {
  const { t } = useTranslation();
  const chosen = useWatch({ control: field.form.control, name: field.name });
  const options = branches.flatMap(({ id, name }) => (id ? { value: id, label: name } : []));
  if (options.length === 0) return null;
  return (
    <PickerField
      {...field}
      label={t('common.branch')}
      options={options}
      noneLabel={chosen ? undefined : t('people.noBranch')}
    />
  );
}
