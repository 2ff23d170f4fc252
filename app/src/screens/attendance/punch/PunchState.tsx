import { dayIn, msBetween, timeIn } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay, formatElapsed, formatMoment, joinFacts } from '../../../locales/format';
import { usePunchPhase, type OwnAttendance } from '../../../services/attendance/punches';
import { useZone } from '../../../services/clock';
import { radius } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { formatDistance, formatTimes } from '../describe';
import { RecordChips } from '../RecordChips';
import { useBranchName } from '../useBranchName';

/** `slim` is one title and one line, for somebody whose own check-in is not what the screen is for. */
export function PunchState({ own, slim }: { own: OwnAttendance; slim?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLocating = usePunchPhase() === 'locating';
  const { open, latest, present, isKnown, now } = own;
  const today = dayIn(now, useZone());

  function describe(): string {
    if (isLocating) return t('attendance.locating');
    if (open) {
      return t('attendance.state.since', {
        time: (open.day === today ? timeIn : formatMoment)(open.inAt, open.timeZone),
        elapsed: formatElapsed(msBetween(open.inAt, now)),
      });
    }
    if (present) return joinFacts(present.day !== today && formatDay(present.day), formatTimes(present));
    if (latest?.needsReview && !latest.outAt)
      return t('attendance.state.missed', { day: formatDay(latest.day) });
    return slim ? '' : t('attendance.state.prompt');
  }

  const branch = useBranchName(open);
  const miss =
    open?.flags.includes('outside') &&
    branch &&
    open.inDistanceM !== null &&
    t('attendance.state.awayFrom', { distance: formatDistance(open.inDistanceM), branch });
  const line = describe();
  const dot = { width: 12, height: 12, borderRadius: radius.round };
  return (
    <Column grow gap="xs" testID="punch-state">
      {!slim && <Text variant="section">{formatDay(today, 'long')}</Text>}
      <Row>
        <View style={[dot, { backgroundColor: open ? colors.tones.success.ink : colors.inputBorder }]} />
        <Text variant={slim ? 'rowTitle' : 'heroTitle'} aria-live="polite">
          {t(`attendance.state.${open ? 'in' : present ? 'out' : isKnown ? 'none' : 'unknown'}`)}
        </Text>
      </Row>
      {!!line && <Text variant="secondary">{line}</Text>}
      {!!miss && <Text variant="secondary">{miss}</Text>}
      {present && <RecordChips record={present} />}
    </Column>
  );
}
