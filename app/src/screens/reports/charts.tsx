import type { AttendanceReport } from '@gig/core/reports/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/layout';
import { Meter } from '../../components/Meter';
import { Text } from '../../components/Text';
import { formatDay, formatDayRange } from '../../locales/format';
import type { Tone } from '../../theme/palette';
import { useTheme } from '../../theme/useTheme';

const COLUMN_HEIGHT = 132;

interface Bar {
  id: string;
  label: string;
  value: number;
  /** The value in words, where it is not a plain count. */
  shown?: string;
  tone?: Tone;
}

export function Bars({ bars }: { bars: Bar[] }): ReactElement {
  const longest = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Column>
      {bars.map(({ id, label, value, shown, tone }) => (
        <Column key={id} gap="xs">
          <Row style={styles.ends}>
            <Text variant="secondary" numberOfLines={1}>
              {label}
            </Text>
            <Text variant="label" style={{ flexShrink: 0 }}>
              {shown ?? value}
            </Text>
          </Row>
          <Meter share={value / longest} tone={tone} />
        </Column>
      ))}
    </Column>
  );
}

/** Each column is as tall as the days expected, and filled as far as they were attended. */
export function AttendanceColumns({ periods }: { periods: AttendanceReport['byPeriod'] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tallest = Math.max(1, ...periods.map(({ expected }) => expected));
  const heightOf = (days: number): number => (days / tallest) * COLUMN_HEIGHT;
  return (
    <Column gap="xs">
      <Text variant="tiny" ink="secondary" aria-hidden>
        {tallest}
      </Text>
      <View style={[styles.columns, { borderColor: colors.hairline }]}>
        {periods.map(({ from, to, attended, expected }) => (
          <View
            key={from}
            accessible
            role="img"
            aria-label={t('reports.attendance.column', {
              period: formatDayRange(from, to),
              attended,
              expected,
            })}
            style={[styles.column, { height: heightOf(expected), backgroundColor: colors.hairline }]}
          >
            <View style={{ height: heightOf(attended), backgroundColor: colors.accent }} />
          </View>
        ))}
      </View>
      <Row style={styles.ends} aria-hidden>
        {[periods[0]?.from, periods.at(-1)?.to].map(
          (day, end) =>
            day && (
              <Text key={end} variant="tiny" ink="secondary">
                {formatDay(day, 'dayAndMonth')}
              </Text>
            ),
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between' },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: COLUMN_HEIGHT + 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    overflow: 'hidden',
  },
});
