import { settleClash, type Values } from '@gig/core/edits';
import { renewChanges, taskMerges } from '@gig/core/tasks/edits';
import { taskRoutes } from '@gig/core/tasks/routes';
import { allowedMoves } from '@gig/core/tasks/rules';
import type { NamedTask, TaskChanges } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ClashChoice, type Clash } from '../../../components/form/ClashChoice';
import { Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { showFailure, showToast } from '../../../components/Toast';
import { wordMessage } from '../../../locales/messages';
import { go } from '../../../navigation/go';
import { useAttempt } from '../../../services/api/useAttempt';
import { isWriteOf, type QueuedWrite } from '../../../services/queue/queuedWrite';
import { queueOf } from '../../../services/queue/writes';
import { queueChanges, sendAsNote, useRefusedTaskWrites } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { useTaskFieldWords } from '../editor/useTaskFieldWords';
import { ChangesSince } from './History';

/** What the person put into a write to a task. */
export function WrittenFields({ write }: { write: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const body = write.body as Values;
  const typed = body.note ?? body.text;
  return (
    <>
      {Object.entries(useTaskFieldWords() as Clash['words']).map(([name, words]) => {
        if (!words || body[name] === undefined) return null;
        const { label, show = String } = words;
        return (
          <Column key={name} gap="none">
            <Text variant="secondary">{label}</Text>
            <Text selectable>{show(body[name]) || t('common.clash.empty')}</Text>
          </Column>
        );
      })}
      {!!typed && <Text selectable>{String(typed)}</Text>}
    </>
  );
}

function Conflict({ write, task }: { write: QueuedWrite; task: NamedTask | undefined }): ReactElement {
  const { t } = useTranslation();
  const membership = useMembership();
  const words = useTaskFieldWords() as Clash['words'];
  const { attempt, busy } = useAttempt(showFailure);
  const [isDiscarding, setDiscarding] = useState(false);
  const refused = isWriteOf(write, taskRoutes.change) ? write.body : undefined;
  const lost = task && write.failure?.code === 'version_conflict' ? refused : undefined;
  const isPossible = task && lost && (!lost.status || allowedMoves(membership, task).includes(lost.status));
  const renewed = isPossible ? renewChanges(task, lost) : undefined;
  const reason = renewed ? undefined : refused?.note;

  const discard = (): Promise<void> => queueOf(membership.member).discard(write.key);
  async function applyAgain(changes: TaskChanges): Promise<void> {
    // The work was done when it was, whatever has changed since.
    const madeAt = changes.status === 'done' ? write.madeAt : undefined;
    if (task && Object.keys(changes.seen ?? {}).length > 0) await queueChanges(task, changes, { madeAt });
    await discard();
  }
  async function keepReason(text: string): Promise<void> {
    await sendAsNote(write, text).then(discard);
    showToast({ title: t('tasks.conflict.noted') });
  }

  const discarding = (
    <>
      <Button size="small" kind="secondary" label={t('common.discard')} onPress={() => setDiscarding(true)} />
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage', { label: write.label })}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        >
          <WrittenFields write={write} />
        </ConfirmSheet>
      )}
    </>
  );

  if (renewed?.theirs) {
    const { changes, theirs } = renewed;
    return (
      <Column gap="sm">
        <ClashChoice
          // A choice holds only for the values that it was made between.
          key={JSON.stringify(theirs)}
          title={t('tasks.conflict.title')}
          mine={changes}
          theirs={theirs}
          words={words}
          onSettle={(kept) => void attempt(() => applyAgain(settleClash(changes, theirs, kept, taskMerges)))}
        />
        {discarding}
      </Column>
    );
  }
  return (
    <Callout
      tone="warning"
      title={write.failure ? wordMessage(write.failure) : ''}
      message={t('tasks.conflict.yours', { label: write.label })}
    >
      <WrittenFields write={write} />
      {task && lost && <ChangesSince taskId={task.id} version={lost.version} />}
      {lost && !isPossible && <Text variant="secondary">{t('tasks.conflict.impossible')}</Text>}
      <Row wrap>
        {isWriteOf(write, taskRoutes.add) && (
          <Button size="small" label={t('sync.fix')} onPress={() => go('home.unsent')} />
        )}
        {renewed && (
          <Button
            guarded
            size="small"
            label={t('tasks.conflict.again')}
            busy={busy}
            onPress={() => void attempt(() => applyAgain(renewed.changes))}
          />
        )}
        {!!reason && (
          <Button
            guarded
            size="small"
            label={t('tasks.conflict.asNote')}
            onPress={() => void attempt(() => keepReason(reason))}
          />
        )}
        {discarding}
      </Row>
    </Callout>
  );
}

/** One at a time and oldest first, as each of a person's edits builds on the one before. */
export function TaskConflict({ id, task }: { id: string; task: NamedTask | undefined }): ReactElement | null {
  const write = useRefusedTaskWrites().find(({ subject }) => subject === id);
  return write ? <Conflict key={write.key} write={write} task={task} /> : null;
}
