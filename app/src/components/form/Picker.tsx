import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { PickerSheet, type Option } from '../PickerSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useInputBox } from './Input';

export interface PickerOptions {
  options: readonly Option[];
  multiple?: boolean;
  /** What it reads while empty. For a single value, this is also offered as a choice, whose value is empty. */
  noneLabel?: string;
}

interface Props extends PickerOptions {
  label: string;
  selected: readonly string[];
  invalid?: boolean;
  onChange: (selected: string[]) => void;
}

/** An input that shows what is chosen, and opens a sheet of the options. */
export function Picker({
  label,
  options,
  multiple,
  noneLabel,
  selected,
  invalid,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const box = useInputBox({ invalid });
  const chosen = options.filter(({ value }) => selected.includes(value)).map((option) => option.label);
  const shown = chosen.join(', ') || (noneLabel ?? t('common.choose'));
  return (
    <>
      <Touchable label={`${label}: ${shown}`} onPress={() => setOpen(true)} style={box}>
        <Text
          variant="input"
          ink={chosen.length > 0 ? 'text' : 'secondary'}
          numberOfLines={2}
          style={{ flex: 1 }}
        >
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} ink="secondary" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={label}
          options={noneLabel && !multiple ? [{ value: '', label: noneLabel }, ...options] : options}
          selected={selected}
          multiple={multiple}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
