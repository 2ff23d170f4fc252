import { missingSteps, windowOpensAt, type MissingStep } from '@gig/core/tasks/proof';
import { mayManageTask } from '@gig/core/tasks/rules';
import type { NamedTask, Task, TaskStatus } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { hideToast, showFailure, showToast } from '../../components/Toast';
import { go } from '../../navigation/go';
import { useAttempt } from '../../services/api/useAttempt';
import { now } from '../../services/clock';
import { finishUndoably, queueMove } from '../../services/tasks/writes';
import { useMembership } from '../../stores/session';
import { timeLabel, zoneOfTask } from './describe';
import { StepList } from './StepList';

interface Moving {
  move: (task: NamedTask, status: TaskStatus) => void;
  /** To be drawn. */
  question: ReactElement | undefined;
}

function untickedIn({ checklist }: Task): Task['checklist'] {
  return checklist.filter(({ doneAt }) => !doneAt);
}

export function missingIn(task: NamedTask): MissingStep[] {
  return missingSteps(task, task.photoStepIds);
}

/** Moves a task at one press. Finishing asks if it is early or steps are left, and those who cannot reopen it can undo it. */
export function useMove({ isInList = false } = {}): Moving {
  const { t } = useTranslation();
  const membership = useMembership();
  const { attempt } = useAttempt(showFailure);
  const [asked, setAsked] = useState<NamedTask>();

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

  /** When its window opens, if that is still to come. */
  function opensLater(task: NamedTask): string | undefined {
    const opensAt = windowOpensAt(task);
    const zone = zoneOfTask(task, membership.organisation);
    return opensAt && now() < opensAt ? timeLabel(opensAt, now(), zone) : undefined;
  }

  function move(task: NamedTask, status: TaskStatus): void {
    if (status !== 'done') void attempt(() => queueMove(task, status));
    else if (missingIn(task).length > 0 || untickedIn(task).length > 0 || opensLater(task)) setAsked(task);
    else void attempt(() => finish(task));
  }

  function ask(task: NamedTask): ReactElement {
    const [missing, unticked, when] = [missingIn(task), untickedIn(task), opensLater(task)];
    const sheet = { title: task.title, onClose: () => setAsked(undefined) };
    if (missing.length > 0) {
      const open = (): void => {
        sheet.onClose();
        if (isInList) go('tasks.detail', { id: task.id });
      };
      return (
        <Sheet {...sheet} footer={<Button guarded label={t('tasks.missing.open')} onPress={open} />}>
          <Text>{t('tasks.missing.message', { count: missing.length })}</Text>
          <StepList steps={missing} />
        </Sheet>
      );
    }
    const doubts = [
      when && t('tasks.tooEarly', { when }),
      unticked.length > 0 && t('tasks.unticked.message', { count: unticked.length }),
    ];
    return (
      <ConfirmSheet
        {...sheet}
        message={doubts.filter(Boolean).join(' ')}
        confirmLabel={t('tasks.unticked.confirm')}
        cancelLabel={t('tasks.unticked.cancel')}
        guarded
        onConfirm={() => finish(task)}
      >
        {unticked.length > 0 && <StepList steps={unticked} />}
      </ConfirmSheet>
    );
  }
  return { move, question: asked && ask(asked) };
}
