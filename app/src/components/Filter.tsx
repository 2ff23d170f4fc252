import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useManagedBranches } from '../services/branches';
import { Capsule } from './Capsules';
import type { IconName } from './Icon';
import { PickerSheet, type Option } from './PickerSheet';

interface ValueProps {
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

interface Props extends ValueProps {
  title: string;
  /** What it reads with nothing chosen, such as "All branches". */
  anyLabel: string;
  icon: IconName;
  options: readonly Option[];
}

/** A capsule that narrows a list to one choice. */
export function Filter({ title, anyLabel, icon, options, value, onChange }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const label = value ? (options.find((option) => option.value === value)?.label ?? title) : anyLabel;
  return (
    <>
      <Capsule
        role="button"
        opens={title}
        label={label}
        icon={icon}
        selected={!!value}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: '', label: anyLabel }, ...options]}
          selected={[value ?? '']}
          onChange={([chosen]) => onChange(chosen || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Draws nothing for somebody with no branch to choose. */
export function BranchFilter(props: ValueProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useManagedBranches().map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;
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
