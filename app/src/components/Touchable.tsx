import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. Nothing can be made pressable without it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  style,
  role = 'button',
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        { minWidth: TARGET, minHeight: TARGET },
        style,
        pressed && { opacity: 0.7 },
        disabled && { opacity: 0.5 },
      ]}
    />
  );
}
