import { plusDays, type Day } from '@gig/core/days';
import { hasNoHours, isFinished } from '@gig/core/time/partsToLog';
import { dayIn, timeIn } from '@gig/core/zone';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useAttendanceRecords } from '../../../services/attendance/records';
import { useMembership } from '../../../stores/session';
import { formatTimes, RecordChips } from '../../attendance';
import { WeekDays } from '../week/WeekDays';

type Props = Omit<ComponentProps<typeof WeekDays>, 'punchesOn'> & { memberId: string };

/** A person's days with their check-ins beside the hours, when attendance is on. */
export function ReviewedDays({ memberId, ...days }: Props): ReactElement {
  const { t } = useTranslation();
  const { modules } = useMembership().organisation;
  const { weekStart, weekEnd } = days.week;
  // A night that began on the day before accounts for the week's first hours.
  const range = { from: plusDays(weekStart, -1), to: weekEnd };
  const { data: records, error, retry } = useAttendanceRecords({ ...range, memberId });
  if (!modules.attendance) return <WeekDays {...days} />;

  function punchesOn(day: Day, hasHours: boolean): ReactNode {
    if (!records) return null;
    const begun = records.filter((record) => record.day === day).reverse();
    const carried = records.filter(
      (record) => record.day < day && record.outAt && dayIn(record.outAt, record.timeZone) === day,
    );
    if (begun.length + carried.length === 0) {
      return (
        hasHours && (
          <Text variant="secondary" ink="warning">
            {t('time.punches.none')}
          </Text>
        )
      );
    }
    return (
      <Column gap="sm">
        {carried.map(({ id, outAt, timeZone }) => (
          <Text key={id} variant="secondary">
            {t('time.punches.carried', { time: timeIn(outAt ?? '', timeZone) })}
          </Text>
        ))}
        {begun.map((record) => (
          <Column key={record.id} gap="xs">
            <Row gap="xs">
              <Icon name="location-outline" size={14} ink="secondary" />
              <Text variant="secondary">{formatTimes(record)}</Text>
            </Row>
            <RecordChips record={record}>
              {isFinished(record) && hasNoHours(record, days.week.around) && (
                <Chip tone="warning" icon="time-outline" label={t('time.punches.noHours')} />
              )}
            </RecordChips>
          </Column>
        ))}
      </Column>
    );
  }

  return (
    <>
      {!records && error && (
        <Callout
          tone="warning"
          message={t('time.punches.failed')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      <WeekDays {...days} punchesOn={punchesOn} />
    </>
  );
}
