import { readClockTime } from '@gig/core/typedClock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { typeScale } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { ClockInputProps } from './clockInputs';
import { Input, INPUT_HEIGHT, useInputBox } from './Input';

/** Typed, because a browser's own time field follows the browser's language into AM and PM, and takes no "9.30". */
function TimeInput({ label, value, onChange, invalid }: ClockInputProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string>();
  // What is no time goes to the form as it is, and gets its error there.
  const read = (text: string): string => readClockTime(text) ?? text.trim();
  return (
    <Input
      label={label}
      icon="time-outline"
      placeholder={t('common.timePattern')}
      inputMode="decimal"
      autoComplete="off"
      selectTextOnFocus
      invalid={invalid}
      value={typed !== undefined && read(typed) === value ? typed : value}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      onBlur={() => setTyped(undefined)}
    />
  );
}

function DateInput({ label, value, onChange, invalid }: ClockInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useInputBox({ invalid, focused });
  return (
    <View style={box}>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        // Also keeps the year to four digits as it is typed.
        max="2099-12-31"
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

export function ClockInput(props: ClockInputProps): ReactElement {
  return props.mode === 'time' ? <TimeInput {...props} /> : <DateInput {...props} />;
}
