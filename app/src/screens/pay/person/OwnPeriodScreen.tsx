import { plusDays } from '@gig/core/days';
import { day } from '@gig/core/fields';
import { allMinutesToPay } from '@gig/core/pay/fileColumns';
import { periodOf } from '@gig/core/pay/periods';
import type { PersonalPay } from '@gig/core/pay/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { GroupedList, ListRow } from '../../../components/GroupedList';
import { Column, Section } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/states';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { formatHours, joinFacts } from '../../../locales/format';
import { go, useScreenParams } from '../../../navigation/go';
import { useToday } from '../../../services/clock';
import { usePersonalPay } from '../../../services/pay/payroll';
import { useMembership } from '../../../stores/session';
import { space } from '../../../theme/tokens';
import { formatPeriod, formatState } from '../describe';
import { describeException, lookOfKind } from '../exceptions/describe';
import { PeriodFacts } from './PeriodFacts';

const EXCEPTIONS_SHOWN = 10;

function Total({ pay: { row, expected, closed } }: { pay: PersonalPay }): ReactElement {
  const { t } = useTranslation();
  const beyond = expected.overtimeMinutes + expected.doubleMinutes - row.overtimeMinutes - row.doubleMinutes;
  return (
    <Column gap="none">
      <Text variant="heroFigure" testID="period-total">
        {formatHours(allMinutesToPay(row))}
      </Text>
      <Text variant="secondary">{t(closed ? 'pay.person.sentToPayroll' : 'pay.person.approvedSoFar')}</Text>
      {!closed && row.unapprovedMinutes > 0 && (
        <Text variant="secondary">
          {t(beyond > 0 ? 'pay.person.waitingWithOvertime' : 'pay.person.waiting', {
            hours: formatHours(row.unapprovedMinutes),
            overtime: formatHours(beyond),
          })}
        </Text>
      )}
    </Column>
  );
}

export function OwnPeriodScreen(): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const today = useToday();
  const [params, setParams] = useScreenParams<'time.period'>();
  const date = day.safeParse(params.day).data ?? today;
  const pay = usePersonalPay(member.id, date);
  const period = pay.data ?? periodOf(organisation, date);
  const exceptions = pay.data?.exceptions.slice(0, EXCEPTIONS_SHOWN) ?? [];
  return (
    <Screen narrow title={t('pay.person.title')}>
      <Card shape="hero">
        <Stepper
          title={formatPeriod(period)}
          previousLabel={t('pay.previous')}
          nextLabel={t('pay.next')}
          isLast={period.to >= today && !period.closed}
          onStep={(direction) =>
            setParams({ day: plusDays(direction > 0 ? period.to : period.from, direction) })
          }
        >
          {pay.data && <Chip label={formatState(pay.data)} tone={pay.data.closed ? 'success' : 'info'} />}
        </Stepper>
        {pay.data && <Total pay={pay.data} />}
      </Card>
      {exceptions.length > 0 && (
        <Section title={t('pay.person.unsettled')}>
          <GroupedList>
            {exceptions.map((exception) => (
              <ListRow
                key={exception.kind + exception.id}
                {...lookOfKind[exception.kind]}
                title={t(`pay.exceptions.${exception.kind}.name`)}
                subtitle={joinFacts(...describeException(exception))}
                onPress={() => go('time.main', { week: exception.weekStart })}
              />
            ))}
          </GroupedList>
        </Section>
      )}
      <Loaded from={pay}>
        {(data) => (
          <Section title={t(data.closed ? 'pay.person.sentToPayroll' : 'pay.person.approvedSoFar')}>
            <Card style={{ gap: space.xl }}>
              <PeriodFacts pay={data} format={formatHours} />
            </Card>
          </Section>
        )}
      </Loaded>
    </Screen>
  );
}
