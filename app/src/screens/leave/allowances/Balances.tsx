import { isOverdrawn, type Balance } from '@gig/core/leave/allowances';
import type { LeaveRequest } from '@gig/core/leave/schemas';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { IconSquare } from '../../../components/Icon';
import { Grid, GridCell } from '../../../components/KeyFigure';
import { Column, Row, Section } from '../../../components/layout';
import { Meter } from '../../../components/Meter';
import { Text } from '../../../components/Text';
import { explain } from '../../../services/api/http';
import { useBalancesOver } from '../../../services/leave/settings';
import { space } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import { describeDays, lookOfType } from '../describe';

function BalanceCard({ balance, across }: { balance: Balance; across: number }): ReactElement {
  const { t } = useTranslation();
  const { type, allowed, taken, pending, left } = balance;
  const isNarrow = useLayout().isPhone && across > 2;
  const { icon, tone } = lookOfType[type];
  const count = Math.abs(left ?? taken);
  const meaning = left === null ? 'daysTaken' : isOverdrawn(left) ? 'daysOver' : 'daysLeft';
  const figures =
    allowed !== null ? (['allowed', 'taken', 'pending'] as const) : pending > 0 ? (['pending'] as const) : [];
  return (
    <GridCell across={across}>
      <Card
        style={{ flexGrow: 1, gap: space.sm, padding: isNarrow ? 10 : space.md }}
        testID={`balance:${type}`}
      >
        <Row wrap gap={isNarrow ? 'xs' : 'sm'}>
          <IconSquare name={icon} tone={tone} size={isNarrow ? 22 : 26} />
          <Text variant="label">{t(`leave.types.${type}`)}</Text>
        </Row>
        <Text variant="secondary">
          <Text
            variant={allowed === null ? 'figure' : 'pageTitle'}
            ink={isOverdrawn(left) ? 'danger' : 'text'}
          >
            {count}
          </Text>
          {allowed === null ? '\n' : ' '}
          {t(`leave.balance.${meaning}`, { count })}
        </Text>
        {allowed !== null && <Meter share={allowed > 0 ? Math.max(0, left ?? 0) / allowed : 0} tone={tone} />}
        {figures.length > 0 && (
          <Row wrap style={{ columnGap: space.lg, rowGap: 0 }}>
            {figures.map((figure) => (
              <Row key={figure} gap="xs">
                <Text variant="secondary">{t(`leave.balance.${figure}`)}</Text>
                <Text variant="label">{balance[figure]}</Text>
              </Row>
            ))}
          </Row>
        )}
      </Card>
    </GridCell>
  );
}

/** Types with an allowance lead, in larger cards. */
export function BalanceCards({ balances }: { balances: readonly Balance[] }): ReactElement {
  const { isPhone } = useLayout();
  const limited = balances.filter(({ allowed }) => allowed !== null);
  const free = balances.filter(({ allowed }) => allowed === null);
  const acrossOnPhone = (group: Balance[]): number =>
    group === limited ? Math.min(2, group.length) : group.length === 4 ? 2 : group.length;
  // On a wide screen they share one line, where a lone allowance takes the room of two.
  const shares = balances.length + (limited.length === 1 ? 1 : 0);
  const acrossOnDesk = (group: Balance[]): number =>
    group === limited && group.length === 1 ? shares / 2 : shares;
  return (
    <Grid>
      {[limited, free].flatMap((group) =>
        group.map((balance) => (
          <BalanceCard
            key={balance.type}
            balance={balance}
            across={(isPhone ? acrossOnPhone : acrossOnDesk)(group)}
          />
        )),
      )}
    </Grid>
  );
}

/** The balance that a request counts against, in each of its years. */
export function RequestBalances({ request }: { request: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const { data: balances, error, retry } = useBalancesOver(request.memberId, request.type, request);
  if (!balances) {
    // The request itself says whether it goes over, so that warning never waits for the figures.
    return (
      <>
        {request.overAllowance && <Callout tone="warning" message={t('leave.balance.overUncounted')} />}
        {error && (
          <Callout
            tone="danger"
            title={t('leave.balance.failed')}
            message={explain(error)}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        )}
      </>
    );
  }
  return balances.map((balance) => {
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
