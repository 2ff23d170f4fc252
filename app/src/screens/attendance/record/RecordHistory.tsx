import type { RecordDetail, RecordEvent, RecordTimes } from '@gig/core/attendance/schemas';
import { wholeMinute } from '@gig/core/time/spans';
import type { Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Row, Section } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { TimelineStep } from '../../../components/TimelineStep';
import { formatMoment, joinFacts } from '../../../locales/format';
import { t as translate } from '../../../locales/i18n';
import type { Tone } from '../../../theme/palette';
import { space } from '../../../theme/tokens';
import { formatDistance, formatSpan } from '../describe';

const lookOfKind: Record<RecordEvent['kind'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'add-outline', tone: 'info' },
  corrected: { icon: 'create-outline', tone: 'info' },
  voided: { icon: 'ban-outline', tone: 'neutral' },
  restored: { icon: 'refresh-outline', tone: 'info' },
  reviewed: { icon: 'checkmark-outline', tone: 'success' },
  check_in_kept: { icon: 'log-in-outline', tone: 'info' },
  check_out_kept: { icon: 'log-out-outline', tone: 'warning' },
};

const fieldOfKept: Partial<Record<RecordEvent['kind'], keyof RecordTimes>> = {
  check_in_kept: 'inAt',
  check_out_kept: 'outAt',
};

function describeChanges({ kind, before, after, reading }: RecordEvent, zone: string): string[] {
  const none = translate('attendance.events.none');
  const moment = (at: Instant | null): string => (at ? formatMoment(at, zone) : none);
  if (!before) return [formatSpan(after, zone)];
  const kept = fieldOfKept[kind];
  if (kept) {
    const distanceM = reading?.distanceM ?? null;
    return [
      joinFacts(
        translate('attendance.events.madeAt', { moment: moment(after[kept]) }),
        distanceM !== null && translate('attendance.where.distance', { distance: formatDistance(distanceM) }),
        !!reading?.kioskId && translate('attendance.kiosk'),
        reading?.mocked && translate('attendance.warnings.mock_location'),
      ),
    ];
  }
  const lines: string[] = (['in', 'out'] as const)
    .filter((end) => before[`${end}At`] !== after[`${end}At`])
    .map((end) =>
      translate(`attendance.events.${end}Change`, {
        before: moment(before[`${end}At`]),
        after: moment(after[`${end}At`]),
      }),
    );
  if (after.branchName === undefined) return lines;
  const names = { before: before.branchName ?? none, after: after.branchName ?? none };
  return [...lines, translate('attendance.events.branchChange', names)];
}

/** The time of a kept punch, if the record shows another. */
function timeToUse({ kind, after }: RecordEvent, record: RecordDetail): Partial<RecordTimes> | undefined {
  const field = fieldOfKept[kind];
  const asShown = (at: Instant | null): Instant | null => at && wholeMinute(at);
  const isOffered =
    field && record.mayCorrect && !record.voided && asShown(after[field]) !== asShown(record[field]);
  return isOffered ? { [field]: after[field] } : undefined;
}

interface Props {
  record: RecordDetail;
  onUseTime: (time: Partial<RecordTimes>) => void;
}

export function RecordHistory({ record, onUseTime }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { history, timeZone } = record;
  if (history.length === 0) return null;
  return (
    <Section title={t('attendance.record.history')}>
      <Card>
        {history.map((event) => (
          <TimelineStep
            key={event.id}
            {...lookOfKind[event.kind]}
            title={t(`attendance.events.${event.kind}`, { name: event.displayName })}
            when={formatMoment(event.at, timeZone)}
          >
            {describeChanges(event, timeZone).map((line) => (
              <Text key={line}>{line}</Text>
            ))}
            {!!event.reason && <Text>{t('attendance.events.reason', { reason: event.reason })}</Text>}
            {timeToUse(event, record) && (
              <Row style={{ marginVertical: space.xs }}>
                <Button
                  guarded
                  kind="soft"
                  size="small"
                  label={t('attendance.events.useTime')}
                  onPress={() => onUseTime({ ...timeToUse(event, record) })}
                />
              </Row>
            )}
          </TimelineStep>
        ))}
      </Card>
    </Section>
  );
}
