import type { LeaveRequest, LeaveStatus } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconSquare } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { t as translate } from '../../locales/i18n';
import { useToday } from '../../services/clock';
import { toneOf } from '../../theme/tones';
import { describeDays, describeSpan, joinFacts, lookOfType } from './describe';

export function StatusChip({ status }: { status: LeaveStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`leave.status.${status}`)} tone={toneOf.leave[status]} />;
}

export function describeDecision({ status, reviewerName }: LeaveRequest): string | null {
  if (!reviewerName) return null;
  return translate('leave.decidedBy', { status: translate(`leave.status.${status}`), name: reviewerName });
}

interface Props {
  request: LeaveRequest;
  /** Leads with the person, as a queue does. */
  named?: boolean;
  /** Given only while several are being chosen. */
  selected?: boolean;
  onPress: () => void;
}

export function RequestCard({ request, named, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { displayName, type, status, reason, comment, overAllowance } = request;
  const dates = describeSpan(request, useToday());
  const what = joinFacts(t(`leave.typeNames.${type}`), describeDays(request.days));
  const decision = joinFacts(describeDecision(request), comment);
  const spoken = [
    named && displayName,
    dates,
    what,
    t(`leave.status.${status}`),
    overAllowance && t('leave.overAllowance'),
    decision,
    selected && t('leave.queue.isSelected'),
  ];
  const { icon, tone } = lookOfType[type];

  return (
    <Card
      shape="listCard"
      tone={selected ? 'accent' : undefined}
      press={{ label: spoken.filter(Boolean).join(', '), onPress }}
    >
      <Row gap="md" align="flex-start">
        {selected !== undefined ? (
          <IconSquare
            name={selected ? 'checkbox' : 'square-outline'}
            tone={selected ? 'accent' : 'neutral'}
          />
        ) : named ? (
          <Avatar name={displayName} />
        ) : (
          <IconSquare name={icon} tone={tone} />
        )}
        <Column grow gap="xs">
          <Row align="flex-start" style={{ justifyContent: 'space-between' }}>
            <Text variant="rowTitle">{named ? displayName : dates}</Text>
            <StatusChip status={status} />
          </Row>
          {named && <Text>{dates}</Text>}
          <Row wrap>
            <Text variant="secondary">{what}</Text>
            {overAllowance && <Chip label={t('leave.overAllowance')} tone="danger" icon="warning-outline" />}
          </Row>
          {!!(decision || reason) && (
            <Text variant="secondary" numberOfLines={2}>
              {decision || reason}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
