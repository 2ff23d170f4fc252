import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { go } from '../../../navigation/go';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';

const forManagers = [
  { screen: 'leave.calendar', label: 'leave.calendar.title', icon: 'calendar-outline', tone: 'violet' },
  { screen: 'leave.mine', label: 'leave.mine', icon: 'airplane-outline', tone: 'blue' },
] as const;

const forOwners = [
  ...forManagers,
  { screen: 'leave.allowances', label: 'leave.allowances.title', icon: 'pie-chart-outline', tone: 'green' },
  { screen: 'leave.workCalendar', label: 'leave.workWeek', icon: 'briefcase-outline', tone: 'orange' },
] as const;

/** The module's other screens, in one line so that the queue stays in view. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const isOwner = hasRole(useMembership(), 'owner');
  const isTight = useLayout().isPhone && isOwner;
  return (
    <Row align="stretch">
      {(isOwner ? forOwners : forManagers).map(({ screen, label, icon, tone }) => (
        <Card
          key={screen}
          shape="listCard"
          press={{ label: t(label), onPress: () => go(screen) }}
          style={[styles.shortcut, isTight ? styles.stacked : styles.inLine]}
        >
          <IconSquare name={icon} tone={tone} size={30} />
          <Text variant={isTight ? 'tiny' : 'label'} center={isTight} maxFontSizeMultiplier={1.3}>
            {t(label)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexShrink: 1, alignItems: 'center', padding: space.sm },
  inLine: { flexBasis: 0, flexDirection: 'row', gap: space.sm },
  stacked: { gap: space.xs, paddingHorizontal: 2 },
});
