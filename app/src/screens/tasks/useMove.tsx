import { mayManageTask } from '@gig/core/tasks/rules';
import type { Task, TaskStatus } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { hideToast, showFailure, showToast } from '../../components/Toast';
import { useAttempt } from '../../services/api/useAttempt';
import { finishUndoably, queueMove } from '../../services/tasks/writes';
import { useMembership } from '../../stores/session';

interface Moving {
  move: (task: Task, status: TaskStatus) => void;
  /** To be drawn. */
  question: ReactElement | undefined;
}

function untickedIn({ checklist }: Task): Task['checklist'] {
  return checklist.filter(({ doneAt }) => !doneAt);
}

/** Moves a task at one press. Finishing asks if steps are left, and those who cannot reopen it can undo it. */
export function useMove({ isInList = false } = {}): Moving {
  const { t } = useTranslation();
  const membership = useMembership();
  const { attempt } = useAttempt(showFailure);
  const [asked, setAsked] = useState<Task>();

  async function finish(task: Task): Promise<void> {
    const news = { title: t('tasks.markedDone'), message: task.title };
    if (mayManageTask(membership, task)) {
      await queueMove(task, 'done');
      // The card leaves the list, so it cannot say so itself.
      if (isInList) showToast(news);
      return;
    }
    const { undo, ended } = await finishUndoably(membership.member, task);
    const offer = { ...news, action: { label: t('tasks.undo'), onPress: () => void attempt(undo) } };
    showToast(offer);
    void ended.then(() => hideToast(offer));
  }

  function move(task: Task, status: TaskStatus): void {
    if (status !== 'done') void attempt(() => queueMove(task, status));
    else if (untickedIn(task).length > 0) setAsked(task);
    else void attempt(() => finish(task));
  }

  const question = asked && (
    <ConfirmSheet
      title={asked.title}
      message={t('tasks.unticked.message', { count: untickedIn(asked).length })}
      confirmLabel={t('tasks.unticked.confirm')}
      cancelLabel={t('tasks.unticked.cancel')}
      guarded
      onConfirm={() => finish(asked)}
      onClose={() => setAsked(undefined)}
    >
      <Column gap="sm">
        {untickedIn(asked).map(({ id, text }) => (
          <Row key={id}>
            <Icon name="remove-outline" ink="secondary" />
            <Text variant="rowTitle" style={{ flex: 1 }}>
              {text}
            </Text>
          </Row>
        ))}
      </Column>
    </ConfirmSheet>
  );
  return { move, question };
}
