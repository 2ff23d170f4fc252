import { yearOf } from '@gig/core/leave/counting';
import { hasRole } from '@gig/core/permissions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeaderButton } from '../../components/Button';
import { Section } from '../../components/layout';
import { ListScreen } from '../../components/ListScreen';
import { EmptyState, Loaded } from '../../components/states';
import { go, useScreenParams } from '../../navigation/go';
import { useToday } from '../../services/clock';
import { useOwnRequests } from '../../services/leave/requests';
import { useBalances } from '../../services/leave/settings';
import { useMembership } from '../../stores/session';
import { Adjustments } from './allowances/Adjustments';
import { NewLeaveSheet } from './form/NewLeaveSheet';
import { YearStepper } from '../calendar';
import { BalanceCards } from './allowances/Balances';
import { LinkedRequest } from './request/LinkedRequest';
import { RequestCard } from './request/RequestCard';

function OwnBalances(): ReactElement {
  const { t } = useTranslation();
  const [year, setYear] = useState(yearOf(useToday()));
  const balances = useBalances(useMembership().member.id, year);
  return (
    <Section
      title={t('leave.balance.heading')}
      trailing={
        <View style={{ width: 170 }}>
          <YearStepper year={year} onChange={setYear} />
        </View>
      }
    >
      <Loaded from={balances}>
        {({ items, adjustments }) => (
          <>
            <BalanceCards balances={items} />
            {adjustments.length > 0 && <Adjustments adjustments={adjustments} />}
          </>
        )}
      </Loaded>
    </Section>
  );
}

export function MyLeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const isManager = hasRole(useMembership(), 'manager');
  const [, setParams] = useScreenParams<'leave.mine'>();
  const [isAsking, setAsking] = useState(false);
  const ask = { label: t('leave.request'), onPress: () => setAsking(true) };
  return (
    <>
      <ListScreen
        title={t(isManager ? 'leave.mine' : 'leave.title')}
        action={ask}
        trailing={
          <HeaderButton
            icon="calendar-outline"
            label={t('leave.calendar.title')}
            onPress={() => go('leave.calendar')}
          />
        }
        list={useOwnRequests()}
        renderItem={(request) => (
          <RequestCard request={request} onPress={() => setParams({ request: request.id })} />
        )}
        empty={<EmptyState icon="airplane-outline" tone="blue" hint={t('leave.noRequests')} action={ask} />}
      >
        <OwnBalances />
        <Section title={t('leave.requests')} />
      </ListScreen>
      {isAsking && <NewLeaveSheet onClose={() => setAsking(false)} />}
      <LinkedRequest />
    </>
  );
}
