import { taskRoutes } from '@gig/core/tasks/routes';
import { allowedMoves } from '@gig/core/tasks/rules';
import type { NamedTask } from '@gig/core/tasks/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { showFailure } from '../../components/Toast';
import { ruleMessage } from '../../locales/i18n';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/attempt';
import { isWriteOf, type QueuedWrite } from '../../services/queue/queuedWrite';
import { queueOf } from '../../services/queue/writes';
import { queueEdit, useRefusedTaskWrites } from '../../services/taskWrites';
import { useMembership } from '../../stores/session';
import { ChangesSince } from './History';

function Conflict({ write, task }: { write: QueuedWrite; task: NamedTask | undefined }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const { attempt, busy } = useAttempt(showFailure);
  const edit =
    isWriteOf(write, taskRoutes.change) && write.failure?.code === 'version_conflict'
      ? write.body
      : undefined;
  const isPossible = task && edit && (!edit.status || allowedMoves(membership, task).includes(edit.status));
  const typed = isWriteOf(write, taskRoutes.addNote) ? write.body.text : edit?.note;
  const discard = (): Promise<void> => queueOf(membership.member).discard(write.key);

  return (
    <Callout
      tone="warning"
      title={ruleMessage(write.failure?.message ?? '')}
      message={t('tasks.conflict.yours', { label: write.label })}
    >
      {!!typed && <Text selectable>{typed}</Text>}
      {task && edit && <ChangesSince taskId={task.id} version={edit.version} />}
      {task && edit && !isPossible && <Text variant="secondary">{t('tasks.conflict.impossible')}</Text>}
      <Row wrap>
        {isWriteOf(write, taskRoutes.add) && (
          <Button size="small" label={t('sync.mend')} onPress={() => go('home.unsent')} />
        )}
        {isPossible && (
          <Button
            size="small"
            label={t('tasks.conflict.again')}
            busy={busy}
            onPress={() => void attempt(() => queueEdit(task, edit).then(discard))}
          />
        )}
        <Button
          size="small"
          kind="secondary"
          label={t('common.discard')}
          onPress={() => void attempt(discard)}
        />
      </Row>
    </Callout>
  );
}

/** One at a time and oldest first, as each of a person's edits builds on the one before. */
export function TaskConflict({ id, task }: { id: string; task: NamedTask | undefined }): ReactElement | null {
  const write = useRefusedTaskWrites().find(({ subject }) => subject === id);
  return write ? <Conflict key={write.key} write={write} task={task} /> : null;
}

/** For lists, which may not hold the task any more. */
export function RefusedEdits({
  onOpen,
  exceptId,
}: {
  onOpen: (id: string) => void;
  exceptId?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const write = useRefusedTaskWrites().find(({ subject }) => subject !== exceptId);
  if (!write) return null;
  const { subject = '', label, failure } = write;
  return (
    <Callout
      tone="warning"
      title={ruleMessage(failure?.message ?? '')}
      message={t('tasks.conflict.yours', { label })}
      action={{ label: t('tasks.open'), onPress: () => onOpen(subject) }}
    />
  );
}
