import { allowedMoves } from '@gig/core/tasks/rules';
import { taskChanges, type Task } from '@gig/core/tasks/schemas';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/fields';
import { FormSheet } from '../../../components/form/FormSheet';
import { useForm } from '../../../components/form/useForm';
import { Column, Halves } from '../../../components/layout';
import { queueMove } from '../../../services/tasks/writes';
import { useMembership } from '../../../stores/session';
import { useMove } from '../useMove';
import { iconOfStatus, moveLabel } from '../describe';

const reasonForm = taskChanges.pick({ note: true });

interface Move {
  /** As it was at the press, so that a change meanwhile is a conflict. */
  task: Task;
  status: 'blocked' | 'cancelled';
}

function ReasonSheet({ task, status, onClose }: Move & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(reasonForm, { note: '' }, ({ note }) => queueMove(task, status, note).then(onClose));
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
      <TextField
        form={form}
        name="note"
        label={t('tasks.reason')}
        help={t(`tasks.reasonHelp.${status}`)}
        multiline
      />
    </FormSheet>
  );
}

export function StatusButtons({ task }: { task: Task }): ReactElement {
  const membership = useMembership();
  const { move, question } = useMove();
  const [asked, setAsked] = useState<Move>();
  const moves = allowedMoves(membership, task);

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
      onPress={() =>
        status === 'blocked' || status === 'cancelled' ? setAsked({ task, status }) : move(task, status)
      }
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
