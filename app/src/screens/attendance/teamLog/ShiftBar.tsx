import type { LogLine } from '@gig/core/attendance/log';
import { isAbsent } from '@gig/core/attendance/shiftStates';
import type { Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { tintOf } from '../describe';
import { endOf, placeOn, type Axis } from './axis';

interface Props {
  line: LogLine;
  axis: Axis;
  now: Instant;
}

/** The shift as planned, with what was worked laid over it. The text beside it gives the times. */
export function ShiftBar({ line: { shifts, record }, axis, now }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.rule, { backgroundColor: colors.hairline }]} />
      {shifts.map(({ id, start, end, state }) => {
        const isEmpty = isAbsent({ state });
        const { ink, wash } = colors.tones[isEmpty ? 'danger' : state === 'on_leave' ? 'neutral' : 'accent'];
        const look = {
          borderColor: ink,
          backgroundColor: wash,
          borderStyle: record ? 'solid' : 'dashed',
        } as const;
        return <View key={id} style={[styles.planned, look, placeOn(axis, start, end)]} />;
      })}
      {record && !record.voided && (
        <View
          style={[
            styles.worked,
            { backgroundColor: colors.tones[tintOf(record) ?? 'accent'].ink },
            placeOn(axis, record.inAt, endOf(record, now)),
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 16, justifyContent: 'center' },
  rule: { height: 1 },
  planned: { position: 'absolute', height: 16, borderWidth: 1, borderRadius: 5 },
  worked: { position: 'absolute', height: 6, minWidth: 6, borderRadius: radius.round },
});
