import { isOverdrawn, type Adjustment, type Balance } from '@gig/core/leave/allowances';
import type { LeaveRequest } from '@gig/core/leave/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact, GroupedList, ListRow } from '../../components/GroupedList';
import { IconSquare } from '../../components/Icon';
import { Grid, GridCell } from '../../components/KeyFigure';
import { Column, Row, Section } from '../../components/layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { formatDay } from '../../locales/format';
import { t as translate } from '../../locales/i18n';
import { useBalancesOver } from '../../services/leaveSettings';
import { describeDays, joinFacts, lookOfType } from './describe';

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      title={String(year)}
      previousLabel={t('leave.previousYear')}
      nextLabel={t('leave.nextYear')}
      onStep={(direction) => onChange(year + direction)}
    />
  );
}

function BalanceCard({ type, allowed, taken, pending, left }: Balance): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = lookOfType[type];
  const count = Math.abs(left ?? taken);
  const meaning = left === null ? 'daysTaken' : isOverdrawn(left) ? 'daysOver' : 'daysLeft';
  return (
    <GridCell>
      <Card style={{ flexGrow: 1, gap: 8 }} testID={`balance:${type}`}>
        <Row>
          <IconSquare name={icon} tone={tone} size={28} />
          <Text variant="label">{t(`leave.types.${type}`)}</Text>
        </Row>
        <Text variant="secondary">
          <Text variant="pageTitle" ink={isOverdrawn(left) ? 'danger' : 'text'}>
            {count}
          </Text>{' '}
          {t(`leave.balance.${meaning}`, { count })}
        </Text>
        {(allowed !== null || pending > 0) && (
          <Column gap="none">
            {allowed !== null && <Fact label={t('leave.balance.allowed')} value={String(allowed)} />}
            {allowed !== null && <Fact label={t('leave.balance.taken')} value={String(taken)} />}
            <Fact label={t('leave.balance.pending')} value={String(pending)} />
          </Column>
        )}
      </Card>
    </GridCell>
  );
}

export function BalanceCards({ balances }: { balances: readonly Balance[] }): ReactElement {
  return (
    <Grid>
      {balances.map((balance) => (
        <BalanceCard key={balance.type} {...balance} />
      ))}
    </Grid>
  );
}

export function describeAdjustment({ type, days }: Adjustment): string {
  return translate(days > 0 ? 'leave.allowances.added' : 'leave.allowances.takenAway', {
    type: translate(`leave.typeNames.${type}`),
    days: describeDays(Math.abs(days)),
  });
}

interface AdjustmentsProps {
  adjustments: readonly Adjustment[];
  onPress?: (adjustment: Adjustment) => void;
}

export function Adjustments({ adjustments, onPress }: AdjustmentsProps): ReactElement {
  return (
    <GroupedList>
      {adjustments.map((adjustment) => (
        <ListRow
          key={adjustment.id}
          icon={adjustment.days > 0 ? 'add-outline' : 'remove-outline'}
          tone={lookOfType[adjustment.type].tone}
          title={describeAdjustment(adjustment)}
          subtitle={joinFacts(formatDay(adjustment.date), adjustment.reason)}
          onPress={onPress && (() => onPress(adjustment))}
        />
      ))}
    </GroupedList>
  );
}

/** The balance that a request counts against, in each of its years. */
export function RequestBalances({ request }: { request: LeaveRequest }): ReactElement[] {
  const { t } = useTranslation();
  return useBalancesOver(request.memberId, request.type, request).map((balance) => {
    const { year, left } = balance;
    const isCounted = request.daysByYear.some((share) => share.year === year);
    return (
      <Section key={year} title={t('leave.balance.title', { year })}>
        <Card shape="listCard" style={{ flexDirection: 'row' }} testID={`balance:${year}`}>
          {(['allowed', 'taken', 'pending', 'left'] as const).map(
            (figure) =>
              balance[figure] !== null && (
                <Column key={figure} grow gap="none" align="center">
                  <Text variant="figure" ink={isOverdrawn(balance[figure]) ? 'danger' : 'text'}>
                    {balance[figure]}
                  </Text>
                  <Text variant="secondary">{t(`leave.balance.${figure}`)}</Text>
                </Column>
              ),
          )}
        </Card>
        {isCounted && isOverdrawn(left) && (
          <Callout tone="warning" message={t('leave.balance.over', { year, days: describeDays(-left) })} />
        )}
      </Section>
    );
  });
}
