import { useState, type ReactElement, type ReactNode, type Ref, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { radius, space, typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from '../Icon';

export const INPUT_HEIGHT = 48;

/** The outline that every kind of input shares. */
export function useInputBox({ invalid, focused }: { invalid?: boolean; focused?: boolean }): ViewStyle {
  const { colors } = useTheme();
  const borderColor = invalid ? colors.tones.danger.ink : focused ? colors.accent : colors.inputBorder;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    boxShadow: focused ? `0 0 0 1px ${borderColor}` : undefined,
  };
}

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  invalid?: boolean;
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function Input({
  label,
  icon,
  invalid,
  trailing,
  onBlur,
  multiline,
  ...rest
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ invalid, focused });
  return (
    <View style={[box, !!trailing && { paddingRight: 2 }]}>
      {icon && <Icon name={icon} size={18} ink="secondary" />}
      <TextInput
        {...rest}
        {...{ 'aria-invalid': invalid }}
        aria-label={label}
        multiline={multiline}
        placeholderTextColor={colors.secondary}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          typeScale.input,
          // The box draws the focus ring.
          {
            flex: 1,
            minWidth: 0,
            minHeight: INPUT_HEIGHT - 2,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
          multiline && { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
        ]}
      />
      {trailing}
    </View>
  );
}

interface SearchProps {
  value: string;
  onChange: (value: string) => void;
  label?: string;
}

export function SearchInput({ value, onChange, label }: SearchProps): ReactElement {
  const { t } = useTranslation();
  const name = label ?? t('common.search');
  return (
    <Input
      label={name}
      placeholder={name}
      icon="search-outline"
      inputMode="search"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
    />
  );
}
