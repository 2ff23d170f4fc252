import type { AvailableShift } from '@gig/core/cover/requests';
import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StatusTabs } from '../../components/Capsules';
import { GroupedList, ListRow } from '../../components/GroupedList';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/states';
import { showFailure, showToast } from '../../components/Toast';
import { joinFacts } from '../../locales/format';
import { useScreenParams } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import { requestShift, useAvailableShifts, useShiftRequests } from '../../services/cover/requests';
import { useMembership } from '../../stores/session';
import { useDescribeTimes } from './describe';
import { RequestCard } from './RequestCard';

const TABS = ['available', 'pending', 'ended'] as const;

function AvailableRow({ shift }: { shift: AvailableShift }): ReactElement {
  const { t } = useTranslation();
  const { attempt, busy } = useAttempt(showFailure);
  const { shiftId, start, end, branchName, holderName: name } = shift;
  const title = useDescribeTimes()(shift);
  const subtitle = joinFacts(branchName, name ? t('cover.cause.offered', { name }) : t('cover.cause.open'));

  async function ask(): Promise<void> {
    await requestShift({ shiftId, kind: 'take', seen: { start, end } });
    showToast({ title: t('cover.requests.asked'), message: title });
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Button
          guarded
          size="small"
          label={t('cover.requests.ask')}
          spokenLabel={t('cover.requests.askFor', { shift: joinFacts(title, subtitle) })}
          busy={busy}
          onPress={() => void attempt(ask)}
        />
      }
    />
  );
}

function Available(): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded from={useAvailableShifts()}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon="calendar-outline" hint={t('cover.requests.none.available')} />
        ) : (
          <GroupedList>
            {items.map((shift) => (
              <AvailableRow key={shift.shiftId} shift={shift} />
            ))}
          </GroupedList>
        )
      }
    </Loaded>
  );
}

function Requests({ only }: { only: 'pending' | 'ended' }): ReactElement {
  const { t } = useTranslation();
  const list = useShiftRequests({ only });
  return (
    <Loaded from={list}>
      {(requests) => (
        <>
          {requests.length === 0 && (
            <EmptyState icon="swap-horizontal-outline" hint={t(`cover.requests.none.${only}`)} />
          )}
          {requests.map((request) => (
            <RequestCard key={request.id} request={request} />
          ))}
          {list.hasMore && (
            <Button kind="soft" label={t('cover.requests.showMore')} onPress={list.loadMore} />
          )}
        </>
      )}
    </Loaded>
  );
}

export function ShiftRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useScreenParams<'home.shiftRequests'>();
  const usual = hasRole(useMembership(), 'manager') ? 'pending' : 'available';
  const tab = TABS.find((name) => name === params.tab) ?? usual;
  return (
    <Screen narrow title={t('cover.requests.title')}>
      <StatusTabs
        label={t('cover.requests.title')}
        choices={TABS.map((value) => ({ value, label: t(`cover.requests.tabs.${value}`) }))}
        value={tab}
        onChange={(chosen) => setParams({ tab: chosen })}
      />
      {tab === 'available' ? <Available /> : <Requests only={tab} />}
    </Screen>
  );
}
