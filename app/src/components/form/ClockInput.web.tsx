import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ClockInputProps } from './clockInputs';
import { INPUT_HEIGHT, useInputBox } from './Input';

export function ClockInput({ mode, label, value, onChange, invalid }: ClockInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ invalid, focused });
  return (
    <View style={box}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        // Also keeps the year to four digits as it is typed.
        max={mode === 'date' ? '2099-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          ...typeScale.input,
          width: '100%',
          minWidth: 0,
          height: INPUT_HEIGHT - 2,
          padding: 0,
          border: 'none',
          outline: 'none',
          background: 'none',
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </View>
  );
}
