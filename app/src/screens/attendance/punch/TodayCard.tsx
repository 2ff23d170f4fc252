import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Slot } from '../../../components/Slot';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOwnAttendance } from '../../../services/attendance/punches';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { LocationTrouble } from './LocationTrouble';
import { PunchState } from './PunchState';
import { usePunchButton } from './usePunchButton';

export function TodayCard(): ReactElement {
  const { colors } = useTheme();
  const own = useOwnAttendance();
  const { label, icon, onPress, busy, disabled, trouble } = usePunchButton(own);
  return (
    <Card shape="hero">
      <Row gap="md">
        <PunchState own={own} />
        <Touchable
          label={label}
          onPress={onPress}
          disabled={disabled}
          aria-busy={busy}
          style={[styles.button, { backgroundColor: own.open ? colors.tones.danger.ink : colors.accent }]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.onFill} style={styles.spinner} />
          ) : (
            <Icon name={icon} size={28} ink="onFill" />
          )}
          <Text variant="chip" ink="onFill" center maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      </Row>
      {trouble && <LocationTrouble trouble={trouble} />}
      <Slot name="attendance.underRecord" props={{ record: own.present }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 92,
    height: 92,
    padding: space.sm,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: { height: 28 },
});
