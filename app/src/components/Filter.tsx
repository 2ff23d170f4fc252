import { useState, type ReactElement } from 'react';
import type { Loadable } from '../services/api';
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
