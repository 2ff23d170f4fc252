import { MINUTE_MS } from '@gig/core/days';
import type { TimeEntry } from '@gig/core/time/schemas';
import { MAX_ENTRY_MINUTES } from '@gig/core/time/spans';
import { dayIn, msBetween, timeIn } from '@gig/core/zone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { Filter } from '../../../components/Filter';
import { IconSquare } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { SyncMark } from '../../../components/SyncMark';
import { Text } from '../../../components/Text';
import { formatElapsed, formatMoment } from '../../../locales/format';
import { useNow } from '../../../services/clock';
import { useLayout } from '../../../theme/useLayout';
import { useTaskChoices, useTaskTitle } from '../taskChoices';
import { useTimer, type Timer } from './useTimer';

const CARD = { flexGrow: 1, justifyContent: 'center' } as const;
/** With large text the button drops to a line of its own, and the words keep their room. */
const WORDS = { flexGrow: 1, flexShrink: 1, flexBasis: 110 };

export function RunningTimerCard({ timer, entry }: { timer: Timer; entry: TimeEntry }): ReactElement {
  const { t } = useTranslation();
  const now = useNow(5000);
  const taskTitle = useTaskTitle(entry);
  const { start, timeZone } = entry;
  const elapsedMs = msBetween(start, now);
  const when = dayIn(now, timeZone) === entry.day ? timeIn(start, timeZone) : formatMoment(start, timeZone);
  return (
    <Card tone="accent" style={CARD} testID="timer">
      <Row wrap gap="md">
        <Column gap="xs" align="flex-start" style={WORDS}>
          <Text variant="figure" ink="accent">
            {formatElapsed(elapsedMs)}
          </Text>
          <Text variant="secondary">{t('time.timer.since', { when })}</Text>
          {!!taskTitle && (
            <Text variant="label" numberOfLines={2}>
              {taskTitle}
            </Text>
          )}
          <SyncMark subject={entry.groupId} />
        </Column>
        <Button
          kind="danger"
          icon="stop"
          label={t('time.timer.stop')}
          disabled={timer.busy}
          onPress={timer.stop}
        />
      </Row>
      {elapsedMs > MAX_ENTRY_MINUTES * MINUTE_MS && (
        <Callout tone="warning" message={t('time.timer.overCap')} />
      )}
    </Card>
  );
}

function IdleTimerCard({ timer }: { timer: Timer }): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const choices = useTaskChoices();
  const [chosenId, setChosenId] = useState<string>();
  const taskId = choices.find(({ value }) => value === chosenId)?.value;
  return (
    <Card style={CARD} testID="timer">
      <Row wrap gap="md">
        {!isPhone && <IconSquare name="stopwatch-outline" tone="orange" />}
        <Column gap="none" style={WORDS}>
          <Text variant="rowTitle">{t('time.timer.title')}</Text>
          <Text variant="secondary">{t('time.timer.idle')}</Text>
        </Column>
        <Button
          icon="play"
          label={t('time.timer.start')}
          disabled={timer.busy}
          onPress={() => timer.start(taskId)}
        />
      </Row>
      {choices.length > 0 && (
        <Row>
          <Filter
            title={t('time.form.task')}
            anyLabel={t('time.form.noTask')}
            icon="checkbox-outline"
            options={choices}
            value={taskId}
            onChange={setChosenId}
          />
        </Row>
      )}
    </Card>
  );
}

export function TimerCard(): ReactElement {
  const timer = useTimer();
  return timer.running ? (
    <RunningTimerCard timer={timer} entry={timer.running} />
  ) : (
    <IdleTimerCard timer={timer} />
  );
}
