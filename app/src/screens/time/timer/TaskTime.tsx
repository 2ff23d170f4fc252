import { hasRole } from '@gig/core/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { IconSquare } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { formatHours } from '../../../locales/format';
import { useTaskTotals } from '../../../services/time/queries';
import { useMembership } from '../../../stores/session';
import { toneOf } from '../../../theme/tones';
import { RunningTimerCard } from './TimerCard';
import { useTimer } from './useTimer';

interface Props {
  task: { id: string; title: string; branchId: string | null };
}

function TaskHours({ task }: Props): ReactElement {
  const { t } = useTranslation();
  const isManager = hasRole(useMembership(), 'manager');
  const timer = useTimer();
  const { data: totals, unseen } = useTaskTotals(task.id);
  const ownTimer = timer.running?.taskId === task.id ? timer.running : null;
  const isBehind =
    !ownTimer && unseen.some(({ state, events }) => state === 'pending' && events.includes('time.changed'));
  return (
    <>
      {ownTimer && <RunningTimerCard timer={timer} entry={{ ...ownTimer, taskTitle: task.title }} />}
      <Card testID="task-time">
        <Row gap="md">
          <IconSquare name="time-outline" tone="orange" />
          <Column grow gap="none" align="flex-start">
            <Text variant="rowTitle">
              {totals ? t('time.task.logged', { hours: formatHours(totals.minutes) }) : t('time.title')}
            </Text>
            <Text variant="secondary">{t(isManager ? 'time.task.everybody' : 'time.task.own')}</Text>
            {isBehind && (
              <Chip label={t('sync.state.pending')} tone={toneOf.sync.pending} icon="cloud-upload-outline" />
            )}
          </Column>
          {!timer.running && (
            <Button
              kind="soft"
              icon="play"
              label={t('time.timer.start')}
              disabled={timer.busy}
              onPress={() => timer.start(task.id)}
            />
          )}
        </Row>
        {timer.running && !ownTimer && (
          <>
            <Text variant="secondary">{t('time.task.otherRunning')}</Text>
            <Button
              kind="soft"
              icon="swap-horizontal"
              label={t('time.task.switch')}
              disabled={timer.busy}
              onPress={() => timer.start(task.id)}
            />
          </>
        )}
      </Card>
    </>
  );
}

/** The timer for one task, and the hours logged against it. */
export function TaskTime({ task }: Props): ReactElement | null {
  return useMembership().organisation.modules.time ? <TaskHours task={task} /> : null;
}
