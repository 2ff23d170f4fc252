import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dayIn, timeIn } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDay } from '../../locales/format';
import { now, useZone } from '../../services/clock';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Halves } from '../layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ClockInputProps } from './clockInputs';
import { useInputBox } from './Input';

export function ClockInput({ mode, label, value, onChange, invalid }: ClockInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const zone = useZone();
  const box = useInputBox({ invalid });
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const read = isDate ? dayIn : timeIn;

  // The pickers work in UTC, where every date and time exists exactly once.
  const commit = (picked: Date | null): void => onChange(picked ? read(picked.toISOString(), 'UTC') : '');

  function open(): void {
    const start = value || read(now(), zone);
    const date = new Date(isDate ? `${start}T12:00:00Z` : `2026-01-01T${start}:00Z`);
    if (Platform.OS !== 'android') return setDraft(date);
    DateTimePickerAndroid.open({
      mode,
      value: date,
      timeZoneName: 'UTC',
      is24Hour: true,
      onValueChange: (_, picked) => commit(picked),
      neutralButton: value ? { label: t('common.clear') } : undefined,
      onNeutralButtonPress: () => commit(null),
    });
  }

  function finish(picked: Date | null): void {
    commit(picked);
    setDraft(null);
  }

  const shown = value && isDate ? formatDay(value, 'withYear') : value;
  return (
    <>
      <Touchable label={label} aria-valuetext={shown} onPress={open} style={box}>
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={18} ink="secondary" />
        <Text ink={value ? 'text' : 'secondary'}>{shown || t('common.choose')}</Text>
      </Touchable>
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={
            <Halves>
              {!!value && <Button kind="secondary" label={t('common.clear')} onPress={() => finish(null)} />}
              <Button label={t('common.done')} onPress={() => finish(draft)} />
            </Halves>
          }
        >
          <DateTimePicker
            mode={mode}
            value={draft}
            timeZoneName="UTC"
            display={isDate ? 'inline' : 'spinner'}
            themeVariant={isDark ? 'dark' : 'light'}
            accentColor={colors.accent}
            onValueChange={(_, picked) => setDraft(picked)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
