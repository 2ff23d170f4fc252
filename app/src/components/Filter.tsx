import { NO_BRANCH } from '@gig/core/branches/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../services/api';
import { useManagedBranches } from '../services/branches/branches';
import { Capsule } from './Capsules';
import type { IconName } from './Icon';
import { PickerSheet, type Option } from './PickerSheet';

export interface FilterValue {
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

interface Props extends FilterValue {
  title: string;
  /** What it reads with nothing chosen, such as "All branches". */
  anyLabel: string;
  icon: IconName;
  options: readonly Option[];
  /** The read that the options come from, if it may begin as late as `onOpen`. */
  source?: Loadable<unknown>;
  onOpen?: () => void;
}

/** A capsule that narrows a list to one choice. */
export function Filter({
  title,
  anyLabel,
  icon,
  options,
  source,
  onOpen,
  value,
  onChange,
}: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const label = value ? (options.find((option) => option.value === value)?.label ?? title) : anyLabel;

  function open(): void {
    onOpen?.();
    setOpen(true);
  }

  return (
    <>
      <Capsule role="button" opens={title} label={label} icon={icon} selected={!!value} onPress={open} />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: '', label: anyLabel }, ...options]}
          source={source}
          selected={[value ?? '']}
          onChange={([chosen]) => onChange(chosen || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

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
