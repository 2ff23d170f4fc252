import { stillToCome } from '@gig/core/cover/home';
import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { TouchableBlock } from '../../components/Touchable';
import { joinFacts } from '../../locales/format';
import { go } from '../../navigation/go';
import type { OwnAttendance } from '../../services/attendance/punches';
import { useHome } from '../../services/home';
import { useMembership } from '../../stores/session';
import { space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useDescribeTimes } from './describe';

/** When and where the person is due, from Home's stored answer. It needs no network. */
export function NowAndNext({ own: { now, open, latest } }: { own: OwnAttendance }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const describeTimes = useDescribeTimes();
  const isManager = hasRole(useMembership(), 'manager');
  // A day of a work week is done at its check-out, and is no news to a manager.
  const coming = stillToCome(useHome().data?.cover?.coming ?? [], now).filter(
    ({ end, day }) => end || !(isManager || (!open && latest?.day === day)),
  );
  const [first] = coming;
  if (!first) return null;
  const lines = coming.slice(0, first.start <= now && first.end && !isManager ? 2 : 1).map((duty) => ({
    key: duty.start,
    label: t(duty.start <= now ? 'cover.now' : 'cover.next'),
    times: describeTimes(duty),
    place: (duty === first || duty.branchId !== first.branchId) && duty.branchName,
  }));
  return (
    <TouchableBlock
      label={lines.map(({ label, times, place }) => joinFacts(label, times, place)).join('. ')}
      onPress={() => go('attendance.schedule')}
      testID="now-and-next"
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        borderTopWidth: 1,
        borderTopColor: colors.hairline,
        paddingTop: space.sm,
      }}
    >
      <Column grow gap="xs">
        {lines.map(({ key, label, times, place }, index) => (
          <Row key={key} align="baseline">
            <Text variant="section" style={{ minWidth: 40, flexShrink: 0 }}>
              {label}
            </Text>
            <Column grow gap="none">
              {index === 0 && <Text variant="rowTitle">{times}</Text>}
              {(index > 0 || !!place) && (
                <Text variant="secondary">{joinFacts(index > 0 && times, place)}</Text>
              )}
            </Column>
          </Row>
        ))}
      </Column>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </TouchableBlock>
  );
}
