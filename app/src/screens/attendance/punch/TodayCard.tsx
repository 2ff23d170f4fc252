import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Slot } from '../../../components/Slot';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useOwnAttendance } from '../../../services/attendance/punches';
import { useMembership } from '../../../stores/session';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { LocationTrouble } from './LocationTrouble';
import { LongShiftQuestion } from './LongShiftQuestion';
import { PunchState } from './PunchState';
import { usePunchButton, type PunchButton } from './usePunchButton';

function RoundButton({
  label,
  icon,
  onPress,
  busy,
  disabled,
  isIn,
}: PunchButton & { isIn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: isIn ? colors.tones.danger.ink : colors.accent }]}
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
  );
}

/** The head of a worker's Home. On a manager's, which is about the sites, it is one slim row. */
export function TodayCard(): ReactElement {
  const own = useOwnAttendance();
  const button = usePunchButton(own);
  const slim = hasRole(useMembership(), 'manager');
  return (
    <Card shape={slim ? 'card' : 'hero'} style={slim ? styles.slim : styles.hero}>
      <Row gap="md">
        <PunchState own={own} slim={slim} />
        {slim ? (
          <Button {...button} size="small" kind={own.open ? 'softDanger' : 'soft'} />
        ) : (
          <RoundButton {...button} isIn={!!own.open} />
        )}
      </Row>
      {button.trouble && <LocationTrouble trouble={button.trouble} />}
      {button.question && <LongShiftQuestion {...button.question} />}
      <Slot name="attendance.underRecord" props={{ record: own.present }} />
      <Slot name="attendance.today" props={{ own }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.lg },
  slim: { paddingVertical: space.sm, gap: space.sm },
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
