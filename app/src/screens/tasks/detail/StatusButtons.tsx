import { reasonForm } from '@gig/core/tasks/form';
import { tasksMessages } from '@gig/core/tasks/messages';
import { owesCancelReason } from '@gig/core/tasks/proof';
import { allowedMoves, mayManageTask } from '@gig/core/tasks/rules';
import type { NamedTask, TaskStatus } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { Column, Halves } from '../../../components/layout';
import { queueMove } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { StepList } from '../StepList';
import { missingIn, useMove } from '../useMove';
import { iconOfStatus, moveLabel } from '../describe';

interface Move {
  /** As it was at the press, so that a change meanwhile is a conflict. */
  task: NamedTask;
  /** `done` is a manager's, past steps that are missing. */
  status: 'blocked' | 'cancelled' | 'done';
}

function ReasonSheet({ task, status, onClose }: Move & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const demand = {
    blocked: undefined,
    cancelled: owesCancelReason(useMembership(), task) ? tasksMessages.cancelReason : undefined,
    done: tasksMessages.passReason,
  }[status];
  const form = useForm(reasonForm(demand), { note: '' }, ({ note }) =>
    queueMove(task, status, note).then(onClose),
  );
  const label = moveLabel(task.status, status);
  return (
    <FormSheet
      form={form}
      title={label}
      subtitle={task.title}
      submitLabel={label}
      danger={status === 'cancelled'}
      onClose={onClose}
    >
      {status === 'done' && <StepList steps={missingIn(task)} />}
      <TextField
        form={form}
        name="note"
        label={t(demand ? 'tasks.neededReason' : 'tasks.reason')}
        help={t(`tasks.reasonHelp.${demand && status === 'cancelled' ? 'told' : status}`)}
        multiline
      />
    </FormSheet>
  );
}

export function StatusButtons({ task }: { task: NamedTask }): ReactElement {
  const membership = useMembership();
  const { move, question } = useMove();
  const [asked, setAsked] = useState<Move>();
  const moves = allowedMoves(membership, task);

  function press(status: TaskStatus): void {
    const isPassing = status === 'done' && mayManageTask(membership, task) && missingIn(task).length > 0;
    if (status === 'blocked' || status === 'cancelled' || isPassing) setAsked({ task, status });
    else move(task, status);
  }

  // Keyed by place, so that the keyboard's focus stays on the main button as the task moves on.
  const [main, ...others] = moves.map((status, place) => (
    <Button
      key={place}
      guarded
      kind={
        status === 'cancelled'
          ? 'softDanger'
          : place === 0 && task.status !== 'done'
            ? 'primary'
            : 'secondary'
      }
      size={place === 0 ? 'normal' : 'small'}
      icon={iconOfStatus[status]}
      label={moveLabel(task.status, status)}
      onPress={() => press(status)}
    />
  ));

  return (
    <Column gap="sm">
      {main}
      {others.length > 0 && <Halves>{others}</Halves>}
      {asked && <ReasonSheet {...asked} onClose={() => setAsked(undefined)} />}
      {question}
    </Column>
  );
}
