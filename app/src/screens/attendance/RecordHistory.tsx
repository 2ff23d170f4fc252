import type { RecordDetail, RecordEvent } from '@gig/core/attendance/schemas';
import type { Instant } from '@gig/core/zone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Row, Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { TimelineStep } from '../../components/TimelineStep';
import { formatMoment, joinFacts } from '../../locales/format';
import { t as translate } from '../../locales/i18n';
import type { Tone } from '../../theme/palette';
import { formatDistance, formatSpan } from './describe';

const lookOfKind: Record<RecordEvent['kind'], { icon: IconName; tone: Tone }> = {
  added: { icon: 'add-outline', tone: 'info' },
  corrected: { icon: 'create-outline', tone: 'info' },
  voided: { icon: 'ban-outline', tone: 'neutral' },
  restored: { icon: 'refresh-outline', tone: 'info' },
  reviewed: { icon: 'checkmark-outline', tone: 'success' },
  check_out_kept: { icon: 'log-out-outline', tone: 'warning' },
};

function describeChanges({ kind, before, after, reading }: RecordEvent, zone: string): string[] {
  const moment = (at: Instant | null): string =>
    at ? formatMoment(at, zone) : translate('attendance.events.none');
  if (!before) return [formatSpan(after, zone)];
  if (kind === 'check_out_kept') {
    const distanceM = reading?.distanceM ?? null;
    return [
      joinFacts(
        translate('attendance.events.madeAt', { moment: moment(after.outAt) }),
        distanceM !== null && translate('attendance.where.distance', { distance: formatDistance(distanceM) }),
      ),
    ];
  }
  return (['in', 'out'] as const)
    .filter((end) => before[`${end}At`] !== after[`${end}At`])
    .map((end) =>
      translate(`attendance.events.${end}Change`, {
        before: moment(before[`${end}At`]),
        after: moment(after[`${end}At`]),
      }),
    );
}

interface Props {
  record: RecordDetail;
  onUseCheckOut: (outAt: Instant | null) => void;
}

export function RecordHistory({ record, onUseCheckOut }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { history, timeZone, mayCorrect, voided, outAt } = record;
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
            {event.kind === 'check_out_kept' && mayCorrect && !voided && event.after.outAt !== outAt && (
              <Row>
                <Button
                  kind="soft"
                  size="small"
                  label={t('attendance.events.useTime')}
                  onPress={() => onUseCheckOut(event.after.outAt)}
                />
              </Row>
            )}
          </TimelineStep>
        ))}
      </Card>
    </Section>
  );
}
