import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TARGET } from '../theme/tokens';
import { controlProps, type Control } from './accessibility';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'>, Omit<Control, 'role'> {
  /** What a screen reader says. Nothing can be made pressable without it. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  hint,
  tooltip,
  style,
  role = 'button',
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...rest}
      {...controlProps({ role, hint, tooltip })}
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

function StretchedButton({ style, children, testID, ...control }: TouchableProps): ReactElement {
  const [isPressed, setPressed] = useState(false);
  const { disabled } = control;
  return (
    <View
      testID={testID}
      aria-disabled={disabled || undefined}
      style={[styles.target, style, isPressed && styles.pressed, disabled && styles.disabled]}
    >
      {children}
      <Touchable
        {...control}
        onPressIn={() => setPressed(true)}
        onPressOut={() => setPressed(false)}
        style={[StyleSheet.absoluteFill, { minWidth: 0, minHeight: 0, borderRadius: 'inherit' }]}
      />
    </View>
  );
}

/**
 * For a card or row that shows more than its label says. A browser hides whatever is inside a button from screen
 * readers, so there the content stays ordinary text, with the button stretched over it.
 */
export const TouchableBlock = Platform.OS === 'web' ? StretchedButton : Touchable;

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
