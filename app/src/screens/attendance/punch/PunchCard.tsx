import { isLowAccuracy } from '@gig/core/attendance/geofence';
import type { AttendanceRecord } from '@gig/core/attendance/schemas';
import type { Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconSquare } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Slot } from '../../../components/Slot';
import { Text } from '../../../components/Text';
import { formatMoment } from '../../../locales/format';
import { useOwnAttendance, type OwnAttendance } from '../../../services/attendance/punches';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { formatDistance } from '../describe';
import { useBranchName } from '../useBranchName';
import { LocationTrouble } from './LocationTrouble';
import { LongShiftQuestion } from './LongShiftQuestion';
import { PunchState } from './PunchState';
import { usePunchButton } from './usePunchButton';

interface LastReading {
  at: Instant;
  accuracyM: number | null;
  distanceM: number | null;
}

function lastReadingOf(record: AttendanceRecord): LastReading | undefined {
  if (record.outAt && record.outLat !== null)
    return { at: record.outAt, accuracyM: record.outAccuracyM, distanceM: record.outDistanceM };
  return record.inLat === null
    ? undefined
    : { at: record.inAt, accuracyM: record.inAccuracyM, distanceM: record.inDistanceM };
}

function AccuracyBadge({ accuracyM }: Pick<LastReading, 'accuracyM'>): ReactElement {
  const { t } = useTranslation();
  const isLow = isLowAccuracy(accuracyM);
  const label =
    accuracyM === null
      ? t('attendance.accuracy.unknown')
      : t(isLow ? 'attendance.accuracy.low' : 'attendance.accuracy.good', {
          distance: formatDistance(accuracyM),
        });
  return <Chip label={label} tone={isLow ? 'warning' : 'success'} icon="locate-outline" />;
}

/** The branch and the last reading. Nothing is read until the button is pressed. */
function Whereabouts({ own: { latest, ownBranches, isKnown } }: { own: OwnAttendance }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { modules } = useMembership().organisation;
  const recordBranch = useBranchName(latest);
  const reading = latest && lastReadingOf(latest);
  const name = ownBranches[0]?.name ?? null;
  const ownNames =
    name && ownBranches.length > 1
      ? t('attendance.where.branchCount', { name, count: ownBranches.length - 1 })
      : name;
  return (
    <Row gap="md" style={{ borderTopWidth: 1, borderTopColor: colors.hairline, paddingTop: space.lg }}>
      <IconSquare name={modules.branches ? 'business-outline' : 'navigate-outline'} tone="violet" />
      <Column grow gap="xs">
        <Text variant="rowTitle">
          {recordBranch ??
            ownNames ??
            t(modules.branches && isKnown ? 'attendance.where.noBranch' : 'attendance.where.position')}
        </Text>
        {reading && (
          <Row wrap gap="xs">
            {!!recordBranch && reading.distanceM !== null && (
              <Chip
                icon="navigate-outline"
                label={t('attendance.where.distance', { distance: formatDistance(reading.distanceM) })}
              />
            )}
            <AccuracyBadge accuracyM={reading.accuracyM} />
          </Row>
        )}
        <Text variant="secondary">
          {reading
            ? t('attendance.where.lastReading', { moment: formatMoment(reading.at, latest.timeZone) })
            : t('attendance.where.notRead')}
        </Text>
      </Column>
    </Row>
  );
}

export function PunchCard(): ReactElement {
  const { t } = useTranslation();
  const own = useOwnAttendance();
  const { trouble, question, ...button } = usePunchButton(own);
  return (
    <Card shape="hero" style={{ gap: space.lg }}>
      <Row>
        <PunchState own={own} />
      </Row>
      <Whereabouts own={own} />
      <Column>
        <Button {...button} size="hero" kind={own.open ? 'danger' : 'primary'} />
        {trouble && <LocationTrouble trouble={trouble} />}
        {question && <LongShiftQuestion {...question} />}
        <Slot name="attendance.underRecord" props={{ record: own.present }} />
        <Text variant="secondary" center>
          {t('attendance.where.privacy')}
        </Text>
      </Column>
    </Card>
  );
}
