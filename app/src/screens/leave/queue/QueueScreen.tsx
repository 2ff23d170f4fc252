import { MAX_DECIDED_AT_ONCE, type LeaveRequest } from '@gig/core/leave/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Capsule, StatusTabs } from '../../../components/Capsules';
import { Column, Row } from '../../../components/layout';
import { ListScreen } from '../../../components/ListScreen';
import { EmptyState } from '../../../components/states';
import { Text } from '../../../components/Text';
import { useScreenParams } from '../../../navigation/go';
import { useQueue, useQueueCounts } from '../../../services/leave/requests';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { useLayout } from '../../../theme/useLayout';
import { BranchFilter } from '../../branches';
import { NewLeaveSheet } from '../form/NewLeaveSheet';
import { DecideManySheet, type Batch } from './DecideManySheet';
import { LinkedRequest } from '../request/LinkedRequest';
import { VerdictButtons } from '../request/RequestActions';
import { RequestCard } from '../request/RequestCard';
import { Shortcuts } from './Shortcuts';

const tabs = ['pending', 'approved', 'taken', 'rejected', 'cancelled'] as const;

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [params, setParams] = useScreenParams<'leave.main'>();
  const tab = tabs.find((name) => name === params.tab) ?? 'pending';
  const branchId = useMembership().organisation.modules.branches ? params.branch : undefined;
  const queue = useQueue(tab, branchId);
  const counts = useQueueCounts(branchId);
  const [isRecording, setRecording] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const filter = `${tab} ${branchId}`;
  const [chosenUnder, setChosenUnder] = useState(filter);
  // What was chosen in one list is never decided from another.
  if (chosenUnder !== filter) {
    setChosenUnder(filter);
    setChosenIds(undefined);
  }
  const [batch, setBatch] = useState<Batch>();
  const requests = queue.data ?? [];
  const canSelect = tab === 'pending' && requests.length > (chosenIds ? 0 : 1);
  const selection = canSelect ? chosenIds : undefined;
  const chosen = requests.filter(({ id }) => selection?.includes(id));
  const record = { label: t('leave.record'), onPress: () => setRecording(true) };

  function press({ id }: LeaveRequest): void {
    if (!selection) setParams({ request: id });
    else
      setChosenIds(selection.includes(id) ? selection.filter((other) => other !== id) : [...selection, id]);
  }

  const footer = selection && (
    <>
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="label" aria-live="polite">
          {chosen.length > 0
            ? t('leave.queue.selected', { count: chosen.length })
            : t('leave.queue.selectHint')}
        </Text>
        <Button
          kind="plain"
          size="small"
          label={
            queue.hasMore || requests.length > MAX_DECIDED_AT_ONCE
              ? t('leave.queue.selectFirst', { count: Math.min(requests.length, MAX_DECIDED_AT_ONCE) })
              : t('leave.queue.selectAll')
          }
          onPress={() => setChosenIds(requests.slice(0, MAX_DECIDED_AT_ONCE).map(({ id }) => id))}
        />
      </Row>
      <VerdictButtons
        disabled={chosen.length === 0}
        onPress={(status) => setBatch({ status, requests: chosen })}
      />
    </>
  );

  return (
    <>
      <ListScreen
        title={t('leave.title')}
        subtitle={t('leave.queue.subtitle')}
        action={record}
        footer={footer}
        list={queue}
        renderItem={(request) => (
          <RequestCard
            named
            request={request}
            selected={selection?.includes(request.id)}
            onPress={() => press(request)}
          />
        )}
        empty={
          <EmptyState
            icon="airplane-outline"
            tone="blue"
            hint={t(`leave.queue.empty.${tab}`)}
            action={record}
          />
        }
      >
        <Shortcuts />
        <Column
          style={!isPhone && { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' }}
        >
          <StatusTabs
            label={t('leave.queue.tabs')}
            value={tab}
            onChange={(next) => setParams({ tab: next })}
            choices={tabs.map((value) => ({
              value,
              label: t(`leave.status.${value}`),
              tone: toneOf.leave[value === 'taken' ? 'approved' : value],
              count: counts?.[value],
            }))}
          />
          <Row wrap>
            <BranchFilter value={branchId} onChange={(branch) => setParams({ branch })} />
            {canSelect && (
              <Capsule
                role="button"
                icon="checkbox-outline"
                label={t(selection ? 'leave.queue.stopSelecting' : 'leave.queue.select')}
                selected={!!selection}
                onPress={() => setChosenIds(selection ? undefined : [])}
              />
            )}
          </Row>
        </Column>
      </ListScreen>
      {isRecording && <NewLeaveSheet recording onClose={() => setRecording(false)} />}
      {batch && (
        <DecideManySheet
          {...batch}
          onDecided={() => setChosenIds(undefined)}
          onClose={() => setBatch(undefined)}
        />
      )}
      <LinkedRequest />
    </>
  );
}
