import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconSquare } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import type { QueuedWrite } from '../../services/queue/queuedWrite';
import { queueOf, useUnsentWrites } from '../../services/queue/writes';
import { isTaskWrite } from '../../services/tasks/overlay';
import { useRefusedNewTask } from '../../services/tasks/writes';
import { useMembership } from '../../stores/session';
import { toneOf } from '../../theme/tones';
import { WrittenFields } from '../tasks/detail/Conflicts';
import { factsOf, reasonOf } from './describeWrite';
import { FixHours, refusedHoursOf } from '../time/entry/FixHours';
import { FixTask } from '../tasks/editor/FixTask';

function Remedies({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { member, organisation } = useMembership();
  const unsent = useUnsentWrites();
  const [isFixing, setFixing] = useState(false);
  const { attempt } = useAttempt(showFailure);
  const [isDiscarding, setDiscarding] = useState(false);
  const { key, label } = write;
  const named = (action: string): { label: string; spokenLabel: string } => ({
    label: action,
    spokenLabel: t('sync.actOn', { action, label }),
  });
  const hours = organisation.modules.time ? refusedHoursOf(write, unsent) : undefined;
  const taskId = organisation.modules.tasks && isTaskWrite(write) ? write.subject : undefined;
  const newTask = useRefusedNewTask(taskId);
  const fix = hours || newTask ? () => setFixing(true) : taskId && (() => go('tasks.detail', { id: taskId }));
  return (
    <Row wrap>
      {!!fix && <Button {...named(t('sync.fix'))} size="small" icon="create-outline" onPress={fix} />}
      <Button
        {...named(t('common.retry'))}
        kind="secondary"
        size="small"
        icon="refresh"
        onPress={() => void attempt(() => queueOf(member).retry(key))}
      />
      <Button
        {...named(t('common.discard'))}
        kind="softDanger"
        size="small"
        onPress={() => setDiscarding(true)}
      />
      {isFixing && hours && <FixHours {...hours} onClose={() => setFixing(false)} />}
      {isFixing && newTask && <FixTask write={newTask} onClose={() => setFixing(false)} />}
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { label })}
          confirmLabel={t('common.discard')}
          onConfirm={() => queueOf(member).discard(key)}
          onClose={() => setDiscarding(false)}
        >
          {isTaskWrite(write) && <WrittenFields write={write} />}
        </ConfirmSheet>
      )}
    </Row>
  );
}

export function UnsentCard({ write }: { write: QueuedWrite }): ReactElement {
  const { member, organisation } = useMembership();
  const reason = reasonOf(write);
  const tone = toneOf.sync[reason ? 'failed' : 'pending'];
  return (
    <Card shape="listCard">
      <Row gap="md" align="flex-start">
        <IconSquare name={reason ? 'alert-circle-outline' : 'cloud-upload-outline'} tone={tone} />
        <Column grow gap="xs">
          <Text variant="rowTitle">{write.label}</Text>
          {!!reason && <Text ink={tone}>{reason}</Text>}
          <Text variant="secondary">{factsOf(write, organisation.timeZone).join('\n')}</Text>
        </Column>
      </Row>
      {!!reason && member.status === 'active' && <Remedies write={write} />}
    </Card>
  );
}
