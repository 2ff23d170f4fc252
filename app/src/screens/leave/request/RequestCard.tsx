import type { LeaveRequest, LeaveStatus } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconSquare } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatDay, joinFacts } from '../../../locales/format';
import { t as translate } from '../../../locales/i18n';
import { useToday } from '../../../services/clock';
import { space } from '../../../theme/tokens';
import { toneOf } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { describeDays, describeHalf, describeSpan, lookOfType } from '../describe';

export function StatusChip({ status }: { status: LeaveStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`leave.status.${status}`)} tone={toneOf.leave[status]} />;
}

export function describeDecision({ status, reviewerName }: LeaveRequest): string | null {
  if (!reviewerName) return null;
  return translate('leave.decidedBy', { status: translate(`leave.status.${status}`), name: reviewerName });
}

export function describeLeaving({ leftOn }: LeaveRequest): string | null {
  return leftOn && translate('leave.leftOn', { day: formatDay(leftOn) });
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
  const { isPhone } = useLayout();
  const { displayName, type, status, reason, comment, overAllowance } = request;
  const dates = describeSpan(request, useToday());
  const what = joinFacts(
    t(`leave.typeNames.${type}`),
    describeDays(request.days),
    request.halfDayPart && describeHalf(request),
  );
  const decision = joinFacts(describeLeaving(request), describeDecision(request), comment);
  const spoken = [
    named && displayName,
    dates,
    what,
    t(`leave.status.${status}`),
    overAllowance && t('leave.overAllowance'),
    decision,
  ];
  const { icon, tone } = lookOfType[type];

  const remark = !!(decision || reason) && (
    <Text variant="secondary" numberOfLines={2}>
      {decision || reason}
    </Text>
  );
  const warning = overAllowance && (
    <Chip label={t('leave.overAllowance')} tone="danger" icon="warning-outline" />
  );
  const kind = <Text variant="secondary">{what}</Text>;
  const withStatus = (line: ReactElement): ReactElement => (
    <Row style={{ justifyContent: 'space-between' }}>
      {line}
      <StatusChip status={status} />
    </Row>
  );
  const label = spoken.filter(Boolean).join(', ');

  return (
    <Card
      shape="listCard"
      tone={selected ? 'accent' : undefined}
      press={{
        label,
        onPress,
        role: selected === undefined ? 'button' : 'checkbox',
        'aria-checked': selected,
      }}
      style={{ flexDirection: 'row', alignItems: isPhone ? 'flex-start' : 'center', padding: space.md }}
    >
      {selected !== undefined ? (
        <IconSquare name={selected ? 'checkbox' : 'square-outline'} tone={selected ? 'accent' : 'neutral'} />
      ) : named ? (
        <Avatar name={displayName} />
      ) : (
        <IconSquare name={icon} tone={tone} />
      )}
      {isPhone ? (
        <Column grow gap="none" style={{ gap: 2 }}>
          {named ? (
            withStatus(<Text variant="rowTitle">{displayName}</Text>)
          ) : (
            <Text variant="rowTitle">{dates}</Text>
          )}
          {named && <Text>{dates}</Text>}
          {named ? kind : withStatus(kind)}
          {remark}
          {warning && <Row>{warning}</Row>}
        </Column>
      ) : (
        <>
          {named && (
            <Column grow>
              <Text variant="rowTitle">{displayName}</Text>
            </Column>
          )}
          <Column grow gap="none" style={{ minWidth: 170 }}>
            <Text variant={named ? 'body' : 'rowTitle'}>{dates}</Text>
            {kind}
          </Column>
          <Column grow>{remark}</Column>
          <Column gap="xs" align="flex-end" style={{ minWidth: 130 }}>
            <StatusChip status={status} />
            {warning}
          </Column>
        </>
      )}
    </Card>
  );
}
